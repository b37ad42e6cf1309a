import type { ApkFile } from '../../domain/apk/readApkFile';
import {
  getVerification,
  type Verification,
} from '../../domain/apk/signing/verification';
import { isKnown } from '../../domain/facts';
import type { FactReader } from '../factReader';
import { completionSchema } from '../schemas/apk/files';
import { archiveParseSchema } from '../schemas/apk/packages';
import { readNativeApk, runApkOperation } from './apkFiles';
import { requireFileFact } from './FileReadError';
import type { HandleScope } from './HandleScope';
import {
  copyToCache,
  type NativeFile,
  openNativeFile,
  openSeekableFile,
} from './nativeFiles';

// Android hashes the whole file.
const VERIFICATION_TIMEOUT_MS = 120_000;

export type InstallOutcome = 'started' | 'fileChanged' | 'noSpace' | 'failed';

// The app that provides a URI can serve other content each time it is opened.
async function matchesInspectedFile(
  scope: HandleScope,
  file: NativeFile,
  inspectedFile: ApkFile,
): Promise<boolean> {
  return (
    JSON.stringify(await readNativeApk(scope, file)) ===
    JSON.stringify(inspectedFile)
  );
}

export async function verifyApk(
  reader: FactReader,
  uri: string,
  inspectedFile: ApkFile,
  signal?: AbortSignal,
): Promise<Verification> {
  const { apk, bundle } = inspectedFile;
  if (bundle !== null || apk.signing.schemes.length === 0) return 'notChecked';
  const result = await runApkOperation<Verification>(
    reader,
    signal,
    async scope => {
      const file = await openNativeFile(scope, uri);
      if (!(await matchesInspectedFile(scope, file, inspectedFile)))
        return 'notChecked';
      const parse = await reader.runCommand({
        method: 'parseArchive',
        args: [file.handle],
        schema: archiveParseSchema,
        timeoutMs: VERIFICATION_TIMEOUT_MS,
      });
      return getVerification(requireFileFact(parse), apk.signing);
    },
  );
  return result.status === 'read' ? result.content : 'notChecked';
}

/** Passes a private copy of `uri` to the system installer, if it still matches. */
export async function installApk(
  reader: FactReader,
  uri: string,
  inspectedFile: ApkFile,
  signal?: AbortSignal,
): Promise<InstallOutcome> {
  const result = await runApkOperation<InstallOutcome>(
    reader,
    signal,
    async scope => {
      const sourceHandle = scope.allocateHandle();
      await openSeekableFile(scope, sourceHandle, uri);
      const copy = await copyToCache(scope, sourceHandle);
      if (!(await matchesInspectedFile(scope, copy, inspectedFile)))
        return 'fileChanged';
      scope.assertOpen();
      const start = await reader.runCommand({
        method: 'startInstaller',
        args: [copy.handle],
        schema: completionSchema,
      });
      return isKnown(start) ? 'started' : 'failed';
    },
  );
  if (result.status === 'read') return result.content;
  if (result.status === 'invalid') return 'fileChanged';
  return result.reason === 'noSpace' ? 'noSpace' : 'failed';
}
