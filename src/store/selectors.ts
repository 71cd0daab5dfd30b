import { selectAddresses, selectIsLoading } from '../services/selectors';
import type { RootState } from '../type/state';
import { getDataTimeMs } from '../utils/snapshotAge';

export function selectIsOffline(state: RootState): boolean {
  return state.refresh.isDeviceOffline || state.refresh.isEndpointUnreachable;
}

export function selectIsAnyLoading(state: RootState): boolean {
  return selectAddresses(state).some(({ id }) => selectIsLoading(state, id));
}

export function selectOldestDataTimeMs(state: RootState): number | null {
  const timesMs = Object.values(state.snapshots).map(getDataTimeMs);
  return timesMs.length === 0 ? null : Math.min(...timesMs);
}
