import { utf8fromString } from '@exodus/bytes/utf8.js';
import {
  concatBytes,
  encodeIntegers,
  encodeUint16,
  encodeUint32,
  type FilePart,
  getTotalSize,
} from './bytes';
import {
  encodeChunk,
  listOffsets,
  StringPoolBuilder,
  type ValueSpec,
} from './chunkBuilder';

const PACKAGE_HEADER_SIZE = 288;
const TYPE_HEADER_SIZE = 84;
const FLAGS_BY_INDEX_FORMAT = { dense: 0, sparse: 1, offset16: 2 };

export interface TypeSpec {
  /** With the default of 1, `values[index]` has the ID `0x7f010000 + index`. */
  typeId?: number;
  language?: string;
  values: (ValueSpec | null)[];
  indexFormat?: keyof typeof FLAGS_BY_INDEX_FORMAT;
  isCompact?: boolean;
}

function encodeEntry(
  pool: StringPoolBuilder,
  value: ValueSpec,
  isCompact = false,
) {
  if (!isCompact)
    return concatBytes([encodeUint16(8, 0), 4, pool.encodeValue(value)]);
  const { type, data } = pool.addValue(value);
  return concatBytes([encodeUint16(0, (type << 8) | 0x08), encodeUint32(data)]);
}

function encodeIndex(
  entries: FilePart[],
  indexFormat: TypeSpec['indexFormat'],
) {
  const offsets = listOffsets(entries).map((offset, index) =>
    entries[index] === 0 ? null : offset,
  );
  switch (indexFormat) {
    case 'sparse':
      return encodeIntegers(
        2,
        offsets.flatMap((offset, index) =>
          offset === null ? [] : [index, offset / 4],
        ),
      );
    case 'offset16':
      return encodeIntegers(
        2,
        offsets.map(offset => (offset === null ? 0xffff : offset / 4)),
      );
    default:
      return encodeIntegers(
        4,
        offsets.map(offset => offset ?? 0xffffffff),
      );
  }
}

function encodeType(pool: StringPoolBuilder, spec: TypeSpec) {
  const { typeId = 1, indexFormat = 'dense', language, values } = spec;
  const entries = values.map(value =>
    value === null ? 0 : encodeEntry(pool, value, spec.isCompact),
  );
  const index = encodeIndex(entries, indexFormat);
  const paddedIndex = [index, index.length % 4];
  const entryCount =
    indexFormat === 'sparse' ? index.length / 4 : values.length;
  const header = [
    Uint8Array.of(typeId, FLAGS_BY_INDEX_FORMAT[indexFormat], 0, 0),
    encodeUint32(
      entryCount,
      TYPE_HEADER_SIZE + getTotalSize(paddedIndex),
      64,
      0,
    ),
    language === undefined ? 2 : utf8fromString(language),
    54,
  ];
  return encodeChunk(0x0201, header, [...paddedIndex, ...entries]);
}

export function buildResourceTable(types: TypeSpec[], isUtf8 = true) {
  const valuePool = new StringPoolBuilder();
  const typeChunks = types.map(spec => encodeType(valuePool, spec));
  const typeNames = new StringPoolBuilder(['raw', 'string']).encodePool(false);
  const keyNames = new StringPoolBuilder(['key']).encodePool(true);
  const packageHeader = [
    encodeUint32(0x7f),
    256,
    encodeUint32(
      PACKAGE_HEADER_SIZE,
      0,
      PACKAGE_HEADER_SIZE + typeNames.length,
      0,
      0,
    ),
  ];
  const packageChunk = encodeChunk(0x0200, packageHeader, [
    typeNames,
    keyNames,
    ...typeChunks,
  ]);
  return encodeChunk(
    0x0002,
    [encodeUint32(1)],
    [valuePool.encodePool(isUtf8), packageChunk],
  );
}
