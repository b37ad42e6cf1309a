import type {
  CoreActivity,
  CpuActivity,
} from '../../domain/hardware/cpu/cpuActivity';
import type { CpuCluster } from '../../domain/hardware/cpu/cpuClusters';
import type { CategorySection, Localization } from '../CategoryDefinition';
import { type CategoryRow, createRow } from '../rows';
import {
  createNumberValue,
  createPercentValue,
  createTextValue,
} from '../values';

const KHZ_PER_MHZ = 1000;

function formatClusterName(
  { coreName, coreIndexes }: CpuCluster,
  { t }: Localization,
): string {
  return coreName === null
    ? t('hardware:cpu.coreCount', { count: coreIndexes.length })
    : `${coreIndexes.length} × ${coreName}`;
}

function formatFrequencyRange(
  { minFrequencyKhz, maxFrequencyKhz }: CpuCluster,
  { formatter }: Localization,
): string | null {
  if (maxFrequencyKhz === null) return null;
  const maxMhz = formatter.formatNumber(maxFrequencyKhz / KHZ_PER_MHZ);
  if (minFrequencyKhz === null) return `≤ ${maxMhz} MHz`;
  return `${formatter.formatNumber(minFrequencyKhz / KHZ_PER_MHZ)}–${maxMhz} MHz`;
}

function createCoreRow(
  coreIndex: number,
  core: CoreActivity | undefined,
  { maxFrequencyKhz }: CpuCluster,
  { t }: Localization,
): CategoryRow {
  const frequencyKhz = core?.frequencyKhz ?? null;
  return {
    kind: 'bar',
    label: t('hardware:cpu.core', { index: coreIndex }),
    shortLabel: String(coreIndex),
    fraction:
      frequencyKhz === null || maxFrequencyKhz === null
        ? null
        : Math.min(1, frequencyKhz / maxFrequencyKhz),
    value: core?.isOffline
      ? createTextValue(t('hardware:cpu.offline'))
      : createNumberValue(frequencyKhz && frequencyKhz / KHZ_PER_MHZ, 'MHz'),
  };
}

export function createCoresSection(
  clusters: readonly CpuCluster[],
  { cores }: CpuActivity,
  localization: Localization,
): CategorySection {
  return {
    title: localization.t('hardware:cpu.cores'),
    isLive: cores.some(core => core.frequencyKhz !== null),
    rows: clusters.flatMap((cluster): CategoryRow[] => [
      { kind: 'heading', label: formatClusterName(cluster, localization) },
      ...cluster.coreIndexes.map(coreIndex =>
        createCoreRow(coreIndex, cores[coreIndex], cluster, localization),
      ),
    ]),
  };
}

export function createActivitySection(
  { usage, thermalStatus }: CpuActivity,
  { t }: Localization,
): CategorySection {
  return {
    title: t('hardware:cpu.activity'),
    isLive: usage !== null,
    rows: [
      createRow(
        t(
          usage?.isEstimate
            ? 'hardware:cpu.usageEstimate'
            : 'hardware:cpu.usage',
        ),
        createPercentValue(usage?.usagePct),
        { note: t(`hardware:cpu.usageSource.${usage?.source ?? 'none'}`) },
      ),
      createRow(
        t('hardware:cpu.throttling'),
        createTextValue(
          thermalStatus && t(`hardware:cpu.thermalStatus.${thermalStatus}`),
        ),
      ),
    ],
  };
}

export function createFrequencyRangesSection(
  clusters: readonly CpuCluster[],
  localization: Localization,
): CategorySection {
  return {
    title: localization.t('hardware:cpu.frequencyRanges'),
    rows: clusters.map(cluster =>
      createRow(
        formatClusterName(cluster, localization),
        createTextValue(formatFrequencyRange(cluster, localization)),
      ),
    ),
  };
}
