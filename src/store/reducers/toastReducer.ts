import { createReducer, isAnyOf } from '@reduxjs/toolkit';

import { hideToast, resetState, setRpcUrl, showToast } from '../../services/actions';
import type { RootState } from '../../type/state';

export const toastReducer = createReducer<RootState['toast']>(null, (builder) => {
  builder
    .addCase(showToast, (_state, { payload }) => ({ message: payload }))
    .addMatcher(isAnyOf(hideToast, resetState, setRpcUrl), () => null);
});
