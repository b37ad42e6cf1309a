import type { ApkSigning } from './apkSigning';

export type FingerprintMatch =
  'empty' | 'invalid' | 'signer' | 'earlierKey' | 'none';

// keytool and apksigner print "SHA256:" and "SHA-256 digest:" before the value.
const ALGORITHM_LABEL = /^.*?sha-?256( digest| fingerprint)?\s*[:=]/;
const SEPARATORS = /[\s:\u200b-]/g;
const SHA256_HEX = /^[0-9a-f]{64}$/;

export function listFingerprints(certificates: { sha256: string }[]): string[] {
  return certificates.map(({ sha256 }) => sha256);
}

export function areSameFingerprints(left: string[], right: string[]): boolean {
  return (
    left.every(sha256 => right.includes(sha256)) &&
    right.every(sha256 => left.includes(sha256))
  );
}

export function matchFingerprint(
  pastedText: string,
  { signers, lineageSha256 }: ApkSigning,
): FingerprintMatch {
  const fingerprint = pastedText
    .trim()
    .toLowerCase()
    .replace(ALGORITHM_LABEL, '')
    .replace(SEPARATORS, '');
  if (fingerprint === '') return 'empty';
  if (!SHA256_HEX.test(fingerprint)) return 'invalid';
  if (listFingerprints(signers).includes(fingerprint)) return 'signer';
  return lineageSha256.includes(fingerprint) ? 'earlierKey' : 'none';
}
