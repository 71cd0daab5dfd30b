import { selectAddresses, selectFetchState, selectIsLoading } from '../services/selectors';
import type { RootState } from '../type/state';
import { getDataTimeMs } from '../utils/snapshotAge';

/** True when the device has no connection or the last read could not reach the endpoint. */
export function selectIsOffline(state: RootState, addressId: string): boolean {
  return (
    state.refresh.isDeviceOffline || selectFetchState(state, addressId).failure === 'unreachable'
  );
}

export function selectIsAnyLoading(state: RootState): boolean {
  return selectAddresses(state).some(({ id }) => selectIsLoading(state, id));
}

export function selectIsAnyOffline(state: RootState): boolean {
  return selectAddresses(state).some(({ id }) => selectIsOffline(state, id));
}

export function selectOldestDataTimeMs(state: RootState): number | null {
  const timesMs = Object.values(state.snapshots).map(getDataTimeMs);
  return timesMs.length === 0 ? null : Math.min(...timesMs);
}
