import type { AuditReport } from './auditReport';
import { countReadChecks } from './auditSummary';

const EXPORT_FORMAT = 'sonda-audit-report';
const EXPORT_VERSION = 1;

/** Fields are listed by name so that a newly stored one is not shared by accident. */
export function serializeReport({ summary, details }: AuditReport): string {
  const report = {
    id: summary.id,
    name: summary.name,
    createdAt: summary.createdAt,
    score: summary.score,
    readCheckCount: countReadChecks(summary),
    deviceModel: summary.deviceModel,
    osSdk: summary.osSdk,
    flaggedApps: details.flaggedApps,
    checks: details.checks,
    findings: details.findings,
  };
  return JSON.stringify(
    { format: EXPORT_FORMAT, version: EXPORT_VERSION, report },
    null,
    2,
  );
}
