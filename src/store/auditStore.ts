import { createStore, type StoreApi } from 'zustand';
import type { AuditDetails, AuditSummary } from '../domain/audit/auditSummary';
import type { AuditRun } from '../domain/audit/judgeAudit';
import {
  type Inventory,
  selectBaseline,
} from '../domain/watch/inventory/inventory';
import type { KeyValueStore } from '../services/types';
import { AUDIT_DETAILS_FORMAT, AUDIT_SUMMARY_FORMAT } from './auditFormats';
import { loadIndicators } from './indicatorRecords';
import { readInventory, writeInventory } from './inventoryRecords';
import { readRecord, writeRecord } from './records';
import { createStoreHook, type StoreScope } from './storeScope';

const SUMMARY_KEY = 'lastAudit/summary';
const DETAILS_KEY = 'lastAudit/details';
const INVENTORY_KEY = 'lastAudit/inventory';
const BASELINE_KEY = 'lastAudit/baseline';

/** The last audit. Creating the store reads only its summary. */
export interface AuditStoreState {
  summary: AuditSummary | null;
  /** `null` after a restart, until `loadDetails` is called. */
  details: AuditDetails | null;
  /** Loaded with `details`. */
  inventory: Inventory | null;
  /** The earlier inventory that `inventory` is compared with. */
  baseline: Inventory | null;
  isRunning: boolean;
  /** Why the last run gave no result. */
  errorText: string | null;
  /** The last audit is in memory only, and will not survive a restart. */
  hasWriteFailed: boolean;
  loadDetails(): void;
  /** Does nothing while a run is in progress. Never rejects. */
  runAudit(): Promise<void>;
}

// The summary is removed first and written last, so that it can never describe
// the details of another audit.
function writeLastAudit(
  storage: KeyValueStore,
  { summary, details, inventory }: AuditRun,
  baseline: Inventory | null,
): boolean {
  storage.remove(SUMMARY_KEY);
  return (
    writeInventory(storage, BASELINE_KEY, baseline) &&
    writeInventory(storage, INVENTORY_KEY, inventory) &&
    writeRecord(storage, DETAILS_KEY, AUDIT_DETAILS_FORMAT, details) &&
    writeRecord(storage, SUMMARY_KEY, AUDIT_SUMMARY_FORMAT, summary)
  );
}

export function createAuditStore({
  services: { probe, storage },
  subscriptions,
}: StoreScope): StoreApi<AuditStoreState> {
  return createStore((setState, getState) => ({
    summary: readRecord(storage, SUMMARY_KEY, AUDIT_SUMMARY_FORMAT),
    details: null,
    inventory: null,
    baseline: null,
    isRunning: false,
    errorText: null,
    hasWriteFailed: false,
    loadDetails() {
      const { summary, details } = getState();
      if (summary === null || details !== null) return;
      setState({
        details: readRecord(storage, DETAILS_KEY, AUDIT_DETAILS_FORMAT),
        inventory: readInventory(storage, INVENTORY_KEY),
        baseline: readInventory(storage, BASELINE_KEY),
      });
    },
    async runAudit() {
      if (getState().isRunning) return;
      setState({ isRunning: true, errorText: null });
      try {
        const { index } = await loadIndicators({ probe, storage });
        const audit = await probe.runAudit(index);
        // All saved data was deleted during the run.
        if (subscriptions.closed) return;
        const baseline = selectBaseline(
          readInventory(storage, BASELINE_KEY),
          readInventory(storage, INVENTORY_KEY),
        );
        const hasWriteFailed = !writeLastAudit(storage, audit, baseline);
        setState({ ...audit, baseline, hasWriteFailed });
      } catch (error) {
        setState({ errorText: String(error) });
      } finally {
        setState({ isRunning: false });
      }
    },
  }));
}

export const useAuditStore = createStoreHook(createAuditStore);
