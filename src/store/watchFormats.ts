import { z } from 'zod';
import { CHECK_STATUSES } from '../domain/audit/securityCheck';
import { FLAG_REASONS } from '../domain/watch/assessApp';
import { FINDING_IDS, FINDING_REASONS } from '../domain/watch/findings/finding';
import { INDICATOR_TYPES } from '../domain/watch/indicators/indicatorList';
import { GRANTS } from '../domain/watch/powers';

const countSchema = z.int().nonnegative();

export const findingSummarySchema = z.object({
  stalkerwareCount: countSchema,
  seriousAppCount: countSchema,
  hasUntrustedBoot: z.boolean().default(false),
  warnCount: countSchema,
  unreadCount: countSchema,
});

/** A `Finding` without its evidence. */
export const findingVerdictSchema = z.object({
  id: z.enum(FINDING_IDS),
  status: z.enum(CHECK_STATUSES),
  detail: z.enum(FINDING_REASONS),
  count: countSchema.optional(),
  items: z.array(z.string()).optional(),
});

export const flaggedAppSchema = z.object({
  packageName: z.string(),
  label: z.string(),
  installedAt: z.string().nullable(),
  severity: z.enum(['fail', 'warn']),
  reasons: z.array(z.enum(FLAG_REASONS)),
  grants: z.array(z.enum(GRANTS)),
  match: z
    .object({
      matchedBy: z.enum(['name', 'certificate', 'both']),
      type: z.enum(INDICATOR_TYPES),
      familyNames: z.array(z.string()),
    })
    .nullable(),
});
