import { z } from 'zod';
import { defineFact } from '../defineFact';

const countSchema = z.int().nonnegative();
const countFact = defineFact(countSchema);
const countFactsByName = z.record(z.string(), countFact).catch({});

export const permissionsSchema = z.object({
  grantedNames: z.array(z.string()),
  deniedNames: z.array(z.string()),
  /** The app op mode of each requested special access, by permission name. */
  appOpModes: countFactsByName,
});

export const installSourceSchema = z.object({
  installer: z.string().nullable(),
  initiator: z.string().nullable(),
  /** `InstallSourceInfo.packageSource`, from Android 13. */
  packageSource: z.int().nullable(),
});

const certificatesSchema = z.array(
  z.object({
    sha256: z.string().regex(/^[0-9a-f]{64}$/),
    sha1: z.string().regex(/^[0-9a-f]{40}$/),
  }),
);

export const signingSchema = z.object({
  signers: certificatesSchema.min(1),
  /** Oldest first, ending with the current signer. Empty if Android keeps none. */
  history: certificatesSchema,
});

export const packageDetailsSchema = z.object({
  permissions: defineFact(permissionsSchema),
  installSource: defineFact(installSourceSchema),
  signing: defineFact(signingSchema),
});

export const packageSizeSchema = z.object({
  apkBytes: countFact,
  storage: defineFact(
    z.object({
      appBytes: countSchema,
      dataBytes: countSchema,
      cacheBytes: countSchema,
    }),
  ),
});

// In each page, `packages` holds one fact for each requested package name.
export const labelPageSchema = z.object({
  packages: z.record(z.string(), defineFact(z.string())),
});

export const detailsPageSchema = z.compile(
  z.object({
    packages: z.record(z.string(), defineFact(packageDetailsSchema)),
    /** By permission name; `absent` for one that nothing on this phone defines. */
    protectionLevels: countFactsByName,
  }),
);

export const sizePageSchema = z.compile(
  z.object({
    packages: z.record(z.string(), defineFact(packageSizeSchema)),
  }),
);

export const componentCountsSchema = z.object({
  activities: countFact,
  services: countFact,
  receivers: countFact,
  providers: countFact,
});

export const iconUriSchema = z.string().startsWith('data:image/');

export type RawPermissions = z.infer<typeof permissionsSchema>;
export type RawInstallSource = z.infer<typeof installSourceSchema>;
export type RawSigning = z.infer<typeof signingSchema>;
export type RawPackageDetails = z.infer<typeof packageDetailsSchema>;
export type RawPackageSize = z.infer<typeof packageSizeSchema>;
type RawDetailsPage = z.infer<typeof detailsPageSchema>;
export type ProtectionLevels = RawDetailsPage['protectionLevels'];
export type ComponentCounts = z.infer<typeof componentCountsSchema>;
