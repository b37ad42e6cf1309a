import { z } from 'zod';
import { defineFact } from './defineFact';

const textFact = defineFact(z.string().min(1));

export const deviceBasicsSchema = z.object({
  manufacturer: textFact,
  brand: textFact,
  model: textFact,
  release: textFact,
  sdk: defineFact(z.int().positive()),
  securityPatch: textFact,
  buildId: textFact,
  buildTags: textFact,
  fingerprint: textFact,
  /** From 0 to 1. */
  batteryLevel: defineFact(z.number().min(0).max(1)),
});

export type DeviceBasics = z.infer<typeof deviceBasicsSchema>;
