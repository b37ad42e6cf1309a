import {
  type ByteSource,
  createBufferedSource,
  readBytes,
  readView,
  sliceSource,
} from '../byteSource';
import { InvalidApkError, rejectMalformedApk } from '../InvalidApkError';
import {
  type EntryNameFilter,
  parseDirectoryPage,
  type ZipEntry,
} from './directoryRecords';
import {
  type DirectoryLocation,
  LOCAL_HEADER_SIGNATURE,
  readDirectoryLocation,
} from './endRecord';
import { createInflatedSource } from './inflatedSource';

const LOCAL_HEADER_SIZE = 30;
const FIRST_PAGE_SIZE = 8 * 1024;
// This holds the largest possible record: a header and three 64 kB fields.
const MAX_PAGE_SIZE = 200 * 1024;
// Passing a chunk of the resource table costs one read of this size.
const FILE_BUFFER_SIZE = 2048;
const DEFLATED_BUFFER_SIZE = 64 * 1024;

/** A zip file whose directory is read in pages, only as far as a lookup needs. */
export class ZipArchive {
  private readonly entriesByName = new Map<string, ZipEntry>();
  private scannedRecordCount = 0;
  private scannedByteCount = 0;
  private pageSize = FIRST_PAGE_SIZE;

  private constructor(
    readonly source: ByteSource,
    readonly directory: DirectoryLocation,
    private readonly isNameSelected: EntryNameFilter,
  ) {}

  /** Entries that `isNameSelected` rejects are invisible to every method. */
  static async open(
    file: ByteSource,
    isNameSelected: EntryNameFilter,
  ): Promise<ZipArchive> {
    const source = createBufferedSource(file, FILE_BUFFER_SIZE);
    const directory = await rejectMalformedApk(
      readDirectoryLocation(source),
      'damagedZip',
    );
    return new ZipArchive(source, directory, isNameSelected);
  }

  async findEntry(name: string): Promise<ZipEntry | null> {
    while (!this.entriesByName.has(name) && this.hasUnscannedRecords()) {
      await rejectMalformedApk(this.scanNextPage(), 'damagedZip');
    }
    return this.entriesByName.get(name) ?? null;
  }

  async listEntries(): Promise<ZipEntry[]> {
    while (this.hasUnscannedRecords()) {
      await rejectMalformedApk(this.scanNextPage(), 'damagedZip');
    }
    return [...this.entriesByName.values()];
  }

  async readDataOffset({ headerOffset }: ZipEntry): Promise<number> {
    const header = await readView(this.source, headerOffset, LOCAL_HEADER_SIZE);
    if (header.getUint32(0, true) !== LOCAL_HEADER_SIGNATURE) {
      throw new RangeError(`Expected a local header at offset ${headerOffset}`);
    }
    // Alignment padding makes the local extra field differ from the central one.
    const nameLength = header.getUint16(26, true);
    const extraLength = header.getUint16(28, true);
    return headerOffset + LOCAL_HEADER_SIZE + nameLength + extraLength;
  }

  async openEntry(entry: ZipEntry): Promise<ByteSource> {
    const dataOffset = await this.readDataOffset(entry);
    if (!entry.isDeflated)
      return sliceSource(this.source, dataOffset, entry.size);
    const deflated = sliceSource(this.source, dataOffset, entry.compressedSize);
    return createInflatedSource(
      createBufferedSource(deflated, DEFLATED_BUFFER_SIZE),
      entry.size,
    );
  }

  async readEntry(entry: ZipEntry): Promise<Uint8Array> {
    return readBytes(await this.openEntry(entry), 0, entry.size);
  }

  private hasUnscannedRecords(): boolean {
    return this.scannedRecordCount < this.directory.entryCount;
  }

  private async scanNextPage(): Promise<void> {
    const { offset, size, entryCount } = this.directory;
    const readSize = Math.min(this.pageSize, size - this.scannedByteCount);
    const page = parseDirectoryPage(
      await readBytes(this.source, offset + this.scannedByteCount, readSize),
      entryCount - this.scannedRecordCount,
      this.isNameSelected,
    );
    if (page.recordCount === 0 && this.pageSize === MAX_PAGE_SIZE) {
      throw new RangeError('Expected a central directory record');
    }
    this.pageSize = MAX_PAGE_SIZE;
    this.scannedRecordCount += page.recordCount;
    this.scannedByteCount += page.byteCount;
    for (const entry of page.entries) {
      if (this.entriesByName.has(entry.name))
        throw new InvalidApkError('duplicateEntry');
      this.entriesByName.set(entry.name, entry);
    }
  }
}

/** The most bytes that reading `entry` takes from the file or holds in memory. */
export function getEntryReadSize({
  isDeflated,
  size,
  compressedSize,
}: ZipEntry): number {
  return isDeflated ? Math.max(size, compressedSize) : size;
}
