import { createAction, prepareAutoBatched } from '@reduxjs/toolkit';

import type { FailureKind } from '../type/chain';
import type { RefreshMinutes } from '../type/settings';
import type { PositionSnapshot } from '../type/snapshot';
import type { LoadResult } from '../type/storage';
import type { WatchedAddress } from '../type/watchlist';

export const hydrateState = createAction<LoadResult>('app/hydrateState');
export const resetState = createAction('app/resetState');

export const insertAddress = createAction<WatchedAddress>('watchlist/insertAddress');
export const setLabel = createAction<{ id: string; label: string | null }>('watchlist/setLabel');
export const replaceAddress = createAction<{ id: string; address: string }>(
  'watchlist/replaceAddress',
);
export const removeAddress = createAction<{ id: string }>('watchlist/removeAddress');
export const moveAddress = createAction<{ id: string; offset: number }>('watchlist/moveAddress');
export const setSelectedId = createAction<string>('watchlist/setSelectedId');

export const markLoading = createAction<string[]>('refresh/markLoading');
export const setDeviceOffline = createAction<boolean>('refresh/setDeviceOffline');

// One response completes many addresses, so these three notify subscribers in batches.
export const storeSnapshot = createAction(
  'refresh/storeSnapshot',
  prepareAutoBatched<PositionSnapshot>(),
);
export const markReady = createAction('refresh/markReady', prepareAutoBatched<{ id: string }>());
export const markFailed = createAction(
  'refresh/markFailed',
  prepareAutoBatched<{ id: string; failure: FailureKind; hasSnapshot: boolean }>(),
);

export const setRpcUrl = createAction<string>('settings/setRpcUrl');
export const setRefreshMinutes = createAction<RefreshMinutes>('settings/setRefreshMinutes');

export const setWriteFailed = createAction<boolean>('storage/setWriteFailed');
export const clearUnreadableRecords = createAction('storage/clearUnreadableRecords');

export const showToast = createAction<string>('toast/showToast');
export const hideToast = createAction('toast/hideToast');
