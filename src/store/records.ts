import type { z } from 'zod';
import type { KeyValueStore } from '../services/types';

/** A stored value is the JSON `{ version, data }`, where `data` fits `schema`. */
export interface RecordFormat<Data> {
  version: number;
  schema: z.ZodType<Data>;
}

const BACKUP_KEY_PREFIX = 'unreadable/';

function parseRecord<Data>(
  text: string,
  format: RecordFormat<Data>,
): Data | null {
  try {
    const { version, data } = JSON.parse(text);
    return version === format.version ? format.schema.parse(data) : null;
  } catch {
    return null;
  }
}

function backUpUnreadableText(
  storage: KeyValueStore,
  key: string,
  text: string,
): void {
  const keyPrefix = `${BACKUP_KEY_PREFIX}${key}/`;
  const backupIndex = listRecordKeys(storage, keyPrefix).length;
  storage.set(`${keyPrefix}${backupIndex}`, text);
}

export function listRecordKeys(
  storage: KeyValueStore,
  keyPrefix: string,
): string[] {
  return storage.getAllKeys().filter(key => key.startsWith(keyPrefix));
}

/** Returns `null` if `key` is missing, corrupt or of another format version. */
export function readRecord<Data>(
  storage: KeyValueStore,
  key: string,
  format: RecordFormat<Data>,
): Data | null {
  const text = storage.getString(key);
  return text === undefined ? null : parseRecord(text, format);
}

/**
 * Writes `data` under `key` and returns whether the write succeeded. Unreadable
 * text under `key` is first copied to a backup key.
 */
export function writeRecord<Data>(
  storage: KeyValueStore,
  key: string,
  format: RecordFormat<Data>,
  data: Data,
): boolean {
  try {
    const previousText = storage.getString(key);
    if (
      previousText !== undefined &&
      parseRecord(previousText, format) === null
    ) {
      backUpUnreadableText(storage, key, previousText);
    }
    storage.set(key, JSON.stringify({ version: format.version, data }));
    return true;
  } catch {
    return false;
  }
}
