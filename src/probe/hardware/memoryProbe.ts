import type { ByteUsage } from '../../domain/hardware/byteUsage';
import {
  createMemory,
  createMemoryUsage,
  type Memory,
} from '../../domain/hardware/memory';
import type { FactReader } from '../factReader';
import {
  memoryDetailsSchema,
  memoryInfoSchema,
} from '../schemas/hardware/memory';

export interface MemoryProbe {
  getMemory(): Promise<Memory>;
  /** Cheap enough for each tick. */
  getMemoryUsage(): Promise<ByteUsage | null>;
}

export function createMemoryProbe(reader: FactReader): MemoryProbe {
  const readMemoryInfo = () =>
    reader.readFields({ method: 'readMemoryInfo', schema: memoryInfoSchema });

  return {
    async getMemory() {
      const [info, details] = await Promise.all([
        readMemoryInfo(),
        reader.readFields({
          method: 'readMemoryDetails',
          schema: memoryDetailsSchema,
        }),
      ]);
      return createMemory(info, details);
    },

    getMemoryUsage: () => readMemoryInfo().then(createMemoryUsage),
  };
}
