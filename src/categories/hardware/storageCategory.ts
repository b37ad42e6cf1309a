import type { ByteUsage } from '../../domain/hardware/byteUsage';
import type { Storage, Volume } from '../../domain/hardware/storage';
import type {
  CategoryDefinition,
  CategorySection,
  Localization,
} from '../CategoryDefinition';
import { type CategoryRow, createRow } from '../rows';
import {
  createBooleanValue,
  createBytesValue,
  createTextValue,
} from '../values';
import { createUsageHero, createUsageRow, formatUsage } from './formatters';

const UNIT_BASE = 1000;

function createSizeRow(label: string, sizeB: number | null): CategoryRow {
  return createRow(label, createBytesValue(sizeB, UNIT_BASE));
}

function createSpaceRows(
  usage: ByteUsage | null,
  localization: Localization,
): CategoryRow[] {
  const { t } = localization;
  return [
    createUsageRow(t('hardware:usage.used'), usage, UNIT_BASE, localization),
    createSizeRow(
      t('hardware:usage.available'),
      usage && usage.totalB - usage.usedB,
    ),
  ];
}

function createInternalSection(
  storage: Storage,
  localization: Localization,
): CategorySection {
  const { t } = localization;
  return {
    title: t('hardware:storage.internal'),
    rows: [
      ...createSpaceRows(storage.internalUsage, localization),
      createSizeRow(
        t('hardware:storage.reclaimable'),
        storage.reclaimableFreeB,
      ),
      createSizeRow(
        t('hardware:storage.dataPartition'),
        storage.dataPartitionB,
      ),
      createSizeRow(t('hardware:storage.system'), storage.systemB),
      createRow(
        t('hardware:storage.fileSystem'),
        createTextValue(storage.fileSystem),
      ),
    ],
  };
}

function createVolumeSection(
  volume: Volume,
  localization: Localization,
): CategorySection {
  const { t } = localization;
  const { state } = volume;
  return {
    title: t('hardware:storage.external'),
    rows: [
      // The user may have named the volume.
      createRow(t('hardware:name'), createTextValue(volume.description), {
        isSensitive: true,
        keywords: 'sd usb',
      }),
      ...createSpaceRows(volume.usage, localization),
      createRow(
        t('hardware:state'),
        createTextValue(state && t(`hardware:storage.volumeState.${state}`)),
      ),
      createRow(
        t('hardware:storage.removable'),
        createBooleanValue(volume.isRemovable),
      ),
    ],
  };
}

function createExternalSections(
  volumes: readonly Volume[] | null,
  localization: Localization,
): CategorySection[] {
  const { t } = localization;
  if (volumes !== null && volumes.length > 0) {
    return volumes.map(volume => createVolumeSection(volume, localization));
  }
  const row = createRow(
    t('hardware:storage.volumes'),
    createTextValue(volumes && t('none')),
  );
  return [{ title: t('hardware:storage.external'), rows: [row] }];
}

export const storageCategory: CategoryDefinition<Storage> = {
  id: 'storage',
  icon: 'hard-drive',
  titleKey: 'hardware:storage.title',
  isLive: false,
  readData: probe => probe.getStorage(),

  describeData(storage, localization) {
    const { t } = localization;
    const usage = storage.internalUsage;
    const isCapacityMissing = usage !== null && storage.systemB === null;
    return {
      summary: usage && formatUsage(usage, UNIT_BASE, localization),
      hero: createUsageHero(
        t('hardware:storage.internal'),
        usage,
        UNIT_BASE,
        localization,
      ),
      notices: isCapacityMissing
        ? [{ kind: 'info', message: t('hardware:storage.dataPartitionOnly') }]
        : [],
      sections: [
        createInternalSection(storage, localization),
        ...createExternalSections(storage.externalVolumes, localization),
      ],
    };
  },
};
