import type { Fact } from '../../domain/facts';
import type { ByteUsage } from '../../domain/hardware/byteUsage';
import {
  createInternalUsage,
  createStorage,
  type Storage,
} from '../../domain/hardware/storage';
import type { FactReader } from '../factReader';
import { mountTableSchema } from '../schemas/audit/securityFacts';
import {
  fileSystemSpaceSchema,
  storageCapacitySchema,
  storageDetailsSchema,
} from '../schemas/hardware/storage';

export interface StorageProbe {
  /** Every volume. Too slow for each tick. */
  getStorage(): Promise<Storage>;
  /** Cheap enough for each tick. */
  getInternalStorageUsage(): Promise<ByteUsage | null>;
}

export function createStorageProbe(reader: FactReader): StorageProbe {
  // StorageStatsManager is slow, so a tick reuses its last answer, even a failure.
  let lastCapacity: Fact<number> | null = null;

  async function readCapacity(): Promise<Fact<number>> {
    lastCapacity = await reader.readFact({
      method: 'readStorageCapacity',
      schema: storageCapacitySchema,
    });
    return lastCapacity;
  }

  const readDataPartition = () =>
    reader.readFact({
      method: 'readDataPartition',
      schema: fileSystemSpaceSchema,
    });

  return {
    async getStorage() {
      const [dataPartition, reportedCapacity, details, mountTable] =
        await Promise.all([
          readDataPartition(),
          readCapacity(),
          reader.readFields({
            method: 'readStorageDetails',
            schema: storageDetailsSchema,
          }),
          reader.readFact({
            method: 'readMountTable',
            schema: mountTableSchema,
          }),
        ]);
      return createStorage({
        dataPartition,
        reportedCapacity,
        details,
        mountTable,
      });
    },

    async getInternalStorageUsage() {
      const [dataPartition, capacity] = await Promise.all([
        readDataPartition(),
        lastCapacity ?? readCapacity(),
      ]);
      return createInternalUsage(dataPartition, capacity);
    },
  };
}
