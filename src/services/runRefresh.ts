import { readSnapshots } from '../compound/readSnapshots';
import { FAILURE_MESSAGES } from '../constants/failureMessages';
import type { FailureKind } from '../type/chain';
import type { PositionSnapshot } from '../type/snapshot';
import { markFailed, markReady, setDeviceOffline, showToast, storeSnapshot } from './actions';
import { checkDeviceOffline } from './connectivity';
import { selectRefreshQueue, shouldReplaceSnapshot } from './refreshRules';
import type { AppThunk } from './thunk';

/** Reads every address that is marked as loading, and shows at most one toast. */
export function runRefresh(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, { createChainClient }) => {
    let hasReportedFailure = false;

    function handleSnapshot(snapshot: PositionSnapshot): void {
      if (shouldReplaceSnapshot(getState().snapshots[snapshot.addressId], snapshot)) {
        dispatch(storeSnapshot(snapshot));
      }
      dispatch(markReady({ id: snapshot.addressId }));
    }

    function handleFailure(id: string, failure: FailureKind): void {
      dispatch(markFailed({ id, failure, hasSnapshot: id in getState().snapshots }));
      // The offline banner already explains a failure on a device with no connection.
      if (hasReportedFailure || getState().refresh.isDeviceOffline) return;
      hasReportedFailure = true;
      dispatch(showToast(`Couldn’t refresh. ${FAILURE_MESSAGES[failure]}`));
    }

    async function updateOfflineFlag(): Promise<void> {
      const isOffline = await checkDeviceOffline();
      if (!signal.aborted) dispatch(setDeviceOffline(isOffline));
    }

    const state = getState();
    const requests = selectRefreshQueue(state, Date.now()).map(({ id, address }) => ({
      addressId: id,
      address,
      previousSnapshot: state.snapshots[id],
    }));

    const url = state.settings.rpcUrl;
    if (url === null) {
      requests.forEach(({ addressId }) => handleFailure(addressId, 'endpointUnknown'));
      return;
    }

    await readSnapshots({
      createClient: createChainClient,
      clientOptions: { url, signal, onAttemptFailed: () => void updateOfflineFlag() },
      requests,
      onSnapshot: handleSnapshot,
      onFailure: handleFailure,
    });
  };
}
