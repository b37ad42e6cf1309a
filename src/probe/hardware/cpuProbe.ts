import { getValueOrNull } from '../../domain/facts';
import { type Cpu, createCpu } from '../../domain/hardware/cpu/cpu';
import {
  type CpuActivity,
  createCpuPolicy,
} from '../../domain/hardware/cpu/cpuActivity';
import type { CpuUsage } from '../../domain/hardware/cpu/cpuUsage';
import type { FactReader } from '../factReader';
import {
  cpuCachesSchema,
  cpuIdentitySchema,
  cpuPolicySchema,
} from '../schemas/hardware/cpu';
import { readSystemProperties } from '../system/systemFacts';
import { CpuSampler } from './cpuSampler';

export interface CpuProbe {
  /** The static description. Too slow for each tick. */
  getCpu(): Promise<Cpu>;
  /** The use since the previous sample. Cheap enough for each tick. */
  getCpuUsage(): Promise<CpuUsage | null>;
  /** The use, each core's frequency, the governors and the thermal status. */
  getCpuActivity(): Promise<CpuActivity>;
}

export function createCpuProbe(reader: FactReader): CpuProbe {
  const sampler = new CpuSampler(reader);

  async function readTopology() {
    const layout = await sampler.readLayout();
    const caches = await reader.readFact({
      method: 'readCpuCaches',
      args: [layout.length],
      schema: cpuCachesSchema,
    });
    return { layout, rawCaches: getValueOrNull(caches) ?? [] };
  }

  return {
    async getCpu() {
      const [identity, topology, properties] = await Promise.all([
        reader.readFields({
          method: 'readCpuIdentity',
          schema: cpuIdentitySchema,
        }),
        readTopology(),
        readSystemProperties(reader).then(getValueOrNull),
      ]);
      return createCpu({ identity, properties, ...topology });
    },

    async getCpuUsage() {
      const { usage } = await sampler.readLoad();
      return usage;
    },

    async getCpuActivity() {
      const load = await sampler.readLoad();
      const policy = await reader.readFields({
        method: 'readCpuPolicy',
        args: [load.cores.length],
        schema: cpuPolicySchema,
      });
      return { ...load, ...createCpuPolicy(policy) };
    },
  };
}
