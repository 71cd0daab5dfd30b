import type { DecimalString, MarketInfo, MarketPosition } from './market';

export type IncompleteReason = 'marketSkipped' | 'comptrollerFailed' | 'mismatch';

export type HealthBand = 'healthy' | 'caution' | 'atRisk' | 'liquidatable';

/** Everything known about one address at one block. Ratios are fractions, not percentages. */
export interface PositionSnapshot {
  addressId: string;
  address: string;
  blockNumber: number;
  blockTime: string;
  fetchedAt: string;
  /** Identifies the endpoint without repeating its URL, which may hold an API key. */
  endpointHash: string;
  oracleAddress: string;
  /** Covers the markets that were not skipped. */
  totalSupplyUsd: DecimalString;
  totalBorrowUsd: DecimalString | null;
  borrowLimitUsd: DecimalString | null;
  /** Null means no debt, unless `incompleteReason` is set. */
  healthFactor: DecimalString | null;
  netApy: DecimalString | null;
  utilization: DecimalString | null;
  compAccrued: DecimalString | null;
  compPriceUsd: DecimalString | null;
  /** Null when the borrow limit and the debt match the Comptroller exactly. */
  incompleteReason: IncompleteReason | null;
  /** The Comptroller itself reported a shortfall. */
  hasShortfall: boolean;
  positions: MarketPosition[];
  markets: MarketInfo[];
}

export interface SnapshotProps {
  snapshot: PositionSnapshot;
}
