import { z } from 'zod';
import { defineFact } from '../defineFact';

/** 0 when the system call succeeded. */
const errnoSchema = z.int().nonnegative();
const settingFact = defineFact(z.string());

/** A `DevicePolicyManager.ENCRYPTION_STATUS_*` constant. */
export const encryptionStatusSchema = z.int();

/** The text of `/proc/self/mounts`. */
export const mountTableSchema = z.string();

// errno is a value here, so that a refused native call is not mistaken for EACCES.
export const selinuxEnforceFileSchema = z.object({
  errno: errnoSchema,
  text: z.string().nullable(),
});

export const pathStatusesSchema = z.array(
  z.object({ path: z.string(), errno: errnoSchema }),
);

/** `Settings.Global` values. A key that was never written is absent. */
export const debugSettingsSchema = z.object({
  adbEnabled: settingFact,
  adbWifiEnabled: settingFact,
  developmentSettingsEnabled: settingFact,
});

export type SelinuxEnforceFile = z.infer<typeof selinuxEnforceFileSchema>;
export type PathStatus = z.infer<typeof pathStatusesSchema>[number];
export type DebugSettings = z.infer<typeof debugSettingsSchema>;
