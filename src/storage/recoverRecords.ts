import * as v from 'valibot';

import { DEFAULT_SETTINGS } from '../constants/settings';
import type { Settings } from '../type/settings';
import type { WatchedAddress } from '../type/watchlist';
import { isRecord } from '../utils/json';
import { settingsSchema, watchedAddressSchema } from './schemas';

const addressFields = watchedAddressSchema.entries;

const lenientAddressSchema = v.object({
  ...addressFields,
  label: v.fallback(addressFields.label, null),
  sortIndex: v.fallback(addressFields.sortIndex, 0),
  createdAt: v.fallback(addressFields.createdAt, () => new Date().toISOString()),
  lastFetchedAt: v.fallback(addressFields.lastFetchedAt, null),
});

const lenientSettingsSchema = v.object({
  rpcUrl: v.fallback(v.nullable(settingsSchema.entries.rpcUrl), null),
  refreshMinutes: v.fallback(
    settingsSchema.entries.refreshMinutes,
    DEFAULT_SETTINGS.refreshMinutes,
  ),
});

/** Keeps every entry of a damaged watchlist that still has its id and address. */
export function recoverWatchlist(damagedData: unknown): WatchedAddress[] {
  if (!Array.isArray(damagedData)) return [];
  return damagedData.flatMap((entry) => {
    const result = v.safeParse(lenientAddressSchema, entry);
    return result.success ? [result.output] : [];
  });
}

export function recoverSettings(damagedData: unknown): Settings {
  return v.parse(lenientSettingsSchema, isRecord(damagedData) ? damagedData : {});
}
