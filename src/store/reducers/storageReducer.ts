import { createReducer } from '@reduxjs/toolkit';

import { clearUnreadableRecords, hydrateState, setWriteFailed } from '../../services/actions';
import type { RootState } from '../../type/state';

const initialState: RootState['storage'] = {
  isLoaded: false,
  unreadableRecords: [],
  hasWriteFailed: false,
};

export const storageReducer = createReducer(initialState, (builder) => {
  builder
    .addCase(hydrateState, (state, { payload }) => {
      state.isLoaded = true;
      state.unreadableRecords = payload.unreadableRecords;
    })
    .addCase(clearUnreadableRecords, (state) => {
      state.unreadableRecords = [];
    })
    .addCase(setWriteFailed, (state, { payload }) => {
      state.hasWriteFailed = payload;
    });
});
