import type { ByteSource } from '../../../src/domain/apk/byteSource';

/** Bytes, or a count of zero bytes that are never allocated. */
export type FilePart = Uint8Array | number;

export function getPartSize(part: FilePart): number {
  return typeof part === 'number' ? part : part.length;
}

export function getTotalSize(parts: FilePart[]): number {
  return parts.reduce<number>((size, part) => size + getPartSize(part), 0);
}

function readParts(
  parts: FilePart[],
  offset: number,
  length: number,
): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(length);
  let partOffset = -offset;
  for (const part of parts) {
    if (typeof part !== 'number' && partOffset < length) {
      bytes.set(
        part.subarray(Math.max(0, -partOffset), length - partOffset),
        Math.max(0, partOffset),
      );
    }
    partOffset += getPartSize(part);
  }
  return bytes;
}

export function concatBytes(parts: FilePart[]): Uint8Array<ArrayBuffer> {
  return readParts(parts, 0, getTotalSize(parts));
}

/** Encodes each of `values` as a little-endian integer of `width` bytes. */
export function encodeIntegers(width: number, values: number[]): Uint8Array {
  return new Uint8Array(width * values.length).map(
    (_, index) =>
      Math.floor(values[Math.floor(index / width)]! / 256 ** (index % width)) %
      256,
  );
}

export const encodeUint16 = (...values: number[]) => encodeIntegers(2, values);
export const encodeUint32 = (...values: number[]) => encodeIntegers(4, values);
export const encodeUint64 = (...values: number[]) => encodeIntegers(8, values);

export function createMemorySource(parts: FilePart[]): ByteSource {
  const size = getTotalSize(parts);
  return {
    size,
    async readRange(offset, length) {
      if (offset < 0 || length < 0 || offset + length > size) {
        throw new Error(
          `The reader requested ${length} bytes at ${offset} of ${size}`,
        );
      }
      return readParts(parts, offset, length);
    },
  };
}

export function createCountingSource(source: ByteSource) {
  const countingSource = {
    size: source.size,
    readCount: 0,
    readByteCount: 0,
    readRange(offset: number, length: number) {
      countingSource.readCount += 1;
      countingSource.readByteCount += length;
      return source.readRange(offset, length);
    },
  };
  return countingSource;
}
