import { SELECTORS } from '../constants/selectors';

export const ALLOWED_METHODS = [
  'eth_blockNumber',
  'eth_chainId',
  'eth_getBlockByNumber',
  'eth_call',
] as const;

export type AllowedMethod = (typeof ALLOWED_METHODS)[number];

export interface ViewRule {
  /** Governance replaces the oracle, so `oracle` accepts any address. */
  target: 'comptroller' | 'cToken' | 'oracle';
  argument: 'none' | 'account' | 'cToken';
}

export const ALLOWED_VIEWS: ReadonlyMap<string, ViewRule> = new Map<string, ViewRule>([
  [SELECTORS.getAssetsIn, { target: 'comptroller', argument: 'account' }],
  [SELECTORS.markets, { target: 'comptroller', argument: 'cToken' }],
  [SELECTORS.compAccrued, { target: 'comptroller', argument: 'account' }],
  [SELECTORS.getAccountLiquidity, { target: 'comptroller', argument: 'account' }],
  [SELECTORS.oracle, { target: 'comptroller', argument: 'none' }],
  [SELECTORS.isDeprecated, { target: 'comptroller', argument: 'cToken' }],
  [SELECTORS.balanceOf, { target: 'cToken', argument: 'account' }],
  [SELECTORS.borrowBalanceStored, { target: 'cToken', argument: 'account' }],
  [SELECTORS.exchangeRateStored, { target: 'cToken', argument: 'none' }],
  [SELECTORS.supplyRatePerBlock, { target: 'cToken', argument: 'none' }],
  [SELECTORS.borrowRatePerBlock, { target: 'cToken', argument: 'none' }],
  [SELECTORS.getCash, { target: 'cToken', argument: 'none' }],
  [SELECTORS.totalBorrows, { target: 'cToken', argument: 'none' }],
  [SELECTORS.totalReserves, { target: 'cToken', argument: 'none' }],
  [SELECTORS.accrualBlockNumber, { target: 'cToken', argument: 'none' }],
  [SELECTORS.getUnderlyingPrice, { target: 'oracle', argument: 'cToken' }],
]);
