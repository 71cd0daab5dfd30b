import type { KeyValueStore, LoadResult, StoredData } from '../type/storage';
import {
  getSnapshotKey,
  isSnapshotKey,
  KEY_PREFIX,
  SELECTION_KEY,
  SETTINGS_KEY,
  WATCHLIST_KEY,
} from './keys';
import { readStoredData } from './readStoredData';
import { serializeRecord } from './recordFormat';

type Records = Map<string, unknown>;

function splitIntoRecords(data: StoredData): Records {
  const records = new Map<string, unknown>([
    [WATCHLIST_KEY, data.addresses],
    [SELECTION_KEY, data.selectedId],
    [SETTINGS_KEY, data.settings],
  ]);
  for (const [addressId, snapshot] of Object.entries(data.snapshots)) {
    records.set(getSnapshotKey(addressId), snapshot);
  }
  return records;
}

/** Writes only the records that changed, in order, and never over one that it could not read. */
export class AppStorage {
  private readonly store: KeyValueStore;
  /** Compared by reference, which is sound because the state is immutable. */
  private savedRecords: Records = new Map();
  private unsavedData: StoredData | null = null;
  private protectedKeys = new Set<string>();
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(store: KeyValueStore) {
    this.store = store;
  }

  async loadData(): Promise<LoadResult> {
    const result = await readStoredData(this.store);
    this.savedRecords = splitIntoRecords(result.data);
    this.protectedKeys = new Set(result.unreadableRecords.map((record) => record.key));
    return result;
  }

  /** Calls made while a write is in progress are merged into one write of the latest data. */
  saveData(data: StoredData): Promise<void> {
    this.unsavedData = data;
    return this.enqueueOperation(async () => {
      const latestData = this.unsavedData;
      if (latestData === null) return;
      await this.writeChanges(splitIntoRecords(latestData));
      if (this.unsavedData === latestData) this.unsavedData = null;
    });
  }

  /** Removes every key. `emptyData` becomes the baseline, so it is not written back. */
  clearData(emptyData: StoredData): Promise<void> {
    this.unsavedData = null;
    return this.enqueueOperation(async () => {
      await this.removeRecords(await this.listKeys());
      this.protectedKeys.clear();
      this.savedRecords = splitIntoRecords(emptyData);
    });
  }

  /** Makes the next save rewrite or remove every key, unreadable ones included. */
  unprotectRecords(): Promise<void> {
    return this.enqueueOperation(async () => {
      this.markOutdated(await this.listKeys());
      this.protectedKeys.clear();
    });
  }

  private async listKeys(): Promise<string[]> {
    return (await this.store.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  }

  /** Undefined differs from every value, so the next save rewrites or removes these keys. */
  private markOutdated(keys: string[]): void {
    keys.forEach((key) => this.savedRecords.set(key, undefined));
  }

  private enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }

  private async writeChanges(records: Records): Promise<void> {
    const removedKeys = [...this.savedRecords.keys()].filter(
      (key) => !records.has(key) && !this.protectedKeys.has(key),
    );
    const changedRecords = [...records].filter(
      ([key, value]) => this.savedRecords.get(key) !== value && !this.protectedKeys.has(key),
    );
    // In this order, a full disk loses cached figures before anything that the user typed.
    await this.removeRecords(removedKeys);
    await this.writeRecords(changedRecords.filter(([key]) => !isSnapshotKey(key)));
    await this.writeRecords(changedRecords.filter(([key]) => isSnapshotKey(key)));
  }

  private async removeRecords(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.store.multiRemove(keys);
    keys.forEach((key) => this.savedRecords.delete(key));
  }

  private async writeRecords(records: [key: string, value: unknown][]): Promise<void> {
    if (records.length === 0) return;
    // A failed write may be partial.
    this.markOutdated(records.map(([key]) => key));
    await this.store.multiSet(records.map(([key, value]) => [key, serializeRecord(value)]));
    records.forEach(([key, value]) => this.savedRecords.set(key, value));
  }
}
