import { Inflate, inflateSync } from 'fflate';
import { type ByteSource, sliceBytes } from '../byteSource';

// Deflate expands up to 1032 times, so these sizes bound the work of one call.
const MAX_SINGLE_CALL_SIZE = 12 * 1024;
const CHUNK_SIZE = 4096;

function runInflater<Result>(inflate: () => Result): Result {
  try {
    return inflate();
  } catch (error) {
    throw new RangeError(`Invalid deflate stream: ${error}`);
  }
}

// The streaming inflater allocates 160 kB, which costs more than a small entry.
function createSingleCallSource(
  deflated: ByteSource,
  size: number,
): ByteSource {
  let output: Uint8Array | undefined;
  return {
    size,
    async readRange(offset, length) {
      if (output === undefined) {
        const input = await deflated.readRange(0, deflated.size);
        // fflate drops what exceeds `out`; one spare byte reveals the excess.
        output = runInflater(() =>
          inflateSync(input, { out: new Uint8Array(size + 1) }),
        );
      }
      if (output.length > size)
        throw new RangeError(`Deflate stream exceeds its size of ${size}`);
      return sliceBytes(output, offset, length);
    },
  };
}

function createStreamingSource(deflated: ByteSource, size: number): ByteSource {
  const output = new Uint8Array(size);
  let outputLength = 0;
  let inputOffset = 0;
  const inflater = new Inflate(outputChunk => {
    // `set` throws as soon as the stream exceeds its declared size.
    output.set(outputChunk, outputLength);
    outputLength += outputChunk.length;
  });
  return {
    size,
    async readRange(offset, length) {
      while (outputLength < offset + length && inputOffset < deflated.size) {
        const chunkSize = Math.min(CHUNK_SIZE, deflated.size - inputOffset);
        const inputChunk = await deflated.readRange(inputOffset, chunkSize);
        inputOffset += chunkSize;
        runInflater(() =>
          inflater.push(inputChunk, inputOffset === deflated.size),
        );
      }
      return sliceBytes(output.subarray(0, outputLength), offset, length);
    },
  };
}

/**
 * Inflates `deflated` only as far as the ranges that are read. Reads must not
 * overlap in time.
 */
export function createInflatedSource(
  deflated: ByteSource,
  size: number,
): ByteSource {
  return deflated.size <= MAX_SINGLE_CALL_SIZE
    ? createSingleCallSource(deflated, size)
    : createStreamingSource(deflated, size);
}
