import type { RawCpuCache } from '../../../probe/schemas/hardware/cpu';
import { getValueOrNull } from '../../facts';
import { calculateSum, listDistinct } from '../collections';

export interface CpuCache {
  /** "L1d", "L1i", "L2" or "L3", as `lscpu` prints them. */
  name: string;
  /** The sum over all instances that online cores report. */
  totalB: number;
}

const CACHE_SIZE = /^([1-9]\d*)K$/;
const SUFFIX_BY_TYPE = new Map([
  ['Data', 'd'],
  ['Instruction', 'i'],
  ['Unified', ''],
]);

function getCacheName(cache: RawCpuCache): string | null {
  const level = getValueOrNull(cache.level) ?? '';
  const suffix = SUFFIX_BY_TYPE.get(getValueOrNull(cache.type) ?? '');
  const isValid = /^[1-4]$/.test(level) && suffix !== undefined;
  return isValid ? `L${level}${suffix}` : null;
}

/** Returns null if any descriptor is incomplete: a partial sum would be wrong. */
function calculateTotalSize(caches: readonly RawCpuCache[]): number | null {
  const sizesBySharedCpus = new Map<string, number>();
  for (const cache of caches) {
    const sizeMatch = CACHE_SIZE.exec(getValueOrNull(cache.size) ?? '');
    const sharedCpus = getValueOrNull(cache.sharedCpus);
    if (sizeMatch === null || sharedCpus === null) return null;
    sizesBySharedCpus.set(sharedCpus, Number(sizeMatch[1]) * 1024);
  }
  return calculateSum([...sizesBySharedCpus.values()]);
}

export function listCpuCaches(rawCaches: readonly RawCpuCache[]): CpuCache[] {
  const names = listDistinct(rawCaches.map(getCacheName)).sort();
  return names.flatMap(name => {
    const totalB = calculateTotalSize(
      rawCaches.filter(cache => getCacheName(cache) === name),
    );
    return totalB === null ? [] : { name, totalB };
  });
}
