import type { ManifestDocument } from './ManifestDocument';

const FIRST_API_LEVEL_WITHOUT_CLEARTEXT = 28;

/** A flag is `null` if it refers to a resource that could not be resolved. */
export interface ApplicationFlags {
  isDebuggable: boolean | null;
  isTestOnly: boolean | null;
  usesCleartextTraffic: boolean | null;
  /** A network security configuration overrides `usesCleartextTraffic`. */
  hasNetworkSecurityConfig: boolean;
  requiresSplits: boolean | null;
}

export async function readApplicationFlags(
  manifest: ManifestDocument,
  targetApiLevel: number,
): Promise<ApplicationFlags> {
  const { root, application } = manifest;
  return {
    isDebuggable: await manifest.readBoolean(application, 'debuggable', false),
    isTestOnly: await manifest.readBoolean(application, 'testOnly', false),
    usesCleartextTraffic: await manifest.readBoolean(
      application,
      'usesCleartextTraffic',
      targetApiLevel < FIRST_API_LEVEL_WITHOUT_CLEARTEXT,
    ),
    hasNetworkSecurityConfig: manifest.hasAttribute(
      application,
      'networkSecurityConfig',
    ),
    requiresSplits:
      Boolean(manifest.getLiteralText(root, 'requiredSplitTypes')) ||
      (await manifest.readBoolean(root, 'isSplitRequired', false)),
  };
}
