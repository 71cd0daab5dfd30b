import { BUNDLED_MARKETS, CCOMP_ADDRESS, COMPTROLLER_ADDRESS } from '../constants/contracts';
import type { AccountReading, MarketReading } from '../type/reading';
import type { PositionSnapshot } from '../type/snapshot';
import { ReadError } from '../utils/ReadError';
import { decodeAccountLiquidity, decodeAddress, decodeAddressSet, decodeAmount } from './abi';
import type { PinnedBlock, ViewReader } from './pinBlock';
import { readMarket, readPrice } from './readMarket';

interface AccountQuery {
  address: string;
  priority: number;
  previousSnapshot?: PositionSnapshot;
}

interface ReadPlan {
  address: string;
  oracleAddress: string;
  markets: { cTokenAddress: string; isEntered: boolean }[];
}

export async function readOracleAddress(readView: ViewReader): Promise<string> {
  const oracleAddress = await readView({ to: COMPTROLLER_ADDRESS, view: 'oracle' }, decodeAddress);
  if (oracleAddress === null) throw new ReadError('malformed', 'oracle() reverted');
  return oracleAddress;
}

/** Includes markets whose `balanceOf` reverted, since they may hold a supply. */
async function findSuppliedMarkets(readView: ViewReader, address: string): Promise<string[]> {
  const cTokenAddresses = BUNDLED_MARKETS.map((market) => market.cTokenAddress);
  const balances = await Promise.all(
    cTokenAddresses.map((to) =>
      readView({ to, view: 'balanceOf', argument: address }, decodeAmount),
    ),
  );
  return cTokenAddresses.filter((_, index) => balances[index] !== 0n);
}

function readPlannedMarkets(
  readView: ViewReader,
  { address, oracleAddress, markets }: ReadPlan,
): Promise<[markets: MarketReading[], compPrice: bigint | null]> {
  return Promise.all([
    Promise.all(
      markets.map((market) => readMarket(readView, { ...market, address, oracleAddress })),
    ),
    readPrice(readView, oracleAddress, CCOMP_ADDRESS),
  ]);
}

/** Fills the block's call cache, which saves a round trip when the markets have not changed. */
function prefetchKnownMarkets(readView: ViewReader, snapshot: PositionSnapshot): void {
  const { address, oracleAddress, positions } = snapshot;
  const markets = positions.map(({ cTokenAddress, isCollateral }) => ({
    cTokenAddress,
    isEntered: isCollateral,
  }));
  // A failed call that is still needed fails again when it is read from the cache.
  readPlannedMarkets(readView, { address, oracleAddress, markets }).catch(() => undefined);
}

/** Finds the account's markets, then reads only those. */
export async function readAccount(
  block: PinnedBlock,
  { address, priority, previousSnapshot }: AccountQuery,
): Promise<AccountReading> {
  const readView = block.createViewReader(priority);
  const accountCall = { to: COMPTROLLER_ADDRESS, argument: address };

  const discovery = Promise.all([
    block.readTimestamp(),
    readOracleAddress(readView),
    readView({ ...accountCall, view: 'getAssetsIn' }, decodeAddressSet),
    readView({ ...accountCall, view: 'compAccrued' }, decodeAmount),
    readView({ ...accountCall, view: 'getAccountLiquidity' }, decodeAccountLiquidity),
    findSuppliedMarkets(readView, address),
  ]);
  if (previousSnapshot) prefetchKnownMarkets(readView, previousSnapshot);

  const [blockTimestamp, oracleAddress, entered, compAccrued, accountLiquidity, supplied] =
    await discovery;
  if (entered === null) throw new ReadError('malformed', 'getAssetsIn() reverted');

  const [markets, compPrice] = await readPlannedMarkets(readView, {
    address,
    oracleAddress,
    markets: [...new Set([...supplied, ...entered])].map((cTokenAddress) => ({
      cTokenAddress,
      isEntered: entered.has(cTokenAddress),
    })),
  });

  return {
    address,
    blockNumber: block.blockNumber,
    blockTimestamp,
    oracleAddress,
    accountLiquidity,
    compAccrued,
    compPrice,
    markets,
  };
}
