import type { MissingFact } from '../../../src/domain/facts';
import type {
  RawCoreSample,
  RawCpuSample,
} from '../../../src/probe/schemas/hardware/cpu';
import { createFact } from '../responses';
import { createCpuLists, findOnlineCluster } from './cpuTopology';
import type { HardwareState } from './hardwareState';
import type { SimulatedCluster } from './models/HardwareModel';

const ABSENT_FILE: MissingFact = { missing: 'absent' };
const DENIED_FILE: MissingFact = { missing: 'denied', detail: 'EACCES' };
const RESIDENCY_TICK_MS = 10;

interface CoreCounters {
  idleTimeUs: number;
  residencyMsByFrequency: Map<number, number>;
}

/** Varies the load over time, except at 0% and 100%. Returns 0 to 1. */
function calculateLoad(meanLoadPct: number, timeMs: number): number {
  const meanLoad = meanLoadPct / 100;
  const variation = Math.sin(timeMs / 4100) + Math.sin(timeMs / 730) / 2;
  return meanLoad + 0.5 * variation * meanLoad * (1 - meanLoad);
}

function selectFrequency(cluster: SimulatedCluster, load: number): number {
  const { frequenciesKhz } = cluster;
  return frequenciesKhz[Math.ceil(load * (frequenciesKhz.length - 1))] ?? 0;
}

/** The kernel's cumulative idle and residency counters. */
export class CpuCounters {
  private readonly countersByCore: CoreCounters[] = [];
  private uptimeMs = 0;

  /** Runs the CPU for `elapsedMs` and returns the sample taken afterwards. */
  advanceTime(
    state: HardwareState,
    coreCount: number,
    elapsedMs: number,
  ): RawCpuSample {
    this.uptimeMs += elapsedMs;
    return {
      timestampUs: this.uptimeMs * 1000,
      onlineCpus: createCpuLists(state).onlineCpus,
      cores: Array.from({ length: coreCount }, (_, coreIndex) =>
        this.advanceCore(state, coreIndex, elapsedMs),
      ),
    };
  }

  private advanceCore(
    state: HardwareState,
    coreIndex: number,
    elapsedMs: number,
  ): RawCoreSample {
    const cluster = findOnlineCluster(state, coreIndex);
    if (cluster === null) {
      return {
        frequencyKhz: ABSENT_FILE,
        idleTimesUs: ABSENT_FILE,
        timeInState: ABSENT_FILE,
      };
    }
    const load = calculateLoad(state.cpuLoadPct, this.uptimeMs);
    const frequencyKhz = selectFrequency(cluster, load);
    const counters = (this.countersByCore[coreIndex] ??= {
      idleTimeUs: 0,
      residencyMsByFrequency: new Map(),
    });
    const residency = counters.residencyMsByFrequency;
    // Even a saturated core idles briefly.
    counters.idleTimeUs += Math.round(
      Math.max(1, 1000 * (1 - load)) * elapsedMs,
    );
    residency.set(frequencyKhz, (residency.get(frequencyKhz) ?? 0) + elapsedMs);

    const { readableSource } = state.model.cpu;
    const residencyLines = cluster.frequenciesKhz.map(stepKhz => {
      const residencyMs = residency.get(stepKhz) ?? 0;
      return `${stepKhz} ${Math.floor(residencyMs / RESIDENCY_TICK_MS)}`;
    });
    return {
      frequencyKhz: createFact(frequencyKhz),
      idleTimesUs:
        readableSource === 'idleTime'
          ? createFact([counters.idleTimeUs, 0])
          : DENIED_FILE,
      timeInState:
        readableSource === 'clock'
          ? ABSENT_FILE
          : createFact(residencyLines.join('\n')),
    };
  }
}
