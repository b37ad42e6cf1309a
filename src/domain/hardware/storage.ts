import type {
  RawFileSystemSpace,
  RawStorageDetails,
  RawVolume,
} from '../../probe/schemas/hardware/storage';
import { type Fact, getValueOrNull, isKnown } from '../facts';
import { type ByteUsage, createByteUsage } from './byteUsage';
import {
  getValueInRange,
  getVendorText,
  normalizeVendorText,
} from './factValues';

type VolumeState =
  'mounted' | 'readOnly' | 'checking' | 'unmounted' | 'unreadable';

export interface Volume {
  description: string | null;
  state: VolumeState | null;
  isRemovable: boolean;
  usage: ByteUsage | null;
}

/** All sizes are meant for decimal units, as in Android's settings. */
export interface Storage {
  internalUsage: ByteUsage | null;
  dataPartitionB: number | null;
  /** Null if `internalUsage` covers only the data partition. */
  systemB: number | null;
  reclaimableFreeB: number | null;
  fileSystem: string | null;
  /** SD cards and USB drives. */
  externalVolumes: Volume[] | null;
}

interface StorageFacts {
  dataPartition: Fact<RawFileSystemSpace>;
  reportedCapacity: Fact<number>;
  details: RawStorageDetails;
  mountTable: Fact<string>;
}

const GB = 1e9;
const GIB = 2 ** 30;
const MIN_SYSTEM_SIZE_B = 2 * GB;
const MAX_SYSTEM_SIZE_B = 32 * GB;
const DATA_MOUNT = /^\S+ \/data (\S+) /m;

const VOLUME_STATES = new Map<string, VolumeState>([
  ['mounted', 'mounted'],
  ['mounted_ro', 'readOnly'],
  ['checking', 'checking'],
  ['unmounted', 'unmounted'],
  ['ejecting', 'unmounted'],
  ['removed', 'unmounted'],
  ['bad_removal', 'unmounted'],
  ['shared', 'unmounted'],
  ['nofs', 'unreadable'],
  ['unmountable', 'unreadable'],
]);

/** Corrects ROMs that report 128 GB as 128 GiB, or as twice its size. */
function findRetailCapacity(
  reportedCapacity: Fact<number>,
  dataPartitionB: number,
): number | null {
  const reportedB = getValueOrNull(reportedCapacity);
  if (reportedB === null) return null;
  const decimalB = reportedB % GIB === 0 ? (reportedB / GIB) * GB : reportedB;
  const isDoubled =
    decimalB - dataPartitionB > MAX_SYSTEM_SIZE_B &&
    decimalB / 2 - dataPartitionB >= MIN_SYSTEM_SIZE_B;
  const capacityB = isDoubled ? decimalB / 2 : decimalB;
  return capacityB > dataPartitionB ? capacityB : null;
}

/** Like Android's settings, counts the system partitions as used space. */
export function createInternalUsage(
  dataPartition: Fact<RawFileSystemSpace>,
  reportedCapacity: Fact<number>,
): ByteUsage | null {
  if (!isKnown(dataPartition)) return null;
  const { totalB, availableB } = dataPartition.value;
  const capacityB = findRetailCapacity(reportedCapacity, totalB);
  return createByteUsage(capacityB ?? totalB, availableB);
}

function createVolume(volume: RawVolume): Volume {
  const space = getValueOrNull(volume.space);
  return {
    description: getVendorText(volume.description),
    state: VOLUME_STATES.get(volume.state) ?? null,
    isRemovable: volume.isRemovable,
    usage: space && createByteUsage(space.totalB, space.availableB),
  };
}

export function createStorage({
  dataPartition,
  reportedCapacity,
  details,
  mountTable,
}: StorageFacts): Storage {
  const space = getValueOrNull(dataPartition);
  const capacityB = space && findRetailCapacity(reportedCapacity, space.totalB);
  const [, fileSystem] = getValueOrNull(mountTable)?.match(DATA_MOUNT) ?? [];
  // An emulated volume is a view of the data partition.
  const externalVolumes = getValueOrNull(details.volumes)
    ?.filter(volume => !volume.isEmulated)
    .map(createVolume);
  return {
    internalUsage: createInternalUsage(dataPartition, reportedCapacity),
    dataPartitionB: space && space.totalB,
    systemB: space && capacityB && capacityB - space.totalB,
    reclaimableFreeB:
      space &&
      getValueInRange(details.reclaimableFreeB, 1, capacityB ?? space.totalB),
    fileSystem: normalizeVendorText(fileSystem),
    externalVolumes: externalVolumes ?? null,
  };
}
