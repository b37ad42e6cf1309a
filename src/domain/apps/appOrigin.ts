import { isKnown } from '../facts';
import type { InstalledApp } from './installedApp';
import { isSideloaded } from './installSource';
import { isPublicTestKey, listSignerSha1s } from './signers';

/**
 * `maker`: signed with the platform key, like the removable preinstalls and
 * watch plug-ins that manufacturers install as user apps.
 */
export type AppOrigin =
  'maker' | 'store' | 'transfer' | 'file' | 'other' | 'unread';

export function classifyOrigin(
  app: InstalledApp,
  platformSha1s: readonly string[],
): AppOrigin {
  if (!isKnown(app.installSource)) return 'unread';
  const { kind } = app.installSource.value;
  // Platform keys have leaked, so the signer does not excuse these two sources.
  if (isSideloaded(app.installSource.value)) return 'file';
  if (kind === 'otherApp') return 'other';
  const hasPlatformKey = listSignerSha1s(app).some(
    sha1 => platformSha1s.includes(sha1) && !isPublicTestKey(sha1),
  );
  if (hasPlatformKey) return 'maker';
  return kind === 'store' || kind === 'transfer' ? kind : 'other';
}
