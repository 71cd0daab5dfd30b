/** Decoded contract values, unscaled. Null marks a call that reverted or was not made. */
export interface MarketReading {
  cTokenAddress: string;
  isEntered: boolean;
  cTokenBalance: bigint | null;
  borrowBalance: bigint | null;
  exchangeRate: bigint | null;
  collateralFactor: bigint | null;
  /** Null also when the oracle answered 0. */
  price: bigint | null;
  supplyRatePerBlock: bigint | null;
  borrowRatePerBlock: bigint | null;
  cash: bigint | null;
  totalBorrows: bigint | null;
  reserves: bigint | null;
  accrualBlockNumber: bigint | null;
  isDeprecated: boolean | null;
}

export interface AccountLiquidity {
  errorCode: bigint;
  liquidity: bigint;
  shortfall: bigint;
}

export interface AccountReading {
  address: string;
  blockNumber: number;
  /** Unix seconds. */
  blockTimestamp: number;
  oracleAddress: string;
  accountLiquidity: AccountLiquidity | null;
  compAccrued: bigint | null;
  compPrice: bigint | null;
  markets: MarketReading[];
}
