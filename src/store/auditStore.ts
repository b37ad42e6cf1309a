import { createStore, type StoreApi } from 'zustand';
import type { AttestationResult } from '../domain/attestation/judgeAttestation';
import type { AuditDetails, AuditSummary } from '../domain/audit/auditSummary';
import {
  applyBootAttestation,
  createBootAttestation,
} from '../domain/watch/findings/attestation';
import type { Inventory } from '../domain/watch/inventory/inventory';
import { readBootAttestation, writeBootAttestation } from './attestationRecord';
import { loadIndicators } from './indicatorRecords';
import {
  readLastAuditParts,
  readLastSummary,
  readNextBaseline,
  writeLastAudit,
} from './lastAuditRecords';
import { createStoreHook, type StoreScope } from './storeScope';

/** The last audit. Creating the store reads only its summary. */
interface AuditStoreState {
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
  /** `summary` was read, but its saved details cannot be. */
  isDamaged: boolean;
  loadDetails(): void;
  /** Does nothing while a run is in progress. Never rejects. */
  runAudit(): Promise<void>;
  /** Applies a boot verdict to the last audit and later ones. Ignores other results. */
  recordAttestation(result: AttestationResult): void;
}

export function createAuditStore({
  services: { probe, storage },
}: StoreScope): StoreApi<AuditStoreState> {
  return createStore((setState, getState) => ({
    summary: readLastSummary(storage),
    details: null,
    inventory: null,
    baseline: null,
    isRunning: false,
    errorText: null,
    hasWriteFailed: false,
    isDamaged: false,
    loadDetails() {
      const { summary, details } = getState();
      if (summary === null || details !== null) return;
      const parts = readLastAuditParts(storage, summary);
      setState({ ...parts, isDamaged: parts.details === null });
    },
    async runAudit() {
      if (getState().isRunning) return;
      setState({ isRunning: true, errorText: null });
      try {
        const { index } = await loadIndicators({ probe, storage });
        const audit = applyBootAttestation(
          await probe.runAudit(index),
          readBootAttestation(storage),
        );
        const baseline = readNextBaseline(storage);
        const hasWriteFailed = !writeLastAudit(storage, audit, baseline);
        setState({ ...audit, baseline, hasWriteFailed, isDamaged: false });
      } catch (error) {
        setState({ errorText: String(error) });
      } finally {
        setState({ isRunning: false });
      }
    },
    recordAttestation(result) {
      const attestation = createBootAttestation(
        result,
        new Date().toISOString(),
      );
      if (attestation === null) return;
      const isWritten = writeBootAttestation(storage, attestation);
      getState().loadDetails();
      const { summary, details, inventory, baseline } = getState();
      if (summary === null || details === null) return;
      const audit = applyBootAttestation(
        { summary, details, inventory },
        attestation,
      );
      const hasWriteFailed =
        !isWritten || !writeLastAudit(storage, audit, baseline);
      setState({ ...audit, hasWriteFailed });
    },
  }));
}

export const useAuditStore = createStoreHook(createAuditStore);
