import type {
  RawMemoryDetails,
  RawMemoryInfo,
} from '../../../src/probe/schemas/hardware/memory';
import { createFact } from '../responses';
import type { HardwareState } from './hardwareState';

function calculateAvailableKib({ model, cpuLoadPct }: HardwareState): number {
  const availableFraction =
    0.45 - cpuLoadPct / 500 + 0.01 * Math.sin(Date.now() / 7000);
  return Math.round(model.memory.totalKib * availableFraction);
}

export function createMemoryInfo(state: HardwareState): RawMemoryInfo {
  return {
    totalB: createFact(state.model.memory.totalKib * 1024),
    availableB: createFact(calculateAvailableKib(state) * 1024),
    advertisedB: createFact(state.model.memory.advertisedB),
    lowMemoryThresholdB: createFact(226_492_416),
    isLowMemory: createFact(false),
  };
}

export function createMemoryDetails(state: HardwareState): RawMemoryDetails {
  const { totalKib, swapKib } = state.model.memory;
  const availableKib = calculateAvailableKib(state);
  const sizesKib = {
    MemTotal: totalKib,
    MemFree: availableKib * 0.12,
    MemAvailable: availableKib,
    Buffers: 3412,
    Cached: availableKib * 0.86,
    SwapCached: swapKib * 0.01,
    SwapTotal: swapKib,
    SwapFree: swapKib * 0.62,
  };
  const meminfoLines = Object.entries(sizesKib).map(
    ([key, sizeKib]) => `${key}:${sizeKib.toFixed(0).padStart(12)} kB\n`,
  );
  return {
    meminfo: createFact(meminfoLines.join('')),
    heapLimitMib: createFact(256),
    largeHeapLimitMib: createFact(512),
    pageSizeB: createFact(4096),
  };
}
