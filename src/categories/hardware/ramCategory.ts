import type { Memory } from '../../domain/hardware/memory';
import type { CategoryDefinition, Localization } from '../CategoryDefinition';
import { type CategoryRow, createRow } from '../rows';
import {
  createBooleanValue,
  createBytesValue,
  createTextValue,
} from '../values';
import { createUsageHero, createUsageRow, formatUsage } from './formatters';

const UNIT_BASE = 1024;

function createSizeRow(
  label: string,
  sizeB: number | null,
  note?: string,
): CategoryRow {
  return createRow(label, createBytesValue(sizeB, UNIT_BASE), { note });
}

function createSwapRow(
  memory: Memory,
  localization: Localization,
): CategoryRow {
  const { t } = localization;
  const label = t('hardware:ram.swapUsed');
  const row =
    memory.swapTotalB === 0
      ? createRow(label, createTextValue(t('hardware:ram.noSwap')))
      : createUsageRow(label, memory.swapUsage, UNIT_BASE, localization);
  return { ...row, keywords: 'swap zram' };
}

export const ramCategory: CategoryDefinition<Memory> = {
  id: 'ram',
  icon: 'memory',
  titleKey: 'hardware:ram.title',
  isLive: true,
  readData: probe => probe.getMemory(),

  describeData(memory, localization) {
    const { t } = localization;
    const { usage } = memory;
    return {
      summary: usage && formatUsage(usage, UNIT_BASE, localization),
      hero: createUsageHero(
        t('hardware:ram.heroLabel'),
        usage,
        UNIT_BASE,
        localization,
      ),
      sections: [
        {
          title: t('hardware:ram.use'),
          isLive: usage !== null,
          rows: [
            createUsageRow(
              t('hardware:usage.used'),
              usage,
              UNIT_BASE,
              localization,
            ),
            createSizeRow(
              t('hardware:usage.available'),
              memory.availableB,
              t('hardware:ram.availableNote'),
            ),
            createSizeRow(t('hardware:ram.cached'), memory.cachedB),
            createSizeRow(t('hardware:ram.buffers'), memory.buffersB),
            createSizeRow(t('hardware:ram.free'), memory.freeB),
            createSwapRow(memory, localization),
            createRow(
              t('hardware:ram.isLow'),
              createBooleanValue(memory.isLowMemory),
            ),
          ],
        },
        {
          title: t('hardware:size'),
          rows: [
            createSizeRow(t('hardware:ram.advertised'), memory.advertisedB),
            createSizeRow(
              t('hardware:ram.usable'),
              memory.usableB,
              t('hardware:ram.usableNote'),
            ),
            createSizeRow(t('hardware:ram.pageSize'), memory.pageSizeB),
          ],
        },
        {
          title: t('hardware:ram.limits'),
          rows: [
            createSizeRow(
              t('hardware:ram.threshold'),
              memory.lowMemoryThresholdB,
            ),
            createSizeRow(t('hardware:ram.heapLimit'), memory.heapLimitB),
            createSizeRow(
              t('hardware:ram.largeHeapLimit'),
              memory.largeHeapLimitB,
            ),
          ],
        },
      ],
    };
  },
};
