import type { DeviceProbe } from '../../../src/probe/DeviceProbe';
import { createTestPhone } from './testPhone';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function readNextTick(probe: DeviceProbe) {
  jest.advanceTimersByTime(1000);
  return Promise.all([
    probe.getCpuUsage(),
    probe.getMemoryUsage(),
    probe.getInternalStorageUsage(),
    probe.getBattery(),
  ]);
}

test.each([
  ['stock', 'idleTime'],
  ['managed', 'residency'],
  ['rooted', 'clock'],
] as const)(
  'the %s phone uses %s from its first tick on',
  async (profile, source) => {
    const { probe } = createTestPhone(profile);

    const [firstUsage] = await readNextTick(probe);
    const [secondUsage] = await readNextTick(probe);

    expect([firstUsage?.source, secondUsage?.source]).toEqual([source, source]);
  },
);

test('a later tick makes four native calls and reads no static fact', async () => {
  const { probe, calledMethods } = createTestPhone();
  await readNextTick(probe);
  calledMethods.length = 0;

  await readNextTick(probe);

  expect(calledMethods.sort()).toEqual([
    'readBatteryBroadcast',
    'readCpuSample',
    'readDataPartition',
    'readMemoryInfo',
  ]);
});

test('a denied counter is not requested again', async () => {
  const { probe, source } = createTestPhone('managed');
  const readCpuSample = jest.spyOn(source, 'readCpuSample');

  await readNextTick(probe);
  await readNextTick(probe);

  expect(readCpuSample.mock.calls).toEqual([[8, false, true]]);
});

test('the first usage after a pause excludes the time before it', async () => {
  const { phone, probe } = createTestPhone();
  phone.hardware.setState({ cpuLoadPct: 100 });
  await probe.getCpuUsage();
  jest.advanceTimersByTime(60_000);
  phone.hardware.setState({ cpuLoadPct: 0 });

  expect((await probe.getCpuUsage())?.usagePct).toBe(0);
});

test('a sample that follows another at once repeats its usage', async () => {
  const { probe } = createTestPhone();
  const [usage] = await readNextTick(probe);

  expect(await probe.getCpuUsage()).toEqual(usage);
});

test('the layout is read again once a core comes online', async () => {
  const { phone, probe, calledMethods } = createTestPhone('rooted');
  await readNextTick(probe);
  phone.hardware.setState({ offlineCoreIndexes: [] });

  for (let tickIndex = 0; tickIndex < 4; tickIndex += 1)
    await readNextTick(probe);

  expect(
    calledMethods.filter(method => method === 'readCpuCores'),
  ).toHaveLength(2);
});

test('a failed sample gives no usage, and the next tick recovers', async () => {
  const { phone, probe } = createTestPhone();
  await readNextTick(probe);

  phone.system.setState({ faults: { readCpuSample: 'throw' } });
  const [failedUsage] = await readNextTick(probe);
  phone.system.setState({ faults: {} });
  const [recoveredUsage] = await readNextTick(probe);

  expect([failedUsage, recoveredUsage?.source]).toEqual([null, 'idleTime']);
});
