import type { AttestationResult } from '../../attestation/judgeAttestation';
import { createAudit } from '../../audit/auditSummary';
import { createEvidence } from '../../audit/checkBuilders';
import type { AuditRun } from '../../audit/judgeAudit';
import type { Finding } from './finding';

const FAILED_VERDICTS = [
  'bootContradiction',
  'unlocked',
  'notVerified',
] as const;

/** The verdicts in which secure hardware states how the phone started. */
export const BOOT_VERDICTS = [
  ...FAILED_VERDICTS,
  'patchContradiction',
  'customKey',
  'verified',
] as const;

export interface BootAttestation {
  verdict: (typeof BOOT_VERDICTS)[number];
  /** ISO 8601. */
  attestedAt: string;
}

/** Returns `null` if `result` proves nothing about the boot. */
export function createBootAttestation(
  result: AttestationResult,
  attestedAt: string,
): BootAttestation | null {
  if (result.kind !== 'judged') return null;
  const verdict = BOOT_VERDICTS.find(name => name === result.verdict);
  return verdict === undefined ? null : { verdict, attestedAt };
}

function createFinding({ verdict, attestedAt }: BootAttestation): Finding {
  return {
    id: 'attestation',
    status: 'fail',
    detail: 'untrustedBoot',
    items: [attestedAt],
    evidence: [createEvidence('RootOfTrust', { value: verdict })],
  };
}

/**
 * Gives `audit` a finding if the hardware reports a boot failure that the
 * bootloader check missed, and removes any earlier one.
 */
export function applyBootAttestation(
  audit: AuditRun,
  attestation: BootAttestation | null,
): AuditRun {
  if (attestation === null) return audit;
  const { summary, details, inventory } = audit;
  const findings = details.findings.filter(({ id }) => id !== 'attestation');
  const hasFailed = FAILED_VERDICTS.some(name => name === attestation.verdict);
  const isReportedByCheck = details.checks.some(
    ({ id, status }) => id === 'bootloader' && status === 'fail',
  );
  if (hasFailed && !isReportedByCheck)
    findings.push(createFinding(attestation));
  const { deviceModel, osSdk, createdAt } = summary;
  const device = { deviceModel, osSdk };
  return {
    ...createAudit({ ...details, findings }, device, createdAt),
    inventory,
  };
}
