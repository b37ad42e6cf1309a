import { setPermissionState } from '../../../dev/phones/system/systemState';
import type { SensorTrace } from '../../../src/domain/hardware/sensors/sensorTrace';
import type { SensorKind } from '../../../src/domain/hardware/sensors/sensorTypes';
import type { DeviceProbe } from '../../../src/probe/DeviceProbe';
import { createTestPhone } from './testPhone';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function findSensor(probe: DeviceProbe, kind: SensorKind | null) {
  const sensors = await probe.getSensors();
  return sensors!.find(sensor => sensor.kind === kind)!;
}

async function recordTraces(probe: DeviceProbe, kind: SensorKind) {
  const traces: (SensorTrace | null)[] = [];
  const subscription = probe
    .observeSensor(await findSensor(probe, kind))
    .subscribe(trace => traces.push(trace));
  return { traces, subscription };
}

describe('the sensor list', () => {
  test('does not show a driver’s zeros as figures', async () => {
    const sensor = await findSensor(createTestPhone().probe, null);

    expect(sensor).toMatchObject({
      maximumRange: null,
      resolution: null,
      powerMa: null,
    });
  });

  test('does not show an unbounded range as a figure', async () => {
    expect(
      (await findSensor(createTestPhone().probe, 'stepCounter')).maximumRange,
    ).toBeNull();
  });

  test.each([
    ['denied', 'activityRecognition'],
    ['granted', null],
  ] as const)(
    'with the activity permission %s, a step sensor lacks %j',
    async (state, expectedPermission) => {
      const { phone, probe } = createTestPhone();
      setPermissionState(
        phone,
        'android.permission.ACTIVITY_RECOGNITION',
        state,
      );

      expect((await findSensor(probe, 'stepCounter')).missingPermission).toBe(
        expectedPermission,
      );
    },
  );
});

describe('observeSensor', () => {
  test('turns 200 events a second into 15 frames', async () => {
    const { traces } = await recordTraces(
      createTestPhone().probe,
      'accelerometer',
    );

    await jest.advanceTimersByTimeAsync(1000);

    expect(traces).toHaveLength(15);
    expect(traces[14]?.readingCount).toBeGreaterThan(190);
  });

  test('keeps a reading that arrives before the registration resolves', async () => {
    const { traces } = await recordTraces(createTestPhone().probe, 'proximity');

    await jest.advanceTimersByTimeAsync(200);

    expect(traces).toMatchObject([{ points: [{ values: [5] }] }]);
  });

  test('ignores the events of another listener', async () => {
    const { probe } = createTestPhone();
    await recordTraces(probe, 'accelerometer');
    const { traces } = await recordTraces(probe, 'significantMotion');

    await jest.advanceTimersByTimeAsync(200);

    expect(traces).toMatchObject([{ readingCount: 0 }]);
  });

  test('releases the listener even if its registration is still pending', async () => {
    const { phone, probe } = createTestPhone();
    const sensor = await findSensor(probe, 'accelerometer');
    const listenerCounts: number[] = [];
    phone.hardware.subscribe(state =>
      listenerCounts.push(state.sensorListenerCount),
    );

    probe.observeSensor(sensor).subscribe().unsubscribe();

    expect(listenerCounts).toEqual([1, 0]);
  });

  test.each(['throw', 'hang', 'denied', 'invalid'] as const)(
    'emits null and completes on the fault "%s"',
    async fault => {
      const { phone, probe } = createTestPhone();
      phone.system.setState({ faults: { startSensorListener: fault } });
      const { traces, subscription } = await recordTraces(
        probe,
        'significantMotion',
      );

      await jest.advanceTimersByTimeAsync(5000);

      expect(traces).toEqual([null]);
      expect(subscription.closed).toBe(true);
    },
  );
});
