import type { Fact } from '../../../src/domain/facts';
import { parseCpuinfo } from '../../../src/domain/hardware/cpu/cpuinfo';
import type {
  RawCpuCache,
  RawCpuCore,
  RawCpuLists,
} from '../../../src/probe/schemas/hardware/cpu';
import { createFact } from '../responses';
import type { HardwareState } from './hardwareState';
import type { SimulatedCluster } from './models/HardwareModel';

function formatCpuList(coreIndexes: readonly number[]): Fact<string> {
  return createFact(coreIndexes.join(',') || null);
}

function listCoreIndexes({ model, loadedCpuinfo }: HardwareState): number[] {
  if (loadedCpuinfo === null) {
    return model.cpu.clusters.flatMap(cluster => cluster.coreIndexes);
  }
  const processors = parseCpuinfo(loadedCpuinfo)?.processors ?? [];
  return processors.map(processor => processor.index);
}

/** Returns null for a core that has no files in sysfs. */
export function findOnlineCluster(
  state: HardwareState,
  coreIndex: number,
): SimulatedCluster | null {
  if (state.loadedCpuinfo !== null) return null;
  if (state.offlineCoreIndexes.includes(coreIndex)) return null;
  const cluster = state.model.cpu.clusters.find(({ coreIndexes }) =>
    coreIndexes.includes(coreIndex),
  );
  return cluster ?? null;
}

/** Like the kernel, omits the blocks of offline cores. */
export function createCpuinfoText(state: HardwareState): string {
  if (state.loadedCpuinfo !== null) return state.loadedCpuinfo;
  return state.model.cpu.cpuinfo
    .split('\n\n')
    .filter((_, blockIndex) => !state.offlineCoreIndexes.includes(blockIndex))
    .join('\n\n');
}

export function createCpuLists(state: HardwareState): RawCpuLists {
  const coreIndexes = listCoreIndexes(state);
  return {
    possibleCpus: formatCpuList(coreIndexes),
    onlineCpus: formatCpuList(
      coreIndexes.filter(index => !state.offlineCoreIndexes.includes(index)),
    ),
    configuredCpuCount: createFact(coreIndexes.length || null),
  };
}

export function createCpuCore(
  state: HardwareState,
  coreIndex: number,
): RawCpuCore {
  const cluster = findOnlineCluster(state, coreIndex);
  return {
    relatedCpus: createFact(cluster?.coreIndexes.join(' ')),
    minFrequencyKhz: createFact(cluster && Math.min(...cluster.frequenciesKhz)),
    maxFrequencyKhz: createFact(cluster && Math.max(...cluster.frequenciesKhz)),
  };
}

export function createCoreCaches(
  state: HardwareState,
  coreIndex: number,
): RawCpuCache[] {
  if (findOnlineCluster(state, coreIndex) === null) return [];
  const sizesKib = state.model.cpu.cacheSizesKib;
  const descriptors = [
    ['1', 'Data', sizesKib?.l1[coreIndex], [coreIndex]],
    ['1', 'Instruction', sizesKib?.l1[coreIndex], [coreIndex]],
    ['2', 'Unified', sizesKib?.l2[coreIndex], [coreIndex]],
    ['3', 'Unified', sizesKib?.l3, listCoreIndexes(state)],
  ] as const;
  return descriptors.map(([level, type, sizeKib, sharedCoreIndexes]) => ({
    level: createFact(level),
    type: createFact(type),
    size: createFact(sizeKib === undefined ? null : `${sizeKib}K`),
    sharedCpus: formatCpuList(sharedCoreIndexes),
  }));
}
