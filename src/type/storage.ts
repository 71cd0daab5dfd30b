import type { Settings } from './settings';
import type { PositionSnapshot } from './snapshot';
import type { WatchedAddress } from './watchlist';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  getAllKeys(): Promise<readonly string[]>;
  multiSet(entries: [key: string, value: string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface StoredData {
  addresses: WatchedAddress[];
  selectedId: string | null;
  settings: Settings;
  /** Keyed by address id. */
  snapshots: Record<string, PositionSnapshot>;
}

export type RecordKind = 'watchlist' | 'selection' | 'settings' | 'snapshot';

export interface UnreadableRecord {
  key: string;
  kind: RecordKind;
  reason: 'damaged' | 'newerFormat';
}

export interface LoadResult {
  data: StoredData;
  unreadableRecords: UnreadableRecord[];
}
