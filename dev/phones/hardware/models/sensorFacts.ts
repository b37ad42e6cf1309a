import type { RawSensor } from '../../../../src/probe/schemas/hardware/sensors';

export const REPORTING_MODE = {
  continuous: 0,
  onChange: 1,
  oneShot: 2,
  specialTrigger: 3,
} as const;

type ReportingMode = keyof typeof REPORTING_MODE;

const MIN_DELAYS_US = {
  continuous: 5000,
  onChange: 0,
  oneShot: -1,
  specialTrigger: 0,
};

/** String type to type, reporting mode, range, resolution and power in mA. */
const STANDARD_SENSORS = {
  accelerometer: [1, 'continuous', 156.9064, 0.0047856, 0.17],
  magnetic_field: [2, 'continuous', 3198.16, 0.0976, 1.1],
  orientation: [3, 'continuous', 360, 0.1, 1.82],
  gyroscope: [4, 'continuous', 34.905556, 0.0012217, 0.55],
  light: [5, 'onChange', 65535, 0.01, 0.08],
  pressure: [6, 'continuous', 1100, 0.0002, 0.01],
  proximity: [8, 'onChange', 5, 5, 0.1],
  gravity: [9, 'continuous', 9.81, 0.00001, 0.72],
  linear_acceleration: [10, 'continuous', 156.9064, 0.00001, 0.72],
  rotation_vector: [11, 'continuous', 1, 5.9604645e-8, 1.82],
  magnetic_field_uncalibrated: [14, 'continuous', 3198.16, 0.0976, 1.1],
  game_rotation_vector: [15, 'continuous', 1, 5.9604645e-8, 0.72],
  gyroscope_uncalibrated: [16, 'continuous', 34.905556, 0.0012217, 0.55],
  significant_motion: [17, 'oneShot', 1, 1, 0.025],
  step_detector: [18, 'specialTrigger', 1, 1, 0.025],
  step_counter: [19, 'onChange', 2 ** 64, 1, 0.025],
  geomagnetic_rotation_vector: [20, 'continuous', 1, 5.9604645e-8, 1.27],
  tilt_detector: [22, 'specialTrigger', 1, 1, 0.025],
  pick_up_gesture: [25, 'oneShot', 1, 1, 0.025],
  device_orientation: [27, 'onChange', 3, 1, 0.025],
  accelerometer_uncalibrated: [35, 'continuous', 156.9064, 0.0047856, 0.17],
} as const;

export function createStandardSensor(
  typeName: keyof typeof STANDARD_SENSORS,
  name: string,
  vendor: string,
): RawSensor {
  const [type, mode, maximumRange, resolution, powerMa] =
    STANDARD_SENSORS[typeName];
  return {
    type,
    stringType: `android.sensor.${typeName}`,
    name,
    vendor,
    version: 1,
    maximumRange,
    resolution,
    powerMa,
    minDelayUs: MIN_DELAYS_US[mode],
    reportingMode: REPORTING_MODE[mode],
    isWakeUp:
      mode === 'oneShot' || ['proximity', 'tilt_detector'].includes(typeName),
  };
}

/** A sensor of a private type, whose driver leaves the figures at 0. */
export function createVendorSensor(
  identity: Pick<RawSensor, 'type' | 'stringType' | 'name' | 'vendor'>,
  mode: ReportingMode,
): RawSensor {
  return {
    ...identity,
    version: 1,
    maximumRange: 0,
    resolution: 0,
    powerMa: 0,
    minDelayUs: MIN_DELAYS_US[mode],
    reportingMode: REPORTING_MODE[mode],
    isWakeUp: mode === 'oneShot',
  };
}

/** The virtual sensors that a sensor hub by `vendor` derives from the others. */
export function createFusedSensors(vendor: string): RawSensor[] {
  const namesByType = [
    ['gravity', 'Gravity Sensor'],
    ['linear_acceleration', 'Linear Acceleration Sensor'],
    ['rotation_vector', 'Rotation Vector Sensor'],
    ['game_rotation_vector', 'Game Rotation Vector Sensor'],
    ['geomagnetic_rotation_vector', 'Geomagnetic Rotation Vector Sensor'],
    ['orientation', 'Orientation Sensor'],
    ['significant_motion', 'Significant Motion (wake-up)'],
    ['step_detector', 'Step Detector'],
    ['step_counter', 'Step Counter'],
    ['tilt_detector', 'Tilt Sensor (wake-up)'],
  ] as const;
  return namesByType.map(([typeName, name]) =>
    createStandardSensor(typeName, name, vendor),
  );
}
