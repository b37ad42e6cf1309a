import dayjs from 'dayjs';
import { z } from 'zod';
import type { ReportSummary } from '../domain/audit/auditReport';
import {
  type AuditDetails,
  type AuditSummary,
  MAX_SCORE,
} from '../domain/audit/auditSummary';
import { CHECK_REASONS } from '../domain/audit/checkReasons';
import {
  APP_NOTES,
  CHECK_IDS,
  CHECK_STATUSES,
} from '../domain/audit/securityCheck';
import { EMPTY_FINDING_SUMMARY } from '../domain/watch/findings/findingSummary';
import type { RecordFormat } from './records';
import {
  findingSummarySchema,
  findingVerdictSchema,
  flaggedAppSchema,
} from './watchFormats';

const summarySchema = z.object({
  createdAt: z.iso.datetime(),
  score: z.int().min(0).max(MAX_SCORE),
  statusCounts: z.record(z.enum(CHECK_STATUSES), z.int().nonnegative()),
  findingSummary: findingSummarySchema.default(EMPTY_FINDING_SUMMARY),
  deviceModel: z.string().nullable(),
  osSdk: z.int().nullable(),
});

const evidenceSchema = z.object({
  source: z.string(),
  fact: z.union([
    z.object({ value: z.string() }),
    z.object({
      missing: z.enum(['absent', 'denied', 'error', 'timeout']),
      detail: z.string().optional(),
    }),
  ]),
});

const reportedAppSchema = z.object({
  packageName: z.string(),
  label: z.string().nullable(),
  note: z.enum(APP_NOTES).nullable(),
  isSideloaded: z.boolean().nullable(),
});

const checkSchema = z.object({
  id: z.enum(CHECK_IDS),
  status: z.enum(CHECK_STATUSES),
  detail: z.enum(CHECK_REASONS),
  items: z.array(z.string()),
  apps: z.array(reportedAppSchema),
  evidence: z.array(evidenceSchema),
});

// The item of `securityPatch` is formatted as a date.
const findingSchema = findingVerdictSchema
  .extend({ evidence: z.array(evidenceSchema) })
  .refine(
    ({ id, items = [] }) =>
      id !== 'securityPatch' || items.every(item => dayjs(item).isValid()),
  );

export const AUDIT_SUMMARY_FORMAT: RecordFormat<AuditSummary> = {
  version: 1,
  schema: summarySchema,
};

/** The id is part of the storage key, not of the record. */
export const REPORT_SUMMARY_FORMAT: RecordFormat<Omit<ReportSummary, 'id'>> = {
  version: 1,
  schema: summarySchema.extend({ name: z.string().min(1) }),
};

export const AUDIT_DETAILS_FORMAT: RecordFormat<AuditDetails> = {
  version: 1,
  schema: z.object({
    checks: z.array(checkSchema).length(CHECK_IDS.length),
    findings: z.array(findingSchema).default([]),
    flaggedApps: z.array(flaggedAppSchema).default([]),
  }),
};
