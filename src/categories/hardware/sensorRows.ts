import { isDetector, type Sensor } from '../../domain/hardware/sensors/sensor';
import type { Localization } from '../CategoryDefinition';
import { type CategoryValueRow, createRow } from '../rows';
import {
  createBooleanValue,
  createCodeValue,
  createNumberValue,
  createTextValue,
  type RowValue,
} from '../values';

const SIGNIFICANT_DIGIT_COUNT = 3;
const MAX_FRACTION_DIGITS = 20;

// Sensor figures span from 1e-8 (a rotation's resolution) to 1e5 (lux).
function createFigureValue(
  amount: number | null,
  unit: string | null,
): RowValue {
  const magnitude = Math.floor(Math.log10(amount ?? 1));
  const fractionDigits = Math.max(0, SIGNIFICANT_DIGIT_COUNT - 1 - magnitude);
  return fractionDigits > MAX_FRACTION_DIGITS
    ? createNumberValue(null)
    : createNumberValue(amount, unit ?? undefined, fractionDigits);
}

/** The translated type, or the vendor's name for a private type. */
export function formatSensorTitle(sensor: Sensor, { t }: Localization): string {
  if (sensor.kind !== null) return t(`hardware:sensors.kind.${sensor.kind}`);
  return sensor.name ?? t('hardware:sensors.sensor');
}

export function createSensorFigureRows(
  sensor: Sensor,
  { t }: Localization,
): CategoryValueRow[] {
  const powerRow = createRow(
    t('hardware:sensors.power'),
    createFigureValue(sensor.powerMa, 'mA'),
  );
  // A detector measures nothing, and reports its range and resolution as 1.
  if (isDetector(sensor)) return [powerRow];
  return [
    createRow(
      t('hardware:sensors.range'),
      createFigureValue(sensor.maximumRange, sensor.unit),
    ),
    createRow(
      t('hardware:resolution'),
      createFigureValue(sensor.resolution, sensor.unit),
    ),
    powerRow,
  ];
}

export function createSensorDetailRows(
  sensor: Sensor,
  localization: Localization,
): CategoryValueRow[] {
  const { t } = localization;
  const { reportingMode } = sensor;
  const rateRow = createRow(
    t('hardware:sensors.maxRate'),
    createFigureValue(sensor.maxRateHz, 'Hz'),
  );
  return [
    createRow(t('hardware:name'), createTextValue(sensor.name)),
    createRow(t('hardware:vendor'), createTextValue(sensor.vendor)),
    ...createSensorFigureRows(sensor, localization),
    createRow(
      t('hardware:sensors.reports'),
      createTextValue(
        reportingMode && t(`hardware:sensors.reportingMode.${reportingMode}`),
      ),
    ),
    ...(reportingMode === 'continuous' ? [rateRow] : []),
    createRow(
      t('hardware:sensors.wakesPhone'),
      createBooleanValue(sensor.isWakeUp),
    ),
    createRow(
      t('hardware:sensors.version'),
      createTextValue(sensor.version?.toString()),
    ),
    createRow(t('hardware:sensors.type'), createCodeValue(sensor.stringType)),
  ];
}
