import { type ByteSource, readView } from '../byteSource';
import { type Chunk, CHUNK_HEADER_SIZE, ChunkType, parseChunk } from './chunks';
import {
  decodePoolString,
  MAX_ENCODED_STRING_SIZE,
  parseStringPool,
  type StringPool,
} from './stringPool';
import {
  ConfigRank,
  parseTypeChunk,
  readEntryValue,
  type TypeChunk,
} from './typeChunk';
import {
  getIntegerOrNull,
  isReference,
  isStringValue,
  type ResolvedValue,
  type TypedValue,
} from './typedValue';

/** Covers a type chunk's header, whose configuration is 64 bytes today. */
const HEADER_READ_SIZE = 128;
/** Android's own limit, which also ends a cycle. */
const MAX_REFERENCE_DEPTH = 20;

/**
 * Looks up values in `resources.arsc`. It reads chunk headers only as far as the
 * requested type, and then single entries. Lookups must not overlap in time.
 */
export class ResourceTable {
  /** Keyed by the package and type: the high 16 bits of a resource ID. */
  private readonly chunksByType = new Map<number, TypeChunk[]>();
  private valuePool: StringPool | null = null;
  private currentPackage = { id: 0, endOffset: 0 };
  private scanOffset = 0;

  constructor(private readonly source: ByteSource) {}

  async resolveResource(resourceId: number): Promise<ResolvedValue> {
    let currentId = resourceId;
    for (let depth = 0; depth < MAX_REFERENCE_DEPTH; depth += 1) {
      const value = await this.readPreferredValue(currentId);
      if (value === null) return null;
      if (isStringValue(value)) return this.readString(value.data);
      if (!isReference(value)) return getIntegerOrNull(value);
      currentId = value.data;
    }
    return null;
  }

  private async readPreferredValue(
    resourceId: number,
  ): Promise<TypedValue | null> {
    const chunks = this.getTypeChunks(resourceId >>> 16);
    let bestValue: TypedValue | null = null;
    let bestRank = Infinity;
    for (let index = 0; bestRank !== ConfigRank.Default; index += 1) {
      while (index >= chunks.length && this.hasUnscannedChunks())
        await this.scanNextChunk();
      const chunk = chunks[index];
      if (chunk === undefined) break;
      const value = await readEntryValue(
        this.source,
        chunk,
        resourceId & 0xffff,
      );
      if (value !== null && chunk.configRank < bestRank) {
        bestValue = value;
        bestRank = chunk.configRank;
      }
    }
    return bestValue;
  }

  private async readString(stringIndex: number): Promise<string | null> {
    const pool = this.valuePool;
    if (pool === null || stringIndex >= pool.stringCount) return null;
    const slot = await readView(
      this.source,
      pool.indexOffset + stringIndex * 4,
      4,
    );
    const stringOffset = pool.dataOffset + slot.getUint32(0, true);
    return decodePoolString(
      pool,
      await this.readClampedView(stringOffset, MAX_ENCODED_STRING_SIZE),
      0,
    );
  }

  private getTypeChunks(typeKey: number): TypeChunk[] {
    const chunks = this.chunksByType.get(typeKey) ?? [];
    this.chunksByType.set(typeKey, chunks);
    return chunks;
  }

  private hasUnscannedChunks(): boolean {
    return this.scanOffset + CHUNK_HEADER_SIZE <= this.source.size;
  }

  private async scanNextChunk(): Promise<void> {
    const header = await this.readClampedView(
      this.scanOffset,
      HEADER_READ_SIZE,
    );
    const chunk = parseChunk(header, 0, this.scanOffset, this.source.size);
    const isContainer =
      chunk.offset === 0 || chunk.type === ChunkType.TablePackage;
    this.scanOffset = isContainer ? chunk.bodyOffset : chunk.endOffset;
    this.indexChunk(chunk, header);
  }

  private indexChunk(chunk: Chunk, header: DataView): void {
    const isInPackage = chunk.offset < this.currentPackage.endOffset;
    if (chunk.type === ChunkType.TablePackage) {
      this.currentPackage = {
        id: header.getUint8(8),
        endOffset: chunk.endOffset,
      };
    } else if (chunk.type === ChunkType.StringPool && !isInPackage) {
      this.valuePool ??= parseStringPool(header, 0, chunk);
    } else if (chunk.type === ChunkType.TableType && isInPackage) {
      const typeKey = (this.currentPackage.id << 8) | header.getUint8(8);
      this.getTypeChunks(typeKey).push(parseTypeChunk(header, chunk));
    }
  }

  private readClampedView(
    offset: number,
    maxLength: number,
  ): Promise<DataView> {
    return readView(
      this.source,
      offset,
      Math.min(maxLength, this.source.size - offset),
    );
  }
}
