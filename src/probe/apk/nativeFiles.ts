import { fromBase64 } from '@exodus/bytes/base64.js';
import { z } from 'zod';
import type { ByteSource } from '../../domain/apk/byteSource';
import type { DeflatedRange } from '../../domain/apk/readApkFile';
import type { Fact } from '../../domain/facts';
import type { FactReader } from '../factReader';
import {
  type CacheWrite,
  cacheWriteSchema,
  openedFileSchema,
} from '../schemas/apk/files';
import { FileReadError, requireFileFact } from './FileReadError';
import { type HandleScope, runInHandleScope } from './HandleScope';

// A cloud provider downloads the file before it returns a descriptor.
export const FILE_ACCESS_TIMEOUT_MS = 20_000;
const CACHE_WRITE_TIMEOUT_MS = 300_000;
const MAX_CACHE_FILE_SIZE = 8 * 1024 ** 3;

const base64Schema = z.string();

export interface NativeFile extends ByteSource {
  handle: number;
}

function createNativeFile(
  scope: HandleScope,
  handle: number,
  size: number,
): NativeFile {
  return {
    handle,
    size,
    async readRange(offset, length) {
      scope.assertOpen();
      const base64 = await scope.reader.readFact({
        method: 'readFileRange',
        args: [handle, offset, length],
        schema: base64Schema,
        timeoutMs: FILE_ACCESS_TIMEOUT_MS,
      });
      const bytes = fromBase64(requireFileFact(base64));
      if (bytes.length !== length) throw new FileReadError('error');
      return bytes;
    },
  };
}

function requireWrittenSize(fact: Fact<CacheWrite>): number {
  const cacheWrite = requireFileFact(fact);
  if ('failure' in cacheWrite) throw new FileReadError(cacheWrite.failure);
  return cacheWrite.sizeBytes;
}

export async function copyToCache(
  scope: HandleScope,
  sourceHandle: number,
): Promise<NativeFile> {
  const handle = scope.allocateHandle();
  const cacheWrite = await scope.reader.runCommand({
    method: 'copyFileToCache',
    args: [handle, sourceHandle, MAX_CACHE_FILE_SIZE],
    schema: cacheWriteSchema,
    timeoutMs: CACHE_WRITE_TIMEOUT_MS,
  });
  return createNativeFile(scope, handle, requireWrittenSize(cacheWrite));
}

export async function inflateToCache(
  scope: HandleScope,
  sourceHandle: number,
  { offset, compressedSize, size }: DeflatedRange,
): Promise<NativeFile> {
  if (size > MAX_CACHE_FILE_SIZE) throw new FileReadError('sizeExceeded');
  const handle = scope.allocateHandle();
  const cacheWrite = await scope.reader.runCommand({
    method: 'inflateRangeToCache',
    args: [handle, sourceHandle, offset, compressedSize, size],
    schema: cacheWriteSchema,
    timeoutMs: CACHE_WRITE_TIMEOUT_MS,
  });
  return createNativeFile(scope, handle, requireWrittenSize(cacheWrite));
}

/** Opens `uri` as `handle`. Resolves to `null` if it is a pipe. */
export async function openSeekableFile(
  scope: HandleScope,
  handle: number,
  uri: string,
): Promise<NativeFile | null> {
  const openedFile = await scope.reader.runCommand({
    method: 'openFile',
    args: [handle, uri],
    schema: openedFileSchema,
    timeoutMs: FILE_ACCESS_TIMEOUT_MS,
  });
  const { sizeBytes } = requireFileFact(openedFile);
  return sizeBytes === null ? null : createNativeFile(scope, handle, sizeBytes);
}

/** Opens `uri` for range reads. `onCopyStart` runs if it must be copied first. */
export async function openNativeFile(
  scope: HandleScope,
  uri: string,
  onCopyStart?: () => void,
): Promise<NativeFile> {
  const handle = scope.allocateHandle();
  const file = await openSeekableFile(scope, handle, uri);
  if (file !== null) return file;
  onCopyStart?.();
  return copyToCache(scope, handle);
}

/**
 * Opens `uri`, passes it to `readContent` and closes it. Rejects with a
 * `FileReadError` if the file cannot be read.
 */
export function readDocument<Result>(
  reader: FactReader,
  uri: string,
  readContent: (source: ByteSource) => Promise<Result>,
): Promise<Result> {
  return runInHandleScope(reader, async scope =>
    readContent(await openNativeFile(scope, uri)),
  );
}
