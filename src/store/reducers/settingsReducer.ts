import { createReducer } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS } from '../../constants/settings';
import { hydrateState, resetState, setRefreshMinutes, setRpcUrl } from '../../services/actions';

export const settingsReducer = createReducer(DEFAULT_SETTINGS, (builder) => {
  builder
    .addCase(hydrateState, (_state, { payload }) => payload.data.settings)
    .addCase(resetState, () => DEFAULT_SETTINGS)
    .addCase(setRpcUrl, (state, { payload }) => {
      state.rpcUrl = payload;
    })
    .addCase(setRefreshMinutes, (state, { payload }) => {
      state.refreshMinutes = payload;
    });
});
