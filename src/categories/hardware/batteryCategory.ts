import type { BatteryCurrent } from '../../domain/hardware/batteryCurrent';
import type { BatteryDetails } from '../../domain/hardware/batteryDetails';
import type {
  CategoryDefinition,
  CategorySection,
  Localization,
} from '../CategoryDefinition';
import { type CategoryRow, createRow } from '../rows';
import {
  createDurationValue,
  createNumberValue,
  createPercentValue,
  createTextValue,
} from '../values';
import { createSwitchValue, joinKnownParts } from './formatters';

function createChargeSection(
  battery: BatteryDetails,
  { t }: Localization,
): CategorySection {
  const { levelPct, status, powerSource } = battery;
  const chargeTimeRow = createRow(
    t('hardware:battery.chargeTime'),
    createDurationValue(battery.chargeTimeRemainingMs),
  );
  return {
    title: t('hardware:battery.charge'),
    isLive: levelPct !== null,
    rows: [
      createRow(t('hardware:battery.level'), createPercentValue(levelPct)),
      createRow(
        t('hardware:state'),
        createTextValue(status && t(`hardware:battery.status.${status}`)),
      ),
      createRow(
        t('hardware:battery.source'),
        createTextValue(
          powerSource && t(`hardware:battery.powerSource.${powerSource}`),
        ),
      ),
      ...(status === 'charging' ? [chargeTimeRow] : []),
      createRow(
        t('hardware:battery.remainingCharge'),
        createNumberValue(battery.remainingChargeMah, 'mAh'),
      ),
      createRow(
        t('hardware:battery.saver'),
        createSwitchValue(battery.isPowerSaveMode, t),
      ),
    ],
  };
}

function createCurrentRow(
  current: BatteryCurrent | null,
  { t }: Localization,
): CategoryRow {
  const row = createRow(
    t('hardware:battery.current'),
    createNumberValue(current?.currentMa, 'mA'),
  );
  if (current === null) return row;
  const note = current.isUnitAssumed
    ? t('hardware:battery.assumedUnitNote')
    : t('hardware:battery.currentNote');
  return { ...row, note };
}

function createReadingsSection(
  battery: BatteryDetails,
  localization: Localization,
): CategorySection {
  const { t } = localization;
  return {
    title: t('hardware:battery.readings'),
    isLive: battery.current !== null || battery.voltageV !== null,
    rows: [
      createCurrentRow(battery.current, localization),
      createRow(
        t('hardware:battery.power'),
        createNumberValue(battery.powerW, 'W', 1),
      ),
      createRow(
        t('hardware:battery.voltage'),
        createNumberValue(battery.voltageV, 'V', 3),
      ),
      createRow(
        t('hardware:battery.temperature'),
        createNumberValue(battery.tempC, '°C', 1),
      ),
    ],
  };
}

function createConditionSection(
  battery: BatteryDetails,
  { t }: Localization,
): CategorySection {
  const { health, estimatedCapacityMah } = battery;
  return {
    title: t('hardware:battery.condition'),
    rows: [
      createRow(
        t('hardware:battery.health'),
        createTextValue(health && t(`hardware:battery.healthState.${health}`)),
        {
          note:
            health === 'good' ? t('hardware:battery.healthNote') : undefined,
        },
      ),
      createRow(
        t('hardware:battery.cycles'),
        createNumberValue(battery.cycleCount),
      ),
      createRow(
        t('hardware:battery.capacity'),
        createNumberValue(estimatedCapacityMah, 'mAh'),
        {
          note: estimatedCapacityMah
            ? t('hardware:battery.capacityNote')
            : undefined,
        },
      ),
      createRow(
        t('hardware:battery.technology'),
        createTextValue(battery.technology),
      ),
    ],
  };
}

export const batteryCategory: CategoryDefinition<BatteryDetails> = {
  id: 'battery',
  icon: 'battery-three-quarters',
  titleKey: 'hardware:battery.title',
  isLive: true,
  readData: probe => probe.getBatteryDetails(),

  describeData(battery, localization) {
    const { t, formatter } = localization;
    const { levelPct, status, tempC, powerW } = battery;
    const levelText =
      levelPct === null ? null : formatter.formatPercent(levelPct);
    const statusText = status && t(`hardware:battery.status.${status}`);
    const caption = joinKnownParts(
      tempC === null ? null : `${formatter.formatNumber(tempC, 1)} °C`,
      powerW === null
        ? null
        : `${formatter.formatNumber(Math.abs(powerW), 1)} W`,
    );
    return {
      summary: joinKnownParts(levelText, statusText),
      hero: {
        label: t('hardware:battery.title'),
        headline: statusText ?? levelText,
        caption: caption ?? undefined,
        fraction: levelPct === null ? undefined : levelPct / 100,
      },
      notices:
        battery.isPresent === false
          ? [{ kind: 'info', message: t('hardware:battery.notPresent') }]
          : [],
      sections: [
        createChargeSection(battery, localization),
        createReadingsSection(battery, localization),
        createConditionSection(battery, localization),
      ],
    };
  },
};
