import type { HardwareSource } from '../../../src/probe/hardware/HardwareSource';
import type {
  RawCpuIdentity,
  RawCpuPolicy,
  RawCpuSample,
} from '../../../src/probe/schemas/hardware/cpu';
import { createFact, respondWithValue } from '../responses';
import type { SimulatedPhone } from '../simulatedPhone';
import { CpuCounters } from './cpuCounters';
import {
  createCoreCaches,
  createCpuCore,
  createCpuinfoText,
  createCpuLists,
  findOnlineCluster,
} from './cpuTopology';
import type { HardwareState } from './hardwareState';

type CpuSource = Pick<
  HardwareSource,
  Extract<keyof HardwareSource, `readCpu${string}`>
>;

const THROTTLING_LOAD_PCT = 90;
const THERMAL_STATUS = { none: 0, moderate: 2 };

function listIndexes(coreCount: number): number[] {
  return Array.from({ length: coreCount }, (_, coreIndex) => coreIndex);
}

function createCpuIdentity(phone: SimulatedPhone): RawCpuIdentity {
  const { properties } = phone.system.getState();
  return {
    cpuinfo: createFact(createCpuinfoText(phone.hardware.getState())),
    socManufacturer: createFact(properties['ro.soc.manufacturer'] ?? 'unknown'),
    socModel: createFact(properties['ro.soc.model'] ?? 'unknown'),
    buildHardware: createFact(properties['ro.hardware'] ?? 'unknown'),
    abis: createFact(properties['ro.product.cpu.abilist']?.split(',')),
  };
}

function createCpuPolicy(
  state: HardwareState,
  coreCount: number,
): RawCpuPolicy {
  const governors = listIndexes(coreCount).map(coreIndex =>
    createFact(findOnlineCluster(state, coreIndex) && state.model.cpu.governor),
  );
  const isThrottled = state.cpuLoadPct >= THROTTLING_LOAD_PCT;
  return {
    governors: createFact(governors),
    thermalStatus: createFact(
      THERMAL_STATUS[isThrottled ? 'moderate' : 'none'],
    ),
  };
}

export function createCpuSource(phone: SimulatedPhone): CpuSource {
  const { getState } = phone.hardware;
  const counters = new CpuCounters();
  let lastSampleTimeMs = Date.now();

  function takeSample(coreCount: number): RawCpuSample {
    const elapsedMs = Math.max(0, Date.now() - lastSampleTimeMs);
    lastSampleTimeMs = Date.now();
    return counters.advanceTime(getState(), coreCount, elapsedMs);
  }

  return {
    readCpuIdentity: () => respondWithValue(createCpuIdentity(phone)),
    readCpuLists: () => respondWithValue(createCpuLists(getState())),
    readCpuCores: coreCount =>
      respondWithValue(
        listIndexes(coreCount).map(index => createCpuCore(getState(), index)),
      ),
    readCpuCaches: coreCount =>
      respondWithValue(
        listIndexes(coreCount).flatMap(index =>
          createCoreCaches(getState(), index),
        ),
      ),
    readCpuPolicy: coreCount =>
      respondWithValue(createCpuPolicy(getState(), coreCount)),
    readCpuSamplePair: (coreCount, intervalMs) =>
      respondWithValue([
        takeSample(coreCount),
        counters.advanceTime(getState(), coreCount, intervalMs),
      ]),
    readCpuSample(coreCount, includesIdleTimes, includesResidency) {
      const sample = takeSample(coreCount);
      const cores = sample.cores.map(core => ({
        frequencyKhz: core.frequencyKhz,
        idleTimesUs: includesIdleTimes ? core.idleTimesUs : null,
        timeInState: includesResidency ? core.timeInState : null,
      }));
      return respondWithValue<RawCpuSample>({ ...sample, cores });
    },
  };
}
