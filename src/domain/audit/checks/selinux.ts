import type { SelinuxEnforceFile } from '../../../probe/schemas/audit/securityFacts';
import { type Fact, getValueOrNull } from '../../facts';
import {
  createCheck,
  createEvidence,
  createUnknownVerdict,
} from '../checkBuilders';
import { EACCES, formatErrno } from '../errno';
import type { SecurityCheck, Verdict } from '../securityCheck';
import { resolveSelinuxMode } from '../selinuxMode';

function decideVerdict(enforceFile: Fact<SelinuxEnforceFile>): Verdict {
  const mode = resolveSelinuxMode(enforceFile);
  if (mode === null) return createUnknownVerdict(enforceFile);
  if (mode === 'permissive')
    return { status: 'fail', detail: 'selinuxPermissive' };
  const isRefused = getValueOrNull(enforceFile)?.errno === EACCES;
  return {
    status: 'pass',
    detail: isRefused ? 'selinuxReadRefused' : 'selinuxEnforcing',
  };
}

export function checkSelinux({
  selinuxEnforceFile,
}: {
  selinuxEnforceFile: Fact<SelinuxEnforceFile>;
}): SecurityCheck {
  return createCheck('selinux', decideVerdict(selinuxEnforceFile), [
    createEvidence(
      '/sys/fs/selinux/enforce',
      selinuxEnforceFile,
      ({ text, errno }) => text?.trim() ?? formatErrno(errno),
    ),
  ]);
}
