import {
  assertRange,
  type ByteSource,
  createDataView,
  getUint64,
  readBytes,
  readView,
} from '../byteSource';
import { InvalidApkError } from '../InvalidApkError';
import { enforceLimit, LIMITS } from '../limits';

export const LOCAL_HEADER_SIGNATURE = 0x04034b50;
/** A 32-bit field with this value is stored in a ZIP64 record instead. */
export const ZIP64_MARKER = 0xffffffff;

const END_SIGNATURE = 0x06054b50;
const END_SIZE = 22;
const MAX_COMMENT_SIZE = 0xffff;
const ZIP64_COUNT_MARKER = 0xffff;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_SIZE = 20;
const ZIP64_END_SIGNATURE = 0x06064b50;
const ZIP64_END_SIZE = 56;

export interface DirectoryLocation {
  offset: number;
  size: number;
  entryCount: number;
}

async function findEndOffset(
  source: ByteSource,
  maxCommentSize: number,
): Promise<number | null> {
  const tailSize = Math.min(source.size, END_SIZE + maxCommentSize);
  const tailOffset = source.size - tailSize;
  const tailBytes = await readBytes(source, tailOffset, tailSize);
  const tail = createDataView(tailBytes);
  let fallbackOffset: number | null = null;
  for (let index = tailSize - END_SIZE; index >= 0; index -= 1) {
    index = tailBytes.lastIndexOf(END_SIGNATURE & 0xff, index);
    if (index === -1) break;
    if (tail.getUint32(index, true) !== END_SIGNATURE) continue;
    // A comment can contain the signature, so a record that ends the file is preferred.
    const recordEnd = index + END_SIZE + tail.getUint16(index + 20, true);
    if (recordEnd === tailSize) return tailOffset + index;
    if (recordEnd < tailSize) fallbackOffset ??= tailOffset + index;
  }
  return fallbackOffset;
}

async function hasZipPrefix(source: ByteSource): Promise<boolean> {
  if (source.size < 4) return false;
  const prefix = await readView(source, 0, 4);
  return prefix.getUint32(0, true) === LOCAL_HEADER_SIGNATURE;
}

function hasZip64Marker({
  entryCount,
  size,
  offset,
}: DirectoryLocation): boolean {
  return (
    entryCount === ZIP64_COUNT_MARKER ||
    size === ZIP64_MARKER ||
    offset === ZIP64_MARKER
  );
}

async function readZip64Location(
  source: ByteSource,
  endOffset: number,
): Promise<DirectoryLocation | null> {
  if (endOffset < ZIP64_LOCATOR_SIZE) return null;
  const locator = await readView(
    source,
    endOffset - ZIP64_LOCATOR_SIZE,
    ZIP64_LOCATOR_SIZE,
  );
  if (locator.getUint32(0, true) !== ZIP64_LOCATOR_SIGNATURE) return null;
  const record = await readView(source, getUint64(locator, 8), ZIP64_END_SIZE);
  if (record.getUint32(0, true) !== ZIP64_END_SIGNATURE) return null;
  return {
    entryCount: getUint64(record, 32),
    size: getUint64(record, 40),
    offset: getUint64(record, 48),
  };
}

async function readZip32Location(
  source: ByteSource,
  endOffset: number,
): Promise<DirectoryLocation> {
  const record = await readView(source, endOffset, END_SIZE);
  const size = record.getUint32(12, true);
  const offset = record.getUint32(16, true);
  const isAtEndOfFile =
    endOffset + END_SIZE + record.getUint16(20, true) === source.size;
  // In a truncated file, the last end record can be that of an embedded zip.
  if (!isAtEndOfFile && offset + size !== endOffset)
    throw new InvalidApkError('truncated');
  return { entryCount: record.getUint16(10, true), size, offset };
}

export async function readDirectoryLocation(
  source: ByteSource,
): Promise<DirectoryLocation> {
  if (source.size === 0) throw new InvalidApkError('empty');
  const endOffset =
    (await findEndOffset(source, 0)) ??
    (await findEndOffset(source, MAX_COMMENT_SIZE));
  if (endOffset === null) {
    throw new InvalidApkError(
      (await hasZipPrefix(source)) ? 'truncated' : 'notZip',
    );
  }
  const zip32Location = await readZip32Location(source, endOffset);
  const zip64Location = hasZip64Marker(zip32Location)
    ? await readZip64Location(source, endOffset)
    : null;
  const location = zip64Location ?? zip32Location;
  enforceLimit(LIMITS.zipEntryCount, location.entryCount);
  assertRange(endOffset, location.offset, location.size);
  enforceLimit(LIMITS.zipDirectorySize, location.size);
  return location;
}
