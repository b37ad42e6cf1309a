import type {
  RawSensor,
  RawSensorList,
} from '../../../probe/schemas/hardware/sensors';
import { getValueOrNull } from '../../facts';
import { normalizeVendorText } from '../factValues';
import {
  describeSensorType,
  type SensorKind,
  type SensorType,
} from './sensorTypes';

/** Indexed by `Sensor.REPORTING_MODE_*`. */
const REPORTING_MODES = [
  'continuous',
  'onChange',
  'oneShot',
  'specialTrigger',
] as const;

/** Drivers report an unbounded range as the maximum of an integer or a float. */
const MIN_RANGE_SENTINEL = 2 ** 31 - 1;

type SensorPermission = 'activityRecognition' | 'bodySensors';

export interface Sensor extends SensorType {
  /** The position in Android's sensor list, which is the only unique key. */
  index: number;
  name: string | null;
  vendor: string | null;
  stringType: string | null;
  version: number | null;
  maximumRange: number | null;
  resolution: number | null;
  powerMa: number | null;
  maxRateHz: number | null;
  reportingMode: (typeof REPORTING_MODES)[number] | null;
  isWakeUp: boolean | null;
  /** The permission that readings need and that Sonda does not hold. */
  missingPermission: SensorPermission | null;
}

function findMissingPermission(
  kind: SensorKind | null,
  isActivityDenied: boolean,
): SensorPermission | null {
  if (kind === 'heartRate' || kind === 'heartBeat') return 'bodySensors';
  const isStepSensor = kind === 'stepCounter' || kind === 'stepDetector';
  return isStepSensor && isActivityDenied ? 'activityRecognition' : null;
}

function createSensor(
  rawSensor: RawSensor,
  index: number,
  isActivityDenied: boolean,
): Sensor {
  const sensorType = describeSensorType(rawSensor.type);
  const { maximumRange, minDelayUs, reportingMode } = rawSensor;
  const hasRange = maximumRange !== null && maximumRange < MIN_RANGE_SENTINEL;
  return {
    ...sensorType,
    index,
    name: normalizeVendorText(rawSensor.name),
    vendor: normalizeVendorText(rawSensor.vendor),
    stringType: normalizeVendorText(rawSensor.stringType),
    version: rawSensor.version,
    maximumRange: hasRange ? maximumRange : null,
    resolution: rawSensor.resolution,
    powerMa: rawSensor.powerMa,
    maxRateHz: minDelayUs === null ? null : 1e6 / minDelayUs,
    reportingMode:
      reportingMode === null ? null : (REPORTING_MODES[reportingMode] ?? null),
    isWakeUp: rawSensor.isWakeUp,
    missingPermission: findMissingPermission(sensorType.kind, isActivityDenied),
  };
}

export function createSensors(list: RawSensorList): Sensor[] {
  const isActivityDenied = getValueOrNull(list.hasActivityPermission) === false;
  return list.sensors.map((rawSensor, index) =>
    createSensor(rawSensor, index, isActivityDenied),
  );
}

/** Whether `sensor` signals that something happened instead of measuring. */
export function isDetector({ axes, reportingMode }: Sensor): boolean {
  return axes === null ? reportingMode === 'oneShot' : axes[0] === 'events';
}
