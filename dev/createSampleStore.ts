import type { KeyValueStore } from '../src/type/storage';
import { buildStoredRecords } from '../test/support/storedRecords';
import { SAMPLE_ACCOUNTS } from './sampleAccounts';

const NAMESPACE = 'sample/';

/**
 * Keeps the sample app's keys apart from the real app's, which shares its origin in a browser.
 * A missing key reads as its sample value, so the samples return on a reload after Clear all data.
 */
export function createSampleStore(store: KeyValueStore): KeyValueStore {
  const sampleRecords: Record<string, string> = buildStoredRecords(SAMPLE_ACCOUNTS);
  return {
    getItem: async (key) => (await store.getItem(NAMESPACE + key)) ?? sampleRecords[key] ?? null,
    getAllKeys: async () =>
      (await store.getAllKeys())
        .filter((key) => key.startsWith(NAMESPACE))
        .map((key) => key.slice(NAMESPACE.length)),
    multiSet: (entries) => store.multiSet(entries.map(([key, value]) => [NAMESPACE + key, value])),
    multiRemove: (keys) => store.multiRemove(keys.map((key) => NAMESPACE + key)),
  };
}
