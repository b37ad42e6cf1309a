import { crc32 } from '@exodus/bytes/crc.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { deflateSync } from 'fflate';
import {
  concatBytes,
  encodeUint16,
  encodeUint32,
  encodeUint64,
  type FilePart,
  getPartSize,
} from './bytes';

const ZIP64_MARKER = 0xffffffff;

export interface EntrySpec {
  name: string;
  content: FilePart;
  isDeflated?: boolean;
  /** These three replace the true values in the headers. */
  method?: number;
  flags?: number;
  declaredSize?: number;
}

export interface ZipOptions {
  isZip64?: boolean;
  signingBlock?: Uint8Array;
  comment?: Uint8Array;
  declaredEntryCount?: number;
}

function encodeEntry(entry: EntrySpec, headerOffset: number, isZip64: boolean) {
  const { content, isDeflated } = entry;
  const name = utf8fromString(entry.name);
  const data = isDeflated ? deflateSync(concatBytes([content])) : content;
  const size = entry.declaredSize ?? getPartSize(content);
  const zip64Extra = isZip64
    ? concatBytes([
        encodeUint16(1, 24),
        encodeUint64(size, getPartSize(data), headerOffset),
      ])
    : 0;
  const sharedFields = concatBytes([
    encodeUint16(
      20,
      entry.flags ?? 0,
      entry.method ?? (isDeflated ? 8 : 0),
      0,
      0x21,
    ),
    encodeUint32(typeof content === 'number' ? 0 : crc32(content)),
    isZip64
      ? encodeUint32(ZIP64_MARKER, ZIP64_MARKER)
      : encodeUint32(getPartSize(data), size),
    encodeUint16(name.length),
  ]);
  return {
    data,
    localHeader: concatBytes([encodeUint32(0x04034b50), sharedFields, 2, name]),
    directoryRecord: concatBytes([
      encodeUint32(0x02014b50),
      encodeUint16(20),
      sharedFields,
      encodeUint16(getPartSize(zip64Extra), 0, 0, 0),
      encodeUint32(0, isZip64 ? ZIP64_MARKER : headerOffset),
      name,
      zip64Extra,
    ]),
  };
}

function encodeEndRecord(
  entryCount: number,
  size: number,
  offset: number,
  comment: FilePart,
) {
  return concatBytes([
    encodeUint32(0x06054b50, 0),
    encodeUint16(entryCount, entryCount),
    encodeUint32(size, offset),
    encodeUint16(getPartSize(comment)),
    comment,
  ]);
}

function encodeZip64EndRecords(
  entryCount: number,
  size: number,
  offset: number,
  comment: FilePart,
) {
  return concatBytes([
    encodeUint32(0x06064b50),
    encodeUint64(44),
    encodeUint16(45, 45),
    encodeUint64(0, entryCount, entryCount, size, offset),
    encodeUint32(0x07064b50, 0),
    encodeUint64(offset + size),
    encodeUint32(1),
    encodeEndRecord(0xffff, ZIP64_MARKER, ZIP64_MARKER, comment),
  ]);
}

export function buildZipParts(
  entries: EntrySpec[],
  options: ZipOptions = {},
): FilePart[] {
  const {
    isZip64 = false,
    signingBlock = 0,
    comment = 0,
    declaredEntryCount = entries.length,
  } = options;
  const parts: FilePart[] = [];
  const directoryRecords: Uint8Array[] = [];
  let offset = 0;
  for (const entry of entries) {
    const { localHeader, data, directoryRecord } = encodeEntry(
      entry,
      offset,
      isZip64,
    );
    parts.push(localHeader, data);
    directoryRecords.push(directoryRecord);
    offset += localHeader.length + getPartSize(data);
  }
  const directory = concatBytes(directoryRecords);
  const encodeEnd = isZip64 ? encodeZip64EndRecords : encodeEndRecord;
  const end = encodeEnd(
    declaredEntryCount,
    directory.length,
    offset + getPartSize(signingBlock),
    comment,
  );
  return [...parts, signingBlock, directory, end];
}

export function buildZip(entries: EntrySpec[], options?: ZipOptions) {
  return concatBytes(buildZipParts(entries, options));
}
