import { toBase64 } from '@exodus/bytes/base64.js';
import type { FileSource } from '../../../src/probe/apk/ApkSource';
import type {
  CacheWrite,
  DirectoryEntry,
} from '../../../src/probe/schemas/apk/files';
import { respondWithMissing, respondWithValue } from '../responses';
import type { SimulatedPhone } from '../simulatedPhone';

export interface OpenHandles {
  files: Map<number, File>;
  /** The entries that each open directory has yet to return. */
  directories: Map<number, DirectoryEntry[]>;
}

export function requireHandle<Resource>(
  resources: Map<number, Resource>,
  handle: number,
): Resource {
  const resource = resources.get(handle);
  if (resource === undefined) throw new Error(`Handle ${handle} is not open`);
  return resource;
}

async function inflateBlob(deflatedBlob: Blob): Promise<Blob | null> {
  const inflater = new DecompressionStream('deflate-raw');
  return new Response(deflatedBlob.stream().pipeThrough(inflater))
    .blob()
    .catch(() => null);
}

export function createFileSource(
  phone: SimulatedPhone,
  { files, directories }: OpenHandles,
): FileSource {
  const respondWithCacheWrite = respondWithValue<CacheWrite>;
  const isStorageFull = () => phone.system.getState().isStorageFull;

  return {
    openFile(handle, uri) {
      const file = phone.system.getState().documents.get(uri);
      if (file === undefined) {
        return respondWithMissing('denied', 'SecurityException');
      }
      files.set(handle, file);
      const { areDocumentsPipes } = phone.apk.getState();
      return respondWithValue({
        sizeBytes: areDocumentsPipes ? null : file.size,
      });
    },
    async readFileRange(handle, offset, length) {
      const range = requireHandle(files, handle).slice(offset, offset + length);
      const bytes = new Uint8Array(await range.arrayBuffer());
      return respondWithValue(toBase64(bytes));
    },
    async copyFileToCache(handle, sourceHandle, maxSize) {
      const file = requireHandle(files, sourceHandle);
      if (isStorageFull()) return respondWithCacheWrite({ failure: 'noSpace' });
      if (file.size > maxSize) {
        return respondWithCacheWrite({ failure: 'sizeExceeded' });
      }
      files.set(handle, file);
      return respondWithCacheWrite({ sizeBytes: file.size });
    },
    async inflateRangeToCache(
      handle,
      sourceHandle,
      offset,
      compressedSize,
      size,
    ) {
      const file = requireHandle(files, sourceHandle);
      if (isStorageFull()) return respondWithCacheWrite({ failure: 'noSpace' });
      files.set(handle, new File([], file.name));
      const blob = await inflateBlob(
        file.slice(offset, offset + compressedSize),
      );
      if (!files.has(handle)) {
        return respondWithMissing('error', 'CancellationException');
      }
      if (blob?.size !== size) {
        return respondWithCacheWrite({ failure: 'damagedData' });
      }
      files.set(handle, new File([blob], file.name));
      return respondWithCacheWrite({ sizeBytes: size });
    },
    closeHandle(handle) {
      files.delete(handle);
      directories.delete(handle);
      return respondWithValue(true);
    },
  };
}
