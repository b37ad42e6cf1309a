import fc from 'fast-check';
import { PIXEL_8 } from '../../../dev/phones/hardware/models/pixel8';
import { createFact } from '../../../dev/phones/responses';
import {
  createChartModel,
  listSensorNotes,
} from '../../../src/components/screens/SensorDetail/sensorDetailModel';
import { createSensors } from '../../../src/domain/hardware/sensors/sensor';
import {
  appendFrame,
  EMPTY_TRACE,
} from '../../../src/domain/hardware/sensors/sensorTrace';
import type { SensorKind } from '../../../src/domain/hardware/sensors/sensorTypes';

const SENSORS = createSensors({
  sensors: PIXEL_8.sensors,
  hasActivityPermission: createFact(true),
});

function findSensor(kind: SensorKind | null) {
  return SENSORS.find(sensor => sensor.kind === kind)!;
}

/** Appends one frame a second. A null frame has no reading. */
function createChart(
  kind: SensorKind | null,
  frames: ((number | null)[] | null)[],
) {
  const sensor = findSensor(kind);
  let trace = EMPTY_TRACE;
  frames.forEach((values, frameIndex) => {
    const readings =
      values === null ? [] : [{ listenerId: 1, values, accuracy: 3 }];
    trace = appendFrame(sensor, trace, readings, frameIndex * 1000);
  });
  return createChartModel(sensor, trace);
}

test.each([
  ['an on-change sensor holds its value', 'light', [80, 80, 90]],
  ['a continuous sensor adds no point', 'pressure', [80, 90]],
  ['a detector keeps its event count', 'stepDetector', [1, 1, 2]],
] as const)('in a frame without a reading, %s', (_, kind, expectedValues) => {
  const { series } = createChart(kind, [[80], null, [90]]);

  expect(series[0]?.points.map(point => point.y)).toEqual(expectedValues);
});

test('a sensor that has not reported has no value range', () => {
  expect(createChart('light', [null, null]).valueRange).toBeNull();
});

test('points older than the window are dropped', () => {
  const { series } = createChart('pressure', new Array(100).fill([1000]));

  expect(series[0]?.points).toHaveLength(11);
});

test('a NaN on one axis does not affect the others', () => {
  const { series } = createChart('accelerometer', [[1, null, 3]]);

  expect(series.map(({ latestValue }) => latestValue)).toEqual([1, null, 3]);
});

test('a vendor sensor’s trailing zeros are not axes', () => {
  expect(createChart(null, [[0, 31, 0, 0, 0, 0]]).series).toHaveLength(2);
});

test('the value range is not empty and contains every reading', () => {
  const valueArbitrary = fc.float({ min: -1e6, max: 1e6, noNaN: true });
  const tolerance = 1e-6;
  fc.assert(
    fc.property(
      fc.array(valueArbitrary, { minLength: 1, maxLength: 10 }),
      values => {
        const [minimum, maximum] = createChart(
          'pressure',
          values.map(value => [value]),
        ).valueRange!;

        expect(minimum).toBeLessThan(maximum);
        expect(minimum).toBeLessThan(Math.min(...values) + tolerance);
        expect(maximum).toBeGreaterThan(Math.max(...values) - tolerance);
      },
    ),
  );
});

test.each([
  ['accelerometer', []],
  ['proximity', ['onChange']],
  ['significantMotion', ['detector']],
  [null, ['vendor']],
] as const)('the notes of the sensor kind %j are %j', (kind, expectedNotes) => {
  expect(listSensorNotes(findSensor(kind))).toEqual(expectedNotes);
});
