import { z } from 'zod';
import { defineFact } from '../defineFact';

export const installSupportSchema = z.object({
  supportedAbis: defineFact(z.array(z.string()).min(1)),
  canRequestInstalls: defineFact(z.boolean()),
});

export const archiveParseSchema = z.object({
  isParsedWithoutCertificates: z.boolean(),
  isParsedWithCertificates: z.boolean(),
  /** The SHA-256 of each signer that Android reports, in lower-case hex. */
  signerSha256: z.array(z.string()).nullable(),
});

export const activitySchema = z.object({
  className: z.string(),
  label: defineFact(z.string()),
  isExported: z.boolean(),
  permission: z.string().nullable(),
  /** Whether Sonda holds `permission`; `null` if there is none. */
  isPermissionHeld: z.boolean().nullable(),
});

export type InstallSupport = z.infer<typeof installSupportSchema>;
export type ArchiveParse = z.infer<typeof archiveParseSchema>;
export type RawActivity = z.infer<typeof activitySchema>;
