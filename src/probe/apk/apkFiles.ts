import {
  InvalidApkError,
  type InvalidApkReason,
} from '../../domain/apk/InvalidApkError';
import {
  type ApkFile,
  type ApkFileSummary,
  readApkFile,
  readApkFileSummary,
} from '../../domain/apk/readApkFile';
import { getValueOrNull } from '../../domain/facts';
import type { FactReader } from '../factReader';
import { readDeviceBasics } from '../system/systemFacts';
import { FileReadError, type FileReadFailure } from './FileReadError';
import { type HandleScope, runInHandleScope } from './HandleScope';
import {
  inflateToCache,
  type NativeFile,
  openNativeFile,
  openSeekableFile,
} from './nativeFiles';

export type ApkFailure =
  | { status: 'invalid'; reason: InvalidApkReason }
  | { status: 'unreadable'; reason: Exclude<FileReadFailure, 'damagedData'> };

export type ApkResult<Content> =
  { status: 'read'; content: Content } | ApkFailure;

export interface ParseOptions {
  signal?: AbortSignal;
  /** Runs when a copy to the cache starts, which can take long. */
  onUnpackStart?(): void;
}

function classifyFailure(error: unknown): ApkFailure {
  if (error instanceof InvalidApkError)
    return { status: 'invalid', reason: error.reason };
  const reason = error instanceof FileReadError ? error.reason : 'error';
  return reason === 'damagedData'
    ? { status: 'invalid', reason: 'damagedZip' }
    : { status: 'unreadable', reason };
}

/** Never rejects. It closes the operation's handles, also when `signal` aborts. */
export async function runApkOperation<Content>(
  reader: FactReader,
  signal: AbortSignal | undefined,
  operation: (scope: HandleScope) => Promise<Content>,
): Promise<ApkResult<Content>> {
  try {
    return {
      status: 'read',
      content: await runInHandleScope(reader, operation, signal),
    };
  } catch (error) {
    return classifyFailure(error);
  }
}

export async function readNativeApk(
  scope: HandleScope,
  file: NativeFile,
  onUnpackStart?: () => void,
): Promise<ApkFile> {
  const { sdk } = await readDeviceBasics(scope.reader);
  return readApkFile(file, {
    deviceSdk: getValueOrNull(sdk),
    inflateRange(range) {
      onUnpackStart?.();
      return inflateToCache(scope, file.handle, range);
    },
  });
}

export function parseApk(
  reader: FactReader,
  uri: string,
  { signal, onUnpackStart }: ParseOptions,
): Promise<ApkResult<ApkFile>> {
  return runApkOperation(reader, signal, async scope => {
    const file = await openNativeFile(scope, uri, onUnpackStart);
    return readNativeApk(scope, file, onUnpackStart);
  });
}

/** The content is `null` for a pipe, which is not copied just for a list row. */
export function summarizeApk(
  reader: FactReader,
  uri: string,
  signal?: AbortSignal,
): Promise<ApkResult<ApkFileSummary | null>> {
  return runApkOperation(reader, signal, async scope => {
    const file = await openSeekableFile(scope, scope.allocateHandle(), uri);
    return file && readApkFileSummary(file);
  });
}
