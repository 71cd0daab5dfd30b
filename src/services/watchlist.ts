import { createId } from '../utils/createId';
import { validateAddressForm, type AddressFormValues } from '../utils/validateAddressForm';
import { insertAddress, removeAddress, replaceAddress, setLabel, setSelectedId } from './actions';
import { refreshAddresses, restartRefresh } from './refresh';
import { selectAddressById, selectAddresses, selectIsLoading } from './selectors';
import type { AppThunk } from './thunk';

/** Does nothing when `values` are invalid. */
export function addAddress(values: AddressFormValues): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { addresses, selectedId } = getState().watchlist;
    const { fields } = validateAddressForm(values, addresses);
    if (!fields) return;

    const id = createId();
    const createdAt = new Date().toISOString();
    dispatch(
      insertAddress({ id, ...fields, sortIndex: addresses.length, createdAt, lastFetchedAt: null }),
    );
    if (selectedId === null) dispatch(setSelectedId(id));
    await dispatch(refreshAddresses([id]));
  };
}

/** Does nothing when `values` are invalid. */
export function editAddress(id: string, values: AddressFormValues): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const entry = selectAddressById(getState(), id);
    const { fields } = validateAddressForm(values, selectAddresses(getState()), id);
    if (!entry || !fields) return;

    dispatch(setLabel({ id, label: fields.label }));
    if (fields.address === entry.address) return;

    dispatch(replaceAddress({ id, address: fields.address }));
    await dispatch(restartRefresh([id]));
  };
}

export function deleteAddress(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const wasLoading = selectIsLoading(getState(), id);
    dispatch(removeAddress({ id }));
    if (wasLoading) await dispatch(restartRefresh([]));
  };
}

export function activateAddress(id: string): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    if (id === getState().watchlist.selectedId) return dispatch(refreshAddresses([id]));

    dispatch(setSelectedId(id));
    // A restart moves the address to the front if it was waiting in a long refresh.
    return dispatch(restartRefresh([id]));
  };
}
