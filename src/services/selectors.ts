import { createSelector } from '@reduxjs/toolkit';

import type { FetchState, RootState } from '../type/state';
import type { StoredData } from '../type/storage';
import type { WatchedAddress } from '../type/watchlist';

export const IDLE_FETCH_STATE: FetchState = { status: 'idle', failure: null, errorMessage: null };

export function selectAddresses(state: RootState): WatchedAddress[] {
  return state.watchlist.addresses;
}

export function selectAddressIds(state: RootState): string[] {
  return selectAddresses(state).map(({ id }) => id);
}

export function selectAddressById(
  state: RootState,
  addressId: string | null,
): WatchedAddress | undefined {
  return selectAddresses(state).find(({ id }) => id === addressId);
}

export function selectActiveAddress(state: RootState): WatchedAddress | undefined {
  return selectAddressById(state, state.watchlist.selectedId);
}

export function selectFetchState(state: RootState, addressId: string): FetchState {
  return state.refresh.fetchStates[addressId] ?? IDLE_FETCH_STATE;
}

export function selectIsLoading(state: RootState, addressId: string): boolean {
  return selectFetchState(state, addressId).status === 'loading';
}

export const selectStoredData: (state: RootState) => StoredData = createSelector(
  [
    (state: RootState) => state.watchlist,
    (state: RootState) => state.settings,
    (state: RootState) => state.snapshots,
  ],
  (watchlist, settings, snapshots) => ({ ...watchlist, settings, snapshots }),
);
