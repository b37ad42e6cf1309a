import type { DebuggingState } from '../../domain/audit/debuggingState';
import type { SelinuxMode } from '../../domain/audit/selinuxMode';
import { type Fact, getValueOrNull, isKnown } from '../../domain/facts';
import {
  createOs,
  createOsSummary,
  createUptime,
  type Os,
  type OsSummary,
  type Uptime,
} from '../../domain/hardware/os';
import { readDebuggingState, readSelinuxMode } from '../audit/securityFacts';
import type { FactReader } from '../factReader';
import {
  osBuildSchema,
  uptimeSchema,
  widevineLevelSchema,
} from '../schemas/hardware/os';
import { readDeviceBasics, readSystemProperties } from '../system/systemFacts';

/** One slow DRM service must not delay the rest of the OS facts for long. */
const WIDEVINE_TIMEOUT_MS = 1000;

export interface OsProbe {
  getOs(): Promise<Os>;
  getOsSummary(): Promise<OsSummary>;
  getUptime(): Promise<Uptime>;
  getSelinuxMode(): Promise<SelinuxMode | null>;
  getDebuggingState(): Promise<DebuggingState>;
}

export function createOsProbe(reader: FactReader): OsProbe {
  let knownWidevineLevel: Fact<string> | null = null;

  async function readWidevineLevel(): Promise<Fact<string>> {
    const level = await reader.readFact({
      method: 'readWidevineLevel',
      schema: widevineLevelSchema,
      timeoutMs: WIDEVINE_TIMEOUT_MS,
    });
    if (isKnown(level)) knownWidevineLevel = level;
    return level;
  }

  const getUptime = () =>
    reader
      .readFields({ method: 'readUptime', schema: uptimeSchema })
      .then(createUptime);

  return {
    getUptime,
    getSelinuxMode: () => readSelinuxMode(reader),
    getDebuggingState: () => readDebuggingState(reader),

    async getOs() {
      const [basics, build, properties, widevineLevel] = await Promise.all([
        readDeviceBasics(reader),
        reader.readFields({ method: 'readOsBuild', schema: osBuildSchema }),
        readSystemProperties(reader).then(getValueOrNull),
        knownWidevineLevel ?? readWidevineLevel(),
      ]);
      return createOs({ basics, build, properties, widevineLevel });
    },

    async getOsSummary() {
      const [basics, properties, uptime] = await Promise.all([
        readDeviceBasics(reader),
        readSystemProperties(reader).then(getValueOrNull),
        getUptime(),
      ]);
      return createOsSummary(basics, properties, uptime);
    },
  };
}
