import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { AppStorage } from '../storage/AppStorage';
import type { ChainClientFactory } from '../type/chain';
import type { RootState } from '../type/state';
import type { ExclusiveTask } from '../utils/ExclusiveTask';

export interface ThunkContext {
  createChainClient: ChainClientFactory;
  storage: AppStorage;
  refreshTask: ExclusiveTask;
  endpointTestTask: ExclusiveTask;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
