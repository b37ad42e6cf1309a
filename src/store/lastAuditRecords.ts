import type { AuditDetails, AuditSummary } from '../domain/audit/auditSummary';
import type { AuditRun } from '../domain/audit/judgeAudit';
import {
  type Inventory,
  selectBaseline,
} from '../domain/watch/inventory/inventory';
import type { KeyValueStore } from '../services/types';
import { AUDIT_DETAILS_FORMAT, AUDIT_SUMMARY_FORMAT } from './auditFormats';
import { readInventory, writeInventory } from './inventoryRecords';
import { listRecordKeys, readRecord, writeRecord } from './records';

// The other parts are keyed by the summary's time. Writing the summary therefore
// switches to the new audit in one step, and a failed write keeps the old one.
const KEY_PREFIX = 'lastAudit/';
const SUMMARY_KEY = `${KEY_PREFIX}summary`;

/** A part is `null` if it is missing or corrupt. */
interface LastAuditParts {
  details: AuditDetails | null;
  inventory: Inventory | null;
  baseline: Inventory | null;
}

function getPartKeys({
  createdAt,
}: AuditSummary): Record<keyof LastAuditParts, string> {
  return {
    details: `${KEY_PREFIX}${createdAt}/details`,
    inventory: `${KEY_PREFIX}${createdAt}/inventory`,
    baseline: `${KEY_PREFIX}${createdAt}/baseline`,
  };
}

export function readLastSummary(storage: KeyValueStore): AuditSummary | null {
  return readRecord(storage, SUMMARY_KEY, AUDIT_SUMMARY_FORMAT);
}

export function readLastAuditParts(
  storage: KeyValueStore,
  summary: AuditSummary,
): LastAuditParts {
  const keys = getPartKeys(summary);
  return {
    details: readRecord(storage, keys.details, AUDIT_DETAILS_FORMAT),
    inventory: readInventory(storage, keys.inventory),
    baseline: readInventory(storage, keys.baseline),
  };
}

/** Reads the inventory that the next audit is compared with. */
export function readNextBaseline(storage: KeyValueStore): Inventory | null {
  const summary = readLastSummary(storage);
  if (summary === null) return null;
  const keys = getPartKeys(summary);
  return selectBaseline(
    readInventory(storage, keys.baseline),
    readInventory(storage, keys.inventory),
  );
}

function removeOrphanedParts(storage: KeyValueStore): void {
  const summary = readLastSummary(storage);
  const partKeys = summary === null ? [] : Object.values(getPartKeys(summary));
  for (const key of listRecordKeys(storage, KEY_PREFIX)) {
    if (key !== SUMMARY_KEY && !partKeys.includes(key)) storage.remove(key);
  }
}

/** Returns whether the write succeeded. */
export function writeLastAudit(
  storage: KeyValueStore,
  { summary, details, inventory }: AuditRun,
  baseline: Inventory | null,
): boolean {
  const keys = getPartKeys(summary);
  const isWritten =
    writeInventory(storage, keys.baseline, baseline) &&
    writeInventory(storage, keys.inventory, inventory) &&
    writeRecord(storage, keys.details, AUDIT_DETAILS_FORMAT, details) &&
    writeRecord(storage, SUMMARY_KEY, AUDIT_SUMMARY_FORMAT, summary);
  removeOrphanedParts(storage);
  return isWritten;
}
