import type { Localization } from '../../../categories/CategoryDefinition';
import { formatValue } from '../../../categories/formatValue';
import { createNumberValue } from '../../../categories/values';
import type { AxisSeries } from './sensorDetailModel';

export function formatAxisName(
  { axis }: AxisSeries,
  axisIndex: number,
  { t }: Localization,
): string {
  return axis === null
    ? t('hardware:sensors.numberedAxis', { number: axisIndex + 1 })
    : t(`hardware:sensors.axis.${axis}`);
}

export function formatReading(
  value: number | null,
  unit: string | null,
  localization: Localization,
): string {
  const fractionDigits = Math.abs(value ?? 0) < 1 ? 3 : 2;
  return formatValue(
    createNumberValue(value, unit ?? undefined, fractionDigits),
    localization,
  );
}
