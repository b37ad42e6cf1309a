import {
  CHECK_STATUSES,
  type CheckId,
  type CheckStatus,
  type SecurityCheck,
} from './securityCheck';

export const MAX_SCORE = 100;

const CRITICAL_FAIL_PENALTY = 20;
const FAIL_PENALTY = 10;
const WARN_PENALTY = 5;
const CRITICAL_CHECK_IDS: readonly CheckId[] = [
  'root',
  'bootloader',
  'encryption',
  'selinux',
];

type CheckOutcome = Pick<SecurityCheck, 'id' | 'status'>;

export interface DeviceIdentity {
  deviceModel: string | null;
  osSdk: number | null;
}

/** All that the dashboard and the History list show. Its size is constant. */
export interface AuditSummary extends DeviceIdentity {
  /** When the audit ran, in ISO 8601. */
  createdAt: string;
  score: number;
  statusCounts: Record<CheckStatus, number>;
}

/** The part of an audit whose size grows with the number of apps. */
export interface AuditDetails {
  checks: SecurityCheck[];
}

export interface Audit {
  summary: AuditSummary;
  details: AuditDetails;
}

function getPenalty({ id, status }: CheckOutcome): number {
  if (status === 'warn') return WARN_PENALTY;
  if (status !== 'fail') return 0;
  return CRITICAL_CHECK_IDS.includes(id) ? CRITICAL_FAIL_PENALTY : FAIL_PENALTY;
}

export function calculateScore(checks: readonly CheckOutcome[]): number {
  const penalty = checks.reduce((sum, check) => sum + getPenalty(check), 0);
  return Math.max(MAX_SCORE - penalty, 0);
}

export function createAudit(
  checks: SecurityCheck[],
  device: DeviceIdentity,
  createdAt: string,
): Audit {
  const statusCounts = { fail: 0, warn: 0, unknown: 0, pass: 0 };
  for (const { status } of checks) statusCounts[status] += 1;
  return {
    summary: {
      ...device,
      createdAt,
      score: calculateScore(checks),
      statusCounts,
    },
    details: { checks },
  };
}

export function countReadChecks({ statusCounts }: AuditSummary): number {
  return statusCounts.fail + statusCounts.warn + statusCounts.pass;
}

export function getWorstStatus({ statusCounts }: AuditSummary): CheckStatus {
  return CHECK_STATUSES.find(status => statusCounts[status] > 0) ?? 'unknown';
}
