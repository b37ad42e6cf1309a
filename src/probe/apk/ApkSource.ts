import type { FactJson } from '../sourceTypes';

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

export type ApkSource = FileSource;
