import type { Localization } from '../../../../categories/CategoryDefinition';
import type { ByteUsage } from '../../../../domain/hardware/byteUsage';
import type { TileContent, TileDefinition } from './TileDefinition';

function describeUsage(
  usage: ByteUsage | null,
  unitBase: 1000 | 1024,
  { t, formatter }: Localization,
): TileContent {
  if (usage === null) return { figure: null };
  return {
    figure: formatter.formatBytes(usage.usedB, unitBase),
    caption: t('dashboard:ofTotal', {
      total: formatter.formatBytes(usage.totalB, unitBase),
    }),
    usedPercent: Math.round((usage.usedB / usage.totalB) * 100),
  };
}

export const ramTile: TileDefinition<ByteUsage | null> = {
  id: 'ram',
  isLive: true,
  readData: probe => probe.getMemoryUsage(),
  describeData: (usage, localization) =>
    describeUsage(usage, 1024, localization),
};

export const storageTile: TileDefinition<ByteUsage | null> = {
  id: 'storage',
  isLive: true,
  readData: probe => probe.getInternalStorageUsage(),
  describeData: (usage, localization) =>
    describeUsage(usage, 1000, localization),
};
