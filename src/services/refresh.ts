import { markLoading, setDeviceOffline } from './actions';
import { checkDeviceOffline } from './connectivity';
import { isSelectionRecentlyRead, selectDueAddressIds } from './refreshRules';
import { runRefresh } from './runRefresh';
import { selectAddressIds, selectIsLoading } from './selectors';
import type { AppThunk } from './thunk';

/**
 * Replaces the running refresh with one for `addressIds` and every address still loading.
 * An aborted refresh dispatches nothing, so no late response can outlive a change of state.
 */
export function restartRefresh(addressIds: string[]): AppThunk<Promise<void>> {
  return (dispatch, _getState, { refreshTask }) => {
    dispatch(markLoading(addressIds));
    void refreshTask.startOperation((signal) => dispatch(runRefresh(signal)));
    return refreshTask.waitUntilIdle();
  };
}

/** Joins the running refresh when it already covers `addressIds`. */
export function refreshAddresses(addressIds: string[]): AppThunk<Promise<void>> {
  return (dispatch, getState, { refreshTask }) => {
    const isCovered = addressIds.every((id) => selectIsLoading(getState(), id));
    return isCovered ? refreshTask.waitUntilIdle() : dispatch(restartRefresh(addressIds));
  };
}

export function refreshAllAddresses(): AppThunk<Promise<void>> {
  return (dispatch, getState) => dispatch(refreshAddresses(selectAddressIds(getState())));
}

export function refreshDueAddresses(): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(refreshAddresses(selectDueAddressIds(getState(), Date.now())));
}

/** For launch, a return to the foreground and a restored connection. */
export function refreshOnResume(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // Android 15 blocks a background app's network and sends no event when it lifts the block.
    const isOffline = await checkDeviceOffline();
    if (!isOffline) dispatch(setDeviceOffline(false));

    // A report of no connection is only a hint, so it is confirmed with a request.
    if (isOffline || !isSelectionRecentlyRead(getState(), Date.now())) {
      await dispatch(refreshDueAddresses());
    }
  };
}
