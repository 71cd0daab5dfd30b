import * as v from 'valibot';

import type { KeyValueStore, UnreadableRecord } from '../type/storage';
import { isRecord, parseJson } from '../utils/json';

const FORMAT_VERSION = 1;

export type RecordResult<Value> =
  | { status: 'missing' }
  | { status: 'valid'; value: Value }
  | { status: UnreadableRecord['reason']; damagedData?: unknown };

export function serializeRecord(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

export async function readRecord<Value>(
  store: KeyValueStore,
  key: string,
  schema: v.GenericSchema<unknown, Value>,
): Promise<RecordResult<Value>> {
  let text: string | null;
  try {
    text = await store.getItem(key);
  } catch {
    return { status: 'damaged' };
  }
  if (text === null) return { status: 'missing' };

  const envelope = parseJson(text);
  if (!isRecord(envelope)) return { status: 'damaged' };

  const { version, data } = envelope;
  if (typeof version === 'number' && version > FORMAT_VERSION) return { status: 'newerFormat' };

  const result = v.safeParse(schema, data);
  return version === FORMAT_VERSION && result.success
    ? { status: 'valid', value: result.output }
    : { status: 'damaged', damagedData: data };
}
