import { APPLICATION_FLAGS } from '../../../src/domain/apps/applicationFlags';
import type {
  RawInstallSource,
  RawSigning,
} from '../../../src/probe/schemas/apps/packageDetails';
import type { RawPackage } from '../../../src/probe/schemas/apps/packageList';
import type { IconGlyph } from './iconGlyphs';

const DAY_MS = 86_400_000;
const SETUP_TIME_MS = Date.UTC(2024, 2, 9, 10, 24);
const UPDATE_PERIOD_START_MS = Date.UTC(2026, 3, 2, 3, 41);

/** What Android's package manager holds about one app. */
export interface SimulatedApp extends RawPackage {
  label: string | null;
  glyph: IconGlyph | null;
  launcherActivity: 'enabled' | 'disabled' | null;
  roles: ('keyboard' | 'wallpaper' | 'widget')[];
  grantedPermissions: string[];
  deniedPermissions: string[];
  /** By permission name. An app op that is not listed is in its default mode. */
  appOpModes: Record<string, number>;
  installSource: RawInstallSource;
  signing: RawSigning;
  apkBytes: number | null;
}

type AppOverrides = Partial<SimulatedApp> & { packageName: string };

export function createInstallSource(
  installer: string | null,
  packageSource: number = 0,
): RawInstallSource {
  return { installer, initiator: installer, packageSource };
}

const PLAY_INSTALL = createInstallSource('com.android.vending', 2);
export const FILE_INSTALL = createInstallSource(
  'com.google.android.packageinstaller',
  4,
);

/** Maps `seed` to a stable integer from 0 to `limit - 1` (FNV-1a). */
export function deriveInteger(seed: string, limit: number): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < seed.length; index += 1) {
    hash = Math.imul(hash ^ seed.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0) % limit;
}

function deriveDigest(seed: string, wordCount: number): string {
  return Array.from({ length: wordCount }, (_, wordIndex) =>
    deriveInteger(`${wordIndex}/${wordCount}/${seed}`, 2 ** 32)
      .toString(16)
      .padStart(8, '0'),
  ).join('');
}

/** `keyNames` are the signing keys in rotation order, the current one last. */
export function createSigning(...keyNames: string[]): RawSigning {
  const history = keyNames.map(keyName => ({
    sha256: deriveDigest(keyName, 8),
    sha1: deriveDigest(keyName, 5),
  }));
  return { signers: history.slice(-1), history };
}

/** Expands space-separated short names, such as `CAMERA READ_SMS`. */
export function expandPermissions(shortNames: string): string[] {
  return shortNames
    .split(' ')
    .filter(Boolean)
    .map(name => (name.includes('.') ? name : `android.permission.${name}`));
}

/** Builds a user app from Google Play, with a launcher icon and no permissions. */
export function createSimulatedApp(overrides: AppOverrides): SimulatedApp {
  const { packageName } = overrides;
  const seed = deriveInteger(packageName, 2 ** 31);
  return {
    label: packageName,
    glyph: 'grid',
    versionName: `${1 + (seed % 11)}.${seed % 23}.${seed % 7}`,
    versionCode: 100 + (seed % 90_000),
    firstInstallTime: SETUP_TIME_MS + (seed % 700) * DAY_MS + (seed % DAY_MS),
    lastUpdateTime:
      UPDATE_PERIOD_START_MS + (seed % 170) * DAY_MS + (seed % DAY_MS),
    flags: APPLICATION_FLAGS.allowBackup,
    sourceDir: `/data/app/~~${seed.toString(36)}==/${packageName}-1/base.apk`,
    enabled: true,
    targetSdk: 34 + (seed % 3),
    minSdk: 23 + (seed % 7),
    uid: 10_000 + (seed % 9000),
    launcherActivity: 'enabled',
    roles: [],
    grantedPermissions: [],
    deniedPermissions: [],
    appOpModes: {},
    installSource: PLAY_INSTALL,
    signing: createSigning(packageName),
    apkBytes: 2_400_000 + (seed % 3701) ** 2 * 11,
    ...overrides,
  };
}
