import { UTILIZATION_CAP } from '../constants/limits';
import type { MarketPosition } from '../type/market';
import type { HealthBand, PositionSnapshot } from '../type/snapshot';
import { Decimal, type DecimalInput, type DecimalValue } from '../utils/decimal';
import type { Exposure } from './exposure';
import { isEmptyPosition } from './holdings';

const HEALTHY_THRESHOLD = '2';
const CAUTION_THRESHOLD = '1.2';

/** Null means no debt. */
export function calculateHealthFactor({ limitWei, debtWei }: Exposure): DecimalValue | null {
  return debtWei === 0n ? null : new Decimal(limitWei).dividedBy(debtWei);
}

export function calculateUtilization({ limitWei, debtWei }: Exposure): DecimalValue {
  if (debtWei === 0n) return new Decimal(0);
  if (limitWei === 0n) return new Decimal(UTILIZATION_CAP);
  return new Decimal(debtWei).dividedBy(limitWei);
}

/** These debts can be liquidated in full at any health factor. */
export function listDeprecatedDebts(positions: MarketPosition[]): MarketPosition[] {
  return positions.filter(
    ({ isDeprecated, rawBorrowBalance }) =>
      isDeprecated && rawBorrowBalance !== null && rawBorrowBalance !== '0',
  );
}

export function classifyHealth(
  healthFactor: DecimalInput | null,
  positions: MarketPosition[],
): HealthBand {
  if (listDeprecatedDebts(positions).length > 0) return 'liquidatable';
  if (healthFactor === null) return 'healthy';

  const value = new Decimal(healthFactor);
  if (value.isLessThan(1)) return 'liquidatable';
  if (value.isLessThan(CAUTION_THRESHOLD)) return 'atRisk';
  return value.isLessThan(HEALTHY_THRESHOLD) ? 'caution' : 'healthy';
}

/** Null for an empty position, and for an incomplete one that is not provably liquidatable. */
export function getLiveBand(snapshot: PositionSnapshot): HealthBand | null {
  const band = classifyHealth(snapshot.healthFactor, snapshot.positions);
  if (snapshot.hasShortfall || band === 'liquidatable') return 'liquidatable';
  if (snapshot.incompleteReason !== null || isEmptyPosition(snapshot.positions)) return null;
  return band;
}
