import type {
  RawCpuCache,
  RawCpuIdentity,
} from '../../../probe/schemas/hardware/cpu';
import { getValueOrNull } from '../../facts';
import type { SystemProperties } from '../../system/getprop';
import { listDistinct } from '../collections';
import { getVendorText, normalizeVendorText } from '../factValues';
import { type ArmVersion, findArmVersion } from './armVersion';
import { type CpuCache, listCpuCaches } from './cpuCaches';
import { type CpuCluster, groupClusters } from './cpuClusters';
import { parseCpuinfo } from './cpuinfo';
import type { CoreLayout } from './cpuLayout';
import { identifySoc, type Soc } from './soc';

export interface Cpu {
  soc: Soc;
  hardware: string | null;
  platform: string | null;
  /** Empty if the core count is unknown. */
  layout: CoreLayout[];
  clusters: CpuCluster[];
  caches: CpuCache[];
  armVersion: ArmVersion | null;
  abis: string[] | null;
  /** Of Android, which can be 32-bit on 64-bit cores. */
  bitness: 32 | 64 | null;
  featureFlags: string[] | null;
}

interface CpuFacts {
  identity: RawCpuIdentity;
  layout: CoreLayout[];
  rawCaches: RawCpuCache[];
  properties: SystemProperties | null;
}

function normalizeNames(names: readonly string[] = []): string[] | null {
  const distinctNames = listDistinct(names.map(normalizeVendorText));
  return distinctNames.length > 0 ? distinctNames : null;
}

export function createCpu({
  identity,
  layout,
  rawCaches,
  properties,
}: CpuFacts): Cpu {
  const cpuinfo = parseCpuinfo(getValueOrNull(identity.cpuinfo) ?? '');
  const abis = normalizeNames(
    getValueOrNull(identity.abis) ??
      properties?.get('ro.product.cpu.abilist')?.split(','),
  );
  return {
    soc: identifySoc(identity, cpuinfo, properties),
    hardware:
      normalizeVendorText(cpuinfo?.hardware) ??
      getVendorText(identity.buildHardware) ??
      normalizeVendorText(properties?.get('ro.hardware')),
    platform: normalizeVendorText(properties?.get('ro.board.platform')),
    layout,
    clusters: groupClusters(layout, cpuinfo),
    caches: listCpuCaches(rawCaches),
    armVersion: cpuinfo && findArmVersion(cpuinfo),
    abis,
    bitness: abis && (abis.some(abi => abi.includes('64')) ? 64 : 32),
    featureFlags: normalizeNames(cpuinfo?.features),
  };
}
