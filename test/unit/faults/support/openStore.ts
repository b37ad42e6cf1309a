import { compareInventories } from '../../../../src/domain/watch/inventory/compareInventories';
import { formatReportText } from '../../../../src/i18n/formatReportText';
import { formatScanText } from '../../../../src/i18n/formatScanText';
import type { KeyValueStore } from '../../../../src/services/types';
import { readBootAttestation } from '../../../../src/store/attestationRecord';
import { createAuditStore } from '../../../../src/store/auditStore';
import { recordLastSeenTimes } from '../../../../src/store/bluetoothLastSeen';
import { createHostLabelsStore } from '../../../../src/store/hostLabelsStore';
import { loadIndicators } from '../../../../src/store/indicatorRecords';
import {
  readReportDetails,
  readReportInventory,
} from '../../../../src/store/reportRecords';
import { createReportsStore } from '../../../../src/store/reportsStore';
import { createSavedScansStore } from '../../../../src/store/savedScansStore';
import { createSettingsStore } from '../../../../src/store/settingsStore';
import { hashSsid } from '../../../../src/store/ssidHash';
import { StoreScope } from '../../../../src/store/storeScope';
import { createFakeDeviceProbe } from '../../../support/FakeDeviceProbe';
import { createTestServices } from '../../../support/testServices';
import { formatter, i18n } from './strictI18n';

// While the asset is unreadable, the saved copy of the bundled list is used.
const services = createTestServices({
  probe: createFakeDeviceProbe({
    getIndicatorAsset: async () => ({ missing: 'error' }),
  }),
});

function readLastAudit(scope: StoreScope) {
  const store = createAuditStore(scope);
  store.getState().loadDetails();
  const { summary, details, inventory, baseline } = store.getState();
  if (summary === null || details === null) return summary;
  const report = { summary: { ...summary, id: '1', name: 'Last' }, details };
  return [
    formatReportText(report, i18n, formatter),
    baseline && inventory && compareInventories(baseline, inventory),
  ];
}

function readReports(scope: StoreScope) {
  const { storage } = scope.services;
  const { reports } = createReportsStore(scope).getState();
  return reports.map(summary => {
    const details = readReportDetails(storage, summary.id);
    return [
      details && formatReportText({ summary, details }, i18n, formatter),
      readReportInventory(storage, summary.id)?.apps.length,
    ];
  });
}

function readScans(scope: StoreScope) {
  const { scans } = createSavedScansStore(scope).getState();
  const { labels } = createHostLabelsStore(scope).getState();
  const t = i18n.getFixedT(null, 'network');
  return scans.map(scan => formatScanText(scan, labels, t, formatter));
}

/** Reads and formats saved data as the screens do, by a key's first segment. */
const READERS: Record<string, (scope: StoreScope) => unknown> = {
  settings: scope => createSettingsStore(scope).getState().settings,
  lastAttestation: scope => readBootAttestation(scope.services.storage),
  lastAudit: readLastAudit,
  report: readReports,
  scan: readScans,
  hostLabel: readScans,
  ssidSalt: scope => hashSsid(scope.services.storage, 'Maple Street'),
  indicators: async scope => (await loadIndicators(scope.services)).lists,
  bluetoothLastSeen: scope =>
    Object.values(recordLastSeenTimes(scope.services.storage, [], 0).times).map(
      formatter.formatDateTime,
    ),
};

/** Starts the app on `storage` and returns what it shows of `key`'s feature. */
export async function openFeature(storage: KeyValueStore, key: string) {
  const [featureName] = key.split('/');
  return READERS[featureName](new StoreScope({ ...services, storage }));
}

export async function openAllFeatures(storage: KeyValueStore) {
  const contents: Record<string, unknown> = {};
  for (const featureName of Object.keys(READERS)) {
    contents[featureName] = await openFeature(storage, featureName);
  }
  return contents;
}
