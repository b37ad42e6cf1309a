import { concat, defer, EMPTY, map, type Observable, toArray } from 'rxjs';
import { SU_PATHS } from '../../domain/audit/rootSigns';
import {
  type Capture,
  CAPTURE_FORMAT,
  CAPTURE_VERSION,
  type CapturedFacts,
  type CaptureOptions,
} from '../../domain/capture/capture';
import { findCoreCount } from '../../domain/hardware/cpu/cpuLayout';
import type { FactReader } from '../factReader';
import { cpuListsSchema } from '../schemas/hardware/cpu';
import { CPU_ALLOW_LIST, CPU_CORE_ALLOW_LIST } from './allowList/cpu';
import { HARDWARE_ALLOW_LIST } from './allowList/hardware';
import { RADIOS_ALLOW_LIST } from './allowList/radios';
import { createSecurityAllowList } from './allowList/security';
import { SYSTEM_ALLOW_LIST } from './allowList/system';
import { captureApps } from './captureApps';
import { captureMethods } from './captureMethods';

const CPU_SAMPLE_INTERVAL_MS = 500;

function captureDevice(
  reader: FactReader,
  includesApps: boolean,
): Promise<CapturedFacts> {
  const allowList = {
    ...SYSTEM_ALLOW_LIST,
    ...createSecurityAllowList(includesApps),
    ...RADIOS_ALLOW_LIST,
    ...HARDWARE_ALLOW_LIST,
    ...CPU_ALLOW_LIST,
  };
  return captureMethods(reader, allowList, { statSuPaths: [SU_PATHS] });
}

async function captureCpuCores(reader: FactReader): Promise<CapturedFacts> {
  const coreCount = findCoreCount(
    await reader.readFields({ method: 'readCpuLists', schema: cpuListsSchema }),
  );
  if (coreCount === null) return {};
  return captureMethods(reader, CPU_CORE_ALLOW_LIST, {
    readCpuCores: [coreCount],
    readCpuCaches: [coreCount],
    readCpuPolicy: [coreCount],
    readCpuSamplePair: [coreCount, CPU_SAMPLE_INTERVAL_MS],
  });
}

export function capturePhone(
  reader: FactReader,
  { appVersion, includesApps }: CaptureOptions,
): Observable<Capture> {
  // The parts run in sequence, so that the CPU samples do not measure the others.
  return concat(
    defer(() => captureDevice(reader, includesApps)),
    defer(() => captureCpuCores(reader)),
    includesApps ? captureApps(reader) : EMPTY,
  ).pipe(
    toArray(),
    map(parts => ({
      format: CAPTURE_FORMAT,
      version: CAPTURE_VERSION,
      appVersion,
      createdAt: new Date().toISOString(),
      includesApps,
      facts: Object.assign({}, ...parts),
    })),
  );
}
