import { createFact } from '../../responses';
import type { HardwareModel } from './HardwareModel';
import {
  COMMON_GL_EXTENSIONS,
  createGraphicsFeatures,
  formatCpuinfo,
} from './modelFacts';
import {
  createFusedSensors,
  createStandardSensor,
  createVendorSensor,
} from './sensorFacts';

const RESOLUTION = { widthPx: 1080, heightPx: 2340 };

/**
 * Denies the idle counters, mixes two core designs on one clock, and reports
 * the current in mA, the cycle count as 0 and 256 GB as 256 GiB.
 */
export const GALAXY_S23: HardwareModel = {
  cpu: {
    cpuinfo: formatCpuinfo(
      [0xd46, 0xd46, 0xd46, 0xd4d, 0xd4d, 0xd47, 0xd47, 0xd4e],
      'fp asimd aes pmull sha1 sha2 crc32 atomics fphp asimdhp asimdrdm jscvt fcma lrcpc dcpop sha3 asimddp sha512 dit uscat ilrcpc flagm ssbs sb paca pacg flagm2 frint i8mm bf16 bti',
    ),
    clusters: [
      {
        coreIndexes: [0, 1, 2],
        frequenciesKhz: [307200, 672000, 1017600, 1344000, 1670400, 2016000],
      },
      {
        coreIndexes: [3, 4, 5, 6],
        frequenciesKhz: [499200, 940800, 1401600, 1920000, 2323200, 2803200],
      },
      {
        coreIndexes: [7],
        frequenciesKhz: [595200, 1132800, 1708800, 2227200, 2841600, 3360000],
      },
    ],
    governor: 'walt',
    readableSource: 'residency',
    cacheSizesKib: null,
  },
  openGl: {
    renderer: createFact('Adreno (TM) 740'),
    vendor: createFact('Qualcomm'),
    version: createFact('OpenGL ES 3.2 V@0676.73 (Date:03/11/25)'),
    shadingLanguageVersion: createFact('OpenGL ES GLSL ES 3.20'),
    extensions: createFact(`${COMMON_GL_EXTENSIONS} GL_QCOM_tiled_rendering`),
    maxTextureSize: createFact(16384),
  },
  graphicsFeatures: createGraphicsFeatures(3),
  memory: { totalKib: 7_220_488, swapKib: 8_388_604, advertisedB: 8 * 2 ** 30 },
  storage: {
    reportedCapacityB: 256 * 2 ** 30,
    dataPartition: { totalB: 239_423_451_136, availableB: 171_204_845_568 },
    externalVolumes: [],
  },
  battery: {
    levelPct: 64,
    capacityMah: 3785,
    technology: 'Li-ion',
    cycleCount: 0,
    currentScale: 1,
    voltageScale: 1000,
  },
  display: {
    mode: createFact({ ...RESOLUTION, refreshHz: 60 }),
    supportedModes: createFact(
      [120.00001, 96, 60, 48].map(refreshHz => ({ ...RESOLUTION, refreshHz })),
    ),
    logicalSize: createFact(RESOLUTION),
    densityDpi: createFact(450),
    defaultDensityDpi: createFact(480),
    xDpi: createFact(422.03),
    yDpi: createFact(424.542),
    hdrTypes: createFact([2, 3, 4]),
    maxLuminanceNits: createFact(1200),
    isWideColorGamut: createFact(true),
    fontScale: createFact(1),
    brightnessMode: createFact(1),
    screenTimeoutMs: createFact(120_000),
  },
  bootloader: 'S911BXXS8DYG1',
  kernelRelease: '5.15.153-android13-8-30958972-abS911BXXS8DYG1',
  widevineLevel: 'L1',
  sensors: [
    createStandardSensor('accelerometer', 'LSM6DSO Accelerometer', 'STMicro'),
    createStandardSensor('gyroscope', 'LSM6DSO Gyroscope', 'STMicro'),
    createStandardSensor('magnetic_field', 'AK09918 Magnetometer', 'akm'),
    createStandardSensor('light', 'STK33911 Light', 'Sensortek'),
    createStandardSensor('proximity', 'Palm Proximity Sensor', 'Samsung'),
    createStandardSensor('pressure', 'lps22hh Pressure Sensor', 'STMicro'),
    ...createFusedSensors('qualcomm'),
    createVendorSensor(
      {
        type: 65560,
        stringType: 'com.samsung.sensor.grip',
        name: 'ISG6320 Grip Sensor',
        vendor: 'IMAGIS',
      },
      'onChange',
    ),
  ],
};
