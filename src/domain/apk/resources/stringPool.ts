import { utf16toStringLoose } from '@exodus/bytes/utf16.js';
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { assertRange } from '../byteSource';
import type { Chunk } from './chunks';

const UTF8_FLAG = 0x100;
// Android limits names to 1,024 characters and labels to 1,000.
const MAX_TEXT_SIZE = 2048;
/** The most bytes that `decodePoolString` reads, length prefix included. */
export const MAX_ENCODED_STRING_SIZE = 4 + MAX_TEXT_SIZE;

export interface StringPool {
  stringCount: number;
  isUtf8: boolean;
  /** Start of the array of 32-bit offsets, which are relative to `dataOffset`. */
  indexOffset: number;
  dataOffset: number;
}

export function parseStringPool(
  view: DataView,
  viewOffset: number,
  chunk: Chunk,
): StringPool {
  return {
    stringCount: view.getUint32(viewOffset + 8, true),
    isUtf8: (view.getUint32(viewOffset + 16, true) & UTF8_FLAG) !== 0,
    indexOffset: chunk.bodyOffset,
    dataOffset: chunk.offset + view.getUint32(viewOffset + 20, true),
  };
}

function sliceText(view: DataView, offset: number, size: number): Uint8Array {
  const cappedSize = Math.min(size, MAX_TEXT_SIZE);
  assertRange(view.byteLength, offset, cappedSize);
  return new Uint8Array(view.buffer, view.byteOffset + offset, cappedSize);
}

// The character count precedes the byte count. A high bit extends either one.
function decodeUtf8String(view: DataView, offset: number): string {
  const sizeOffset = offset + (view.getUint8(offset) & 0x80 ? 2 : 1);
  const firstByte = view.getUint8(sizeOffset);
  return utf8toStringLoose(
    firstByte & 0x80
      ? sliceText(view, sizeOffset + 2, view.getUint16(sizeOffset) & 0x7fff)
      : sliceText(view, sizeOffset + 1, firstByte),
  );
}

function decodeUtf16String(view: DataView, offset: number): string {
  const firstUnit = view.getUint16(offset, true);
  const isLongLength = (firstUnit & 0x8000) !== 0;
  const length = isLongLength
    ? (firstUnit & 0x7fff) * 0x10000 + view.getUint16(offset + 2, true)
    : firstUnit;
  const textOffset = offset + (isLongLength ? 4 : 2);
  return utf16toStringLoose(
    sliceText(view, textOffset, length * 2),
    'uint8-le',
  );
}

export function decodePoolString(
  { isUtf8 }: StringPool,
  view: DataView,
  offset: number,
): string {
  return isUtf8
    ? decodeUtf8String(view, offset)
    : decodeUtf16String(view, offset);
}
