import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { MINUTE_MS, STALE_AFTER_MS } from '../constants/limits';
import type { PositionSnapshot } from '../type/snapshot';

/** The block's time, capped at the time of the read so that a future timestamp still ages. */
export function getDataTimeMs(snapshot: PositionSnapshot): number {
  return Math.min(Date.parse(snapshot.blockTime), Date.parse(snapshot.fetchedAt));
}

export function isSnapshotStale(snapshot: PositionSnapshot, nowMs: number): boolean {
  return nowMs - getDataTimeMs(snapshot) > STALE_AFTER_MS;
}

export function formatAge(snapshot: PositionSnapshot, nowMs: number): string {
  const dataTimeMs = getDataTimeMs(snapshot);
  if (nowMs - dataTimeMs < MINUTE_MS) return 'under a minute ago';
  return formatDistanceStrict(dataTimeMs, nowMs, { addSuffix: true });
}

export function formatDateTime(timeMs: number): string {
  return new Date(timeMs).toLocaleString(undefined, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
}
