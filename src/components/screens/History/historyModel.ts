import type { ReportSummary } from '../../../domain/audit/auditReport';
import { countReadChecks } from '../../../domain/audit/auditSummary';
import type { ChartPoint } from '../../common/LineChart/lineChartModel';

interface ComparedReportIds {
  olderId: string;
  newerId: string;
}

/** Oldest first. A report that read no check scores 100 on no evidence, and is left out. */
export function listChartedReports(
  reports: readonly ReportSummary[],
): ReportSummary[] {
  return reports.filter(report => countReadChecks(report) > 0).reverse();
}

export function createScorePoint({
  createdAt,
  score,
}: ReportSummary): ChartPoint {
  return { x: Date.parse(createdAt), y: score };
}

/** Selecting a third report replaces the one that was selected first. */
export function toggleSelection(
  selectedIds: readonly string[],
  id: string,
): string[] {
  return selectedIds.includes(id)
    ? selectedIds.filter(selectedId => selectedId !== id)
    : [...selectedIds.slice(-1), id];
}

/** Orders two selected `reports` (newest first) by date. `null` until there are two. */
export function resolveComparedIds(
  reports: readonly ReportSummary[],
  selectedIds: readonly string[],
): ComparedReportIds | null {
  const [newer, older] = reports.filter(({ id }) => selectedIds.includes(id));
  return newer && older ? { olderId: older.id, newerId: newer.id } : null;
}
