import type { FactReader } from '../factReader';
import {
  completionSchema,
  type DirectoryEntry,
  directoryEntriesSchema,
} from '../schemas/apk/files';
import { requireFileFact } from './FileReadError';
import { HandleScope } from './HandleScope';
import { FILE_ACCESS_TIMEOUT_MS } from './nativeFiles';

const DIRECTORY_MIME_TYPE = 'vnd.android.document/directory';
// Download managers number a repeated download "app.apk (1)" or "app.apk.1".
const APK_FILE_NAME = /\.(apk|apks|apkm|xapk)( \(\d+\)|\.\d+|\.zip)?$/i;
const ENTRIES_PER_READ = 250;
const READS_PER_PAGE = 4;
const MAX_DIRECTORY_DEPTH = 32;

export interface ApkDocument {
  uri: string;
  name: string | null;
  sizeBytes: number | null;
  /** The names of the subdirectories that lead to the file. */
  parentNames?: string[];
}

interface ListingPage {
  documents: ApkDocument[];
  /** Counts the subdirectories that could not be read. */
  skippedDirectoryCount: number;
  hasNextPage: boolean;
}

interface PendingDirectory {
  documentId: string;
  pathNames: string[];
  handle?: number;
}

/** Lists the APK files under a directory tree, breadth first, a page at a time. */
export class ApkListing {
  private readonly scope: HandleScope;
  private readonly queue: PendingDirectory[] = [
    { documentId: '', pathNames: [] },
  ];
  private readonly visitedIds = new Set<string>();

  constructor(
    reader: FactReader,
    private readonly treeUri: string,
  ) {
    this.scope = new HandleScope(reader);
  }

  /** Rejects if the root directory cannot be read. */
  async readNextPage(): Promise<ListingPage> {
    const documents: ApkDocument[] = [];
    let skippedDirectoryCount = 0;
    for (let readIndex = 0; readIndex < READS_PER_PAGE; readIndex += 1) {
      const [directory] = this.queue;
      if (directory === undefined) break;
      try {
        const entries = await this.readEntries(directory);
        documents.push(...this.visitEntries(entries, directory.pathNames));
        if (entries.length < ENTRIES_PER_READ) this.finishDirectory();
      } catch (error) {
        this.finishDirectory();
        if (directory.pathNames.length === 0) throw error;
        skippedDirectoryCount += 1;
      }
    }
    return {
      documents,
      skippedDirectoryCount,
      hasNextPage: this.queue.length > 0,
    };
  }

  close(): void {
    this.scope.close();
  }

  private async readEntries(
    directory: PendingDirectory,
  ): Promise<DirectoryEntry[]> {
    if (directory.pathNames.length > MAX_DIRECTORY_DEPTH) {
      throw new RangeError(`Directory depth exceeds ${MAX_DIRECTORY_DEPTH}`);
    }
    this.scope.assertOpen();
    if (directory.handle === undefined) {
      directory.handle = this.scope.allocateHandle();
      await this.openDirectory(directory.handle, directory.documentId);
    }
    const entries = await this.scope.reader.runCommand({
      method: 'readDirectoryEntries',
      args: [directory.handle, ENTRIES_PER_READ],
      schema: directoryEntriesSchema,
      timeoutMs: FILE_ACCESS_TIMEOUT_MS,
    });
    return requireFileFact(entries);
  }

  private async openDirectory(
    handle: number,
    documentId: string,
  ): Promise<void> {
    const completion = await this.scope.reader.runCommand({
      method: 'openDirectory',
      args: [handle, this.treeUri, documentId],
      schema: completionSchema,
      timeoutMs: FILE_ACCESS_TIMEOUT_MS,
    });
    requireFileFact(completion);
  }

  /** Queues the subdirectories among `entries` and returns the APK files. */
  private visitEntries(
    entries: DirectoryEntry[],
    parentNames: string[],
  ): ApkDocument[] {
    const documents: ApkDocument[] = [];
    for (const { documentId, uri, name, mimeType, sizeBytes } of entries) {
      if (this.visitedIds.has(documentId)) continue;
      this.visitedIds.add(documentId);
      if (mimeType === DIRECTORY_MIME_TYPE) {
        this.queue.push({
          documentId,
          pathNames: [...parentNames, name ?? ''],
        });
      } else if (APK_FILE_NAME.test(name ?? '')) {
        documents.push({ uri, name, sizeBytes, parentNames });
      }
    }
    return documents;
  }

  private finishDirectory(): void {
    const handle = this.queue.shift()?.handle;
    if (handle !== undefined) this.scope.closeHandle(handle);
  }
}
