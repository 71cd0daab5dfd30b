import { MINUTE_MS } from '../constants/limits';
import type { PositionSnapshot } from '../type/snapshot';
import type { RootState } from '../type/state';
import type { WatchedAddress } from '../type/watchlist';
import { getDataTimeMs, isSnapshotStale } from '../utils/snapshotAge';
import { selectAddresses, selectAddressIds, selectFetchState, selectIsLoading } from './selectors';

const MAX_ROW_AGE_MS = 5 * MINUTE_MS;
const MIN_RESUME_INTERVAL_MS = 30_000;

/** A read that is missing, or dated after `nowMs` by a clock change, counts as the oldest possible. */
function getReadAgeMs(state: RootState, addressId: string, nowMs: number): number {
  const snapshot = state.snapshots[addressId];
  if (!snapshot) return Number.MAX_SAFE_INTEGER;
  const ageMs = nowMs - Date.parse(snapshot.fetchedAt);
  return ageMs < 0 ? Number.MAX_SAFE_INTEGER : ageMs;
}

/** The addresses waiting for a read: the selected one, then the longest unrefreshed. */
export function selectRefreshQueue(state: RootState, nowMs: number): WatchedAddress[] {
  const getPriority = ({ id }: WatchedAddress): number =>
    id === state.watchlist.selectedId ? Infinity : getReadAgeMs(state, id, nowMs);
  return selectAddresses(state)
    .filter(({ id }) => selectIsLoading(state, id))
    .sort((left, right) => getPriority(right) - getPriority(left));
}

export function selectDueAddressIds(state: RootState, nowMs: number): string[] {
  return selectAddressIds(state).filter(
    (id) => id === state.watchlist.selectedId || getReadAgeMs(state, id, nowMs) > MAX_ROW_AGE_MS,
  );
}

export function isSelectionRecentlyRead(state: RootState, nowMs: number): boolean {
  const { selectedId } = state.watchlist;
  if (selectedId === null || selectFetchState(state, selectedId).failure !== null) return false;
  return getReadAgeMs(state, selectedId, nowMs) < MIN_RESUME_INTERVAL_MS;
}

/** A load balancer can report a head below the cached block. The newer snapshot is then kept. */
export function shouldReplaceSnapshot(
  cached: PositionSnapshot | undefined,
  incoming: PositionSnapshot,
): boolean {
  if (!cached || cached.endpointHash !== incoming.endpointHash) return true;
  if (incoming.blockNumber >= cached.blockNumber) return true;
  // A lower block with a much later time shows that the cached block number was false.
  return isSnapshotStale(cached, getDataTimeMs(incoming));
}
