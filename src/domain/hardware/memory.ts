import type {
  RawMemoryDetails,
  RawMemoryInfo,
} from '../../probe/schemas/hardware/memory';
import { type Fact, getValueOrNull, isKnown } from '../facts';
import { type ByteUsage, createByteUsage } from './byteUsage';

/** All sizes are meant for binary units. */
export interface Memory {
  usage: ByteUsage | null;
  advertisedB: number | null;
  usableB: number | null;
  availableB: number | null;
  freeB: number | null;
  cachedB: number | null;
  buffersB: number | null;
  /** 0 on a phone without swap. */
  swapTotalB: number | null;
  swapUsage: ByteUsage | null;
  lowMemoryThresholdB: number | null;
  isLowMemory: boolean | null;
  heapLimitB: number | null;
  largeHeapLimitB: number | null;
  pageSizeB: number | null;
}

const KIB = 1024;
const MIB = 1024 * KIB;
const GIB = 1024 * MIB;
const MB = 1e6;
const GB = 1e9;
/** 3, 6 and 12 GB are this fraction of the next power of two. */
const MIN_USABLE_FRACTION = 0.75;

// Android rounds the retail size to decimal units on most phones, although the
// chips are binary: both 8e9 and 8 GiB mean "8 GB".
function normalizeAdvertisedSize(advertisedB: Fact<number>): number | null {
  const sizeB = getValueOrNull(advertisedB);
  if (sizeB === null || sizeB % MIB === 0) return sizeB;
  return sizeB < GB ? (sizeB / MB) * MIB : (sizeB / GB) * GIB;
}

/**
 * Returns null if the usable size contradicts the advertised size. Without a
 * size from the firmware, Android rounds up to a power of two: 12 GB becomes 16.
 */
function findAdvertisedSize(info: RawMemoryInfo): number | null {
  const advertisedB = normalizeAdvertisedSize(info.advertisedB);
  const usableB = getValueOrNull(info.totalB);
  if (advertisedB === null || usableB === null) return null;
  const isPlausible =
    usableB > MIN_USABLE_FRACTION * advertisedB && usableB <= advertisedB;
  return isPlausible ? advertisedB : null;
}

function findMeminfoBytes(meminfo: Fact<string>, key: string): number | null {
  const linePattern = new RegExp(`^${key}: *(\\d+) kB`, 'm');
  const match = linePattern.exec(getValueOrNull(meminfo) ?? '');
  return match && Number(match[1]) * KIB;
}

function convertMibToBytes(sizeMib: Fact<number>): number | null {
  return isKnown(sizeMib) ? sizeMib.value * MIB : null;
}

export function createMemoryUsage(info: RawMemoryInfo): ByteUsage | null {
  return createByteUsage(
    getValueOrNull(info.totalB),
    getValueOrNull(info.availableB),
  );
}

export function createMemory(
  info: RawMemoryInfo,
  details: RawMemoryDetails,
): Memory {
  const swapTotalB = findMeminfoBytes(details.meminfo, 'SwapTotal');
  const swapFreeB = findMeminfoBytes(details.meminfo, 'SwapFree');
  return {
    usage: createMemoryUsage(info),
    advertisedB: findAdvertisedSize(info),
    usableB: getValueOrNull(info.totalB),
    availableB: getValueOrNull(info.availableB),
    freeB: findMeminfoBytes(details.meminfo, 'MemFree'),
    cachedB: findMeminfoBytes(details.meminfo, 'Cached'),
    buffersB: findMeminfoBytes(details.meminfo, 'Buffers'),
    swapTotalB,
    swapUsage: createByteUsage(swapTotalB, swapFreeB),
    lowMemoryThresholdB: getValueOrNull(info.lowMemoryThresholdB),
    isLowMemory: getValueOrNull(info.isLowMemory),
    heapLimitB: convertMibToBytes(details.heapLimitMib),
    largeHeapLimitB: convertMibToBytes(details.largeHeapLimitMib),
    pageSizeB: getValueOrNull(details.pageSizeB),
  };
}
