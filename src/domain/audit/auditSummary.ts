import type { Finding } from '../watch/findings/finding';
import {
  type FindingSummary,
  summarizeFindings,
} from '../watch/findings/findingSummary';
import type { FlaggedApp } from '../watch/flaggedApp';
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

interface DeviceIdentity {
  deviceModel: string | null;
  osSdk: number | null;
}

/** All that the dashboard and the History list show. Its size is constant. */
export interface AuditSummary extends DeviceIdentity {
  /** When the audit ran, in ISO 8601. */
  createdAt: string;
  score: number;
  /** Of the nine checks. */
  statusCounts: Record<CheckStatus, number>;
  findingSummary: FindingSummary;
}

/** The part of an audit whose size grows with the number of apps. */
export interface AuditDetails {
  checks: SecurityCheck[];
  findings: Finding[];
  flaggedApps: FlaggedApp[];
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
  details: AuditDetails,
  device: DeviceIdentity,
  createdAt: string,
): Audit {
  const { checks, findings, flaggedApps } = details;
  const statusCounts = { fail: 0, warn: 0, unknown: 0, pass: 0 };
  for (const { status } of checks) statusCounts[status] += 1;
  return {
    summary: {
      ...device,
      createdAt,
      score: calculateScore(checks),
      statusCounts,
      findingSummary: summarizeFindings(findings, flaggedApps),
    },
    details,
  };
}

export function countReadChecks({ statusCounts }: AuditSummary): number {
  return statusCounts.fail + statusCounts.warn + statusCounts.pass;
}

/** Counts the nine checks together with the findings beyond them. */
export function countAllStatuses({
  statusCounts,
  findingSummary,
}: AuditSummary): Record<CheckStatus, number> {
  return {
    fail:
      statusCounts.fail +
      findingSummary.seriousAppCount +
      Number(findingSummary.hasUntrustedBoot),
    warn: statusCounts.warn + findingSummary.warnCount,
    unknown: statusCounts.unknown + findingSummary.unreadCount,
    pass: statusCounts.pass,
  };
}

export function getWorstStatus(summary: AuditSummary): CheckStatus {
  const counts = countAllStatuses(summary);
  return CHECK_STATUSES.find(status => counts[status] > 0) ?? 'unknown';
}
