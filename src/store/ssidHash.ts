import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { toHex } from '@exodus/bytes/hex.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { v4 as createUuid } from 'uuid';
import type { KeyValueStore } from '../services/types';
import { SSID_SALT_FORMAT } from './networkFormats';
import { readRecord, writeRecord } from './records';

const SALT_KEY = 'ssidSalt';

function createSalt(storage: KeyValueStore): string | null {
  const salt = createUuid();
  return writeRecord(storage, SALT_KEY, SSID_SALT_FORMAT, salt) ? salt : null;
}

/**
 * Hashes `ssid` with this installation's salt. Returns `null` if the salt cannot
 * be stored, because no later hash would match.
 */
export function hashSsid(storage: KeyValueStore, ssid: string): string | null {
  const salt =
    readRecord(storage, SALT_KEY, SSID_SALT_FORMAT) ?? createSalt(storage);
  if (salt === null) return null;
  return toHex(sha256(utf8fromStringLoose(`${salt}:${ssid}`)));
}
