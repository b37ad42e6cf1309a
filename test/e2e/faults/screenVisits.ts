import { PACKAGE_NAMES } from '../../../dev/phones/apps/packageNames';
import type { SourceMethod } from '../../../src/probe/FactSource';
import type { TabName } from '../../../src/routes/screenLoaders';
import { openApkDetail, openCustomRun } from '../apk/explorerActions';
import { getAppRows, openAppList } from '../apps/appsPage';
import { openAttestation } from '../attestation/attestationActions';
import { openSensor } from '../hardware/navigation';
import { grantRadioPermissions, openTagsNearby } from '../radios/navigation';
import { openNetworkScan } from '../support/networkScan';
import type { Preview } from '../support/Preview';
import { openWhoCanWatch } from '../watch/watchSteps';

interface ScreenVisit {
  name: string;
  /** Starts on a tab, and ends once the screen has begun its work. */
  open(preview: Preview): Promise<unknown>;
}

/** A screen that is reachable only after another one has read its facts. */
export interface NestedScreenVisit extends ScreenVisit {
  /** The methods that fail between `openParent` and `open`. */
  methods: SourceMethod[];
  openParent?(preview: Preview): Promise<unknown>;
}

function createRowVisit(tabName: TabName, testId: string): ScreenVisit {
  return {
    name: testId,
    async open(preview) {
      await preview.openTab(tabName);
      await preview.app.getByTestId(testId).click();
      await preview.getButton('Back').waitFor();
    },
  };
}

export const TOP_LEVEL_VISITS: ScreenVisit[] = [
  { name: 'device list', open: preview => preview.openTab('Device') },
  { name: 'dashboard', open: preview => preview.openTab('Dashboard') },
  { name: 'app list', open: preview => preview.openTab('Apps') },
  {
    name: 'audit',
    async open(preview) {
      await preview.openTab('Security');
      await preview.getButton(preview.translate('audit:run')).click();
    },
  },
  createRowVisit('Security', 'open-who-can-watch'),
  createRowVisit('Security', 'open-stalkerware'),
  {
    name: 'attestation',
    async open(preview) {
      await openAttestation(preview);
      await preview
        .getButton(preview.translate('attestation:consent.action'))
        .click();
    },
  },
  // All categories share one screen; the unit tests cover each one's content.
  createRowVisit('Device', 'category-cpu'),
  createRowVisit('Device', 'category-networkScan'),
  { name: 'APK detail', open: preview => openApkDetail(preview) },
  { name: 'custom run', open: openCustomRun },
];

export const NESTED_VISITS: NestedScreenVisit[] = [
  {
    name: 'sensor detail',
    methods: ['startSensorListener', 'stopSensorListener'],
    open: preview => openSensor(preview, 'light'),
  },
  {
    name: 'tags nearby',
    methods: ['startBleScan', 'stopBleScan'],
    openParent: grantRadioPermissions,
    open: openTagsNearby,
  },
  {
    name: 'running scan',
    methods: ['runNetworkScan', 'cancelNetworkScan'],
    openParent: openNetworkScan,
    open: preview => preview.getButton('Scan').click(),
  },
  {
    name: 'APK verification',
    methods: ['parseArchive', 'readInstallSupport'],
    open: preview => openApkDetail(preview),
  },
  {
    name: 'app detail',
    methods: ['findPackage'],
    openParent: openAppList,
    open: preview => getAppRows(preview).first().click(),
  },
  {
    name: 'app access',
    methods: ['findPackage'],
    openParent: openWhoCanWatch,
    open: preview =>
      preview.app.getByTestId(`flagged-${PACKAGE_NAMES.monitoringApp}`).click(),
  },
];
