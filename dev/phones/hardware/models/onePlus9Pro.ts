import { createFact } from '../../responses';
import type { HardwareModel } from './HardwareModel';
import {
  COMMON_GL_EXTENSIONS,
  createGraphicsFeatures,
  formatCpuinfo,
} from './modelFacts';
import { createFusedSensors, createStandardSensor } from './sensorFacts';

const FULL_HD = { widthPx: 1080, heightPx: 2412 };
const QUAD_HD = { widthPx: 1440, heightPx: 3216 };

const PROCESSOR_BLOCKS = formatCpuinfo(
  [0xd05, 0xd05, 0xd05, 0xd05, 0xd41, 0xd41, 0xd41, 0xd44],
  'fp asimd aes pmull sha1 sha2 crc32 atomics fphp asimdhp asimdrdm lrcpc dcpop asimddp',
);

/**
 * A custom ROM that exposes only the clocks, inverts the current's sign, and
 * reports the voltage in whole volts and the storage at twice its size.
 */
export const ONEPLUS_9_PRO: HardwareModel = {
  cpu: {
    cpuinfo: `${PROCESSOR_BLOCKS}Hardware\t: Qualcomm Technologies, Inc SM8350\n`,
    clusters: [
      {
        coreIndexes: [0, 1, 2, 3],
        frequenciesKhz: [300000, 595200, 902400, 1209600, 1497600, 1804800],
      },
      {
        coreIndexes: [4, 5, 6],
        frequenciesKhz: [710400, 1075200, 1440000, 1766400, 2112000, 2419200],
      },
      {
        coreIndexes: [7],
        frequenciesKhz: [844800, 1190400, 1670400, 2035200, 2496000, 2841600],
      },
    ],
    governor: 'schedutil',
    readableSource: 'clock',
    cacheSizesKib: {
      l1: [32, 32, 32, 32, 32, 32, 32, 64],
      l2: [128, 128, 128, 128, 512, 512, 512, 1024],
      l3: 4096,
    },
  },
  openGl: {
    renderer: createFact('Adreno (TM) 660'),
    vendor: createFact('Qualcomm'),
    version: createFact('OpenGL ES 3.2 V@0530.47 (Date:04/18/23)'),
    shadingLanguageVersion: createFact('OpenGL ES GLSL ES 3.20'),
    extensions: createFact(`${COMMON_GL_EXTENSIONS} GL_QCOM_tiled_rendering`),
    maxTextureSize: createFact(16384),
  },
  graphicsFeatures: createGraphicsFeatures(1),
  memory: { totalKib: 11_492_204, swapKib: 0, advertisedB: null },
  storage: {
    reportedCapacityB: 512e9,
    dataPartition: { totalB: 234_881_003_520, availableB: 19_327_352_832 },
    externalVolumes: [
      {
        description: createFact('SanDisk USB drive'),
        state: 'mounted',
        isRemovable: true,
        isEmulated: false,
        space: createFact({
          totalB: 61_505_273_856,
          availableB: 40_265_318_400,
        }),
      },
    ],
  },
  battery: {
    levelPct: 37,
    capacityMah: 3620,
    technology: 'Li-poly',
    cycleCount: null,
    currentScale: -1,
    voltageScale: 1,
  },
  display: {
    mode: createFact({ ...QUAD_HD, refreshHz: 120.00001 }),
    supportedModes: createFact([
      { ...QUAD_HD, refreshHz: 60.000004 },
      { ...QUAD_HD, refreshHz: 120.00001 },
      { ...FULL_HD, refreshHz: 60.000004 },
      { ...FULL_HD, refreshHz: 120.00001 },
    ]),
    logicalSize: createFact(QUAD_HD),
    densityDpi: createFact(560),
    defaultDensityDpi: createFact(560),
    xDpi: createFact(160),
    yDpi: createFact(160),
    hdrTypes: createFact([2, 3, 4]),
    maxLuminanceNits: createFact(540),
    isWideColorGamut: createFact(true),
    fontScale: createFact(1),
    brightnessMode: createFact(0),
    screenTimeoutMs: createFact(2 ** 31 - 1),
  },
  bootloader: 'unknown',
  kernelRelease: '5.4.254-qgki-g8d21c07f5b3a',
  widevineLevel: 'L3',
  sensors: [
    createStandardSensor('accelerometer', 'bmi26x Accelerometer', 'BOSCH'),
    createStandardSensor('gyroscope', 'bmi26x Gyroscope', 'BOSCH'),
    createStandardSensor('magnetic_field', 'mmc56x3x Magnetometer', 'memsic'),
    createStandardSensor('light', 'tcs3701 Ambient Light Sensor', 'ams AG'),
    createStandardSensor('proximity', 'tcs3701 Proximity Sensor', 'ams AG'),
    ...createFusedSensors('qualcomm'),
  ],
};
