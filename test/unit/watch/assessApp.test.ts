import { updateApp } from '../../../dev/phones/apps/appsState';
import {
  createInstallSource,
  createSigning,
  FILE_INSTALL,
} from '../../../dev/phones/apps/simulatedApp';
import { imitatesSystem } from '../../../src/domain/watch/imitatesSystem';
import {
  createPhoneWithApp,
  createSigningWithSha1,
  surveyTestApp,
  TEST_PACKAGE,
  type TestApp,
} from './surveySupport';

const FROM_FILE = { installSource: FILE_INSTALL };
const TRANSFERRED = {
  installSource: createInstallSource('com.sec.android.easyMover'),
};
const FROM_UNKNOWN_APP = {
  installSource: createInstallSource('com.example.dropper'),
};
const NO_INSTALLER = { installSource: createInstallSource(null) };
const PLATFORM_SIGNED = { signing: createSigning('platform') };
const AOSP_PLATFORM_KEY_SHA1 = '27196e386b875e76adf700e7ea84e4c6eee33dfa';
const SPOOFED_STORE = {
  installSource: {
    installer: 'com.android.vending',
    initiator: 'com.android.shell',
    packageSource: 0,
  },
};
const SMS_AND_LOCATION = 'READ_SMS ACCESS_BACKGROUND_LOCATION';
const WATCH_PLUGIN: TestApp = {
  launcherActivity: null,
  services: ['notificationListener'],
  permissions: SMS_AND_LOCATION,
};

async function readFlag(app: TestApp) {
  return (await surveyTestApp(createPhoneWithApp(app))).flag;
}

test.each<[string, TestApp]>([
  [
    'a password manager from a store',
    {
      services: ['accessibility', 'keyboard'],
      permissions: 'CAMERA MANAGE_EXTERNAL_STORAGE',
    },
  ],
  [
    'a screen reader from a store with no icon and a system-like name',
    {
      label: 'Android Accessibility',
      launcherActivity: null,
      services: ['accessibility', 'keyboard', 'notificationListener'],
      permissions: 'RECORD_AUDIO',
    },
  ],
  [
    'a watch companion from a store',
    {
      services: ['notificationListener'],
      permissions: `${SMS_AND_LOCATION} CAMERA`,
    },
  ],
  [
    'a password manager moved by a transfer tool',
    { ...TRANSFERRED, services: ['accessibility'] },
  ],
  [
    'a sideloaded camera app',
    { ...FROM_FILE, label: 'Camera', permissions: 'CAMERA RECORD_AUDIO' },
  ],
  [
    'a sideloaded inspector like Sonda',
    {
      ...FROM_FILE,
      permissions: 'PACKAGE_USAGE_STATS REQUEST_INSTALL_PACKAGES',
    },
  ],
  [
    'a sideloaded plug-in without icon or powers',
    { ...FROM_FILE, launcherActivity: null },
  ],
  [
    'a disabled sideloaded app',
    { ...FROM_FILE, enabled: false, permissions: SMS_AND_LOCATION },
  ],
  [
    'a messenger moved by a transfer tool',
    { ...TRANSFERRED, permissions: `${SMS_AND_LOCATION} CAMERA RECORD_AUDIO` },
  ],
  [
    'a removable preinstall with a system name and no monitoring power',
    { ...NO_INSTALLER, label: 'Android Updater', permissions: 'RECORD_AUDIO' },
  ],
  [
    'a platform-signed watch plug-in from a store',
    { ...WATCH_PLUGIN, ...PLATFORM_SIGNED },
  ],
  [
    'a platform-signed watch plug-in with no installer',
    { ...WATCH_PLUGIN, ...PLATFORM_SIGNED, ...NO_INSTALLER },
  ],
])('does not flag %s', async (_description, app) => {
  expect(await readFlag(app)).toBeNull();
});

test.each<[string, TestApp, string[]]>([
  [
    'a sideloaded accessibility tool',
    { ...FROM_FILE, services: ['accessibility'] },
    ['fromFile'],
  ],
  [
    'a sideloaded keyboard without an icon',
    { ...FROM_FILE, services: ['keyboard'], launcherActivity: null },
    ['fromFile'],
  ],
  [
    'a hidden sideloaded recorder',
    { ...FROM_FILE, launcherActivity: null, permissions: 'RECORD_AUDIO' },
    ['fromFile', 'noIcon'],
  ],
  [
    'a store app that reads screen, messages and location',
    { services: ['accessibility'], permissions: SMS_AND_LOCATION },
    ['severalPowers'],
  ],
  [
    'a powerful app from an unknown installer',
    { ...FROM_UNKNOWN_APP, permissions: `${SMS_AND_LOCATION} CAMERA` },
    ['unknownSource', 'severalPowers'],
  ],
  [
    'an accessibility service from an unknown installer',
    { ...FROM_UNKNOWN_APP, services: ['accessibility'] },
    ['unknownSource'],
  ],
  [
    'a third-party watch plug-in moved by a transfer tool',
    { ...WATCH_PLUGIN, ...TRANSFERRED },
    ['unknownSource', 'noIcon', 'severalPowers'],
  ],
  [
    'a platform-signed app that reads screen, messages and location',
    {
      ...PLATFORM_SIGNED,
      services: ['accessibility'],
      permissions: SMS_AND_LOCATION,
    },
    ['severalPowers'],
  ],
])('warns about %s', async (_description, app, reasons) => {
  expect(await readFlag(app)).toMatchObject({ severity: 'warn', reasons });
});

test.each<[string, TestApp, string[]]>([
  [
    'a sideloaded tracker that switched its icon off',
    {
      ...FROM_FILE,
      launcherActivity: 'disabled',
      permissions: 'ACCESS_BACKGROUND_LOCATION',
    },
    ['fromFile', 'noIcon'],
  ],
  [
    'a sideloaded listener named like the system',
    {
      ...FROM_FILE,
      label: 'Wi-Fi Service',
      services: ['notificationListener'],
    },
    ['fromFile', 'imitatesSystem'],
  ],
  [
    'a powerful app that only claims a store as installer',
    {
      ...SPOOFED_STORE,
      services: ['accessibility'],
      permissions: SMS_AND_LOCATION,
    },
    ['fromFile', 'severalPowers'],
  ],
  [
    'a hidden, powerful app whose installer is gone',
    {
      ...NO_INSTALLER,
      launcherActivity: null,
      permissions: `${SMS_AND_LOCATION} CAMERA`,
    },
    ['unknownSource', 'noIcon', 'severalPowers'],
  ],
  [
    'a hidden screen reader with several powers moved by a transfer tool',
    { ...WATCH_PLUGIN, ...TRANSFERRED, services: ['accessibility'] },
    ['unknownSource', 'noIcon', 'severalPowers'],
  ],
  [
    'a hidden sideloaded app signed with a leaked platform key',
    { ...WATCH_PLUGIN, ...PLATFORM_SIGNED, ...FROM_FILE },
    ['fromFile', 'noIcon', 'severalPowers'],
  ],
  [
    'a hidden platform-signed app from an unknown installer',
    { ...WATCH_PLUGIN, ...PLATFORM_SIGNED, ...FROM_UNKNOWN_APP },
    ['unknownSource', 'noIcon', 'severalPowers'],
  ],
])('treats %s as serious', async (_description, app, reasons) => {
  expect(await readFlag(app)).toMatchObject({ severity: 'fail', reasons });
});

test('a platform key that AOSP publishes excuses no disguise', async () => {
  const signing = createSigningWithSha1(AOSP_PLATFORM_KEY_SHA1);
  const phone = createPhoneWithApp({
    ...WATCH_PLUGIN,
    ...NO_INSTALLER,
    signing,
  });
  updateApp(phone, 'android', { signing });
  expect((await surveyTestApp(phone)).flag?.severity).toBe('fail');
});

describe('imitatesSystem', () => {
  test.each([
    'System Update Service',
    'SyncManager',
    'Device Health',
    'WiFi',
    'Google Play services',
    'Serviços do sistema',
    'Actualización del sistema',
    'S\u0443st\u0435m',
    'Sys<U+200B>tem',
  ])('recognizes the label %s', label => {
    expect(imitatesSystem(TEST_PACKAGE, label)).toBe(true);
  });

  test.each([
    'Solar System',
    'Phone',
    'Battery',
    'Google Maps',
    'Syncthing',
    '系统 Android 工具箱',
    '',
  ])('accepts the label "%s"', label => {
    expect(imitatesSystem(TEST_PACKAGE, label)).toBe(false);
  });

  test('recognizes a package name in the platform namespace', () => {
    expect(imitatesSystem('com.android.example.helper', 'Pocket Tools')).toBe(
      true,
    );
  });
});
