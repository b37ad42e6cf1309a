import { v7 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand';
import {
  listReportsToDrop,
  type ReportSummary,
} from '../domain/audit/auditReport';
import type { AuditRun } from '../domain/audit/judgeAudit';
import {
  listReports,
  removeReport,
  type ReportEntries,
  type ReportListing,
  restoreReport,
  writeReport,
  writeReportSummary,
} from './reportRecords';
import { createStoreHook, type StoreScope } from './storeScope';

/** A `boolean` result is whether the write succeeded. */
interface ReportsState extends ReportListing {
  /** Drops `listReportsToDrop(reports)` once the new report is written. */
  saveReport(audit: AuditRun, name: string): boolean;
  renameReport(summary: ReportSummary, name: string): boolean;
  deleteReport(id: string): ReportEntries;
  undoDeletion(entries: ReportEntries): boolean;
}

export function createReportsStore({
  services: { storage },
}: StoreScope): StoreApi<ReportsState> {
  return createStore((setState, getState) => {
    function applyWrite<Result>(write: () => Result): Result {
      const result = write();
      setState(listReports(storage));
      return result;
    }

    function addReport(
      { summary, details, inventory }: AuditRun,
      name: string,
    ): boolean {
      const report = {
        summary: { ...summary, id: createUuid(), name: name.trim() },
        details,
      };
      if (!writeReport(storage, report, inventory)) return false;
      for (const { id } of listReportsToDrop(getState().reports)) {
        removeReport(storage, id);
      }
      return true;
    }

    return {
      ...listReports(storage),
      saveReport: (audit, name) => applyWrite(() => addReport(audit, name)),
      renameReport: (summary, name) =>
        applyWrite(() =>
          writeReportSummary(storage, { ...summary, name: name.trim() }),
        ),
      deleteReport: id => applyWrite(() => removeReport(storage, id)),
      undoDeletion: entries =>
        applyWrite(() => restoreReport(storage, entries)),
    };
  });
}

export const useReportsStore = createStoreHook(createReportsStore);
