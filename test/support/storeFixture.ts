import { readFileSync } from 'node:fs';

const VARIABLE_SEGMENTS: [pattern: RegExp, replacement: string][] = [
  [/^(hostLabel|scan|unreadable)\/.*/, '$1/*'],
  [/^(lastAudit|report)\/[^/]+\//, '$1/*/'],
];

/** The saved data of the first release. Every later version must open it. */
export function readStoreFixture(): Record<string, string> {
  return JSON.parse(readFileSync('test/fixtures/store-v1.json', 'utf8'));
}

/** Replaces the ids in a storage key with `*`. */
export function getKeyKind(key: string) {
  return VARIABLE_SEGMENTS.reduce(
    (kind, [pattern, replacement]) => kind.replace(pattern, replacement),
    key,
  );
}

export function listKeyKinds(keys: string[]) {
  return [...new Set(keys.map(getKeyKind))].sort();
}

/** Omits the backups of unreadable text, which the app never reads. */
export function listRecordKeys(entries: Record<string, string>) {
  return Object.keys(entries).filter(key => !key.startsWith('unreadable/'));
}
