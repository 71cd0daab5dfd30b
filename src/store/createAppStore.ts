import { configureStore, type Store } from '@reduxjs/toolkit';

import { saveStoredData } from '../services/persistence';
import { selectStoredData } from '../services/selectors';
import type { AppDispatch, ThunkContext } from '../services/thunk';
import { AppStorage } from '../storage/AppStorage';
import type { ChainClientFactory } from '../type/chain';
import type { RootState } from '../type/state';
import type { KeyValueStore } from '../type/storage';
import { ExclusiveTask } from '../utils/ExclusiveTask';
import { refreshReducer } from './reducers/refreshReducer';
import { settingsReducer } from './reducers/settingsReducer';
import { snapshotsReducer } from './reducers/snapshotsReducer';
import { storageReducer } from './reducers/storageReducer';
import { toastReducer } from './reducers/toastReducer';
import { watchlistReducer } from './reducers/watchlistReducer';

/** What an entry point supplies. */
export interface AppDependencies {
  createChainClient: ChainClientFactory;
  keyValueStore: KeyValueStore;
}

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

function saveOnChange(store: AppStore): void {
  let previousData = selectStoredData(store.getState());
  store.subscribe(() => {
    const state = store.getState();
    const data = selectStoredData(state);
    if (!state.storage.isLoaded || data === previousData) return;
    previousData = data;
    void store.dispatch(saveStoredData());
  });
}

export function createAppStore({ createChainClient, keyValueStore }: AppDependencies): AppStore {
  const extraArgument: ThunkContext = {
    createChainClient,
    storage: new AppStorage(keyValueStore),
    refreshTask: new ExclusiveTask(),
    endpointTestTask: new ExclusiveTask(),
  };

  const store = configureStore({
    reducer: {
      watchlist: watchlistReducer,
      snapshots: snapshotsReducer,
      refresh: refreshReducer,
      settings: settingsReducer,
      storage: storageReducer,
      toast: toastReducer,
    },
    // Both checks walk every snapshot on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
    // The state holds the endpoint URL, which a browser extension must not receive.
    devTools: false,
  });
  saveOnChange(store);
  return store;
}
