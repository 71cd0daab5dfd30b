import { createReducer, isAnyOf } from '@reduxjs/toolkit';

import { FAILURE_MESSAGES } from '../../constants/failureMessages';
import {
  markFailed,
  markLoading,
  markReady,
  removeAddress,
  replaceAddress,
  resetState,
  setDeviceOffline,
  setRpcUrl,
} from '../../services/actions';
import { IDLE_FETCH_STATE } from '../../services/selectors';
import type { RootState } from '../../type/state';

const initialState: RootState['refresh'] = {
  fetchStates: {},
  isDeviceOffline: false,
  isEndpointUnreachable: false,
};

export const refreshReducer = createReducer(initialState, (builder) => {
  builder
    .addCase(markLoading, (state, { payload: addressIds }) => {
      for (const id of addressIds) {
        state.fetchStates[id] = {
          ...IDLE_FETCH_STATE,
          ...state.fetchStates[id],
          status: 'loading',
        };
      }
    })
    .addCase(markReady, (state, { payload }) => {
      state.fetchStates[payload.id] = { ...IDLE_FETCH_STATE, status: 'ready' };
      state.isDeviceOffline = false;
      state.isEndpointUnreachable = false;
    })
    .addCase(markFailed, (state, { payload: { id, failure, hasSnapshot } }) => {
      state.fetchStates[id] = {
        status: hasSnapshot ? 'stale' : 'error',
        failure,
        errorMessage: FAILURE_MESSAGES[failure],
      };
      state.isEndpointUnreachable = failure === 'unreachable';
    })
    .addCase(setDeviceOffline, (state, { payload }) => {
      state.isDeviceOffline = payload;
    })
    .addMatcher(isAnyOf(removeAddress, replaceAddress), (state, { payload }) => {
      delete state.fetchStates[payload.id];
    })
    .addMatcher(isAnyOf(resetState, setRpcUrl), () => initialState);
});
