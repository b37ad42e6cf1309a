import { z } from 'zod';
import { booleanFact, nonNegativeFact, positiveFact, textFact } from './fields';

export const memoryInfoSchema = z.object({
  totalB: positiveFact,
  availableB: nonNegativeFact,
  advertisedB: positiveFact,
  lowMemoryThresholdB: positiveFact,
  isLowMemory: booleanFact,
});

export const memoryDetailsSchema = z.object({
  meminfo: textFact,
  heapLimitMib: positiveFact,
  largeHeapLimitMib: positiveFact,
  pageSizeB: positiveFact,
});

export type RawMemoryInfo = z.infer<typeof memoryInfoSchema>;
export type RawMemoryDetails = z.infer<typeof memoryDetailsSchema>;
