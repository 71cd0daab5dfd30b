export function buildMarketReading(values) {
  return {
    isEntered: true,
    cTokenBalance: 0n,
    borrowBalance: 0n,
    exchangeRate: null,
    collateralFactor: null,
    price: null,
    supplyRatePerBlock: null,
    borrowRatePerBlock: null,
    cash: null,
    totalBorrows: null,
    reserves: null,
    accrualBlockNumber: null,
    isDeprecated: false,
    ...values,
  };
}
