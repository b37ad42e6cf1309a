import { fireEvent, screen } from '@testing-library/react-native';
import { relative } from 'node:path';
import { Keyboard, Switch } from 'react-native';
import { listFiles } from '../support/sourceFiles';
import {
  bootApp,
  launchFreshInstall,
  listLoadedModules,
  openScreen,
  openTab,
  pressBack,
  pressElement,
  pressText,
} from './support/bootApp';
import { listNativeRenderErrors } from './support/nativeRenderErrors';

const APK_FILE = { uri: 'content://files/1', name: 'trail-maps.apk' };
const CHROME = { packageName: 'com.android.chrome' };

const DEFERRED_CODE = [
  ['APK', /^src\/domain\/apk\//],
  ['ASN.1', /node_modules\/(asn1js|@peculiar)\//],
  ['YAML', /node_modules\/yaml\//],
  ['inflate', /node_modules\/fflate\//],
  ['DNS', /node_modules\/@dnsquery\/|^src\/domain\/network\/packets\//],
];

/** The name of a stack screen, text that it shows once loaded, and its parameters. */
const STACK_SCREEN_CASES = [
  ['About', /1\.2\.3/],
  ['ApkDetail', 'Trail Maps', APK_FILE],
  ['ApkExplorer', 'Pick files'],
  ['AppAccess', 'App details', CHROME],
  ['AppDetail', 'Chrome', CHROME],
  ['Attestation', 'Ask the hardware'],
  ['CategoryDetail', /Tensor G3/, { categoryId: 'cpu' }],
  ['CustomRun', 'Choose an app'],
  ['History', 'Go to the audit'],
  ['KnownStalkerware', 'No stalkerware list yet'],
  ['NetworkScan', '192.168.1.1 – 192.168.1.254'],
  ['PowerApps', 'Part of the system', { power: 'camera' }],
  ['SavedScan', '192.168.1.12', { scanId: 'day-1' }],
  ['SavedScans', '2 devices'],
  ['SensorDetail', 'Live', { sensorIndex: 0 }],
  [
    'TagFinder',
    'C0:00:00:00:00:01',
    { address: 'C0:00:00:00:00:01', kind: 'airTag' },
  ],
  ['TagsNearby', 'Grant permission'],
  ['WhoCanWatch', /Camera/i],
].map(([screenName, expectedText, params]) => ({
  screenName,
  expectedText,
  params,
}));

const consoleSpies = [
  jest.spyOn(console, 'error'),
  jest.spyOn(console, 'warn'),
];
const app = bootApp();
const { nativeModules } = app;
let startupModules;

// The fixtures are required late because they import the deferred code.
function addFixtures() {
  const { buildApk } = require('../support/apk/apkBuilder');
  const { createSavedScanEntries } = require('../support/networkScans');
  app.phone.system
    .getState()
    .documents.set(APK_FILE.uri, new File([buildApk()], APK_FILE.name));
  for (const [key, text] of Object.entries(createSavedScanEntries(1)))
    app.storage.set(key, text);
}

async function saveReport() {
  await pressText('Save report');
  await pressText('Save');
}

beforeEach(async () => {
  await launchFreshInstall(app);
  startupModules ??= listLoadedModules();
  addFixtures();
});

afterEach(() => {
  const consoleCalls = consoleSpies.flatMap(spy => spy.mock.calls);
  jest.clearAllMocks();
  expect(consoleCalls).toEqual([]);
});

describe('start-up', () => {
  test('registers the component that MainActivity requests', () => {
    expect(app.appName).toBe('Sonda');
  });

  test('hides the splash screen', () => {
    expect(nativeModules.RNBootSplash.hide).toHaveBeenCalled();
  });

  test('loads every file in src/platform', () => {
    const paths = listFiles('src/platform', /\.tsx?$/).map(path =>
      relative('.', path),
    );
    expect(
      startupModules.filter(path => path.startsWith('src/platform/')).sort(),
    ).toEqual(paths.sort());
  });

  test.each(DEFERRED_CODE)('loads no %s code', (_, pathPattern) => {
    expect(startupModules.filter(path => pathPattern.test(path))).toEqual([]);
  });
});

test.each(DEFERRED_CODE)(
  'the %s pattern matches that code once it is loaded',
  (_, pathPattern) => {
    require('../../src/probe/apk/apkFiles');
    require('../../src/probe/network/observeScan');
    require('../../src/probe/watch/indicatorFiles');
    expect(listLoadedModules()).toContainEqual(
      expect.stringMatching(pathPattern),
    );
  },
);

test.each([
  ['Dashboard', 'Google Pixel 8'],
  ['Device', /Tensor G3/],
  ['Apps', /^All \d{3}$/],
  ['Security', 'Run audit'],
  ['Settings', 'This version records nothing.'],
])('the %s tab renders', async (tabName, expectedText) => {
  await openTab(tabName);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(listNativeRenderErrors(screen.toJSON())).toEqual([]);
});

test.each(STACK_SCREEN_CASES)(
  'the $screenName screen renders',
  async ({ screenName, expectedText, params }) => {
    await openScreen(screenName, params);
    expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
    expect(listNativeRenderErrors(screen.toJSON())).toEqual([]);
  },
);

test('this file opens every stack screen', () => {
  const { STACK_SCREENS } = require('../../src/routes/routeTable');
  const caseNames = STACK_SCREEN_CASES.map(({ screenName }) => screenName);
  expect([...caseNames, 'Comparison', 'Report'].sort()).toEqual(
    Object.keys(STACK_SCREENS).sort(),
  );
});

describe('a saved audit report', () => {
  beforeEach(async () => {
    await openTab('Security');
    await pressText('Run audit');
    await saveReport();
  });

  test('opens from History', async () => {
    await pressText('History');
    await pressElement(screen.getByRole('img', { name: /100/ }));
    expect(screen.getByTestId('check-root')).toBeOnTheScreen();
    expect(listNativeRenderErrors(screen.toJSON())).toEqual([]);
  });

  test('is compared with another', async () => {
    await saveReport();
    await pressText('History');
    await pressText('Compare two reports');
    for (const row of screen.getAllByRole('checkbox')) fireEvent.press(row);
    await pressText('Compare');
    expect(screen.getByText('No check changed')).toBeOnTheScreen();
    expect(listNativeRenderErrors(screen.toJSON())).toEqual([]);
  });
});

describe('an open menu', () => {
  beforeEach(async () => {
    await openScreen('SavedScans');
    await pressElement(screen.getByLabelText('More actions'));
  });

  test('is closed by Back', async () => {
    expect(screen.getByText('Share as text')).toBeOnTheScreen();
    await pressBack();
    expect(screen.queryByText('Share as text')).toBeNull();
  });

  test('keeps Back from closing its screen', async () => {
    await pressBack();
    expect(screen.getByTestId('saved-scan-row')).toBeOnTheScreen();
  });
});

describe('an open dialog', () => {
  beforeEach(async () => {
    jest.spyOn(Keyboard, 'dismiss');
    await openTab('Settings');
    await pressText('Delete all saved data');
  });

  test('is closed by Back', async () => {
    await pressBack();
    expect(screen.getByTestId('delete-all')).toBeOnTheScreen();
  });

  test('hides its screen from TalkBack', () => {
    expect(screen.queryByTestId('delete-all')).toBeNull();
  });

  test('dismisses the keyboard', () => {
    expect(Keyboard.dismiss).toHaveBeenCalledTimes(1);
  });
});

test('dragging the app list dismisses the keyboard', async () => {
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss');
  await openTab('Apps');
  fireEvent(screen.getAllByTestId('app-row')[0], 'scrollBeginDrag');
  expect(dismissSpy).toHaveBeenCalledTimes(1);
});

test('each switch in Settings has a label that Android reads', async () => {
  await openTab('Settings');
  const labels = screen
    .UNSAFE_getAllByType(Switch)
    .map(({ props }) => props.accessibilityLabel);
  expect(labels).not.toContain(undefined);
});

test('a file from the document picker opens in APK detail', async () => {
  nativeModules.RNDocumentPicker.pick.mockResolvedValueOnce([
    { ...APK_FILE, size: 1 },
  ]);
  await openScreen('ApkExplorer');
  await pressText('Pick files');
  expect(await screen.findByTestId('apk-impact')).toBeOnTheScreen();
});

test('a network scan lists the hosts that answer', async () => {
  await openScreen('NetworkScan');
  await pressText('Scan');
  expect(await screen.findAllByTestId('host-row')).not.toHaveLength(0);
});
