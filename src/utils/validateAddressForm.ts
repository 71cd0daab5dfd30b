import { MAX_ADDRESS_COUNT, MAX_LABEL_LENGTH } from '../constants/limits';
import type { AddressFields, WatchedAddress } from '../type/watchlist';
import { containsSecret, SECRET_MESSAGE } from './detectSecret';
import { isLabelTooLong, normalizeLabel } from './label';
import { parseAddress, type AddressProblem } from './parseAddress';

export interface AddressFormValues {
  address: string;
  label: string;
}

export type AddressFormErrors = Partial<AddressFormValues>;

interface AddressFormResult {
  errors: AddressFormErrors;
  /** The values to store, or null if there are errors. */
  fields: AddressFields | null;
}

export const WATCHLIST_FULL_MESSAGE = `The watchlist holds at most ${MAX_ADDRESS_COUNT} addresses. Delete one to add another.`;

const ADDRESS_MESSAGES: Record<AddressProblem, string> = {
  empty: 'Enter an Ethereum address.',
  missingPrefix: 'An address must start with “0x”.',
  wrongLength: 'Wrong length: an address is “0x” followed by 40 hex characters.',
  notHex: 'After “0x” an address has only 0–9 and a–f, with no spaces.',
  shortened: 'This address is shortened. Copy the whole of it.',
  multipleAddresses: 'This holds more than one address. Add them one at a time.',
  name: 'Names such as example.eth aren’t looked up. Enter the address itself.',
  otherChain: 'This is for another chain. Plimsoll reads Ethereum mainnet only.',
  transferUri:
    'This is a token transfer link, and its first address is the token’s. Enter the account’s own address.',
  linkWithoutAddress: 'This link doesn’t lead to an address page. Copy the address itself.',
};

function findLabelError(label: string): string | undefined {
  if (containsSecret(label)) return SECRET_MESSAGE;
  return isLabelTooLong(label)
    ? `A label can have up to ${MAX_LABEL_LENGTH} characters.`
    : undefined;
}

function findWatchlistError(address: string, otherEntries: WatchedAddress[]): string | undefined {
  if (otherEntries.some((entry) => entry.address === address)) return 'Already in watchlist';
  return otherEntries.length >= MAX_ADDRESS_COUNT ? WATCHLIST_FULL_MESSAGE : undefined;
}

/** `editedId` names the entry being edited, which does not count as a duplicate of itself. */
export function validateAddressForm(
  values: AddressFormValues,
  watchlist: WatchedAddress[],
  editedId?: string,
): AddressFormResult {
  const parsed = parseAddress(values.address);
  const otherEntries = watchlist.filter(({ id }) => id !== editedId);
  const addressError =
    'problem' in parsed
      ? ADDRESS_MESSAGES[parsed.problem]
      : findWatchlistError(parsed.address, otherEntries);
  const labelError = findLabelError(values.label);

  const errors: AddressFormErrors = {};
  if (addressError) errors.address = addressError;
  if (labelError) errors.label = labelError;

  if ('problem' in parsed || addressError || labelError) return { errors, fields: null };
  return { errors, fields: { address: parsed.address, label: normalizeLabel(values.label) } };
}
