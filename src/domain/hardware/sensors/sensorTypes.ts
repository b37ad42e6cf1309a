export const SENSOR_GROUPS = [
  'motion',
  'position',
  'environment',
  'body',
  'other',
] as const;

type SensorGroup = (typeof SENSOR_GROUPS)[number];

const VECTOR = ['x', 'y', 'z'] as const;
const BIASED_VECTOR = [...VECTOR, 'biasX', 'biasY', 'biasZ'] as const;
const QUATERNION = [...VECTOR, 'w'] as const;
const ANGLES = ['azimuth', 'pitch', 'roll'] as const;
const SCALAR = ['value'] as const;
/** For a detector, whose events carry no measurement. */
const EVENTS = ['events'] as const;

/** `Sensor.TYPE_*` to kind, group, axes and unit. */
const SENSOR_TYPES = {
  1: ['accelerometer', 'motion', VECTOR, 'm/s²'],
  2: ['magneticField', 'position', VECTOR, 'µT'],
  3: ['orientation', 'position', ANGLES, '°'],
  4: ['gyroscope', 'motion', VECTOR, 'rad/s'],
  5: ['light', 'environment', SCALAR, 'lx'],
  6: ['pressure', 'environment', SCALAR, 'hPa'],
  7: ['deviceTemperature', 'environment', SCALAR, '°C'],
  8: ['proximity', 'position', SCALAR, 'cm'],
  9: ['gravity', 'motion', VECTOR, 'm/s²'],
  10: ['linearAcceleration', 'motion', VECTOR, 'm/s²'],
  11: ['rotationVector', 'position', QUATERNION, null],
  12: ['humidity', 'environment', SCALAR, '%'],
  13: ['ambientTemperature', 'environment', SCALAR, '°C'],
  14: ['magneticFieldUncalibrated', 'position', BIASED_VECTOR, 'µT'],
  15: ['gameRotationVector', 'position', QUATERNION, null],
  16: ['gyroscopeUncalibrated', 'motion', BIASED_VECTOR, 'rad/s'],
  17: ['significantMotion', 'motion', EVENTS, null],
  18: ['stepDetector', 'motion', EVENTS, null],
  19: ['stepCounter', 'motion', ['steps'], null],
  20: ['geomagneticRotationVector', 'position', QUATERNION, null],
  21: ['heartRate', 'body', SCALAR, 'bpm'],
  22: ['tiltDetector', 'motion', EVENTS, null],
  23: ['wakeGesture', 'motion', EVENTS, null],
  24: ['glanceGesture', 'motion', EVENTS, null],
  25: ['pickUpGesture', 'motion', EVENTS, null],
  27: ['deviceOrientation', 'position', SCALAR, null],
  29: ['stationaryDetector', 'motion', EVENTS, null],
  30: ['motionDetector', 'motion', EVENTS, null],
  31: ['heartBeat', 'body', EVENTS, null],
  34: ['offBodyDetector', 'body', SCALAR, null],
  35: ['accelerometerUncalibrated', 'motion', BIASED_VECTOR, 'm/s²'],
  36: ['hingeAngle', 'position', SCALAR, '°'],
  42: ['heading', 'position', SCALAR, '°'],
} as const;

type SensorTypeEntry = (typeof SENSOR_TYPES)[keyof typeof SENSOR_TYPES];

export type SensorKind = SensorTypeEntry[0];
export type SensorAxis = SensorTypeEntry[2][number];

/** `kind` and `axes` are null for a vendor's own type. */
export interface SensorType {
  kind: SensorKind | null;
  group: SensorGroup;
  axes: readonly SensorAxis[] | null;
  unit: string | null;
}

export function describeSensorType(type: number): SensorType {
  const entries: Partial<Record<number, SensorTypeEntry>> = SENSOR_TYPES;
  const entry = entries[type];
  if (entry === undefined) {
    return { kind: null, group: 'other', axes: null, unit: null };
  }
  const [kind, group, axes, unit] = entry;
  return { kind, group, axes, unit };
}
