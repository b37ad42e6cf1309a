import type { FactJson, SourceEvent } from '../sourceTypes';

export interface HardwareSource {
  readCpuIdentity(): FactJson;
  readCpuLists(): FactJson;
  readCpuCores(coreCount: number): FactJson;
  readCpuCaches(coreCount: number): FactJson;
  readCpuPolicy(coreCount: number): FactJson;
  /** Two samples of every counter, taken `intervalMs` apart. */
  readCpuSamplePair(coreCount: number, intervalMs: number): FactJson;
  readCpuSample(
    coreCount: number,
    includesIdleTimes: boolean,
    includesResidency: boolean,
  ): FactJson;
  readOpenGl(): FactJson;
  readGraphicsFeatures(): FactJson;
  readMemoryInfo(): FactJson;
  readMemoryDetails(): FactJson;
  readDataPartition(): FactJson;
  readStorageCapacity(): FactJson;
  readStorageDetails(): FactJson;
  readBatteryBroadcast(): FactJson;
  readBatteryProperties(): FactJson;
  readDisplay(): FactJson;
  readOsBuild(): FactJson;
  readUptime(): FactJson;
  readWidevineLevel(): FactJson;
  readSensors(): FactJson;
  /** Calls to this and `stopSensorListener` take effect in call order. */
  startSensorListener(listenerId: number, sensorIndex: number): FactJson;
  stopSensorListener(listenerId: number): FactJson;
  onSensorReading: SourceEvent;
}
