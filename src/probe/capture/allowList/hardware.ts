import { keepLines } from '../../../domain/capture/textFilters';
import {
  keepFact,
  keepFields,
  keepList,
  keepScalar,
  keepScalarFact,
  keepText,
  keepTextFact,
  redactFact,
} from '../../../domain/capture/valueFilters';
import type { AllowList } from './AllowList';

const ALLOWED_MEMINFO_KEYS = [
  'MemTotal',
  'MemFree',
  'MemAvailable',
  'Buffers',
  'Cached',
  'SwapCached',
  'SwapTotal',
  'SwapFree',
];

const keepSpace = keepFields({ totalB: keepScalar, availableB: keepScalar });

const keepVolume = keepFields({
  // A removable volume's description is the label that its owner gave it.
  description: redactFact,
  state: keepText,
  isRemovable: keepScalar,
  isEmulated: keepScalar,
  space: keepFact(keepSpace),
});

const keepDisplayMode = keepFields({
  widthPx: keepScalar,
  heightPx: keepScalar,
  refreshHz: keepScalar,
});

const keepSensor = keepFields({
  type: keepScalar,
  stringType: keepText,
  name: keepText,
  vendor: keepText,
  version: keepScalar,
  maximumRange: keepScalar,
  resolution: keepScalar,
  powerMa: keepScalar,
  minDelayUs: keepScalar,
  reportingMode: keepScalar,
  isWakeUp: keepScalar,
});

export const HARDWARE_ALLOW_LIST: AllowList = {
  readOpenGl: keepFields({
    renderer: keepTextFact,
    vendor: keepTextFact,
    version: keepTextFact,
    shadingLanguageVersion: keepTextFact,
    extensions: keepTextFact,
    maxTextureSize: keepScalarFact,
  }),
  readGraphicsFeatures: keepFields({
    glEsVersion: keepScalarFact,
    vulkanFeatures: keepFact(
      keepList(keepFields({ name: keepText, version: keepScalar })),
    ),
  }),
  readDisplay: keepFields({
    mode: keepFact(keepDisplayMode),
    supportedModes: keepFact(keepList(keepDisplayMode)),
    logicalSize: keepFact(
      keepFields({ widthPx: keepScalar, heightPx: keepScalar }),
    ),
    densityDpi: keepScalarFact,
    defaultDensityDpi: keepScalarFact,
    xDpi: keepScalarFact,
    yDpi: keepScalarFact,
    hdrTypes: keepFact(keepList(keepScalar)),
    maxLuminanceNits: keepScalarFact,
    isWideColorGamut: keepScalarFact,
    fontScale: keepScalarFact,
    brightnessMode: keepScalarFact,
    screenTimeoutMs: keepScalarFact,
  }),
  readMemoryInfo: keepFields({
    totalB: keepScalarFact,
    availableB: keepScalarFact,
    advertisedB: keepScalarFact,
    lowMemoryThresholdB: keepScalarFact,
    isLowMemory: keepScalarFact,
  }),
  readMemoryDetails: keepFields({
    meminfo: keepFact(keepLines(ALLOWED_MEMINFO_KEYS)),
    heapLimitMib: keepScalarFact,
    largeHeapLimitMib: keepScalarFact,
    pageSizeB: keepScalarFact,
  }),
  readDataPartition: keepSpace,
  readStorageCapacity: keepScalar,
  readStorageDetails: keepFields({
    reclaimableFreeB: keepScalarFact,
    volumes: keepFact(keepList(keepVolume)),
  }),
  readBatteryBroadcast: keepFields({
    isPresent: keepScalarFact,
    level: keepScalarFact,
    scale: keepScalarFact,
    status: keepScalarFact,
    plugged: keepScalarFact,
    health: keepScalarFact,
    technology: keepTextFact,
    voltage: keepScalarFact,
    temperature: keepScalarFact,
    cycleCount: keepScalarFact,
  }),
  readBatteryProperties: keepFields({
    currentNow: keepScalarFact,
    chargeCounter: keepScalarFact,
    chargeTimeRemainingMs: keepScalarFact,
    isPowerSaveMode: keepScalarFact,
  }),
  readSensors: keepFields({
    sensors: keepList(keepSensor),
    hasActivityPermission: keepScalarFact,
  }),
};
