/** Plain decimal notation, never an exponent. */
export type DecimalString = string;

/** An unscaled contract integer in base 10. */
export type IntegerString = string;

export interface BundledMarket {
  cTokenAddress: string;
  /** Unique, unlike `symbol`, which the two WBTC markets share. */
  name: string;
  symbol: string;
  underlyingDecimals: number;
  isStable: boolean;
}

/** One account in one market. Null marks a value that could not be read. */
export interface MarketPosition {
  addressId: string;
  cTokenAddress: string;
  symbol: string;
  underlyingDecimals: number | null;
  cTokenBalance: IntegerString | null;
  exchangeRate: IntegerString | null;
  supplyUnderlying: DecimalString | null;
  borrowUnderlying: DecimalString | null;
  priceUsd: DecimalString | null;
  supplyApy: DecimalString | null;
  borrowApy: DecimalString | null;
  collateralFactor: DecimalString | null;
  /** The account has entered the market. */
  isCollateral: boolean;
  isStable: boolean;
  isDeprecated: boolean;
  /** A read that the valuation depends on failed. */
  isSkipped: boolean;
  rawBorrowBalance: IntegerString | null;
  rawPrice: IntegerString | null;
  rawCollateralFactor: IntegerString | null;
}

/** Market-wide figures at the block of the snapshot that holds them. */
export interface MarketInfo {
  cTokenAddress: string;
  symbol: string;
  cash: IntegerString | null;
  totalBorrows: IntegerString | null;
  reserves: IntegerString | null;
  supplyRatePerBlock: IntegerString | null;
  borrowRatePerBlock: IntegerString | null;
  collateralFactor: DecimalString | null;
  accrualBlockNumber: IntegerString | null;
  fetchedAt: string;
}

export type PositionSide = 'supply' | 'borrow';
