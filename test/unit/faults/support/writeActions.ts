import { writeBootAttestation } from '../../../../src/store/attestationRecord';
import { createAuditStore } from '../../../../src/store/auditStore';
import { recordLastSeenTimes } from '../../../../src/store/bluetoothLastSeen';
import { createHostLabelsStore } from '../../../../src/store/hostLabelsStore';
import {
  loadIndicators,
  writeImportedList,
} from '../../../../src/store/indicatorRecords';
import { createReportsStore } from '../../../../src/store/reportsStore';
import { createSavedScansStore } from '../../../../src/store/savedScansStore';
import { createSettingsStore } from '../../../../src/store/settingsStore';
import { hashSsid } from '../../../../src/store/ssidHash';
import type { StoreScope } from '../../../../src/store/storeScope';
import { createScan } from '../../../support/networkScans';
import { createEntry } from '../../../support/watch/indicatorFixtures';

/** Resolves to whether the app reports the data as saved. */
type WriteAction = (scope: StoreScope) => boolean | Promise<boolean>;

export const REPORTED_WRITES: Record<string, WriteAction> = {
  'changing a setting': scope =>
    createSettingsStore(scope).getState().updateSettings({ refreshSec: 5 }),

  'running an audit': async scope => {
    const store = createAuditStore(scope);
    await store.getState().runAudit();
    return !store.getState().hasWriteFailed;
  },

  'keeping an attestation verdict': ({ services }) =>
    writeBootAttestation(services.storage, {
      verdict: 'unlocked',
      attestedAt: '2027-01-09T10:00:00.000Z',
    }),

  'saving a report': async scope => {
    const audit = await scope.services.probe.runAudit();
    return createReportsStore(scope).getState().saveReport(audit, 'New');
  },

  'saving a scan': scope =>
    createSavedScansStore(scope).getState().addScan(createScan()),

  'labelling a host': scope =>
    createHostLabelsStore(scope).getState().saveLabel({
      ip: '192.168.1.1',
      hostname: null,
      ssidHash: null,
      label: 'Router',
      trusted: true,
    }),

  'importing a list': ({ services }) =>
    writeImportedList(services.storage, {
      entries: [createEntry()],
      skippedValueCount: 0,
    }),

  'seeing a Bluetooth device': ({ services }) =>
    recordLastSeenTimes(services.storage, ['00:00:5E:00:53:01'], 0).isSaved,
};

/** The app repeats these when it next needs them, so it reports no failure. */
export const UNREPORTED_WRITES: Record<string, (scope: StoreScope) => unknown> =
  {
    'parsing the bundled list': ({ services }) => loadIndicators(services),
    'creating the SSID salt': ({ services }) =>
      hashSsid(services.storage, 'Home'),
  };
