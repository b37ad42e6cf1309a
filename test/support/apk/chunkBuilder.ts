import { utf16fromString } from '@exodus/bytes/utf16.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import {
  concatBytes,
  encodeIntegers,
  encodeUint16,
  encodeUint32,
  type FilePart,
  getPartSize,
  getTotalSize,
} from './bytes';

export type ValueSpec = string | number | boolean | { reference: number };

export function encodeChunk(
  type: number,
  header: FilePart[],
  body: FilePart[],
) {
  const headerSize = 8 + getTotalSize(header);
  const size = headerSize + getTotalSize(body);
  const paddingSize = (4 - (size % 4)) % 4;
  return concatBytes([
    encodeUint16(type, headerSize),
    encodeUint32(size + paddingSize),
    ...header,
    ...body,
    paddingSize,
  ]);
}

export function listOffsets(parts: FilePart[]): number[] {
  const offsets: number[] = [];
  let offset = 0;
  for (const part of parts) {
    offsets.push(offset);
    offset += getPartSize(part);
  }
  return offsets;
}

function encodeUtf8Length(length: number) {
  return Uint8Array.from(
    length < 0x80 ? [length] : [0x80 | (length >> 8), length & 0xff],
  );
}

function encodePoolString(text: string, isUtf8: boolean) {
  if (!isUtf8)
    return concatBytes([
      encodeUint16(text.length),
      utf16fromString(text, 'uint8-le'),
      2,
    ]);
  const bytes = utf8fromString(text);
  return concatBytes([
    encodeUtf8Length(text.length),
    encodeUtf8Length(bytes.length),
    bytes,
    1,
  ]);
}

export class StringPoolBuilder {
  private readonly indexByText = new Map<string, number>();

  /** The initial `strings` keep their indexes and are never shared. */
  constructor(private readonly strings: string[] = []) {}

  addString(text: string): number {
    const index = this.indexByText.get(text) ?? this.strings.push(text) - 1;
    this.indexByText.set(text, index);
    return index;
  }

  addValue(value: ValueSpec): { type: number; data: number } {
    if (typeof value === 'string')
      return { type: 0x03, data: this.addString(value) };
    if (typeof value === 'number') return { type: 0x10, data: value };
    if (typeof value === 'boolean')
      return { type: 0x12, data: value ? 0xffffffff : 0 };
    return { type: 0x01, data: value.reference };
  }

  encodeValue(value: ValueSpec) {
    const { type, data } = this.addValue(value);
    return concatBytes([encodeUint16(8, type << 8), encodeUint32(data)]);
  }

  encodePool(isUtf8: boolean) {
    const strings = this.strings.map(text => encodePoolString(text, isUtf8));
    const header = encodeUint32(
      strings.length,
      0,
      isUtf8 ? 0x100 : 0,
      28 + strings.length * 4,
      0,
    );
    return encodeChunk(
      0x0001,
      [header],
      [encodeIntegers(4, listOffsets(strings)), ...strings],
    );
  }
}
