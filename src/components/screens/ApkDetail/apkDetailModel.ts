import type {
  InstallBlocker,
  InstallImpact,
} from '../../../domain/apk/install/installImpact';
import type { SignerMatch } from '../../../domain/apk/install/signerMatch';
import type { VerificationState } from '../../../hooks/useApkFile';
import type { Tone } from '../../../theme';

interface ImpactFinding {
  id:
    | InstallBlocker
    | Exclude<SignerMatch, 'unknown'>
    | 'claimsSame'
    | 'claimsRotated'
    | 'failedVerification'
    | 'downgrade'
    | 'signerUnknown'
    | 'permissionsUnknown'
    | 'compatibilityUnknown';
  /** `warn` and `fail` both mean that Android would refuse the file. */
  status: Exclude<Tone, 'accent'>;
}

function getSignerFinding(
  match: SignerMatch,
  verification: VerificationState,
): ImpactFinding {
  if (match === 'different') return { id: match, status: 'fail' };
  if (match === 'earlierKey') return { id: match, status: 'warn' };
  if (match === 'unknown') return { id: 'signerUnknown', status: 'unknown' };
  if (verification === 'verified') return { id: match, status: 'pass' };
  return {
    id: match === 'same' ? 'claimsSame' : 'claimsRotated',
    status: 'unknown',
  };
}

export function listFindings(
  impact: InstallImpact,
  verification: VerificationState,
): ImpactFinding[] {
  const { signerMatch, versionChange, permissionChanges } = impact;
  const findings: ImpactFinding[] = [];
  if (verification === 'failed')
    findings.push({ id: 'failedVerification', status: 'fail' });
  if (signerMatch !== null)
    findings.push(getSignerFinding(signerMatch, verification));
  if (versionChange === 'downgrade')
    findings.push({ id: 'downgrade', status: 'warn' });
  for (const id of impact.blockers) findings.push({ id, status: 'warn' });
  if (signerMatch !== null && permissionChanges === null)
    findings.push({ id: 'permissionsUnknown', status: 'unknown' });
  if (!impact.isCompatibilityKnown)
    findings.push({ id: 'compatibilityUnknown', status: 'unknown' });
  return findings;
}

export function getHeroTone(findings: ImpactFinding[]): Tone {
  const statuses = findings.map(({ status }) => status);
  if (statuses.includes('fail')) return 'fail';
  if (statuses.includes('warn')) return 'warn';
  // The accent reads as approval, so it needs a signer that Android confirmed.
  return statuses.includes('pass') ? 'accent' : 'unknown';
}
