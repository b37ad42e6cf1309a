import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { createDataView, getUint64 } from '../byteSource';
import { ZIP64_MARKER } from './endRecord';

const RECORD_SIGNATURE = 0x02014b50;
const RECORD_HEADER_SIZE = 46;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_FIELD_ORDER = ['size', 'compressedSize', 'headerOffset'] as const;
const DEFLATE_METHOD = 8;

export interface ZipEntry {
  name: string;
  isDeflated: boolean;
  compressedSize: number;
  size: number;
  headerOffset: number;
}

/** Selects entries by the undecoded name at `nameOffset` in `view`. */
export type EntryNameFilter = (
  view: DataView,
  nameOffset: number,
  nameLength: number,
) => boolean;

interface DirectoryPage {
  entries: ZipEntry[];
  recordCount: number;
  byteCount: number;
}

function applyZip64Fields(entry: ZipEntry, extraFields: DataView): void {
  let offset = 0;
  while (extraFields.getUint16(offset, true) !== ZIP64_EXTRA_FIELD_ID) {
    offset += 4 + extraFields.getUint16(offset + 2, true);
  }
  offset += 4;
  for (const field of ZIP64_FIELD_ORDER) {
    if (entry[field] !== ZIP64_MARKER) continue;
    entry[field] = getUint64(extraFields, offset);
    offset += 8;
  }
}

// Android ignores the encryption flag and the CRC, and reads an entry with any
// method but deflate as stored. Obfuscators rely on all three.
function parseEntry(
  bytes: Uint8Array,
  view: DataView,
  offset: number,
): ZipEntry {
  const nameOffset = offset + RECORD_HEADER_SIZE;
  const nameEnd = nameOffset + view.getUint16(offset + 28, true);
  const entry = {
    name: utf8toStringLoose(bytes.subarray(nameOffset, nameEnd)),
    isDeflated: view.getUint16(offset + 10, true) === DEFLATE_METHOD,
    compressedSize: view.getUint32(offset + 20, true),
    size: view.getUint32(offset + 24, true),
    headerOffset: view.getUint32(offset + 42, true),
  };
  if (ZIP64_FIELD_ORDER.some(field => entry[field] === ZIP64_MARKER)) {
    const extraEnd = nameEnd + view.getUint16(offset + 30, true);
    applyZip64Fields(entry, createDataView(bytes.subarray(nameEnd, extraEnd)));
  }
  return entry;
}

/** Parses the complete central directory records at the start of `bytes`. */
export function parseDirectoryPage(
  bytes: Uint8Array,
  maxRecordCount: number,
  isNameSelected: EntryNameFilter,
): DirectoryPage {
  const view = createDataView(bytes);
  const pageSize = bytes.length;
  const entries: ZipEntry[] = [];
  let recordCount = 0;
  let offset = 0;
  while (
    recordCount < maxRecordCount &&
    offset + RECORD_HEADER_SIZE <= pageSize
  ) {
    if (view.getUint32(offset, true) !== RECORD_SIGNATURE) break;
    const nameOffset = offset + RECORD_HEADER_SIZE;
    const nameLength = view.getUint16(offset + 28, true);
    const extraLength = view.getUint16(offset + 30, true);
    const commentLength = view.getUint16(offset + 32, true);
    const recordEnd = nameOffset + nameLength + extraLength + commentLength;
    if (recordEnd > pageSize) break;
    if (isNameSelected(view, nameOffset, nameLength))
      entries.push(parseEntry(bytes, view, offset));
    recordCount += 1;
    offset = recordEnd;
  }
  return { entries, recordCount, byteCount: offset };
}
