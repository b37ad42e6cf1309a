export const MANIFEST_ENTRY_NAME = 'AndroidManifest.xml';
export const RESOURCE_TABLE_ENTRY_NAME = 'resources.arsc';
export const APP_BUNDLE_ENTRY_NAME = 'BundleConfig.pb';

const LOWER_CASE_MASK = 0x202020;

function encodeSuffix(suffix: string): number {
  return (
    (suffix.charCodeAt(0) << 16) |
    (suffix.charCodeAt(1) << 8) |
    suffix.charCodeAt(2)
  );
}

// The resource table, v1 signature files, native libraries and bundle contents.
const RELEVANT_SUFFIXES = new Set(
  ['rsc', 'rsa', 'dsa', '.ec', '.sf', '.so', 'apk', '.pb'].map(encodeSuffix),
);

/**
 * Tests only the length and the last three bytes of an entry's name, because
 * decoding 20,000 names would take most of the reader's time on Hermes.
 */
export function isEntryNameRelevant(
  view: DataView,
  nameOffset: number,
  nameLength: number,
): boolean {
  const suffix = view.getUint32(nameOffset + nameLength - 4) & 0xffffff;
  return (
    nameLength === MANIFEST_ENTRY_NAME.length ||
    RELEVANT_SUFFIXES.has(suffix | LOWER_CASE_MASK)
  );
}
