import type { Battery } from '../../domain/hardware/battery';
import type { ByteUsage } from '../../domain/hardware/byteUsage';
import type { CpuUsage } from '../../domain/hardware/cpu/cpuUsage';
import type { OsSummary } from '../../domain/hardware/os';
import type { Sensor } from '../../domain/hardware/sensors/sensor';
import type { ProbeContext } from '../ProbeContext';

export interface HardwareProbe {
  /** The use since the previous call. Cheap enough for each tick. */
  getCpuUsage(): Promise<CpuUsage | null>;
  getMemoryUsage(): Promise<ByteUsage | null>;
  getInternalStorageUsage(): Promise<ByteUsage | null>;
  getBattery(): Promise<Battery>;
  getOsSummary(): Promise<OsSummary>;
  getSensors(): Promise<Sensor[] | null>;
}

export const createHardwareProbe: (
  context: ProbeContext,
) => HardwareProbe = () => ({}) as HardwareProbe;
