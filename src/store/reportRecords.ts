import {
  type AuditReport,
  type ReportSummary,
  sortReportsNewestFirst,
} from '../domain/audit/auditReport';
import type { AuditDetails } from '../domain/audit/auditSummary';
import type { Inventory } from '../domain/watch/inventory/inventory';
import type { KeyValueStore } from '../services/types';
import { AUDIT_DETAILS_FORMAT, REPORT_SUMMARY_FORMAT } from './auditFormats';
import { readInventory, writeInventory } from './inventoryRecords';
import { listRecordKeys, readRecord, writeRecord } from './records';

// A report is the keys `report/<id>/<part>`. It exists while its summary does,
// so the summary is written last and removed first. Listing reads no other part.
const KEY_PREFIX = 'report/';

export interface ReportListing {
  /** Newest first. */
  reports: ReportSummary[];
  /** The ids whose summary is corrupt or of another format version. */
  unreadableIds: string[];
}

/** The stored text of a removed report, in the order in which it is written. */
export type ReportEntries = [key: string, text: string][];

function getPartKey(
  id: string,
  part: 'summary' | 'details' | 'inventory',
): string {
  return `${KEY_PREFIX}${id}/${part}`;
}

function getReportId(key: string): string {
  return key.split('/')[1] ?? '';
}

function isSummaryKey(key: string): boolean {
  return key === getPartKey(getReportId(key), 'summary');
}

export function listReports(storage: KeyValueStore): ReportListing {
  const reports: ReportSummary[] = [];
  const unreadableIds: string[] = [];
  for (const key of listRecordKeys(storage, KEY_PREFIX).filter(isSummaryKey)) {
    const id = getReportId(key);
    const summary = readRecord(storage, key, REPORT_SUMMARY_FORMAT);
    if (summary === null) unreadableIds.push(id);
    else reports.push({ ...summary, id });
  }
  return { reports: sortReportsNewestFirst(reports), unreadableIds };
}

export function readReportDetails(
  storage: KeyValueStore,
  id: string,
): AuditDetails | null {
  return readRecord(storage, getPartKey(id, 'details'), AUDIT_DETAILS_FORMAT);
}

export function readReportInventory(
  storage: KeyValueStore,
  id: string,
): Inventory | null {
  return readInventory(storage, getPartKey(id, 'inventory'));
}

export function writeReportSummary(
  storage: KeyValueStore,
  { id, ...summary }: ReportSummary,
): boolean {
  return writeRecord(
    storage,
    getPartKey(id, 'summary'),
    REPORT_SUMMARY_FORMAT,
    summary,
  );
}

/** Removes the parts that an interrupted or failed write left without a summary. */
function removeOrphanedParts(storage: KeyValueStore): void {
  const keys = listRecordKeys(storage, KEY_PREFIX);
  const reportIds = new Set(keys.filter(isSummaryKey).map(getReportId));
  for (const key of keys) {
    if (!reportIds.has(getReportId(key))) storage.remove(key);
  }
}

export function writeReport(
  storage: KeyValueStore,
  { summary, details }: AuditReport,
  inventory: Inventory | null,
): boolean {
  const isWritten =
    writeInventory(storage, getPartKey(summary.id, 'inventory'), inventory) &&
    writeRecord(
      storage,
      getPartKey(summary.id, 'details'),
      AUDIT_DETAILS_FORMAT,
      details,
    ) &&
    writeReportSummary(storage, summary);
  removeOrphanedParts(storage);
  return isWritten;
}

/** Removes every part of a report, and returns what `restoreReport` needs. */
export function removeReport(
  storage: KeyValueStore,
  id: string,
): ReportEntries {
  const partKeys = listRecordKeys(storage, `${KEY_PREFIX}${id}/`);
  const entries: ReportEntries = [];
  for (const key of new Set([getPartKey(id, 'summary'), ...partKeys])) {
    const text = storage.getString(key);
    if (text !== undefined) entries.unshift([key, text]);
    storage.remove(key);
  }
  return entries;
}

export function restoreReport(
  storage: KeyValueStore,
  entries: ReportEntries,
): boolean {
  try {
    for (const [key, text] of entries) storage.set(key, text);
    return true;
  } catch {
    return false;
  }
}
