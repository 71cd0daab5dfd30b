import { createReducer } from '@reduxjs/toolkit';

import {
  hydrateState,
  insertAddress,
  moveAddress,
  removeAddress,
  replaceAddress,
  resetState,
  setLabel,
  setSelectedId,
  storeSnapshot,
} from '../../services/actions';
import type { RootState } from '../../type/state';
import type { WatchedAddress } from '../../type/watchlist';

type WatchlistState = RootState['watchlist'];

const initialState: WatchlistState = { addresses: [], selectedId: null };

function updateEntry(state: WatchlistState, id: string, changes: Partial<WatchedAddress>): void {
  const entry = state.addresses.find((candidate) => candidate.id === id);
  if (entry) Object.assign(entry, changes);
}

function renumberEntries(state: WatchlistState): void {
  state.addresses.forEach((entry, index) => {
    entry.sortIndex = index;
  });
}

export const watchlistReducer = createReducer(initialState, (builder) => {
  builder
    .addCase(hydrateState, (_state, { payload: { data } }) => ({
      addresses: data.addresses,
      selectedId: data.selectedId,
    }))
    .addCase(resetState, () => initialState)
    .addCase(insertAddress, (state, { payload }) => {
      state.addresses.push(payload);
    })
    .addCase(setLabel, (state, { payload }) => {
      updateEntry(state, payload.id, { label: payload.label });
    })
    .addCase(replaceAddress, (state, { payload }) => {
      updateEntry(state, payload.id, { address: payload.address, lastFetchedAt: null });
    })
    .addCase(storeSnapshot, (state, { payload }) => {
      updateEntry(state, payload.addressId, { lastFetchedAt: payload.fetchedAt });
    })
    .addCase(removeAddress, (state, { payload }) => {
      state.addresses = state.addresses.filter(({ id }) => id !== payload.id);
      if (state.selectedId === payload.id) state.selectedId = null;
      renumberEntries(state);
    })
    .addCase(moveAddress, (state, { payload }) => {
      const fromIndex = state.addresses.findIndex(({ id }) => id === payload.id);
      const toIndex = fromIndex + payload.offset;
      if (fromIndex < 0 || toIndex < 0) return;
      const movedEntries = state.addresses.splice(fromIndex, 1);
      state.addresses.splice(toIndex, 0, ...movedEntries);
      renumberEntries(state);
    })
    .addCase(setSelectedId, (state, { payload }) => {
      state.selectedId = payload;
    });
});
