import type { ProbeContext } from '../ProbeContext';
import { type BatteryProbe, createBatteryProbe } from './batteryProbe';
import { type CpuProbe, createCpuProbe } from './cpuProbe';
import { createGraphicsProbe, type GraphicsProbe } from './graphicsProbe';
import { createMemoryProbe, type MemoryProbe } from './memoryProbe';
import { createOsProbe, type OsProbe } from './osProbe';
import { createSensorProbe, type SensorProbe } from './sensorProbe';
import { createStorageProbe, type StorageProbe } from './storageProbe';

export type HardwareProbe = BatteryProbe &
  CpuProbe &
  GraphicsProbe &
  MemoryProbe &
  OsProbe &
  SensorProbe &
  StorageProbe;

export function createHardwareProbe({ reader }: ProbeContext): HardwareProbe {
  return {
    ...createBatteryProbe(reader),
    ...createCpuProbe(reader),
    ...createGraphicsProbe(reader),
    ...createMemoryProbe(reader),
    ...createOsProbe(reader),
    ...createSensorProbe(reader),
    ...createStorageProbe(reader),
  };
}
