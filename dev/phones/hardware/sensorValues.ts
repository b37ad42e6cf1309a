import type { RawSensor } from '../../../src/probe/schemas/hardware/sensors';

const STANDARD_GRAVITY = 9.80665;
const FIRST_VENDOR_TYPE = 65536;
const VENDOR_VALUE_COUNT = 16;

/** Returns `SensorEvent.values` for a phone whose tilt oscillates. */
export function createSensorValues(
  sensor: RawSensor,
  elapsedSec: number,
): number[] {
  const sampleSineWave = (amplitude: number, periodSec: number) =>
    amplitude * Math.sin((2 * Math.PI * elapsedSec) / periodSec);
  const pitch = 0.6 + sampleSineWave(0.2, 5);
  const gravity = [0, Math.sin(pitch), Math.cos(pitch)].map(
    component => component * STANDARD_GRAVITY,
  );
  const motion = [
    sampleSineWave(1.6, 2.3),
    sampleSineWave(0.5, 0.9),
    sampleSineWave(0.7, 1.3),
  ];
  const acceleration = gravity.map(
    (component, axisIndex) => component + (motion[axisIndex] ?? 0),
  );
  const rotationRate = [
    sampleSineWave(0.25, 5),
    sampleSineWave(0.1, 1.7),
    sampleSineWave(0.05, 0.8),
  ];
  const magneticField = [
    12 + sampleSineWave(4, 6),
    -8 + sampleSineWave(6, 5),
    -41,
  ];
  const quaternion = [Math.sin(pitch / 2), 0, 0, Math.cos(pitch / 2)];

  if (sensor.type >= FIRST_VENDOR_TYPE) {
    const padding = new Array<number>(VENDOR_VALUE_COUNT - 1).fill(0);
    return [31 + sampleSineWave(0.4, 9), ...padding];
  }
  const valuesByType: Partial<Record<string, number[]>> = {
    accelerometer: acceleration,
    accelerometer_uncalibrated: [...acceleration, 0.02, -0.04, 0.11],
    device_orientation: [0],
    game_rotation_vector: quaternion,
    geomagnetic_rotation_vector: [...quaternion, 0.17],
    gravity,
    gyroscope: rotationRate,
    gyroscope_uncalibrated: [...rotationRate, 0.002, -0.001, 0.004],
    light: [320 + sampleSineWave(140, 11)],
    linear_acceleration: motion,
    magnetic_field: magneticField,
    magnetic_field_uncalibrated: [...magneticField, 31, -64, 18],
    orientation: [212 + sampleSineWave(9, 6), (-pitch * 180) / Math.PI, 0],
    pressure: [1009.42 + sampleSineWave(0.03, 4)],
    proximity: [elapsedSec % 9 < 6 ? 5 : 0],
    rotation_vector: [...quaternion, 0.09],
    step_counter: [18_204 + Math.floor(elapsedSec)],
  };
  const typeName = sensor.stringType?.replace('android.sensor.', '') ?? '';
  return valuesByType[typeName] ?? [1];
}
