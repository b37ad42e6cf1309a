import type { Observable } from 'rxjs';
import { z } from 'zod';
import type { InstallTarget } from '../../domain/apk/install/installImpact';
import type { ApkFile, ApkFileSummary } from '../../domain/apk/readApkFile';
import type { Verification } from '../../domain/apk/signing/verification';
import { getValueOrNull } from '../../domain/facts';
import type { ProbeContext } from '../ProbeContext';
import { type IncomingFile, incomingFileSchema } from '../schemas/apk/files';
import {
  type ExportedActivity,
  launchActivity,
  listExportedActivities,
} from './activities';
import type { ApkResult, ParseOptions } from './apkFiles';
import type { InstallOutcome } from './apkHandover';
import type { ApkListing } from './ApkListing';
import { readInstallTarget } from './installTarget';

// Kotlin reports a file once, after asking its provider for the name.
const INCOMING_FILE_TIMEOUT_MS = 20_000;

export interface ApkProbe {
  parseApk(uri: string, options?: ParseOptions): Promise<ApkResult<ApkFile>>;
  summarizeApk(
    uri: string,
    signal?: AbortSignal,
  ): Promise<ApkResult<ApkFileSummary | null>>;
  /** Asks Android to verify the signature of the file that was inspected. */
  verifyApk(
    uri: string,
    inspectedFile: ApkFile,
    signal?: AbortSignal,
  ): Promise<Verification>;
  installApk(
    uri: string,
    inspectedFile: ApkFile,
    signal?: AbortSignal,
  ): Promise<InstallOutcome>;
  getInstallTarget(packageName: string): Promise<InstallTarget>;
  /** The caller closes the listing. It holds no handle before its first page. */
  createApkListing(treeUri: string): Promise<ApkListing>;
  /** Emits when `takeIncomingFile` may have a new file. */
  observeIncomingIntents(): Observable<unknown>;
  takeIncomingFile(): Promise<IncomingFile | null>;
  listExportedActivities(
    packageName: string,
  ): Promise<ExportedActivity[] | null>;
  /** Resolves to whether Android started the activity. */
  launch(packageName: string, className: string): Promise<boolean>;
}

// The dynamic imports keep the reader, inflate and ASN.1 out of start-up.
export function createApkProbe({ reader }: ProbeContext): ApkProbe {
  return {
    async parseApk(uri, options = {}) {
      const { parseApk } = await import('./apkFiles');
      return parseApk(reader, uri, options);
    },
    async summarizeApk(uri, signal) {
      const { summarizeApk } = await import('./apkFiles');
      return summarizeApk(reader, uri, signal);
    },
    async verifyApk(uri, inspectedFile, signal) {
      const { verifyApk } = await import('./apkHandover');
      return verifyApk(reader, uri, inspectedFile, signal);
    },
    async installApk(uri, inspectedFile, signal) {
      const { installApk } = await import('./apkHandover');
      return installApk(reader, uri, inspectedFile, signal);
    },
    getInstallTarget: packageName => readInstallTarget(reader, packageName),
    async createApkListing(treeUri) {
      const { ApkListing } = await import('./ApkListing');
      return new ApkListing(reader, treeUri);
    },
    observeIncomingIntents: () =>
      reader.observeEvent('onIncomingIntent', z.unknown()),
    async takeIncomingFile() {
      const file = await reader.runCommand({
        method: 'takeIncomingFile',
        schema: incomingFileSchema,
        timeoutMs: INCOMING_FILE_TIMEOUT_MS,
      });
      return getValueOrNull(file);
    },
    listExportedActivities: packageName =>
      listExportedActivities(reader, packageName),
    launch: (packageName, className) =>
      launchActivity(reader, packageName, className),
  };
}
