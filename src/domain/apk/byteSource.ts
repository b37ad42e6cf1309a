/** A file as the reader sees it. Kotlin, the browser and Node each supply one. */
export interface ByteSource {
  size: number;
  /** Resolves to exactly `length` bytes. The range must lie within `size`. */
  readRange(offset: number, length: number): Promise<Uint8Array>;
}
