import type { ArchiveParse } from '../../../probe/schemas/apk/packages';
import type { ApkSigning } from './apkSigning';
import { areSameFingerprints, listFingerprints } from './fingerprints';

export type Verification = 'verified' | 'notChecked' | 'failed';

export function getVerification(
  parse: ArchiveParse,
  { signers }: ApkSigning,
): Verification {
  // Android also returns nothing for a lone split or a minimum SDK above its own.
  if (!parse.isParsedWithoutCertificates) return 'notChecked';
  if (!parse.isParsedWithCertificates) return 'failed';
  // Android has verified only the signers that it reports.
  const areSignersConfirmed =
    signers.length > 0 &&
    areSameFingerprints(listFingerprints(signers), parse.signerSha256 ?? []);
  return areSignersConfirmed ? 'verified' : 'notChecked';
}
