import { z } from 'zod';
import { defineFact } from '../defineFact';
import { integerFact, positiveFact, textFact } from './fields';

export const cpuIdentitySchema = z.object({
  cpuinfo: textFact,
  socManufacturer: textFact,
  socModel: textFact,
  buildHardware: textFact,
  abis: defineFact(z.array(z.string().min(1)).min(1)),
});

export const cpuListsSchema = z.object({
  possibleCpus: textFact,
  onlineCpus: textFact,
  configuredCpuCount: integerFact,
});

const cacheSchema = z.object({
  level: textFact,
  type: textFact,
  size: textFact,
  sharedCpus: textFact,
});

export const cpuCoresSchema = z.array(
  z.object({
    relatedCpus: textFact,
    minFrequencyKhz: positiveFact,
    maxFrequencyKhz: positiveFact,
  }),
);

/** The cache descriptors of all cores. A shared cache appears once per core. */
export const cpuCachesSchema = z.array(cacheSchema);

export const cpuPolicySchema = z.object({
  governors: defineFact(z.array(textFact)),
  thermalStatus: integerFact,
});

export const cpuSampleSchema = z.object({
  /** `System.nanoTime()`, in microseconds. */
  timestampUs: z.number(),
  onlineCpus: textFact,
  /** A counter that the caller did not request is null. */
  cores: z.array(
    z.object({
      frequencyKhz: positiveFact,
      idleTimesUs: defineFact(z.array(z.number()).min(1)).nullable(),
      timeInState: textFact.nullable(),
    }),
  ),
});

export const cpuSamplePairSchema = z.tuple([cpuSampleSchema, cpuSampleSchema]);

export type RawCpuIdentity = z.infer<typeof cpuIdentitySchema>;
export type RawCpuLists = z.infer<typeof cpuListsSchema>;
export type RawCpuCore = z.infer<typeof cpuCoresSchema>[number];
export type RawCpuCache = z.infer<typeof cacheSchema>;
export type RawCpuPolicy = z.infer<typeof cpuPolicySchema>;
export type RawCpuSample = z.infer<typeof cpuSampleSchema>;
export type RawCoreSample = RawCpuSample['cores'][number];
