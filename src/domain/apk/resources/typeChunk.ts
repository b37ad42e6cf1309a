import { type ByteSource, readView } from '../byteSource';
import type { Chunk } from './chunks';
import type { TypedValue } from './typedValue';

const SPARSE_FLAG = 0x01;
const OFFSET16_FLAG = 0x02;
const COMPLEX_ENTRY_FLAG = 0x01;
const COMPACT_ENTRY_FLAG = 0x08;
const NO_ENTRY_16 = 0xffff;
const NO_ENTRY_32 = 0xffffffff;
const QUALIFIERS_OFFSET = 24;
const LANGUAGE_OFFSET = 28;
const ENGLISH_LANGUAGE_CODE = 0x656e;

/** The order in which configurations are tried: the lowest rank first. */
export const ConfigRank = {
  Default: 0,
  NoLanguage: 1,
  English: 2,
  OtherLanguage: 3,
} as const;

/** A `ResTable_type`: the entries of one resource type in one configuration. */
export interface TypeChunk {
  configRank: number;
  flags: number;
  entryCount: number;
  indexOffset: number;
  entriesOffset: number;
}

function getConfigRank(header: DataView, headerSize: number): number {
  const language = header.getUint16(LANGUAGE_OFFSET);
  if (language === ENGLISH_LANGUAGE_CODE) return ConfigRank.English;
  if (language !== 0) return ConfigRank.OtherLanguage;
  for (let offset = QUALIFIERS_OFFSET; offset + 4 <= headerSize; offset += 4) {
    if (header.getUint32(offset) !== 0) return ConfigRank.NoLanguage;
  }
  return ConfigRank.Default;
}

export function parseTypeChunk(header: DataView, chunk: Chunk): TypeChunk {
  const headerSize = Math.min(
    chunk.bodyOffset - chunk.offset,
    header.byteLength,
  );
  return {
    configRank: getConfigRank(header, headerSize),
    flags: header.getUint8(9),
    entryCount: header.getUint32(12, true),
    indexOffset: chunk.bodyOffset,
    entriesOffset: chunk.offset + header.getUint32(16, true),
  };
}

async function searchSparseIndex(
  table: ByteSource,
  chunk: TypeChunk,
  entryIndex: number,
): Promise<number | null> {
  let lowIndex = 0;
  let highIndex = chunk.entryCount;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const pair = await readView(table, chunk.indexOffset + middleIndex * 4, 4);
    const pairEntryIndex = pair.getUint16(0, true);
    if (pairEntryIndex === entryIndex) return pair.getUint16(2, true) * 4;
    if (pairEntryIndex < entryIndex) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return null;
}

async function readEntryOffset(
  table: ByteSource,
  chunk: TypeChunk,
  entryIndex: number,
): Promise<number | null> {
  if (chunk.flags & SPARSE_FLAG)
    return searchSparseIndex(table, chunk, entryIndex);
  if (entryIndex >= chunk.entryCount) return null;
  if (chunk.flags & OFFSET16_FLAG) {
    const slot = await readView(table, chunk.indexOffset + entryIndex * 2, 2);
    const wordOffset = slot.getUint16(0, true);
    return wordOffset === NO_ENTRY_16 ? null : wordOffset * 4;
  }
  const slot = await readView(table, chunk.indexOffset + entryIndex * 4, 4);
  const byteOffset = slot.getUint32(0, true);
  return byteOffset === NO_ENTRY_32 ? null : byteOffset;
}

/** Returns `null` if `chunk` has no such entry, or it is a style or an array. */
export async function readEntryValue(
  table: ByteSource,
  chunk: TypeChunk,
  entryIndex: number,
): Promise<TypedValue | null> {
  const relativeOffset = await readEntryOffset(table, chunk, entryIndex);
  if (relativeOffset === null) return null;
  const entryOffset = chunk.entriesOffset + relativeOffset;
  const entry = await readView(table, entryOffset, 8);
  const flags = entry.getUint16(2, true);
  if (flags & COMPACT_ENTRY_FLAG)
    return { type: flags >> 8, data: entry.getUint32(4, true) };
  if (flags & COMPLEX_ENTRY_FLAG) return null;
  const value = await readView(
    table,
    entryOffset + entry.getUint16(0, true),
    8,
  );
  return { type: value.getUint8(3), data: value.getUint32(4, true) };
}
