import { listDistinct } from '../collections';

const FEATURE_NAMES_BY_GROUP = {
  vector: {
    neon: 'NEON',
    asimd: 'NEON',
    sve: 'SVE',
    sve2: 'SVE2',
    sse4_2: 'SSE4.2',
    avx: 'AVX',
    avx2: 'AVX2',
  },
  machineLearning: {
    asimdhp: 'FP16',
    asimddp: 'DotProd',
    i8mm: 'I8MM',
    bf16: 'BF16',
    sme: 'SME',
    sme2: 'SME2',
  },
  cryptography: {
    aes: 'AES',
    pmull: 'PMULL',
    sha1: 'SHA-1',
    sha2: 'SHA-256',
    sha512: 'SHA-512',
    sha3: 'SHA-3',
    sha_ni: 'SHA-NI',
  },
  protection: {
    paca: 'PAC',
    bti: 'BTI',
    mte: 'MTE',
    ssbs: 'SSBS',
    nx: 'NX',
    smep: 'SMEP',
  },
};

type FeatureGroup = keyof typeof FEATURE_NAMES_BY_GROUP;

export const FEATURE_GROUPS = Object.keys(
  FEATURE_NAMES_BY_GROUP,
) as FeatureGroup[];

/** Returns the usual names of those kernel `flags` that belong to `group`. */
export function listNotableFeatures(
  flags: readonly string[],
  group: FeatureGroup,
): string[] {
  return listDistinct(
    Object.entries(FEATURE_NAMES_BY_GROUP[group])
      .filter(([flag]) => flags.includes(flag))
      .map(([, name]) => name),
  );
}
