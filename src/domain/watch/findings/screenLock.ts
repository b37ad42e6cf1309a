import { createEvidence } from '../../audit/checkBuilders';
import { type Fact, isKnown } from '../../facts';
import type { Finding, FindingVerdict } from './finding';

function decideVerdict(isSecure: Fact<boolean>): FindingVerdict {
  if (!isKnown(isSecure))
    return { status: 'unknown', detail: isSecure.missing };
  return isSecure.value
    ? { status: 'pass', detail: 'screenLockSet' }
    : { status: 'warn', detail: 'noScreenLock' };
}

export function checkScreenLock(isSecure: Fact<boolean>): Finding {
  return {
    id: 'screenLock',
    ...decideVerdict(isSecure),
    evidence: [createEvidence('isDeviceSecure()', isSecure)],
  };
}
