import {
  createSigning,
  type SimulatedApp,
} from '../../../dev/phones/apps/simulatedApp';
import { APPLICATION_FLAGS } from '../../../src/domain/apps/applicationFlags';
import {
  classifyInstallSource,
  findClaimedStore,
} from '../../../src/domain/apps/installSource';
import { readTestApp } from './appFixtures';

const { system, updatedSystem } = APPLICATION_FLAGS;
const PLAY = 'com.android.vending';
const SMART_SWITCH = 'com.sec.android.easyMover';
const FILE_INSTALLER = 'com.google.android.packageinstaller';

test.each<[string, Partial<SimulatedApp>, boolean | null]>([
  ['a user app with an icon', {}, false],
  ['a user app with no icon', { launcherActivity: null }, true],
  ['a user app with a disabled icon', { launcherActivity: 'disabled' }, true],
  ['an updated system app', { flags: system | updatedSystem }, false],
  ['a system app under /data/app', { flags: system }, true],
  [
    'a system service',
    { flags: system, launcherActivity: null, sourceDir: '/system/app/A.apk' },
    false,
  ],
  ['a system app with no path', { flags: system, sourceDir: null }, null],
  ['an app with no flags', { flags: null }, null],
])('isHidden of %s', async (_description, overrides, expected) => {
  expect((await readTestApp(overrides)).app.isHidden).toBe(expected);
});

test('key rotation separates the current signer from past signers', async () => {
  const signing = createSigning('old', 'new');
  const { app } = await readTestApp({ signing });
  expect(app.signing).toEqual({
    value: { signers: [signing.history[1]], pastSigners: [signing.history[0]] },
  });
});

test('the system image date is not an install time', async () => {
  const { app } = await readTestApp({ firstInstallTime: Date.UTC(2009, 0, 1) });
  expect(app.installedAt).toBeNull();
});

test.each([
  [PLAY, PLAY, 2, false, 'store'],
  [PLAY, null, null, false, 'store'],
  [PLAY, 'com.android.shell', 1, false, 'adb'],
  [PLAY, SMART_SWITCH, 0, false, 'transfer'],
  [PLAY, FILE_INSTALLER, null, false, 'file'],
  ['com.example.files', 'com.example.files', 3, false, 'file'],
  ['com.example.updater', 'com.example.updater', 2, false, 'otherApp'],
  [null, null, 0, true, 'system'],
  [null, null, 0, false, 'unrecorded'],
])(
  'installer %s, initiator %s, source %s, system %s is %s',
  (installer, initiator, packageSource, isSystem, expectedKind) => {
    expect(
      classifyInstallSource({ installer, initiator, packageSource }, isSystem)
        .kind,
    ).toBe(expectedKind);
  },
);

test('a sideloaded app that names a store as its installer is reported', () => {
  const installSource = classifyInstallSource(
    { installer: PLAY, initiator: FILE_INSTALLER, packageSource: null },
    false,
  );
  expect(findClaimedStore(installSource)).toBe('Google Play');
});

test('a restored app that keeps its store as installer is not reported', () => {
  const installSource = classifyInstallSource(
    { installer: PLAY, initiator: SMART_SWITCH, packageSource: 0 },
    false,
  );
  expect(findClaimedStore(installSource)).toBeNull();
});
