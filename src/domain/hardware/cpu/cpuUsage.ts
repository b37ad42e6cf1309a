import type { RawCpuSample } from '../../../probe/schemas/hardware/cpu';
import { calculateSum } from '../collections';
import {
  calculateClockLoad,
  calculateIdleDeltaUs,
  calculateIdleTimeLoad,
  calculateResidencyLoad,
  type CoreInterval,
} from './coreLoad';
import { type CoreLayout, isCoreOffline, parseCpuList } from './cpuLayout';

/** Only `idleTime` measures use. The other two estimate it from the clocks. */
export type CpuUsageSource = 'idleTime' | 'residency' | 'clock';

export interface CpuUsage {
  usagePct: number;
  source: CpuUsageSource;
  isEstimate: boolean;
}

type CoreLoads = (number | null)[];

const SOURCES_BY_PREFERENCE = ['idleTime', 'residency', 'clock'] as const;
const PREVIOUS_USAGE_WEIGHT = 0.25;

function listIdleTimeLoads(intervals: readonly CoreInterval[]): CoreLoads {
  const hasAdvancingCounter = intervals.some(
    interval => (calculateIdleDeltaUs(interval) ?? 0) > 0,
  );
  return hasAdvancingCounter ? intervals.map(calculateIdleTimeLoad) : [];
}

// The cores of a cluster share one residency table, so it is parsed once.
function listResidencyLoads(intervals: readonly CoreInterval[]): CoreLoads {
  const loadsByCluster = new Map<number, number | null>();
  return intervals.map(interval => {
    const clusterId = interval.layout.clusterId ?? interval.layout.index;
    const load =
      loadsByCluster.get(clusterId) ?? calculateResidencyLoad(interval);
    loadsByCluster.set(clusterId, load);
    return load;
  });
}

function listCoreLoads(
  source: CpuUsageSource,
  intervals: readonly CoreInterval[],
): CoreLoads {
  switch (source) {
    case 'idleTime':
      return listIdleTimeLoads(intervals);
    case 'residency':
      return listResidencyLoads(intervals);
    case 'clock':
      return intervals.map(calculateClockLoad);
  }
}

/**
 * Returns the mean load between two samples, from the best source that has
 * data. An offline core counts as idle; an unreadable core is left out.
 */
export function calculateCpuUsage(
  layout: readonly CoreLayout[],
  startSample: RawCpuSample,
  endSample: RawCpuSample,
): CpuUsage | null {
  const durationUs = endSample.timestampUs - startSample.timestampUs;
  if (durationUs <= 0) return null;
  const onlineIndexes = parseCpuList(endSample.onlineCpus);
  const onlineCores = layout.filter(
    core => !isCoreOffline(onlineIndexes, core.index),
  );
  const offlineCount = layout.length - onlineCores.length;
  const intervals = onlineCores.flatMap(core => {
    const start = startSample.cores[core.index];
    const end = endSample.cores[core.index];
    return start && end ? { layout: core, start, end, durationUs } : [];
  });

  for (const source of SOURCES_BY_PREFERENCE) {
    const loads = listCoreLoads(source, intervals).filter(
      load => load !== null,
    );
    if (loads.length === 0) continue;
    return {
      usagePct: (100 * calculateSum(loads)) / (loads.length + offlineCount),
      source,
      isEstimate: source !== 'idleTime',
    };
  }
  return null;
}

/** Damps the jitter of idle counters, which credit a whole sleep at its end. */
export function smoothCpuUsage(
  previous: CpuUsage | null,
  current: CpuUsage | null,
): CpuUsage | null {
  if (previous?.source !== 'idleTime' || current?.source !== 'idleTime') {
    return current;
  }
  const usagePct =
    PREVIOUS_USAGE_WEIGHT * previous.usagePct +
    (1 - PREVIOUS_USAGE_WEIGHT) * current.usagePct;
  return { ...current, usagePct };
}
