import { APPLICATION_FLAGS } from '../../../src/domain/apps/applicationFlags';
import type { IconGlyph } from './iconGlyphs';
import { PACKAGE_NAMES } from './packageNames';
import {
  createInstallSource,
  createSigning,
  createSimulatedApp,
  expandPermissions,
  FILE_INSTALL,
  type SimulatedApp,
} from './simulatedApp';

const COMMON_PERMISSIONS =
  'INTERNET ACCESS_NETWORK_STATE WAKE_LOCK VIBRATE FOREGROUND_SERVICE RECEIVE_BOOT_COMPLETED';
const LOCATION = 'ACCESS_COARSE_LOCATION ACCESS_FINE_LOCATION';
const F_DROID_INSTALL = createInstallSource('org.fdroid.fdroid', 2);

type UserAppRow = [
  packageName: string,
  label: string,
  glyph: IconGlyph | null,
  grantedPermissions?: string,
  deniedPermissions?: string,
];

export function createUserApp(
  [packageName, label, glyph, granted = '', denied = '']: UserAppRow,
  overrides: Partial<SimulatedApp> = {},
): SimulatedApp {
  return createSimulatedApp({
    packageName,
    label,
    glyph,
    grantedPermissions: expandPermissions(`${COMMON_PERMISSIONS} ${granted}`),
    deniedPermissions: expandPermissions(denied),
    ...overrides,
  });
}

const PLAY_APPS: UserAppRow[] = [
  [
    PACKAGE_NAMES.chat,
    'Bubble Chat',
    'chat',
    'CAMERA RECORD_AUDIO READ_CONTACTS POST_NOTIFICATIONS',
    `${LOCATION} SYSTEM_ALERT_WINDOW SCHEDULE_EXACT_ALARM com.sec.android.provider.badge.permission.WRITE`,
  ],
  [
    PACKAGE_NAMES.passwordManager,
    'VaultKey Passwords',
    'key',
    'USE_BIOMETRIC NFC',
    'CAMERA SYSTEM_ALERT_WINDOW',
  ],
  [
    PACKAGE_NAMES.screenLock,
    'Screen Lock Plus',
    'lock',
    '',
    'SYSTEM_ALERT_WINDOW',
  ],
  [PACKAGE_NAMES.screenReader, 'ClearVoice Screen Reader', 'speaker'],
  [
    PACKAGE_NAMES.watchCompanion,
    'Pulse Watch',
    'watch',
    'BLUETOOTH_CONNECT BLUETOOTH_SCAN ACTIVITY_RECOGNITION POST_NOTIFICATIONS',
    'READ_CALL_LOG READ_CALENDAR',
  ],
  ['com.example.aerolink', 'AeroLink Flights', 'plane', 'POST_NOTIFICATIONS'],
  ['com.example.bancoazul', 'Banco Azul', 'card', 'USE_BIOMETRIC', 'CAMERA'],
  ['com.example.blockdrop', 'Block Drop', 'gamepad', '', 'POST_NOTIFICATIONS'],
  ['com.example.cafeclub', 'Café Club', 'cutlery', '', LOCATION],
  ['com.example.campfinder', 'Campsite Finder', 'pin', LOCATION],
  ['com.example.cityride', 'CityRide', 'car', LOCATION, 'READ_CONTACTS'],
  ['com.example.cloudbox', 'CloudBox', 'cloud', 'READ_MEDIA_IMAGES'],
  ['com.example.dailybrief', 'Daily Brief', 'document', 'POST_NOTIFICATIONS'],
  ['com.example.docscan', 'DocScan', 'document', 'CAMERA'],
  ['com.example.flixel', 'Flixel', 'play', 'POST_NOTIFICATIONS'],
  ['com.example.homelights', 'Home Lights', 'home', 'NEARBY_WIFI_DEVICES'],
  ['com.example.huddle', 'Huddle Meetings', 'person', 'CAMERA RECORD_AUDIO'],
  ['com.example.lingua', 'Língua Viva', 'globe', 'RECORD_AUDIO'],
  ['com.example.mercado', 'Mercado Fácil', 'bag', '', `CAMERA ${LOCATION}`],
  ['com.example.metro', 'Metro Times', 'clock', 'ACCESS_COARSE_LOCATION'],
  ['com.example.parcel', 'Parcel Tracker', 'bag', 'POST_NOTIFICATIONS'],
  ['com.example.parkeasy', 'ParkEasy', 'car', LOCATION],
  ['com.example.quickbite', 'QuickBite', 'cutlery', LOCATION],
  ['com.example.retrofilm', 'Cámara Retro', 'camera', 'CAMERA', 'RECORD_AUDIO'],
  ['com.example.splitbill', 'Split the Bill', 'calculator', 'READ_CONTACTS'],
  [
    'com.example.stride',
    'Stride',
    'heart',
    `ACTIVITY_RECOGNITION ${LOCATION} android.permission.health.READ_STEPS`,
    'ACCESS_BACKGROUND_LOCATION BODY_SENSORS',
  ],
  ['com.example.sudoku', 'Sudoku Daily', 'grid'],
  ['com.example.tunewave', 'TuneWave', 'music', 'BLUETOOTH_CONNECT'],
  ['com.example.voltcharge', 'Volt Charging', 'bolt', 'NFC', LOCATION],
  ['org.example.authenticator', 'Authenticator', 'key', 'CAMERA'],
  ['org.example.budget', 'Budget Book', 'chart', 'USE_BIOMETRIC'],
  ['org.example.library', 'Open Library Reader', 'book'],
  ['org.example.podcasts', 'Podcasts', 'microphone', 'POST_NOTIFICATIONS'],
  ['org.example.tunnel', 'Tunnel VPN', 'shield', 'POST_NOTIFICATIONS'],
];

export const USER_APPS: readonly SimulatedApp[] = [
  ...PLAY_APPS.map(row => createUserApp(row)),
  createUserApp(
    [PACKAGE_NAMES.keyboard, 'Glide Keyboard', 'keyboard', '', 'RECORD_AUDIO'],
    { roles: ['keyboard'] },
  ),
  createUserApp(['com.example.aurora', 'Aurora Wallpapers', 'picture'], {
    roles: ['wallpaper'],
  }),
  createUserApp(
    ['com.example.weather', 'Weather Now', 'sun', 'ACCESS_COARSE_LOCATION'],
    { roles: ['widget'] },
  ),
  createUserApp(
    ['com.example.postbox', 'Postbox Mail', 'mail', 'READ_CONTACTS'],
    { signing: createSigning('postbox-2014', 'postbox-2023') },
  ),
  createUserApp(['org.example.notes', 'Notes', 'pencil'], {
    installSource: F_DROID_INSTALL,
    roles: ['widget'],
  }),
  createUserApp(['org.example.tasks', 'Tasks', 'check', 'READ_CALENDAR'], {
    installSource: F_DROID_INSTALL,
  }),
  createUserApp(
    ['stericson.busybox', 'BusyBox', 'terminal', '', 'WRITE_EXTERNAL_STORAGE'],
    {
      targetSdk: 29,
      minSdk: 14,
      flags: APPLICATION_FLAGS.cleartextTraffic | APPLICATION_FLAGS.stopped,
    },
  ),
  createUserApp([PACKAGE_NAMES.safetyCore, 'Android System SafetyCore', null], {
    launcherActivity: null,
  }),
  createSimulatedApp({
    packageName: PACKAGE_NAMES.sonda,
    label: 'Sonda',
    glyph: 'search',
    flags: 0,
    targetSdk: 36,
    minSdk: 26,
    grantedPermissions: expandPermissions(
      'INTERNET ACCESS_NETWORK_STATE ACCESS_WIFI_STATE QUERY_ALL_PACKAGES',
    ),
    deniedPermissions: expandPermissions(
      'PACKAGE_USAGE_STATS REQUEST_INSTALL_PACKAGES',
    ),
  }),
];

export const DEVICE_MANAGER_APP = createUserApp([
  PACKAGE_NAMES.deviceManager,
  'Fleet Device Manager',
  'briefcase',
  `${LOCATION} READ_PHONE_STATE QUERY_ALL_PACKAGES`,
]);

export const ROOT_MANAGER_APP = createUserApp(
  [
    PACKAGE_NAMES.rootManager,
    'Magisk',
    'terminal',
    'QUERY_ALL_PACKAGES',
    'REQUEST_INSTALL_PACKAGES',
  ],
  { installSource: FILE_INSTALL },
);

export const MONITORING_APP = createUserApp(
  [
    PACKAGE_NAMES.monitoringApp,
    'System Update Service',
    'sync',
    `READ_SMS RECEIVE_SMS READ_CALL_LOG READ_CONTACTS RECORD_AUDIO CAMERA ${LOCATION} ACCESS_BACKGROUND_LOCATION`,
  ],
  {
    installSource: FILE_INSTALL,
    flags: APPLICATION_FLAGS.cleartextTraffic,
    firstInstallTime: Date.UTC(2026, 8, 27, 1, 52),
    lastUpdateTime: Date.UTC(2026, 8, 27, 1, 52),
    targetSdk: 29,
    minSdk: 21,
    apkBytes: 3_870_000,
  },
);

/** The app that the panel installs. */
export const SIDELOADED_APP = createUserApp(
  ['com.example.flashlight', 'Bright Flashlight', 'bolt', 'CAMERA', LOCATION],
  { installSource: FILE_INSTALL },
);
