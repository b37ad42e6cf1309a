import { isDetector, type Sensor } from '../../domain/hardware/sensors/sensor';
import { SENSOR_GROUPS } from '../../domain/hardware/sensors/sensorTypes';
import type {
  CategoryContent,
  CategoryDefinition,
  Localization,
} from '../CategoryDefinition';
import { formatValue } from '../formatValue';
import { type CategoryItemRow, createRow, type RowBadge } from '../rows';
import { createTextValue } from '../values';
import { joinKnownParts } from './formatters';
import { createSensorFigureRows, formatSensorTitle } from './sensorRows';

const NO_BREAK_SPACE = '\u00a0';

function listBadges(sensor: Sensor, { t }: Localization): RowBadge[] {
  const badges: RowBadge[] = [];
  if (sensor.missingPermission !== null) {
    badges.push({ label: t('permissionNeeded'), tone: 'accent', icon: 'key' });
  }
  if (isDetector(sensor)) {
    badges.push({ label: t('hardware:sensors.eventsOnly') });
  } else if (sensor.reportingMode === 'onChange') {
    badges.push({ label: t('hardware:sensors.reportingMode.onChange') });
  }
  if (sensor.isWakeUp) badges.push({ label: t('hardware:sensors.wakesPhone') });
  return badges;
}

function createSensorRow(
  sensor: Sensor,
  localization: Localization,
): CategoryItemRow {
  const label = formatSensorTitle(sensor, localization);
  const name = sensor.name === label ? null : sensor.name;
  const figures = createSensorFigureRows(sensor, localization)
    .filter(row => row.value.kind !== 'unavailable')
    .map(row => `${row.label} ${formatValue(row.value, localization)}`)
    .map(figure => figure.replace(/ /g, NO_BREAK_SPACE));
  return {
    kind: 'item',
    label,
    description: joinKnownParts(name, sensor.vendor) ?? undefined,
    note: joinKnownParts(...figures) ?? undefined,
    badges: listBadges(sensor, localization),
    link: { route: 'SensorDetail', params: { sensorIndex: sensor.index } },
  };
}

function describeEmptyList(
  summary: string | null,
  { t }: Localization,
): CategoryContent {
  const title = t('hardware:sensors.title');
  return {
    summary,
    hero: { label: title, headline: summary },
    sections: [
      {
        title: t('hardware:details'),
        rows: [createRow(title, createTextValue(summary))],
      },
    ],
  };
}

export const sensorsCategory: CategoryDefinition<Sensor[] | null> = {
  id: 'sensors',
  icon: 'compass',
  titleKey: 'hardware:sensors.title',
  isLive: false,
  readData: probe => probe.getSensors(),

  describeData(sensors, localization) {
    const { t } = localization;
    if (sensors === null) return describeEmptyList(null, localization);
    if (sensors.length === 0) return describeEmptyList(t('none'), localization);
    const summary = t('hardware:sensors.count', { count: sensors.length });
    return {
      summary,
      hero: {
        label: t('hardware:sensors.heroLabel'),
        headline: summary,
        caption: t('hardware:sensors.heroCaption'),
      },
      sections: SENSOR_GROUPS.map(group => ({
        title: t(`hardware:sensors.group.${group}`),
        rows: sensors
          .filter(sensor => sensor.group === group)
          .map(sensor => createSensorRow(sensor, localization)),
      })),
    };
  },
};
