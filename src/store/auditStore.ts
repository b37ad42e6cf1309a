import { createStore, type StoreApi } from 'zustand';
import type {
  Audit,
  AuditDetails,
  AuditSummary,
} from '../domain/audit/auditSummary';
import type { KeyValueStore } from '../services/types';
import { AUDIT_DETAILS_FORMAT, AUDIT_SUMMARY_FORMAT } from './auditFormats';
import { readRecord, writeRecord } from './records';
import { createStoreHook, type StoreScope } from './storeScope';

const SUMMARY_KEY = 'lastAudit/summary';
const DETAILS_KEY = 'lastAudit/details';

/** The last audit. Creating the store reads only its summary. */
export interface AuditStoreState {
  summary: AuditSummary | null;
  /** `null` after a restart, until `loadDetails` is called. */
  details: AuditDetails | null;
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
  { summary, details }: Audit,
): boolean {
  storage.remove(SUMMARY_KEY);
  return (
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
    isRunning: false,
    errorText: null,
    hasWriteFailed: false,
    loadDetails() {
      const { summary, details } = getState();
      if (summary === null || details !== null) return;
      setState({
        details: readRecord(storage, DETAILS_KEY, AUDIT_DETAILS_FORMAT),
      });
    },
    async runAudit() {
      if (getState().isRunning) return;
      setState({ isRunning: true, errorText: null });
      try {
        const audit = await probe.runAudit();
        // All saved data was deleted during the run.
        if (subscriptions.closed) return;
        setState({ ...audit, hasWriteFailed: !writeLastAudit(storage, audit) });
      } catch (error) {
        setState({ errorText: String(error) });
      } finally {
        setState({ isRunning: false });
      }
    },
  }));
}

export const useAuditStore = createStoreHook(createAuditStore);
