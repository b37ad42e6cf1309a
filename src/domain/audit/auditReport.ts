import type { Audit, AuditSummary } from './auditSummary';

export const MAX_REPORT_COUNT = 50;
export const MAX_REPORT_NAME_LENGTH = 60;

export interface ReportSummary extends AuditSummary {
  id: string;
  name: string;
}

export interface AuditReport extends Audit {
  summary: ReportSummary;
}

/** Counts code points, without the surrounding whitespace that is not saved. */
export function measureReportName(name: string): number {
  return Array.from(name.trim()).length;
}

export function findReportNameError(name: string): 'empty' | 'tooLong' | null {
  const nameLength = measureReportName(name);
  if (nameLength === 0) return 'empty';
  return nameLength > MAX_REPORT_NAME_LENGTH ? 'tooLong' : null;
}

// Ids are UUIDv7, so reports of the same audit are ordered by when they were saved.
export function sortReportsNewestFirst(
  reports: readonly ReportSummary[],
): ReportSummary[] {
  return [...reports].sort((left, right) =>
    left.createdAt + left.id < right.createdAt + right.id ? 1 : -1,
  );
}

/** Lists the `reports` (newest first) that one more save would drop. */
export function listReportsToDrop(
  reports: readonly ReportSummary[],
): ReportSummary[] {
  return reports.slice(MAX_REPORT_COUNT - 1);
}
