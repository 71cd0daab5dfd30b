import type { PositionSnapshot } from '../type/snapshot';
import { Decimal, type DecimalValue } from '../utils/decimal';
import {
  calculateExposure,
  listEnteredMarkets,
  MANTISSA_ONE,
  type EnteredMarket,
} from './exposure';
import { calculateHealthFactor } from './health';
import { findMarketInfo } from './marketFigures';

const MIN_REPORTED_DIFFERENCE = '0.01';

export type InterestEffect =
  | { kind: 'negligible' }
  | { kind: 'unknown' }
  | { kind: 'lower' | 'liquidatable'; healthFactor: DecimalValue };

/** In raw underlying units. Null when the rate or the accrual block could not be read. */
function calculateInterest(snapshot: PositionSnapshot, market: EnteredMarket): bigint | null {
  if (market.borrowBalance === 0n) return 0n;

  const info = findMarketInfo(snapshot, market.cTokenAddress);
  if (!info || info.borrowRatePerBlock === null || info.accrualBlockNumber === null) return null;

  const blockCount = BigInt(snapshot.blockNumber) - BigInt(info.accrualBlockNumber);
  if (blockCount < 0n) return null;
  return (market.borrowBalance * BigInt(info.borrowRatePerBlock) * blockCount) / MANTISSA_ONE;
}

/** A liquidation books pending interest first, which the stored balances leave out. */
export function assessUnbookedInterest(snapshot: PositionSnapshot): InterestEffect {
  if (snapshot.healthFactor === null) return { kind: 'negligible' };

  const markets = listEnteredMarkets(snapshot.positions);
  const interests = markets.map((market) => calculateInterest(snapshot, market));
  const accruedMarkets = markets.map((market, index) => ({
    ...market,
    borrowBalance: market.borrowBalance + (interests[index] ?? 0n),
  }));
  const healthFactor = calculateHealthFactor(calculateExposure(accruedMarkets));
  if (healthFactor === null) return { kind: 'negligible' };

  // Unknown interest can only lower the result, so the known part is enough to prove this case.
  if (healthFactor.isLessThan(1) && !snapshot.hasShortfall) {
    return { kind: 'liquidatable', healthFactor };
  }
  if (interests.includes(null)) return { kind: 'unknown' };

  const difference = new Decimal(snapshot.healthFactor).minus(healthFactor);
  return difference.isLessThan(MIN_REPORTED_DIFFERENCE)
    ? { kind: 'negligible' }
    : { kind: 'lower', healthFactor };
}
