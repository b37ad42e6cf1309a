import { z } from 'zod';
import { defineFact } from '../defineFact';

export const locationAccessSchema = z.object({
  hasFinePermission: z.boolean(),
  hasCoarsePermission: z.boolean(),
  /** The system-wide location switch. */
  isEnabled: defineFact(z.boolean()),
});

export type LocationAccess = z.infer<typeof locationAccessSchema>;
