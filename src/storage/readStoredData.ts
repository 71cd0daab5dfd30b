import type { GenericSchema } from 'valibot';

import { DEFAULT_SETTINGS } from '../constants/settings';
import type { Settings } from '../type/settings';
import type { PositionSnapshot } from '../type/snapshot';
import type { KeyValueStore, LoadResult, RecordKind, UnreadableRecord } from '../type/storage';
import type { WatchedAddress } from '../type/watchlist';
import { getSnapshotKey, SELECTION_KEY, SETTINGS_KEY, WATCHLIST_KEY } from './keys';
import { readRecord } from './recordFormat';
import { recoverSettings, recoverWatchlist } from './recoverRecords';
import { selectionSchema, settingsSchema, snapshotSchema, watchlistSchema } from './schemas';

interface RecordDefinition<Value> {
  kind: RecordKind;
  schema: GenericSchema<unknown, Value>;
  defaultValue: Value;
  /** Set for data that the user typed. Without it, a damaged record counts as missing. */
  recoverValue?: (damagedData: unknown) => Value;
}

const WATCHLIST: RecordDefinition<WatchedAddress[]> = {
  kind: 'watchlist',
  schema: watchlistSchema,
  defaultValue: [],
  recoverValue: recoverWatchlist,
};

const SETTINGS: RecordDefinition<Settings> = {
  kind: 'settings',
  schema: settingsSchema,
  defaultValue: DEFAULT_SETTINGS,
  recoverValue: recoverSettings,
};

const SELECTION: RecordDefinition<string | null> = {
  kind: 'selection',
  schema: selectionSchema,
  defaultValue: null,
};

const SNAPSHOT: RecordDefinition<PositionSnapshot | null> = {
  kind: 'snapshot',
  schema: snapshotSchema,
  defaultValue: null,
};

/** Never rejects and never writes. */
export async function readStoredData(store: KeyValueStore): Promise<LoadResult> {
  const unreadableRecords: UnreadableRecord[] = [];

  async function readValue<Value>(
    key: string,
    definition: RecordDefinition<Value>,
  ): Promise<Value> {
    const { kind, schema, defaultValue, recoverValue } = definition;
    const result = await readRecord(store, key, schema);
    if (result.status === 'valid') return result.value;
    if (result.status === 'missing') return defaultValue;

    if (recoverValue || result.status === 'newerFormat') {
      unreadableRecords.push({ key, kind, reason: result.status });
    }
    return recoverValue ? recoverValue(result.damagedData) : defaultValue;
  }

  const [addresses, settings, storedSelection] = await Promise.all([
    readValue(WATCHLIST_KEY, WATCHLIST),
    readValue(SETTINGS_KEY, SETTINGS),
    readValue(SELECTION_KEY, SELECTION),
  ]);

  const snapshots: Record<string, PositionSnapshot> = {};
  await Promise.all(
    addresses.map(async ({ id, address }) => {
      const snapshot = await readValue(getSnapshotKey(id), SNAPSHOT);
      // An interrupted edit can leave the previous address's snapshot under this id.
      if (snapshot?.address === address) snapshots[id] = snapshot;
    }),
  );

  const selectedId = addresses.some(({ id }) => id === storedSelection) ? storedSelection : null;
  return { data: { addresses, selectedId, settings, snapshots }, unreadableRecords };
}
