import {
  createBatteryBroadcast,
  createBatteryProperties,
} from '../../dev/phones/hardware/batteryFacts';
import { CpuCounters } from '../../dev/phones/hardware/cpuCounters';
import {
  createCoreCaches,
  createCpuCore,
  createCpuinfoText,
  createCpuLists,
} from '../../dev/phones/hardware/cpuTopology';
import {
  createHardwareState,
  type HardwareState,
} from '../../dev/phones/hardware/hardwareState';
import {
  createMemoryDetails,
  createMemoryInfo,
} from '../../dev/phones/hardware/memoryFacts';
import { createFact } from '../../dev/phones/responses';
import { createBattery } from '../../src/domain/hardware/battery';
import { createBatteryDetails } from '../../src/domain/hardware/batteryDetails';
import { createCpu } from '../../src/domain/hardware/cpu/cpu';
import { createCpuLayout } from '../../src/domain/hardware/cpu/cpuLayout';
import { calculateCpuUsage } from '../../src/domain/hardware/cpu/cpuUsage';
import { createDisplay } from '../../src/domain/hardware/display';
import { createGpu } from '../../src/domain/hardware/gpu';
import { createMemory } from '../../src/domain/hardware/memory';
import { calculatePatchAgeDays } from '../../src/domain/hardware/os';
import { createSensors } from '../../src/domain/hardware/sensors/sensor';
import {
  appendFrame,
  EMPTY_TRACE,
} from '../../src/domain/hardware/sensors/sensorTrace';
import { createInternalUsage } from '../../src/domain/hardware/storage';
import { assertEqual } from './support/assertEqual';

const CORE_COUNT = 8;

function createLayout(state: HardwareState) {
  const rawCores = Array.from({ length: CORE_COUNT }, (_, index) =>
    createCpuCore(state, index),
  );
  return createCpuLayout(createCpuLists(state), rawCores);
}

function checkCpuDescription() {
  const state = createHardwareState('rooted');
  const cpu = createCpu({
    identity: {
      cpuinfo: createFact(createCpuinfoText(state)),
      socManufacturer: createFact('QTI'),
      socModel: createFact('unknown'),
      buildHardware: createFact('qcom'),
      abis: createFact(['arm64-v8a']),
    },
    layout: createLayout(state),
    rawCaches: createCoreCaches(state, 0),
    properties: null,
  });
  assertEqual(cpu.soc.familyName, 'Snapdragon 888', 'familyName');
  assertEqual(cpu.armVersion?.name, 'ARMv8.2-A', 'armVersion');
  assertEqual(cpu.clusters[1]?.coreIndexes, [6, 5, 4], 'coreIndexes');
  assertEqual(cpu.caches.length, 4, 'caches.length');
}

function checkCpuUsage() {
  const sources = (['stock', 'managed', 'rooted'] as const).map(profile => {
    const state = createHardwareState(profile);
    const counters = new CpuCounters();
    const startSample = counters.advanceTime(state, CORE_COUNT, 1000);
    const endSample = counters.advanceTime(state, CORE_COUNT, 1000);
    return calculateCpuUsage(createLayout(state), startSample, endSample)
      ?.source;
  });
  assertEqual(sources, ['idleTime', 'residency', 'clock'], 'sources');
}

function checkOtherCategories() {
  const state = createHardwareState('managed');
  const { openGl, graphicsFeatures, storage, display, sensors } = state.model;

  const memory = createMemory(
    createMemoryInfo(state),
    createMemoryDetails(state),
  );
  assertEqual(memory.swapTotalB, 8_388_604 * 1024, 'swapTotalB');

  const usage = createInternalUsage(
    createFact(storage.dataPartition),
    createFact(storage.reportedCapacityB),
  );
  assertEqual(usage?.totalB, 256e9, 'totalB');

  const battery = createBatteryDetails(
    createBattery(createBatteryBroadcast(state)),
    createBatteryProperties(state),
    'milliampere',
  );
  assertEqual(battery.estimatedCapacityMah, 3800, 'estimatedCapacityMah');

  const [accelerometer] = createSensors({
    sensors,
    hasActivityPermission: createFact(true),
  });
  const reading = { listenerId: 1, values: [1, 2, 3, 4], accuracy: 3 };
  const trace = appendFrame(accelerometer!, EMPTY_TRACE, [reading], 66);
  assertEqual(trace.points, [{ timeMs: 66, values: [1, 2, 3] }], 'points');

  const nowMs = new Date(2026, 0, 15).getTime();
  assertEqual(calculatePatchAgeDays('2026-01-05', nowMs), 10, 'patchAgeDays');
  assertEqual(
    createGpu(openGl, graphicsFeatures).vulkan.version,
    '1.3',
    'vulkan.version',
  );
  assertEqual(
    createDisplay(display).supportedRefreshRatesHz,
    [48, 60, 96, 120],
    'supportedRefreshRatesHz',
  );
}

export async function runChecks() {
  checkCpuDescription();
  checkCpuUsage();
  checkOtherCategories();
}
