export const KEY_PREFIX = 'plimsoll:';
export const WATCHLIST_KEY = `${KEY_PREFIX}watchlist`;
export const SELECTION_KEY = `${KEY_PREFIX}selection`;
export const SETTINGS_KEY = `${KEY_PREFIX}settings`;

const SNAPSHOT_KEY_PREFIX = `${KEY_PREFIX}snapshot:`;

/** One key per snapshot keeps every value far below Android's 2 MB row limit. */
export function getSnapshotKey(addressId: string): string {
  return SNAPSHOT_KEY_PREFIX + addressId;
}

export function isSnapshotKey(key: string): boolean {
  return key.startsWith(SNAPSHOT_KEY_PREFIX);
}
