import { z } from 'zod';
import type { Fact } from '../../domain/facts';

const missingFactSchema = z.object({
  missing: z.enum(['absent', 'denied', 'error']),
  detail: z.string().optional(),
});

/** Builds a raw fact's schema. Invalid input becomes an `error` fact. */
export function defineFact<Value>(
  valueSchema: z.ZodType<Value>,
): z.ZodType<Fact<Value>> {
  const factSchema = z.union([
    z.object({ value: valueSchema }),
    missingFactSchema,
  ]) as z.ZodType<Fact<Value>>;
  return factSchema.catch({ missing: 'error', detail: 'Invalid value' });
}
