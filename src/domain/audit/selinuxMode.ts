import type { SelinuxEnforceFile } from '../../probe/schemas/audit/securityFacts';
import { type Fact, isKnown } from '../facts';
import { EACCES } from './errno';

export type SelinuxMode = 'enforcing' | 'permissive';

export function resolveSelinuxMode(
  enforceFile: Fact<SelinuxEnforceFile>,
): SelinuxMode | null {
  if (!isKnown(enforceFile)) return null;
  const text = enforceFile.value.text?.trim();
  if (text === '0') return 'permissive';
  // The file is world-readable, so only an enforced policy can refuse it.
  if (text === '1' || enforceFile.value.errno === EACCES) return 'enforcing';
  return null;
}
