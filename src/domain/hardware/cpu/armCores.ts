import type { CorePart } from './cpuinfo';

/** `architecture` is 8.2 for ARMv8.2-A. */
type CoreDesign = readonly [name: string, architecture: number];

interface Implementer {
  vendor: string;
  designsByPartNumber: Partial<Record<number, CoreDesign>>;
}

const IMPLEMENTERS: Partial<Record<number, Implementer>> = {
  0x41: {
    vendor: 'Arm',
    designsByPartNumber: {
      0xc05: ['Cortex-A5', 7],
      0xc07: ['Cortex-A7', 7],
      0xc08: ['Cortex-A8', 7],
      0xc09: ['Cortex-A9', 7],
      0xc0d: ['Cortex-A12', 7],
      0xc0e: ['Cortex-A17', 7],
      0xc0f: ['Cortex-A15', 7],
      0xd03: ['Cortex-A53', 8],
      0xd04: ['Cortex-A35', 8],
      0xd05: ['Cortex-A55', 8.2],
      0xd07: ['Cortex-A57', 8],
      0xd08: ['Cortex-A72', 8],
      0xd09: ['Cortex-A73', 8],
      0xd0a: ['Cortex-A75', 8.2],
      0xd0b: ['Cortex-A76', 8.2],
      0xd0d: ['Cortex-A77', 8.2],
      0xd41: ['Cortex-A78', 8.2],
      0xd44: ['Cortex-X1', 8.2],
      0xd46: ['Cortex-A510', 9],
      0xd47: ['Cortex-A710', 9],
      0xd48: ['Cortex-X2', 9],
      0xd4d: ['Cortex-A715', 9],
      0xd4e: ['Cortex-X3', 9],
      0xd80: ['Cortex-A520', 9.2],
      0xd81: ['Cortex-A720', 9.2],
      0xd82: ['Cortex-X4', 9.2],
      0xd85: ['Cortex-X925', 9.2],
      0xd87: ['Cortex-A725', 9.2],
      0xd8a: ['C1-Nano', 9.3],
      0xd8b: ['C1-Pro', 9.3],
      0xd8c: ['C1-Ultra', 9.3],
      0xd90: ['C1-Premium', 9.3],
    },
  },
  0x48: {
    vendor: 'HiSilicon',
    designsByPartNumber: {
      0xd02: ['TaiShan V120 Big', 8.5],
      0xd40: ['Cortex-A76', 8.2],
      0xd41: ['Cortex-A77', 8.2],
      0xd42: ['TaiShan V120 Middle', 8.5],
    },
  },
  0x4e: {
    vendor: 'Nvidia',
    designsByPartNumber: {
      0x000: ['Denver', 8],
    },
  },
  0x51: {
    vendor: 'Qualcomm',
    designsByPartNumber: {
      0x001: ['Oryon', 8.6],
      0x002: ['Oryon V3', 9.2],
      0x00f: ['Scorpion', 7],
      0x02d: ['Scorpion', 7],
      0x04d: ['Krait', 7],
      0x06f: ['Krait', 7],
      0x201: ['Kryo Silver', 8],
      0x205: ['Kryo Gold', 8],
      0x211: ['Kryo Silver', 8],
      0x800: ['Kryo 2xx Gold', 8],
      0x801: ['Kryo 2xx Silver', 8],
      0x802: ['Kryo 3xx Gold', 8.2],
      0x803: ['Kryo 3xx Silver', 8.2],
      0x804: ['Kryo 4xx Gold', 8.2],
      0x805: ['Kryo 4xx Silver', 8.2],
    },
  },
  0x53: {
    vendor: 'Samsung',
    designsByPartNumber: {
      0x001: ['Exynos M1/M2', 8],
      0x002: ['Exynos M3', 8],
      0x003: ['Exynos M4', 8.2],
      0x004: ['Exynos M5', 8.2],
    },
  },
};

function findCoreDesign(part: CorePart): CoreDesign | undefined {
  return IMPLEMENTERS[part.implementer]?.designsByPartNumber[part.partNumber];
}

function formatHex(value: number, digitCount: number): string {
  return `0x${value.toString(16).padStart(digitCount, '0')}`;
}

/** An unlisted part is named by its numbers, for example "HiSilicon 0xd03". */
export function getCoreName(part: CorePart): string {
  const [name] = findCoreDesign(part) ?? [];
  if (name !== undefined) return name;
  const vendor =
    IMPLEMENTERS[part.implementer]?.vendor ?? formatHex(part.implementer, 2);
  return `${vendor} ${formatHex(part.partNumber, 3)}`;
}

export function getCoreArchitecture(part: CorePart): number | null {
  const [, architecture = null] = findCoreDesign(part) ?? [];
  return architecture;
}
