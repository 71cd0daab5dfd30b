import { COMPTROLLER_ADDRESS, MARKETS_BY_ADDRESS } from '../constants/contracts';
import type { ViewName } from '../constants/selectors';
import type { MarketReading } from '../type/reading';
import { decodeAmount, decodeBoolean, decodeCollateralFactor, decodePrice } from './abi';
import type { ViewReader } from './pinBlock';

interface MarketQuery {
  address: string;
  oracleAddress: string;
  cTokenAddress: string;
  isEntered: boolean;
}

/** The gate allows no call to a market outside the bundled list, so all its values are unknown. */
const skipView: ViewReader = () => Promise.resolve(null);

export function readPrice(
  readView: ViewReader,
  oracleAddress: string,
  cTokenAddress: string,
): Promise<bigint | null> {
  return readView(
    { to: oracleAddress, view: 'getUnderlyingPrice', argument: cTokenAddress },
    decodePrice,
  );
}

export async function readMarket(
  viewReader: ViewReader,
  { address, oracleAddress, cTokenAddress, isEntered }: MarketQuery,
): Promise<MarketReading> {
  const readView = MARKETS_BY_ADDRESS.has(cTokenAddress) ? viewReader : skipView;
  const readAmount = (view: ViewName, argument?: string): Promise<bigint | null> =>
    readView({ to: cTokenAddress, view, argument }, decodeAmount);
  const comptrollerCall = { to: COMPTROLLER_ADDRESS, argument: cTokenAddress };

  const [
    cTokenBalance,
    exchangeRate,
    supplyRatePerBlock,
    borrowRatePerBlock,
    cash,
    totalBorrows,
    reserves,
    collateralFactor,
    price,
    borrowBalance,
    accrualBlockNumber,
    isDeprecated,
  ] = await Promise.all([
    readAmount('balanceOf', address),
    readAmount('exchangeRateStored'),
    readAmount('supplyRatePerBlock'),
    readAmount('borrowRatePerBlock'),
    readAmount('getCash'),
    readAmount('totalBorrows'),
    readAmount('totalReserves'),
    readView({ ...comptrollerCall, view: 'markets' }, decodeCollateralFactor),
    readPrice(readView, oracleAddress, cTokenAddress),
    // Borrowing enters a market and nobody can exit while owing, so only entered markets hold debt.
    isEntered ? readAmount('borrowBalanceStored', address) : 0n,
    isEntered ? readAmount('accrualBlockNumber') : null,
    isEntered ? readView({ ...comptrollerCall, view: 'isDeprecated' }, decodeBoolean) : null,
  ]);

  return {
    cTokenAddress,
    isEntered,
    cTokenBalance,
    borrowBalance,
    exchangeRate,
    collateralFactor,
    price,
    supplyRatePerBlock,
    borrowRatePerBlock,
    cash,
    totalBorrows,
    reserves,
    accrualBlockNumber,
    isDeprecated,
  };
}
