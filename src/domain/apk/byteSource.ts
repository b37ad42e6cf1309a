/** Random access to one file. Kotlin, the browser and Node each supply one. */
export interface ByteSource {
  size: number;
  /** Resolves to exactly `length` bytes. The range must lie within `size`. */
  readRange(offset: number, length: number): Promise<Uint8Array>;
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Loses precision above 2^53, where every range check fails anyway. */
export function getUint64(view: DataView, offset: number): number {
  return (
    view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32
  );
}

export function assertRange(
  size: number,
  offset: number,
  length: number,
): void {
  if (offset < 0 || length < 0 || offset + length > size) {
    throw new RangeError(
      `offset ${offset} and length ${length} exceed size ${size}`,
    );
  }
}

/** Like `subarray`, but throws a `RangeError` instead of clamping. */
export function sliceBytes(
  bytes: Uint8Array,
  offset: number,
  length: number,
): Uint8Array {
  assertRange(bytes.length, offset, length);
  return bytes.subarray(offset, offset + length);
}

/** Throws a `RangeError` for a range outside `source`. */
export function readBytes(
  source: ByteSource,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  assertRange(source.size, offset, length);
  return source.readRange(offset, length);
}

export function readView(
  source: ByteSource,
  offset: number,
  length: number,
): Promise<DataView> {
  return readBytes(source, offset, length).then(createDataView);
}

export function sliceSource(
  source: ByteSource,
  startOffset: number,
  size: number,
): ByteSource {
  assertRange(source.size, startOffset, size);
  return {
    size,
    readRange: (offset, length) =>
      source.readRange(startOffset + offset, length),
  };
}

/**
 * Reads at least `bufferSize` bytes at a time, since each read is a native call.
 * Near the end of `source`, where a zip's directory is, it extends backwards.
 */
export function createBufferedSource(
  source: ByteSource,
  bufferSize: number,
): ByteSource {
  let buffer: Uint8Array = new Uint8Array(0);
  let bufferOffset = 0;
  return {
    size: source.size,
    async readRange(offset, length) {
      if (
        offset < bufferOffset ||
        offset + length > bufferOffset + buffer.length
      ) {
        const readLength = Math.min(Math.max(length, bufferSize), source.size);
        const readOffset = Math.min(offset, source.size - readLength);
        buffer = await source.readRange(readOffset, readLength);
        bufferOffset = readOffset;
      }
      return sliceBytes(buffer, offset - bufferOffset, length);
    },
  };
}
