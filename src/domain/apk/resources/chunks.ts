export const CHUNK_HEADER_SIZE = 8;

export const ChunkType = {
  StringPool: 0x0001,
  XmlStartNamespace: 0x0100,
  XmlStartElement: 0x0102,
  XmlEndElement: 0x0103,
  XmlResourceMap: 0x0180,
  TablePackage: 0x0200,
  TableType: 0x0201,
} as const;

/** A `ResChunk_header`, with absolute offsets. */
export interface Chunk {
  type: number;
  offset: number;
  bodyOffset: number;
  endOffset: number;
}

/** Parses the header at `viewOffset` of the chunk that starts at `offset`. */
export function parseChunk(
  view: DataView,
  viewOffset: number,
  offset: number,
  parentEndOffset: number,
): Chunk {
  const headerSize = view.getUint16(viewOffset + 2, true);
  const size = view.getUint32(viewOffset + 4, true);
  if (
    headerSize < CHUNK_HEADER_SIZE ||
    size < headerSize ||
    offset + size > parentEndOffset
  ) {
    throw new RangeError(`Invalid chunk size ${size} at offset ${offset}`);
  }
  return {
    type: view.getUint16(viewOffset, true),
    offset,
    bodyOffset: offset + headerSize,
    endOffset: offset + size,
  };
}
