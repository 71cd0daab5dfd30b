import { getStringAsync } from 'expo-clipboard';
import { useFormik } from 'formik';
import { useState } from 'react';

import { useSecretGuard } from '../../hooks/useSecretGuard';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectAddresses } from '../../services/selectors';
import { addAddress, editAddress } from '../../services/watchlist';
import { containsSecret } from '../../utils/detectSecret';
import { parseAddress } from '../../utils/parseAddress';
import { validateAddressForm, type AddressFormValues } from '../../utils/validateAddressForm';

const CHECKSUM_WARNING =
  'The capital letters don’t match this address’s checksum, so it may have a typo. You can still save it.';
const PASTE_WARNING = 'Nothing was pasted. The clipboard is empty, or access to it was denied.';

interface FieldProps {
  value: string;
  onChangeText: (text: string) => void;
  error?: string;
  warning?: string;
}

interface AddressForm {
  addressField: FieldProps;
  labelField: FieldProps;
  canSave: boolean;
  hasSavableChanges: boolean;
  pasteAddress: () => Promise<void>;
  submitForm: () => Promise<void>;
}

function findChecksumWarning(input: string): string | undefined {
  const parsed = parseAddress(input);
  return 'address' in parsed && parsed.hasBadChecksum ? CHECKSUM_WARNING : undefined;
}

/** Edits the entry `editedId`, or adds a new one when it is undefined. */
export function useAddressForm(editedId: string | undefined, onSaved: () => void): AddressForm {
  const dispatch = useAppDispatch();
  const watchlist = useAppSelector(selectAddresses);
  const entry = watchlist.find(({ id }) => id === editedId);
  const [hasPasteFailed, setHasPasteFailed] = useState(false);

  const { values, errors, isValid, dirty, setFieldValue, submitForm } =
    useFormik<AddressFormValues>({
      initialValues: { address: entry?.address ?? '', label: entry?.label ?? '' },
      validate: (formValues) => validateAddressForm(formValues, watchlist, editedId).errors,
      onSubmit: (formValues) => {
        void dispatch(editedId ? editAddress(editedId, formValues) : addAddress(formValues));
        onSaved();
      },
    });

  const addressGuard = useSecretGuard({
    value: values.address,
    isSecret: containsSecret,
    setValue: (text) => {
      setHasPasteFailed(false);
      void setFieldValue('address', text);
    },
  });
  const labelGuard = useSecretGuard({
    value: values.label,
    isSecret: containsSecret,
    setValue: (text) => void setFieldValue('label', text),
  });

  async function pasteAddress(): Promise<void> {
    // A denied permission gives an empty string on iOS and a rejection on web.
    const text = await getStringAsync().catch(() => '');
    if (text === '') setHasPasteFailed(true);
    else addressGuard.onChangeText(text.trim());
  }

  const hasAddress = values.address !== '';
  const canSave = hasAddress && isValid;
  return {
    addressField: {
      value: values.address,
      onChangeText: addressGuard.onChangeText,
      error: addressGuard.message ?? (hasAddress ? errors.address : undefined),
      warning: hasPasteFailed ? PASTE_WARNING : findChecksumWarning(values.address),
    },
    labelField: {
      value: values.label,
      onChangeText: labelGuard.onChangeText,
      error: labelGuard.message ?? errors.label,
    },
    canSave,
    hasSavableChanges: dirty && hasAddress && errors.address === undefined,
    pasteAddress,
    submitForm,
  };
}
