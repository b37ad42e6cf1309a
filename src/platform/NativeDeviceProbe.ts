import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';

// Codegen cannot follow imports, so this repeats `FactSource`, which documents
// each method. Every result and event payload is JSON.
export interface Spec extends TurboModule {
  readSystemProperties(): Promise<string>;
  startSettingsActivity(intentsJson: string): Promise<string>;
  shareFile(fileName: string, mimeType: string, text: string): Promise<string>;
  clearCachedFiles(): Promise<string>;

  listPackages(): Promise<string>;
  listAdminPackages(): Promise<string>;
  readPackageRoles(): Promise<string>;
  readPackageVisibility(): Promise<string>;
  readPackageLabels(packageNames: string[]): Promise<string>;
  readPackageDetails(packageNames: string[]): Promise<string>;
  readPackageSizes(packageNames: string[]): Promise<string>;
  findPackage(packageName: string): Promise<string>;
  countPackageComponents(packageName: string): Promise<string>;
  readPackageIcon(packageName: string): Promise<string>;
  readUsageAccess(): Promise<string>;
  readonly onPackagesChanged: CodegenTypes.EventEmitter<string>;

  readEncryptionStatus(): Promise<string>;
  readSelinuxEnforceFile(): Promise<string>;
  readDebugSettings(): Promise<string>;
  readManagementState(): Promise<string>;
  readMountTable(): Promise<string>;
  statSuPaths(paths: string[]): Promise<string>;

  readCpuIdentity(): Promise<string>;
  readCpuLists(): Promise<string>;
  readCpuCores(coreCount: number): Promise<string>;
  readCpuCaches(coreCount: number): Promise<string>;
  readCpuPolicy(coreCount: number): Promise<string>;
  readCpuSamplePair(coreCount: number, intervalMs: number): Promise<string>;
  readCpuSample(
    coreCount: number,
    includesIdleTimes: boolean,
    includesResidency: boolean,
  ): Promise<string>;
  readOpenGl(): Promise<string>;
  readGraphicsFeatures(): Promise<string>;
  readMemoryInfo(): Promise<string>;
  readMemoryDetails(): Promise<string>;
  readDataPartition(): Promise<string>;
  readStorageCapacity(): Promise<string>;
  readStorageDetails(): Promise<string>;
  readBatteryBroadcast(): Promise<string>;
  readBatteryProperties(): Promise<string>;
  readDisplay(): Promise<string>;
  readOsBuild(): Promise<string>;
  readUptime(): Promise<string>;
  readWidevineLevel(): Promise<string>;
  readSensors(): Promise<string>;
  startSensorListener(listenerId: number, sensorIndex: number): Promise<string>;
  stopSensorListener(listenerId: number): Promise<string>;
  readonly onSensorReading: CodegenTypes.EventEmitter<string>;

  readWifi(): Promise<string>;
  readTelephony(): Promise<string>;
  readBluetooth(): Promise<string>;
  readBleScanAccess(): Promise<string>;
  startBleScan(): Promise<string>;
  drainBleScanResults(): Promise<string>;
  stopBleScan(): Promise<string>;

  openFile(handle: number, uri: string): Promise<string>;
  readFileRange(
    handle: number,
    offset: number,
    length: number,
  ): Promise<string>;
  copyFileToCache(
    handle: number,
    sourceHandle: number,
    maxSize: number,
  ): Promise<string>;
  inflateRangeToCache(
    handle: number,
    sourceHandle: number,
    offset: number,
    compressedSize: number,
    size: number,
  ): Promise<string>;
  closeHandle(handle: number): Promise<string>;
  openDirectory(
    handle: number,
    treeUri: string,
    documentId: string,
  ): Promise<string>;
  readDirectoryEntries(handle: number, maxCount: number): Promise<string>;
  takeIncomingFile(): Promise<string>;
  readInstallSupport(): Promise<string>;
  parseArchive(handle: number): Promise<string>;
  startInstaller(handle: number): Promise<string>;
  readActivities(packageName: string): Promise<string>;
  launchActivity(packageName: string, className: string): Promise<string>;
  readonly onIncomingIntent: CodegenTypes.EventEmitter<string>;

  runNetworkScan(
    scanId: number,
    localAddress: string,
    prefixLength: number,
    addresses: string[],
  ): Promise<string>;
  sendScanDatagrams(scanId: number, datagramsJson: string): Promise<string>;
  cancelNetworkScan(scanId: number): Promise<string>;
  startConnectivityMonitor(): Promise<string>;
  stopConnectivityMonitor(): Promise<string>;
  readonly onScanProgress: CodegenTypes.EventEmitter<string>;
  readonly onScanHost: CodegenTypes.EventEmitter<string>;
  readonly onScanDatagram: CodegenTypes.EventEmitter<string>;
  readonly onConnectivityChange: CodegenTypes.EventEmitter<string>;

  readEnabledServices(): Promise<string>;
  readProtectionSettings(): Promise<string>;
  readIndicatorAsset(): Promise<string>;

  requestKeyAttestation(challengeBase64: string): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DeviceProbe');
