import type { ByteSource } from '../byteSource';
import { RESOURCE_TABLE_ENTRY_NAME } from '../entryNames';
import { rethrowNonParseError } from '../InvalidApkError';
import { enforceLimit, LIMITS } from '../limits';
import { getEntryReadSize, type ZipArchive } from '../zip/ZipArchive';
import { ResourceTable } from './ResourceTable';
import type { ResolvedValue } from './typedValue';

const FRAMEWORK_PACKAGE_ID = 0x01;

export type ResourceResolver = (resourceId: number) => Promise<ResolvedValue>;

function limitReadCount(source: ByteSource): ByteSource {
  let readCount = 0;
  return {
    size: source.size,
    readRange(offset, length) {
      readCount += 1;
      enforceLimit(LIMITS.resourceTableReadCount, readCount);
      return source.readRange(offset, length);
    },
  };
}

async function openResourceTable(
  archive: ZipArchive,
): Promise<ResourceTable | null> {
  const entry = await archive.findEntry(RESOURCE_TABLE_ENTRY_NAME);
  if (entry === null) return null;
  if (entry.isDeflated)
    enforceLimit(LIMITS.deflatedResourceTableSize, getEntryReadSize(entry));
  return new ResourceTable(limitReadCount(await archive.openEntry(entry)));
}

/** Opens the resource table on first use. A damaged table resolves to `null`. */
export function createResourceResolver(archive: ZipArchive): ResourceResolver {
  const valuesById = new Map<number, Promise<ResolvedValue>>();
  let pendingTable: Promise<ResourceTable | null> | undefined;

  async function readValue(resourceId: number): Promise<ResolvedValue> {
    // The framework's resources are on the phone, not in the APK.
    if (resourceId >>> 24 === FRAMEWORK_PACKAGE_ID) return null;
    try {
      pendingTable ??= openResourceTable(archive);
      const table = await pendingTable;
      return table === null ? null : await table.resolveResource(resourceId);
    } catch (error) {
      rethrowNonParseError(error);
      return null;
    }
  }

  return resourceId => {
    const value = valuesById.get(resourceId) ?? readValue(resourceId);
    valuesById.set(resourceId, value);
    return value;
  };
}
