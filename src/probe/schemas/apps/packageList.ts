import { z } from 'zod';
import { defineFact } from '../defineFact';

// 9999-12-31: the last date whose ISO 8601 form has a four-digit year.
const MAX_TIME_MS = 253_402_214_400_000;

export const packageNameSchema = z.string().regex(/^[\w.-]{1,255}$/);
export const packageNamesSchema = z.array(packageNameSchema);

const optionalText = z.string().nullable().catch(null);
const optionalNumber = z.number().nullable().catch(null);
const optionalTime = z.number().max(MAX_TIME_MS).nullable().catch(null);
// -1 has every bit set, and would exempt the app from the checks as a system app.
const optionalFlags = z
  .int32()
  .refine(flags => flags !== -1)
  .nullable()
  .catch(null);

/** `PackageInfo` read with no flags. An invalid field becomes `null`. */
export const packageSchema = z.object({
  packageName: packageNameSchema,
  versionName: optionalText,
  versionCode: optionalNumber,
  firstInstallTime: optionalTime,
  lastUpdateTime: optionalTime,
  flags: optionalFlags,
  sourceDir: optionalText,
  enabled: z.boolean().nullable().catch(null),
  targetSdk: optionalNumber,
  minSdk: optionalNumber,
  uid: optionalNumber,
});

/**
 * An entry with no valid package name becomes `null`. Without a JIT, a compiled
 * schema parses a long list several times faster.
 */
export const packageListSchema = z.compile(
  z
    .array(packageSchema.nullable().catch(null))
    .refine(entries => entries.length === 0 || entries.some(Boolean)),
);

/** `packageInfo` is `absent` when Android finds no such package. */
export const packageLookupSchema = z.object({
  packageInfo: defineFact(packageSchema),
});

const packageNamesFact = defineFact(packageNamesSchema);

export const packageRolesSchema = z.object({
  launcherPackages: packageNamesFact,
  /** Includes disabled launcher activities. */
  declaredLauncherPackages: packageNamesFact,
  keyboardPackages: packageNamesFact,
  wallpaperPackages: packageNamesFact,
  widgetPackages: packageNamesFact,
});

export const packageVisibilitySchema = z.object({
  ownPackageName: defineFact(packageNameSchema),
  /** `absent` where the build does not define `GET_INSTALLED_APPS`. */
  isVendorPermissionGranted: defineFact(z.boolean()),
});

export const usageAccessSchema = z.object({
  mode: z.int(),
  isPermissionGranted: z.boolean(),
});

export type RawPackage = z.infer<typeof packageSchema>;
export type RawPackageRoles = z.infer<typeof packageRolesSchema>;
export type RawVisibility = z.infer<typeof packageVisibilitySchema>;
export type RawUsageAccess = z.infer<typeof usageAccessSchema>;
