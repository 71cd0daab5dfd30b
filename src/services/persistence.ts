import {
  clearUnreadableRecords,
  hydrateState,
  resetState,
  setWriteFailed,
  showToast,
} from './actions';
import { restoreDefaultEndpoint } from './endpoint';
import { selectStoredData } from './selectors';
import type { AppThunk } from './thunk';

export function loadStoredData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    dispatch(hydrateState(await storage.loadData()));
  };
}

export function saveStoredData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    try {
      await storage.saveData(selectStoredData(getState()));
      if (getState().storage.hasWriteFailed) dispatch(setWriteFailed(false));
    } catch {
      dispatch(setWriteFailed(true));
    }
  };
}

/** Overwrites the unreadable records with the current state. Needs the user's confirmation. */
export function discardUnreadableData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    try {
      await storage.unprotectRecords();
    } catch {
      dispatch(showToast('Couldn’t discard the unreadable data. Please try again.'));
      return;
    }
    dispatch(clearUnreadableRecords());
    if (getState().settings.rpcUrl === null) dispatch(restoreDefaultEndpoint());
    await dispatch(saveStoredData());
  };
}

export function clearAllData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage, refreshTask, endpointTestTask }) => {
    refreshTask.abortOperation();
    endpointTestTask.abortOperation();
    dispatch(resetState());
    try {
      await storage.clearData(selectStoredData(getState()));
      dispatch(clearUnreadableRecords());
      dispatch(setWriteFailed(false));
    } catch {
      dispatch(showToast('Couldn’t clear the saved data. Please try again.'));
    }
  };
}
