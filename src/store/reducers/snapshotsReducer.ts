import { createReducer, isAnyOf } from '@reduxjs/toolkit';

import {
  hydrateState,
  removeAddress,
  replaceAddress,
  resetState,
  storeSnapshot,
} from '../../services/actions';
import type { RootState } from '../../type/state';

const initialState: RootState['snapshots'] = {};

export const snapshotsReducer = createReducer(initialState, (builder) => {
  builder
    .addCase(hydrateState, (_state, { payload }) => payload.data.snapshots)
    .addCase(resetState, () => initialState)
    .addCase(storeSnapshot, (state, { payload }) => {
      state[payload.addressId] = payload;
    })
    .addMatcher(isAnyOf(removeAddress, replaceAddress), (state, { payload }) => {
      delete state[payload.id];
    });
});
