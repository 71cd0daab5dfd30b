export function serializeRecord(data, version = 1) {
  return JSON.stringify({ version, data });
}

/** Builds format 1 records for `accounts`, with the first selected. Ids are the account names. */
export function buildStoredRecords(accounts, settings = null) {
  const addresses = accounts.map((account, sortIndex) => ({
    id: account.name,
    address: account.address,
    label: account.label === undefined ? account.name : account.label,
    sortIndex,
    createdAt: '2027-01-01T00:00:00.000Z',
    lastFetchedAt: null,
  }));
  return {
    'plimsoll:watchlist': serializeRecord(addresses),
    'plimsoll:selection': serializeRecord(addresses[0]?.id ?? null),
    ...(settings && { 'plimsoll:settings': serializeRecord(settings) }),
  };
}
