import type { ApkSigning } from './apkSigning';

type FingerprintMatch = 'empty' | 'invalid' | 'signer' | 'earlierKey' | 'none';

// Such as "SHA256:", "(SHA-256):", "SHA-256 digest:" or assetlinks.json's key.
const LABELED_FINGERPRINT =
  /sha-?256[^:=]{0,24}[:=][\s["']*((?:[0-9a-f]{2}[\s:\u200b-]*){31}[0-9a-f]{2})(?!:?[0-9a-f])/g;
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

/** Reads a bare fingerprint, or each labeled one in a tool's output. */
function parseFingerprints(pastedText: string): string[] {
  const text = pastedText.toLowerCase();
  const labeledValues = Array.from(
    text.matchAll(LABELED_FINGERPRINT),
    ([, value = '']) => value,
  );
  return [text, ...labeledValues]
    .map(value => value.replace(SEPARATORS, ''))
    .filter(value => SHA256_HEX.test(value));
}

export function matchFingerprint(
  pastedText: string,
  { signers, lineageSha256 }: ApkSigning,
): FingerprintMatch {
  if (pastedText.trim() === '') return 'empty';
  const fingerprints = parseFingerprints(pastedText);
  if (fingerprints.length === 0) return 'invalid';
  const isPasted = (sha256: string) => fingerprints.includes(sha256);
  if (listFingerprints(signers).some(isPasted)) return 'signer';
  return lineageSha256.some(isPasted) ? 'earlierKey' : 'none';
}
