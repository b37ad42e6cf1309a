import type { FactJson, SourceEvent } from '../sourceTypes';

/**
 * The caller chooses each `handle`, so that `closeHandle` can cancel a call that
 * has not returned yet.
 */
export interface FileSource {
  openFile(handle: number, uri: string): FactJson;
  /** The bytes as Base64. */
  readFileRange(handle: number, offset: number, length: number): FactJson;
  /** Copies the file `sourceHandle` to the cache and opens the copy as `handle`. */
  copyFileToCache(
    handle: number,
    sourceHandle: number,
    maxSize: number,
  ): FactJson;
  /** Inflates a range of `sourceHandle` to the cache and opens it as `handle`. */
  inflateRangeToCache(
    handle: number,
    sourceHandle: number,
    offset: number,
    compressedSize: number,
    size: number,
  ): FactJson;
  /** Cancels the work of `handle`, closes it and deletes its cache file. */
  closeHandle(handle: number): FactJson;
}

export interface DocumentSource {
  /** Opens the children of `documentId`, or of the tree's root if it is empty. */
  openDirectory(handle: number, treeUri: string, documentId: string): FactJson;
  /** Fewer than `maxCount` entries means that the directory has ended. */
  readDirectoryEntries(handle: number, maxCount: number): FactJson;
  /** The file that another app has opened with Sonda. It is reported once. */
  takeIncomingFile(): FactJson;
  onIncomingIntent: SourceEvent;
}

export interface InstallerSource {
  readInstallSupport(): FactJson;
  /** Runs Android's package parser on `handle`, without and with certificates. */
  parseArchive(handle: number): FactJson;
  /** Passes the cache file `handle` to the system installer. */
  startInstaller(handle: number): FactJson;
}

export interface ActivitySource {
  readActivities(packageName: string): FactJson;
  launchActivity(packageName: string, className: string): FactJson;
}

export type ApkSource = FileSource &
  DocumentSource &
  InstallerSource &
  ActivitySource;
