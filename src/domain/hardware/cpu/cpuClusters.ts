import { listDistinct } from '../collections';
import { getCoreName } from './armCores';
import type { Cpuinfo } from './cpuinfo';
import type { CoreLayout } from './cpuLayout';

/** Cores of one design with the same frequency range. */
export interface CpuCluster {
  coreName: string | null;
  minFrequencyKhz: number | null;
  maxFrequencyKhz: number | null;
  /** In descending order. */
  coreIndexes: number[];
}

function findCoreName(
  core: CoreLayout,
  layout: readonly CoreLayout[],
  namesByIndex: ReadonlyMap<number, string | null>,
): string | null {
  const ownName = namesByIndex.get(core.index) ?? null;
  if (ownName !== null || core.clusterId === null) return ownName;
  // cpuinfo omits offline cores. One clock can drive two designs (Snapdragon 8
  // Gen 2), so siblings name a core only if they agree.
  const [siblingName = null, ...otherNames] = listDistinct(
    layout
      .filter(sibling => sibling.clusterId === core.clusterId)
      .map(sibling => namesByIndex.get(sibling.index)),
  );
  return otherNames.length === 0 ? siblingName : null;
}

/** Groups the cores, starting from the highest index. */
export function groupClusters(
  layout: readonly CoreLayout[],
  cpuinfo: Cpuinfo | null,
): CpuCluster[] {
  const namesByIndex = new Map(
    cpuinfo?.processors.map(({ index, part }) => [
      index,
      part && getCoreName(part),
    ]),
  );
  const clusters = new Map<string, CpuCluster>();
  for (const core of [...layout].reverse()) {
    const { minFrequencyKhz, maxFrequencyKhz } = core;
    const coreName = findCoreName(core, layout, namesByIndex);
    const clusterKey = `${coreName}/${minFrequencyKhz}/${maxFrequencyKhz}`;
    const cluster = clusters.get(clusterKey) ?? {
      coreName,
      minFrequencyKhz,
      maxFrequencyKhz,
      coreIndexes: [],
    };
    cluster.coreIndexes.push(core.index);
    clusters.set(clusterKey, cluster);
  }
  return [...clusters.values()];
}
