import { useMemo } from 'react';
import type { ReportSummary } from '../domain/audit/auditReport';
import type { AuditDetails } from '../domain/audit/auditSummary';
import { useServices } from '../services/ServicesContext';
import { readReportDetails } from '../store/reportRecords';
import { useReportsStore } from '../store/reportsStore';

/** A part is `null` when it is deleted or corrupt. */
interface SavedReport {
  summary: ReportSummary | null;
  details: AuditDetails | null;
}

export function useSavedReport(reportId: string): SavedReport {
  const { storage } = useServices();
  const summary = useReportsStore(
    state => state.reports.find(({ id }) => id === reportId) ?? null,
  );
  const details = useMemo(
    () => readReportDetails(storage, reportId),
    [storage, reportId],
  );
  return { summary, details };
}
