/** The first four bytes of the Keccak-256 hash of each view's signature. */
export const SELECTORS = {
  getAssetsIn: '0xabfceffc',
  markets: '0x8e8f294b',
  compAccrued: '0xcc7ebdc4',
  getAccountLiquidity: '0x5ec88c79',
  oracle: '0x7dc0d1d0',
  isDeprecated: '0x94543c15',
  balanceOf: '0x70a08231',
  borrowBalanceStored: '0x95dd9193',
  exchangeRateStored: '0x182df0f5',
  supplyRatePerBlock: '0xae9d70b0',
  borrowRatePerBlock: '0xf8f9da28',
  getCash: '0x3b1d21a2',
  totalBorrows: '0x47bd3718',
  totalReserves: '0x8f840ddd',
  accrualBlockNumber: '0x6c540baf',
  getUnderlyingPrice: '0xfc57d4df',
} as const;

export type ViewName = keyof typeof SELECTORS;
