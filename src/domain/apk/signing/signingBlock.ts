import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { createDataView, getUint64, readBytes } from '../byteSource';
import { enforceLimit, LIMITS } from '../limits';
import type { ZipArchive } from '../zip/ZipArchive';

export type BlockScheme = 'v2' | 'v3' | 'v3.1';

const MAGIC = 'APK Sig Block 42';
const SIZE_FIELD_SIZE = 8;
const ID_FIELD_SIZE = 4;
const FOOTER_SIZE = SIZE_FIELD_SIZE + MAGIC.length;

const SCHEME_BY_PAIR_ID = new Map<number, BlockScheme>([
  [0x7109871a, 'v2'],
  [0xf05368c0, 'v3'],
  [0x1b93ad61, 'v3.1'],
]);

/** Like Android, treats a block whose two size fields disagree as absent. */
async function readPairBytes({
  source,
  directory,
}: ZipArchive): Promise<Uint8Array | null> {
  if (directory.offset < FOOTER_SIZE) return null;
  const footer = await readBytes(
    source,
    directory.offset - FOOTER_SIZE,
    FOOTER_SIZE,
  );
  if (utf8toStringLoose(footer.subarray(SIZE_FIELD_SIZE)) !== MAGIC)
    return null;
  const size = getUint64(createDataView(footer), 0);
  const blockOffset = directory.offset - size - SIZE_FIELD_SIZE;
  if (size < FOOTER_SIZE || blockOffset < 0) return null;
  enforceLimit(LIMITS.signingBlockSize, size);
  const block = await readBytes(
    source,
    blockOffset,
    SIZE_FIELD_SIZE + size - FOOTER_SIZE,
  );
  return getUint64(createDataView(block), 0) === size
    ? block.subarray(SIZE_FIELD_SIZE)
    : null;
}

/** Returns the value of each signature scheme in the APK Signing Block. */
export async function readSchemeBlocks(
  archive: ZipArchive,
): Promise<Map<BlockScheme, Uint8Array>> {
  const blocks = new Map<BlockScheme, Uint8Array>();
  const pairs = await readPairBytes(archive);
  if (pairs === null) return blocks;
  const view = createDataView(pairs);
  let offset = 0;
  while (offset + SIZE_FIELD_SIZE + ID_FIELD_SIZE <= pairs.length) {
    const idOffset = offset + SIZE_FIELD_SIZE;
    const valueOffset = idOffset + ID_FIELD_SIZE;
    const endOffset = idOffset + getUint64(view, offset);
    if (endOffset < valueOffset || endOffset > pairs.length) break;
    const scheme = SCHEME_BY_PAIR_ID.get(view.getUint32(idOffset, true));
    if (scheme !== undefined && !blocks.has(scheme))
      blocks.set(scheme, pairs.subarray(valueOffset, endOffset));
    offset = endOffset;
  }
  return blocks;
}
