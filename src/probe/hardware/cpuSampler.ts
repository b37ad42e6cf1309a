import { type Fact, getValueOrNull, isKnown } from '../../domain/facts';
import {
  type CpuLoad,
  isLayoutOutdated,
  listCoreActivities,
} from '../../domain/hardware/cpu/cpuActivity';
import {
  type CoreLayout,
  createCpuLayout,
  findCoreCount,
} from '../../domain/hardware/cpu/cpuLayout';
import {
  calculateCpuUsage,
  smoothCpuUsage,
} from '../../domain/hardware/cpu/cpuUsage';
import type { FactReader } from '../factReader';
import {
  cpuCoresSchema,
  cpuListsSchema,
  cpuSamplePairSchema,
  cpuSampleSchema,
  type RawCpuSample,
} from '../schemas/hardware/cpu';

/** Idle counters are too coarse for a shorter interval. */
const MIN_INTERVAL_MS = 250;
/** Longer than the slowest refresh setting, so exceeding it means a pause. */
const MAX_INTERVAL_MS = 7500;

interface Measurement extends CpuLoad {
  endSample: RawCpuSample;
  endTimeMs: number;
}

/** A denied or absent counter stays so, and each denial is logged by SELinux. */
function isCounterAvailable(counter: Fact<unknown> | null): boolean {
  return counter !== null && (isKnown(counter) || counter.missing === 'error');
}

/** Measures CPU load over the interval between successive calls. */
export class CpuSampler {
  private layout: CoreLayout[] | null = null;
  private lastMeasurement: Measurement | null = null;

  constructor(private readonly reader: FactReader) {}

  /** Rereads the layout, and caches it for later samples if it is complete. */
  async readLayout(): Promise<CoreLayout[]> {
    const lists = await this.reader.readFields({
      method: 'readCpuLists',
      schema: cpuListsSchema,
    });
    const coreCount = findCoreCount(lists);
    if (coreCount === null) return [];
    const rawCores = await this.reader.readFact({
      method: 'readCpuCores',
      args: [coreCount],
      schema: cpuCoresSchema,
    });
    const layout = createCpuLayout(lists, getValueOrNull(rawCores) ?? []);
    this.layout = isKnown(rawCores) ? layout : null;
    return layout;
  }

  async readLoad(): Promise<CpuLoad> {
    const layout = this.layout ?? (await this.readLayout());
    const measurement =
      layout.length > 0 ? await this.measureLoad(layout) : null;
    this.lastMeasurement = measurement;
    if (measurement === null) return { usage: null, cores: [] };
    if (isLayoutOutdated(layout, measurement.cores)) this.layout = null;
    return { usage: measurement.usage, cores: measurement.cores };
  }

  private measureLoad(layout: CoreLayout[]): Promise<Measurement | null> {
    const previous = this.lastMeasurement;
    return previous && Date.now() - previous.endTimeMs <= MAX_INTERVAL_MS
      ? this.measureNextInterval(layout, previous)
      : this.measureFirstInterval(layout);
  }

  private async measureFirstInterval(
    layout: CoreLayout[],
  ): Promise<Measurement | null> {
    const samples = await this.reader.readFact({
      method: 'readCpuSamplePair',
      args: [layout.length, MIN_INTERVAL_MS],
      schema: cpuSamplePairSchema,
    });
    if (!isKnown(samples)) return null;
    const [startSample, endSample] = samples.value;
    return {
      usage: calculateCpuUsage(layout, startSample, endSample),
      cores: listCoreActivities(endSample),
      endSample,
      endTimeMs: Date.now(),
    };
  }

  private async measureNextInterval(
    layout: CoreLayout[],
    previous: Measurement,
  ): Promise<Measurement | null> {
    const startSample = previous.endSample;
    const includesIdleTimes = startSample.cores.some(core =>
      isCounterAvailable(core.idleTimesUs),
    );
    const includesResidency =
      previous.usage?.source !== 'idleTime' &&
      startSample.cores.some(core => isCounterAvailable(core.timeInState));
    const sample = await this.reader.readFact({
      method: 'readCpuSample',
      args: [layout.length, includesIdleTimes, includesResidency],
      schema: cpuSampleSchema,
    });
    if (!isKnown(sample)) return null;

    const endSample = sample.value;
    const cores = listCoreActivities(endSample);
    const intervalMs = (endSample.timestampUs - startSample.timestampUs) / 1000;
    if (intervalMs < MIN_INTERVAL_MS) return { ...previous, cores };
    const usage = calculateCpuUsage(layout, startSample, endSample);
    return {
      usage: smoothCpuUsage(previous.usage, usage),
      cores,
      endSample,
      endTimeMs: Date.now(),
    };
  }
}
