import type { Cpu } from '../../domain/hardware/cpu/cpu';
import {
  type CpuActivity,
  isLayoutOutdated,
} from '../../domain/hardware/cpu/cpuActivity';
import {
  FEATURE_GROUPS,
  listNotableFeatures,
} from '../../domain/hardware/cpu/cpuFeatures';
import type {
  CategoryDefinition,
  CategorySection,
  Localization,
} from '../CategoryDefinition';
import { type CategoryRow, createRow } from '../rows';
import {
  createBytesValue,
  createListValue,
  createNumberValue,
  createTextValue,
} from '../values';
import {
  createActivitySection,
  createCoresSection,
  createFrequencyRangesSection,
} from './cpuCoreSections';
import { joinKnownParts, joinProductName } from './formatters';

interface CpuData {
  cpu: Cpu;
  activity: CpuActivity;
}

function formatArmVersion(
  { armVersion }: Cpu,
  { t }: Localization,
): string | null {
  if (armVersion === null) return null;
  return armVersion.isLowerBound
    ? t('hardware:cpu.orLater', { version: armVersion.name })
    : armVersion.name;
}

function formatBitness({ bitness }: Cpu, { t }: Localization): string | null {
  return bitness && t('hardware:cpu.bits', { bitness });
}

function createCacheRows({ caches }: Cpu, { t }: Localization): CategoryRow[] {
  if (caches.length === 0) {
    return [createRow(t('hardware:cpu.cache'), createTextValue(null))];
  }
  return caches.map(({ name, totalB }) =>
    createRow(
      t('hardware:cpu.cacheTotal', { name }),
      createBytesValue(totalB, 1024),
    ),
  );
}

function createDetailsSection(
  { cpu, activity }: CpuData,
  localization: Localization,
): CategorySection {
  const { t } = localization;
  const { soc } = cpu;
  return {
    title: t('hardware:details'),
    rows: [
      createRow(
        t('hardware:cpu.soc'),
        createTextValue(joinKnownParts(soc.familyName, soc.model)),
        {
          note: soc.familyName ? t('hardware:cpu.socNote') : undefined,
          keywords: 'chipset',
        },
      ),
      createRow(t('hardware:manufacturer'), createTextValue(soc.manufacturer)),
      createRow(
        t('hardware:cpu.cores'),
        createNumberValue(cpu.layout.length || null),
      ),
      createRow(
        t('hardware:cpu.armVersion'),
        createTextValue(formatArmVersion(cpu, localization)),
      ),
      createRow(
        t('hardware:cpu.bitness'),
        createTextValue(formatBitness(cpu, localization)),
      ),
      createRow(t('hardware:cpu.abis'), createListValue(cpu.abis)),
      createRow(t('hardware:cpu.hardware'), createTextValue(cpu.hardware)),
      createRow(t('hardware:cpu.platform'), createTextValue(cpu.platform)),
      createRow(
        t('hardware:cpu.governor'),
        createTextValue(joinKnownParts(...activity.governors)),
      ),
      ...createCacheRows(cpu, localization),
    ],
  };
}

function createFeaturesSection(
  { featureFlags }: Cpu,
  { t }: Localization,
): CategorySection {
  return {
    title: t('hardware:cpu.features'),
    rows: [
      ...FEATURE_GROUPS.map(group =>
        createRow(
          t(`hardware:cpu.featureGroup.${group}`),
          createListValue(
            featureFlags && listNotableFeatures(featureFlags, group),
          ),
        ),
      ),
      createRow(t('hardware:cpu.flags'), createListValue(featureFlags), {
        note: featureFlags ? t('hardware:cpu.flagsNote') : undefined,
      }),
    ],
  };
}

export const cpuCategory: CategoryDefinition<CpuData> = {
  id: 'cpu',
  icon: 'microchip',
  titleKey: 'hardware:cpu.title',
  isLive: true,

  async readData(probe) {
    const [cpu, activity] = await Promise.all([
      probe.getCpu(),
      probe.getCpuActivity(),
    ]);
    return { cpu, activity };
  },

  async refreshData(probe, { cpu }) {
    const activity = await probe.getCpuActivity();
    const isOutdated = isLayoutOutdated(cpu.layout, activity.cores);
    return { cpu: isOutdated ? await probe.getCpu() : cpu, activity };
  },

  describeData({ cpu, activity }, localization) {
    const { t } = localization;
    const { soc, layout, clusters } = cpu;
    const socName =
      soc.familyName ?? joinProductName(soc.manufacturer, soc.model);
    const coreCount =
      layout.length > 0
        ? t('hardware:cpu.coreCount', { count: layout.length })
        : null;
    const badges = [
      socName && coreCount,
      formatArmVersion(cpu, localization),
      formatBitness(cpu, localization),
    ];
    return {
      summary: joinKnownParts(socName, coreCount),
      hero: {
        label: t('hardware:cpu.heroLabel'),
        headline: socName ?? coreCount,
        badges: badges.filter(badge => badge !== null),
      },
      sections: [
        createCoresSection(clusters, activity, localization),
        createActivitySection(activity, localization),
        createDetailsSection({ cpu, activity }, localization),
        createFrequencyRangesSection(clusters, localization),
        createFeaturesSection(cpu, localization),
      ],
    };
  },
};
