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

const RESOLUTION = { widthPx: 1080, heightPx: 2400 };

/** Follows Android's documented units, and exposes the idle counters. */
export const PIXEL_8: HardwareModel = {
  cpu: {
    cpuinfo: formatCpuinfo(
      [0xd46, 0xd46, 0xd46, 0xd46, 0xd4d, 0xd4d, 0xd4d, 0xd4d, 0xd4e],
      'fp asimd aes pmull sha1 sha2 crc32 atomics fphp asimdhp asimdrdm jscvt fcma lrcpc dcpop sha3 asimddp sha512 sve dit uscat ilrcpc flagm ssbs sb paca pacg sve2 flagm2 frint i8mm bti',
    ),
    clusters: [
      {
        coreIndexes: [0, 1, 2, 3],
        frequenciesKhz: [324000, 610000, 820000, 1098000, 1328000, 1704000],
      },
      {
        coreIndexes: [4, 5, 6, 7],
        frequenciesKhz: [402000, 697000, 1065000, 1418000, 1836000, 2367000],
      },
      {
        coreIndexes: [8],
        frequenciesKhz: [500000, 880000, 1298000, 1885000, 2363000, 2914000],
      },
    ],
    governor: 'sched_pixel',
    readableSource: 'idleTime',
    cacheSizesKib: null,
  },
  openGl: {
    renderer: createFact('Mali-G715'),
    vendor: createFact('ARM'),
    version: createFact('OpenGL ES 3.2 v1.r51p0-00eac0'),
    shadingLanguageVersion: createFact('OpenGL ES GLSL ES 3.20'),
    extensions: createFact(`${COMMON_GL_EXTENSIONS} GL_ARM_rgba8 `),
    maxTextureSize: createFact(16383),
  },
  graphicsFeatures: createGraphicsFeatures(3),
  memory: { totalKib: 7_754_612, swapKib: 3_877_300, advertisedB: 8e9 },
  storage: {
    reportedCapacityB: 128e9,
    dataPartition: { totalB: 118_015_205_376, availableB: 53_812_404_224 },
    externalVolumes: [],
  },
  battery: {
    levelPct: 82,
    capacityMah: 4410,
    technology: 'Li-ion',
    cycleCount: 214,
    currentScale: 1000,
    voltageScale: 1000,
  },
  display: {
    mode: createFact({ ...RESOLUTION, refreshHz: 120.00001 }),
    supportedModes: createFact([
      { ...RESOLUTION, refreshHz: 60.000004 },
      { ...RESOLUTION, refreshHz: 120.00001 },
    ]),
    logicalSize: createFact(RESOLUTION),
    densityDpi: createFact(420),
    defaultDensityDpi: createFact(420),
    xDpi: createFact(428.625),
    yDpi: createFact(429.295),
    hdrTypes: createFact([2, 3, 4]),
    maxLuminanceNits: createFact(1000),
    isWideColorGamut: createFact(true),
    fontScale: createFact(1),
    brightnessMode: createFact(1),
    screenTimeoutMs: createFact(30_000),
  },
  bootloader: 'ripcurrent-16.4-14097582',
  kernelRelease: '6.1.145-android14-11-g3f2c9a71be04-ab14219743',
  widevineLevel: 'L1',
  sensors: [
    createStandardSensor('accelerometer', 'ICM45631 Accelerometer', 'TDK'),
    createStandardSensor('gyroscope', 'ICM45631 Gyroscope', 'TDK'),
    createStandardSensor('magnetic_field', 'MMC56X3X Magnetometer', 'MEMSIC'),
    createStandardSensor('light', 'TMD3719 Ambient Light', 'AMS'),
    createStandardSensor('proximity', 'TMD3719 Proximity (wake-up)', 'AMS'),
    createStandardSensor('pressure', 'ICP20100 Pressure Sensor', 'TDK'),
    ...createFusedSensors('Google'),
    createStandardSensor(
      'accelerometer_uncalibrated',
      'ICM45631 Accelerometer-Uncalibrated',
      'TDK',
    ),
    createStandardSensor(
      'gyroscope_uncalibrated',
      'ICM45631 Gyroscope-Uncalibrated',
      'TDK',
    ),
    createStandardSensor(
      'magnetic_field_uncalibrated',
      'MMC56X3X Magnetometer-Uncalibrated',
      'MEMSIC',
    ),
    createStandardSensor('pick_up_gesture', 'Device Pickup Sensor', 'Google'),
    createStandardSensor('device_orientation', 'Device Orientation', 'Google'),
    createVendorSensor(
      {
        type: 65538,
        stringType: 'com.google.sensor.gyro_temperature',
        name: 'ICM45631 Temperature',
        vendor: 'TDK',
      },
      'continuous',
    ),
    createVendorSensor(
      {
        type: 65547,
        stringType: 'com.google.sensor.single_touch',
        name: 'Single Tap (wake-up)',
        vendor: 'Google',
      },
      'oneShot',
    ),
  ],
};
