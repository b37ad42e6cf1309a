import { isKnown } from '../facts';
import type { InstalledApp } from './installedApp';

export const PLATFORM_PACKAGE = 'android';

// AOSP publishes these private keys, so anyone can sign with them.
const PUBLIC_TEST_KEY_SHA1S = new Set([
  '61ed377e85d386a8dfee6b864bd85b0bfaa5af81', // testkey
  '27196e386b875e76adf700e7ea84e4c6eee33dfa', // platform
  '5b368cff2da2686996bc95eac190eaa4f5630fe5', // shared
  'b79df4a82e90b57ea76525ab7037ab238a42f5d3', // media
]);

export function isPublicTestKey(sha1: string): boolean {
  return PUBLIC_TEST_KEY_SHA1S.has(sha1);
}

/** Includes past signers, since key rotation must not hide a listed one. */
export function listSignerSha1s({ signing }: InstalledApp): string[] {
  if (!isKnown(signing)) return [];
  const { signers, pastSigners } = signing.value;
  return signers.concat(pastSigners).map(signer => signer.sha1);
}

/** Lists the signers of Android itself. Empty if `apps` lacks `PLATFORM_PACKAGE`. */
export function listPlatformSha1s(apps: readonly InstalledApp[]): string[] {
  const platformApp = apps.find(app => app.packageName === PLATFORM_PACKAGE);
  return platformApp === undefined ? [] : listSignerSha1s(platformApp);
}
