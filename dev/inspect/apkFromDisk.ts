import {
  closeSync,
  createReadStream,
  createWriteStream,
  fstatSync,
  mkdtempSync,
  openSync,
  readSync,
  rmSync,
  statfsSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createInflateRaw } from 'node:zlib';
import type { ByteSource } from '../../src/domain/apk/byteSource';
import { InvalidApkError } from '../../src/domain/apk/InvalidApkError';
import {
  type ApkFile,
  type DeflatedRange,
  readApkFile,
} from '../../src/domain/apk/readApkFile';

interface DiskFile extends ByteSource {
  close(): void;
}

export function openDiskFile(filePath: string): DiskFile {
  const descriptor = openSync(filePath, 'r');
  return {
    size: fstatSync(descriptor).size,
    async readRange(offset, length) {
      const bytes = Buffer.allocUnsafe(length);
      const readCount = readSync(descriptor, bytes, 0, length, offset);
      if (readCount !== length)
        throw new Error(
          `Read ${readCount} of ${length} bytes at offset ${offset}`,
        );
      return new Uint8Array(bytes.buffer, bytes.byteOffset, length);
    },
    close: () => closeSync(descriptor),
  };
}

async function* requireExactSize(
  chunks: AsyncIterable<Buffer>,
  expectedSize: number,
): AsyncIterable<Buffer> {
  let size = 0;
  for await (const chunk of chunks) {
    size += chunk.length;
    if (size > expectedSize) break;
    yield chunk;
  }
  if (size !== expectedSize) throw new InvalidApkError('damagedZip');
}

async function inflateToTemporaryFile(
  filePath: string,
  { offset, compressedSize, size }: DeflatedRange,
): Promise<DiskFile> {
  const { bavail, bsize } = statfsSync(tmpdir());
  if (size > bavail * bsize)
    throw new Error(`${tmpdir()} has no space for ${size} bytes`);
  const directory = mkdtempSync(join(tmpdir(), 'sonda-apk-'));
  const outputPath = join(directory, 'base.apk');
  try {
    await pipeline(
      createReadStream(filePath, {
        start: offset,
        end: offset + compressedSize - 1,
      }),
      createInflateRaw(),
      chunks => requireExactSize(chunks, size),
      createWriteStream(outputPath),
    );
    return openDiskFile(outputPath);
  } finally {
    // The open descriptor keeps the deleted file readable.
    rmSync(directory, { recursive: true });
  }
}

export async function readApkFromDisk(filePath: string): Promise<ApkFile> {
  const file = openDiskFile(filePath);
  const openFiles = [file];
  try {
    return await readApkFile(file, {
      deviceSdk: null,
      async inflateRange(range) {
        const inflatedFile = await inflateToTemporaryFile(filePath, range);
        openFiles.push(inflatedFile);
        return inflatedFile;
      },
    });
  } finally {
    openFiles.forEach(openFile => openFile.close());
  }
}
