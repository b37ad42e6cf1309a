import dayjs from 'dayjs';
import { createEvidence } from '../../audit/checkBuilders';
import { type Fact, isKnown } from '../../facts';
import { isValidPatchLevel } from '../../system/patchLevel';
import type { Finding, FindingVerdict } from './finding';

// Manufacturers update supported phones as seldom as twice a year.
const OLD_PATCH_AGE_MONTHS = 7;
// Some manufacturers release a patch level before its date.
const MAX_PATCH_LEAD_DAYS = 45;

function decideVerdict(patch: Fact<string>, auditTime: string): FindingVerdict {
  if (!isKnown(patch)) return { status: 'unknown', detail: patch.missing };
  if (!isValidPatchLevel(patch.value)) {
    return { status: 'unknown', detail: 'patchInvalid' };
  }
  const patchDate = dayjs(patch.value);
  const items = [patch.value];
  if (patchDate.diff(auditTime, 'day') > MAX_PATCH_LEAD_DAYS) {
    return { status: 'unknown', detail: 'patchInFuture', items };
  }
  const count = dayjs(auditTime).diff(patchDate, 'month');
  if (count < 1) return { status: 'pass', detail: 'patchCurrent', items };
  return count < OLD_PATCH_AGE_MONTHS
    ? { status: 'pass', detail: 'patchRecent', count, items }
    : { status: 'warn', detail: 'patchOld', count, items };
}

export function checkSecurityPatch(
  patch: Fact<string>,
  auditTime: string,
): Finding {
  return {
    id: 'securityPatch',
    ...decideVerdict(patch, auditTime),
    evidence: [createEvidence('Build.VERSION.SECURITY_PATCH', patch)],
  };
}
