import type { HardwareSource } from '../../../src/probe/hardware/HardwareSource';
import type {
  RawOsBuild,
  RawUptime,
} from '../../../src/probe/schemas/hardware/os';
import type { RawStorageDetails } from '../../../src/probe/schemas/hardware/storage';
import { createFact, respondWithValue } from '../responses';
import type { SimulatedPhone } from '../simulatedPhone';
import {
  createBatteryBroadcast,
  createBatteryProperties,
} from './batteryFacts';
import { createCpuSource } from './cpuSource';
import { createMemoryDetails, createMemoryInfo } from './memoryFacts';
import type { HardwareModel } from './models/HardwareModel';
import { createSensorSource } from './sensorSource';

const HOUR_MS = 3_600_000;
const INITIAL_UPTIME_MS = 76.4 * HOUR_MS;
const DEEP_SLEEP_MS = 51.7 * HOUR_MS;
const CLEARABLE_CACHE_B = 2_300_000_000;

function createStorageDetails({ storage }: HardwareModel): RawStorageDetails {
  const { dataPartition, externalVolumes } = storage;
  const emulatedVolume = {
    description: createFact('Internal shared storage'),
    state: 'mounted',
    isRemovable: false,
    isEmulated: true,
    space: createFact(dataPartition),
  };
  return {
    reclaimableFreeB: createFact(dataPartition.availableB + CLEARABLE_CACHE_B),
    volumes: createFact([emulatedVolume, ...externalVolumes]),
  };
}

function createOsBuild(phone: SimulatedPhone): RawOsBuild {
  const { properties } = phone.system.getState();
  const { model } = phone.hardware.getState();
  const patchLevel = properties['ro.build.version.security_patch'];
  return {
    device: createFact(properties['ro.product.device']),
    board: createFact(properties['ro.board.platform']),
    displayId: createFact(properties['ro.build.id']),
    buildType: createFact(properties['ro.build.type']),
    buildTimeMs: createFact(patchLevel ? Date.parse(patchLevel) : null),
    bootloader: createFact(model.bootloader),
    radioVersion: createFact(properties['gsm.version.baseband']),
    kernelRelease: createFact(model.kernelRelease),
    kernelMachine: createFact('aarch64'),
    vmVersion: createFact('2.1.0'),
    webViewVersion: createFact('143.0.7499.146'),
    timeZone: createFact('Europe/Lisbon'),
  };
}

function createUptime(bootTimeMs: number): RawUptime {
  const uptimeMs = Date.now() - bootTimeMs;
  return {
    elapsedRealtimeMs: createFact(uptimeMs),
    awakeTimeMs: createFact(uptimeMs - DEEP_SLEEP_MS),
  };
}

export function createHardwareSource(phone: SimulatedPhone): HardwareSource {
  const { getState } = phone.hardware;
  const getModel = () => getState().model;
  const bootTimeMs = Date.now() - INITIAL_UPTIME_MS;
  return {
    ...createCpuSource(phone),
    ...createSensorSource(phone),
    readOpenGl: () => respondWithValue(getModel().openGl),
    readGraphicsFeatures: () => respondWithValue(getModel().graphicsFeatures),
    readMemoryInfo: () => respondWithValue(createMemoryInfo(getState())),
    readMemoryDetails: () => respondWithValue(createMemoryDetails(getState())),
    readDataPartition: () => respondWithValue(getModel().storage.dataPartition),
    readStorageCapacity: () =>
      respondWithValue(getModel().storage.reportedCapacityB),
    readStorageDetails: () =>
      respondWithValue(createStorageDetails(getModel())),
    readBatteryBroadcast: () =>
      respondWithValue(createBatteryBroadcast(getState())),
    readBatteryProperties: () =>
      respondWithValue(createBatteryProperties(getState())),
    readDisplay: () => respondWithValue(getModel().display),
    readOsBuild: () => respondWithValue(createOsBuild(phone)),
    readUptime: () => respondWithValue(createUptime(bootTimeMs)),
    readWidevineLevel: () => respondWithValue(getModel().widevineLevel),
  };
}
