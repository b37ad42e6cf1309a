import type { AppSigning } from '../../apps/installedApp';
import type { ApkSigning } from '../signing/apkSigning';
import { areSameFingerprints, listFingerprints } from '../signing/fingerprints';

/** `earlierKey`: the installed app has already rotated away from the file's key. */
export type SignerMatch =
  'same' | 'rotated' | 'earlierKey' | 'different' | 'unknown';

export function compareSigners(
  apkSigning: ApkSigning,
  installedSigning: AppSigning | null,
): SignerMatch {
  if (installedSigning === null || apkSigning.signers.length === 0)
    return 'unknown';
  const apkFingerprints = listFingerprints(apkSigning.signers);
  const installedFingerprints = listFingerprints(installedSigning.signers);
  const pastFingerprints = listFingerprints(installedSigning.pastSigners);
  if (areSameFingerprints(apkFingerprints, installedFingerprints))
    return 'same';
  if (
    installedFingerprints.every(sha256 =>
      apkSigning.lineageSha256.includes(sha256),
    )
  )
    return 'rotated';
  return apkFingerprints.every(sha256 => pastFingerprints.includes(sha256))
    ? 'earlierKey'
    : 'different';
}
