import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

/** Decodes `bytes` by the WHATWG algorithm: UTF-8, or UTF-16 with a BOM. */
export function decodeTextFile(bytes: Uint8Array): string {
  return legacyHookDecode(bytes);
}
