import type { MarketPosition } from '../type/market';

export const MANTISSA_DECIMALS = 18;
export const MANTISSA_ONE = 1_000_000_000_000_000_000n;

/** The raw integers that the Comptroller uses for one entered market. */
export interface EnteredMarket {
  cTokenAddress: string;
  symbol: string;
  isStable: boolean;
  underlyingDecimals: number;
  cTokenBalance: bigint;
  borrowBalance: bigint;
  exchangeRate: bigint;
  collateralFactor: bigint;
  price: bigint;
}

/** USD × 1e18. */
export interface Exposure {
  limitWei: bigint;
  debtWei: bigint;
}

function parseEnteredMarket(position: MarketPosition): EnteredMarket {
  const { cTokenAddress, symbol, isStable, underlyingDecimals } = position;
  if (
    underlyingDecimals === null ||
    position.cTokenBalance === null ||
    position.rawBorrowBalance === null ||
    position.exchangeRate === null ||
    position.rawCollateralFactor === null ||
    position.rawPrice === null
  ) {
    throw new TypeError(`Entered market ${cTokenAddress} was skipped and has no exposure`);
  }
  return {
    cTokenAddress,
    symbol,
    isStable,
    underlyingDecimals,
    cTokenBalance: BigInt(position.cTokenBalance),
    borrowBalance: BigInt(position.rawBorrowBalance),
    exchangeRate: BigInt(position.exchangeRate),
    collateralFactor: BigInt(position.rawCollateralFactor),
    price: BigInt(position.rawPrice),
  };
}

/** Throws if an entered market was skipped: leaving it out could hide a debt. */
export function listEnteredMarkets(positions: MarketPosition[]): EnteredMarket[] {
  return positions.filter((position) => position.isCollateral).map(parseEnteredMarket);
}

function multiplyMantissas(left: bigint, right: bigint): bigint {
  return (left * right) / MANTISSA_ONE;
}

/** Truncates in the Comptroller's order. Any other order can differ from it by a decisive wei. */
export function calculateExposure(markets: EnteredMarket[]): Exposure {
  let limitWei = 0n;
  let debtWei = 0n;
  for (const market of markets) {
    const weightedExchangeRate = multiplyMantissas(market.collateralFactor, market.exchangeRate);
    const limitPerCToken = multiplyMantissas(weightedExchangeRate, market.price);
    limitWei += multiplyMantissas(limitPerCToken, market.cTokenBalance);
    debtWei += multiplyMantissas(market.price, market.borrowBalance);
  }
  return { limitWei, debtWei };
}
