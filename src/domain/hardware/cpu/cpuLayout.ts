import type {
  RawCpuCore,
  RawCpuLists,
} from '../../../probe/schemas/hardware/cpu';
import { type Fact, getValueOrNull, isKnown } from '../../facts';
import { getValueInRange } from '../factValues';

/** What sysfs reports about one core. An offline core reports little. */
export interface CoreLayout {
  index: number;
  /** The state when the layout was read. */
  wasOffline: boolean;
  /** The lowest index among the cores that share this core's clock. */
  clusterId: number | null;
  minFrequencyKhz: number | null;
  maxFrequencyKhz: number | null;
}

const MAX_CORE_COUNT = 256;
const INDEX_RANGE = /^(\d+)(?:-(\d+))?$/;

/** Parses a kernel CPU list, "0-3,6" or "0 1 2". Returns null if it is invalid. */
export function parseCpuList(list: Fact<string>): number[] | null {
  if (!isKnown(list)) return null;
  const indexes = new Set<number>();
  for (const range of list.value.split(/[\s,]+/)) {
    const match = INDEX_RANGE.exec(range);
    if (match === null) return null;
    const firstIndex = Number(match[1]);
    const lastIndex = Number(match[2] ?? firstIndex);
    if (lastIndex < firstIndex || lastIndex >= MAX_CORE_COUNT) return null;
    for (let index = firstIndex; index <= lastIndex; index += 1) {
      indexes.add(index);
    }
  }
  return [...indexes];
}

/** A core counts as offline only if the kernel's online list was read. */
export function isCoreOffline(
  onlineIndexes: readonly number[] | null,
  coreIndex: number,
): boolean {
  return onlineIndexes !== null && !onlineIndexes.includes(coreIndex);
}

export function findCoreCount(lists: RawCpuLists): number | null {
  const possibleIndexes = parseCpuList(lists.possibleCpus);
  return possibleIndexes === null
    ? getValueInRange(lists.configuredCpuCount, 1, MAX_CORE_COUNT)
    : Math.max(...possibleIndexes) + 1;
}

export function createCpuLayout(
  lists: RawCpuLists,
  rawCores: readonly RawCpuCore[],
): CoreLayout[] {
  const onlineIndexes = parseCpuList(lists.onlineCpus);
  const policies = rawCores.map(rawCore => ({
    coreIndexes: parseCpuList(rawCore.relatedCpus),
    minFrequencyKhz: getValueOrNull(rawCore.minFrequencyKhz),
    maxFrequencyKhz: getValueOrNull(rawCore.maxFrequencyKhz),
  }));

  return Array.from({ length: findCoreCount(lists) ?? 0 }, (_, index) => {
    // An offline core has no cpufreq files, but its siblings still list it.
    const policy =
      policies.find(({ coreIndexes }) => coreIndexes?.includes(index)) ??
      policies[index];
    return {
      index,
      wasOffline: isCoreOffline(onlineIndexes, index),
      clusterId: policy?.coreIndexes ? Math.min(...policy.coreIndexes) : null,
      minFrequencyKhz: policy?.minFrequencyKhz ?? null,
      maxFrequencyKhz: policy?.maxFrequencyKhz ?? null,
    };
  });
}
