import { z } from 'zod';
import { defineFact } from '../defineFact';
import { nonNegativeFact, textFact } from './fields';

export const fileSystemSpaceSchema = z.object({
  totalB: z.number().positive(),
  availableB: z.number().nonnegative(),
});

/** `StorageStatsManager.getTotalBytes`. */
export const storageCapacitySchema = z.number().positive();

const volumeSchema = z.object({
  description: textFact,
  state: z.string(),
  isRemovable: z.boolean(),
  isEmulated: z.boolean(),
  space: defineFact(fileSystemSpaceSchema),
});

export const storageDetailsSchema = z.object({
  /** Includes the cached data that Android can clear. */
  reclaimableFreeB: nonNegativeFact,
  volumes: defineFact(z.array(volumeSchema)),
});

export type RawFileSystemSpace = z.infer<typeof fileSystemSpaceSchema>;
export type RawVolume = z.infer<typeof volumeSchema>;
export type RawStorageDetails = z.infer<typeof storageDetailsSchema>;
