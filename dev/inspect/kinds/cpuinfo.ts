import { readFile } from 'node:fs/promises';
import { getCoreName } from '../../../src/domain/hardware/cpu/armCores';
import { findArmVersion } from '../../../src/domain/hardware/cpu/armVersion';
import {
  type Cpuinfo,
  parseCpuinfo,
} from '../../../src/domain/hardware/cpu/cpuinfo';
import { decodeTextFile } from '../../../src/domain/text/decodeTextFile';

interface CpuinfoReport {
  processors: number;
  hardware: string | null;
  /** Omitted unless every processor lists its own part. */
  cores?: Record<string, number>;
  armVersion: string | null;
}

function countCores({ processors }: Cpuinfo): CpuinfoReport['cores'] {
  const countsByName: Record<string, number> = {};
  for (const { part } of processors) {
    if (part === null) return undefined;
    const name = getCoreName(part);
    countsByName[name] = (countsByName[name] ?? 0) + 1;
  }
  return processors.length > 0 ? countsByName : undefined;
}

function formatArmVersion(cpuinfo: Cpuinfo): string | null {
  const version = findArmVersion(cpuinfo);
  if (version === null) return null;
  return version.isLowerBound ? `${version.name} or later` : version.name;
}

export async function inspectFile(filePath: string): Promise<CpuinfoReport> {
  const cpuinfo = parseCpuinfo(decodeTextFile(await readFile(filePath)));
  if (cpuinfo === null) {
    throw new Error('The file has no "processor" or "CPU part" line');
  }
  return {
    processors: cpuinfo.processors.length,
    hardware: cpuinfo.hardware,
    cores: countCores(cpuinfo),
    armVersion: formatArmVersion(cpuinfo),
  };
}
