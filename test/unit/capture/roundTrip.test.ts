import { PACKAGE_NAMES } from '../../../dev/phones/apps/packageNames';
import { PHONE_PROFILES } from '../../../dev/phones/profiles';
import { registerDocument } from '../../../dev/phones/system/documents';
import { createDeviceProbe } from '../../../src/probe/DeviceProbe';
import { ALLOWED_PROPERTY_KEYS } from '../../../src/probe/capture/allowList/system';
import { listMatches, readAllText } from '../../support/sourceFiles';
import { SAMPLE_YAML } from '../../support/watch/indicatorFixtures';
import {
  createPermittedPhone,
  createReplayProbe,
  editResponse,
  getVerdicts,
  takeCapture,
} from './captureSupport';

/** Removes `redactedKeys` at any depth, and the exception text of missing facts. */
function removeRedactedFields(answer, redactedKeys = []) {
  return JSON.parse(JSON.stringify(answer), (key, value) => {
    if (redactedKeys.includes(key)) return undefined;
    return value?.missing === undefined ? value : { missing: value.missing };
  });
}

// The simulated uptime, memory and battery follow the clock.
beforeAll(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

describe.each(PHONE_PROFILES)('%s after a round trip', profile => {
  let originalProbe;
  let replayProbe;
  let originalAudit;
  let replayedAudit;

  beforeAll(async () => {
    const { source } = createPermittedPhone(profile);
    originalProbe = createDeviceProbe(source);
    replayProbe = await createReplayProbe(source);
    originalAudit = await originalProbe.runAudit();
    replayedAudit = await replayProbe.runAudit();
  });

  test('has the same audit summary and verdicts', () => {
    expect(replayedAudit.summary).toEqual(originalAudit.summary);
    expect(getVerdicts(replayedAudit)).toEqual(getVerdicts(originalAudit));
  });

  test.each(['checks', 'flaggedApps'])('has the same %s in full', part => {
    expect(removeRedactedFields(replayedAudit.details[part])).toEqual(
      removeRedactedFields(originalAudit.details[part]),
    );
  });

  test.each([
    ['getCpu', []],
    ['getGpu', []],
    ['getDisplay', []],
    ['getMemory', []],
    ['getBatteryDetails', []],
    ['getSensors', []],
    ['getUptime', []],
    ['getTagScanRestriction', []],
    ['getGrantFacts', []],
    ['getOs', ['timeZone']],
    ['getStorage', ['description']],
    ['listApps', ['sourceDir']],
    ['getSim', ['simOperator', 'networkOperator']],
    ['getWifi', ['ssid', 'bssid', 'addresses', 'hostname']],
  ])('%s gives the same answer apart from %j', async (method, redactedKeys) => {
    const expected = removeRedactedFields(
      await originalProbe[method](),
      redactedKeys,
    );
    expect(
      removeRedactedFields(await replayProbe[method](), redactedKeys),
    ).toEqual(expected);
  });
});

test('every property that the app reads is captured, except the time zone', () => {
  const readKeys = listMatches(
    readAllText('src/domain', /\.ts$/),
    /'((?:ro|gsm|init|persist|sys)\.[\w.]+)'/g,
  );
  expect(readKeys.filter(key => !ALLOWED_PROPERTY_KEYS.includes(key))).toEqual([
    'persist.sys.timezone',
  ]);
});

test('values that the schema would repair are captured as reported', async () => {
  const sensor = {
    type: 1.5,
    name: ' BMI160 ',
    vendor: '',
    powerMa: -1,
    isWakeUp: null,
  };
  const source = editResponse(
    createPermittedPhone().source,
    'readSensors',
    () => ({ sensors: [sensor, null] }),
  );
  const { facts } = await takeCapture(source);
  expect(facts.readSensors).toEqual({ value: { sensors: [sensor, null] } });
});

test('an invalid package entry still makes the replayed list short', async () => {
  const source = editResponse(
    createPermittedPhone().source,
    'listPackages',
    packages => [...packages, { packageName: 7 }],
  );
  const { gaps } = await (await createReplayProbe(source)).listApps();
  expect(gaps).toEqual(['invalidEntry']);
});

test('the captured CPU use holds on later ticks', async () => {
  const probe = await createReplayProbe(createPermittedPhone().source);
  const firstUsage = await probe.getCpuUsage();
  expect(firstUsage).not.toBeNull();
  expect(await probe.getCpuUsage()).toEqual(firstUsage);
});

test('a connected Bluetooth device still matches its bonded entry', async () => {
  const { phone, source } = createPermittedPhone();
  phone.radios.setState({ areEarbudsConnected: true });
  const listDevices = async probe =>
    (await probe.getBluetooth()).devices
      .map(
        ({ deviceClass, connected, isTag }) =>
          `${deviceClass} ${connected} ${isTag}`,
      )
      .sort();
  expect(await listDevices(await createReplayProbe(source))).toEqual(
    await listDevices(createDeviceProbe(source)),
  );
});

test('one app can be looked up in a replayed list', async () => {
  const { source } = createPermittedPhone();
  const getApp = async probe =>
    removeRedactedFields((await probe.getApp(PACKAGE_NAMES.chat)).app, [
      'sourceDir',
    ]);
  expect(await getApp(await createReplayProbe(source))).toEqual(
    await getApp(createDeviceProbe(source)),
  );
});

test('without the app list, an app is unreadable and not removed', async () => {
  const probe = await createReplayProbe(createPermittedPhone().source, {
    includesApps: false,
  });
  expect(await probe.getApp(PACKAGE_NAMES.chat)).toEqual({
    status: 'unreadable',
    reason: 'absent',
  });
});

test('a picked file can be read during a replay', async () => {
  const { phone, source } = createPermittedPhone();
  phone.system.setState({ capture: await takeCapture(source) });
  const { uri } = registerDocument(phone, new File([SAMPLE_YAML], 'ioc.yaml'));
  const { entries } =
    await createDeviceProbe(source).parseIndicatorDocument(uri);
  expect(entries).toContainEqual(expect.objectContaining({ name: 'NightOwl' }));
});
