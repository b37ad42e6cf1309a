import { rethrowNonParseError } from '../InvalidApkError';
import type { ZipEntry } from '../zip/directoryRecords';
import type { ZipArchive } from '../zip/ZipArchive';
import { parseBlockSigners, type SchemeSigners } from './blockSigners';
import { listSignatureBlockFiles, readJarSigners } from './jarSignature';
import { type BlockScheme, readSchemeBlocks } from './signingBlock';

type SignatureScheme = 'v1' | BlockScheme;

/**
 * What a file claims; nothing here is verified. It is unsigned if `schemes` is
 * empty. Otherwise, empty `signers` means that the signature is unreadable.
 */
export interface ApkSigning extends SchemeSigners {
  schemes: SignatureScheme[];
}

const SCHEMES_BY_PRIORITY = [
  { scheme: 'v3.1', firstSdk: 33 },
  { scheme: 'v3', firstSdk: 28 },
  { scheme: 'v2', firstSdk: 24 },
] as const;

async function readEffectiveSigners(
  archive: ZipArchive,
  blocks: Map<BlockScheme, Uint8Array>,
  blockFiles: ZipEntry[],
  deviceSdk: number | null,
): Promise<SchemeSigners> {
  for (const { scheme, firstSdk } of SCHEMES_BY_PRIORITY) {
    const block = blocks.get(scheme);
    if (block === undefined || (deviceSdk !== null && deviceSdk < firstSdk))
      continue;
    const schemeSigners = parseBlockSigners(scheme, block, deviceSdk);
    if (schemeSigners.signers.length > 0) return schemeSigners;
  }
  return {
    signers: await readJarSigners(archive, blockFiles),
    lineageSha256: [],
  };
}

/** Reads the signers that Android uses on `deviceSdk`, or the newest if it is `null`. */
export async function readSigning(
  archive: ZipArchive,
  deviceSdk: number | null,
): Promise<ApkSigning> {
  const blockFiles = listSignatureBlockFiles(await archive.listEntries());
  const blocks = await readSchemeBlocks(archive);
  const schemes: SignatureScheme[] = [...blocks.keys()].sort();
  if (blockFiles.length > 0) schemes.unshift('v1');
  try {
    const { signers, lineageSha256 } = await readEffectiveSigners(
      archive,
      blocks,
      blockFiles,
      deviceSdk,
    );
    const signersByDigest = new Map(
      signers.map(signer => [signer.sha256, signer]),
    );
    return { schemes, signers: [...signersByDigest.values()], lineageSha256 };
  } catch (error) {
    // Android does not fall back from a malformed scheme to an older one.
    rethrowNonParseError(error);
    return { schemes, signers: [], lineageSha256: [] };
  }
}
