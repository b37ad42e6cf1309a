import type {
  RawCpuPolicy,
  RawCpuSample,
} from '../../../probe/schemas/hardware/cpu';
import { getValueOrNull } from '../../facts';
import { listDistinct } from '../collections';
import { decodeConstant, getVendorText } from '../factValues';
import { type CoreLayout, isCoreOffline, parseCpuList } from './cpuLayout';
import type { CpuUsage } from './cpuUsage';

/** Indexed by `PowerManager.THERMAL_STATUS_*`. */
const THERMAL_STATUSES = [
  'none',
  'light',
  'moderate',
  'severe',
  'critical',
  'emergency',
  'shutdown',
] as const;

export interface CoreActivity {
  isOffline: boolean;
  frequencyKhz: number | null;
}

interface CpuPolicy {
  governors: string[];
  thermalStatus: (typeof THERMAL_STATUSES)[number] | null;
}

export interface CpuLoad {
  usage: CpuUsage | null;
  /** By core index. Empty if the sample could not be read. */
  cores: CoreActivity[];
}

export type CpuActivity = CpuLoad & CpuPolicy;

export function listCoreActivities(sample: RawCpuSample): CoreActivity[] {
  const onlineIndexes = parseCpuList(sample.onlineCpus);
  return sample.cores.map((core, coreIndex) => {
    const isOffline = isCoreOffline(onlineIndexes, coreIndex);
    // Recent kernels report the cluster's frequency for an offline core.
    const frequencyKhz = isOffline ? null : getValueOrNull(core.frequencyKhz);
    return { isOffline, frequencyKhz };
  });
}

/** Whether a core that `layout` could not describe has since come online. */
export function isLayoutOutdated(
  layout: readonly CoreLayout[],
  cores: readonly CoreActivity[],
): boolean {
  return cores.some(({ frequencyKhz }, coreIndex) => {
    const wasUndescribed = layout[coreIndex]?.wasOffline ?? true;
    return wasUndescribed && frequencyKhz !== null;
  });
}

export function createCpuPolicy(policy: RawCpuPolicy): CpuPolicy {
  const governors = getValueOrNull(policy.governors) ?? [];
  return {
    governors: listDistinct(governors.map(getVendorText)),
    thermalStatus: decodeConstant(policy.thermalStatus, THERMAL_STATUSES),
  };
}
