import type { CpuUsageSource } from '../../../../src/domain/hardware/cpu/cpuUsage';
import type { RawDisplay } from '../../../../src/probe/schemas/hardware/display';
import type {
  RawGraphicsFeatures,
  RawOpenGl,
} from '../../../../src/probe/schemas/hardware/gpu';
import type { RawSensor } from '../../../../src/probe/schemas/hardware/sensors';
import type {
  RawFileSystemSpace,
  RawVolume,
} from '../../../../src/probe/schemas/hardware/storage';

/** The cores that share one clock. */
export interface SimulatedCluster {
  coreIndexes: number[];
  /** In ascending order. */
  frequenciesKhz: number[];
}

interface SimulatedCpu {
  cpuinfo: string;
  clusters: SimulatedCluster[];
  governor: string;
  /** The best source that this phone's kernel and SELinux policy expose. */
  readableSource: CpuUsageSource;
  /** Null if the device tree gives the kernel no cache sizes. */
  cacheSizesKib: { l1: number[]; l2: number[]; l3: number } | null;
}

interface SimulatedBattery {
  levelPct: number;
  capacityMah: number;
  technology: string;
  /** Null if the broadcast has no such extra. */
  cycleCount: number | null;
  /** What `CURRENT_NOW` reports for a charging current of 1 mA. */
  currentScale: number;
  /** What `EXTRA_VOLTAGE` reports for 1 V. */
  voltageScale: number;
}

/** The fixed hardware of one phone model. */
export interface HardwareModel {
  cpu: SimulatedCpu;
  openGl: RawOpenGl;
  graphicsFeatures: RawGraphicsFeatures;
  memory: { totalKib: number; swapKib: number; advertisedB: number | null };
  storage: {
    reportedCapacityB: number;
    dataPartition: RawFileSystemSpace;
    externalVolumes: RawVolume[];
  };
  battery: SimulatedBattery;
  display: RawDisplay;
  bootloader: string;
  kernelRelease: string;
  widevineLevel: string;
  sensors: RawSensor[];
}
