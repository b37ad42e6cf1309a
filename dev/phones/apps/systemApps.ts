import { APPLICATION_FLAGS } from '../../../src/domain/apps/applicationFlags';
import type { IconGlyph } from './iconGlyphs';
import { PACKAGE_NAMES } from './packageNames';
import {
  createInstallSource,
  createSigning,
  createSimulatedApp,
  deriveInteger,
  expandPermissions,
  type SimulatedApp,
} from './simulatedApp';

const SYSTEM_IMAGE_TIME_MS = Date.UTC(2009, 0, 1);
const LOCATION = 'ACCESS_COARSE_LOCATION ACCESS_FINE_LOCATION';

type SystemAppRow = [
  packageName: string,
  label: string,
  glyph: IconGlyph,
  grantedPermissions?: string,
];

const UPDATED_APPS: SystemAppRow[] = [
  ['com.android.chrome', 'Chrome', 'globe', `${LOCATION} POST_NOTIFICATIONS`],
  [
    'com.android.vending',
    'Google Play Store',
    'play',
    'INSTALL_PACKAGES DELETE_PACKAGES QUERY_ALL_PACKAGES',
  ],
  [
    'com.google.android.GoogleCamera',
    'Camera',
    'camera',
    `CAMERA RECORD_AUDIO ${LOCATION}`,
  ],
  ['com.google.android.apps.docs', 'Drive', 'cloud', 'GET_ACCOUNTS'],
  [
    'com.google.android.apps.maps',
    'Maps',
    'pin',
    `${LOCATION} ACTIVITY_RECOGNITION`,
  ],
  [
    'com.google.android.apps.nbu.files',
    'Files',
    'folder',
    'MANAGE_EXTERNAL_STORAGE',
  ],
  [
    'com.google.android.apps.photos',
    'Photos',
    'picture',
    'READ_MEDIA_IMAGES READ_MEDIA_VIDEO',
  ],
  [
    'com.google.android.apps.recorder',
    'Recorder',
    'microphone',
    'RECORD_AUDIO',
  ],
  ['com.google.android.apps.safetyhub', 'Personal Safety', 'heart', LOCATION],
  ['com.google.android.apps.youtube.music', 'YouTube Music', 'music'],
  ['com.google.android.calculator', 'Calculator', 'calculator'],
  [
    'com.google.android.calendar',
    'Calendar',
    'calendar',
    'READ_CALENDAR WRITE_CALENDAR',
  ],
  [
    'com.google.android.contacts',
    'Contacts',
    'person',
    'READ_CONTACTS WRITE_CONTACTS',
  ],
  ['com.google.android.deskclock', 'Clock', 'clock', 'USE_EXACT_ALARM'],
  ['com.google.android.gm', 'Gmail', 'mail', 'READ_CONTACTS GET_ACCOUNTS'],
  ['com.google.android.youtube', 'YouTube', 'play', 'POST_NOTIFICATIONS'],
  [PACKAGE_NAMES.assistant, 'Google', 'search', `RECORD_AUDIO ${LOCATION}`],
  [
    PACKAGE_NAMES.dialer,
    'Phone',
    'phone',
    'CALL_PHONE READ_CALL_LOG WRITE_CALL_LOG READ_CONTACTS RECORD_AUDIO SYSTEM_ALERT_WINDOW',
  ],
  [
    PACKAGE_NAMES.messages,
    'Messages',
    'chat',
    'READ_SMS SEND_SMS RECEIVE_SMS RECEIVE_MMS READ_CONTACTS',
  ],
];

const UPDATED_SERVICES: SystemAppRow[] = [
  [
    'com.google.android.apps.wellbeing',
    'Digital Wellbeing',
    'heart',
    'PACKAGE_USAGE_STATS',
  ],
  ['com.google.android.as', 'Android System Intelligence', 'chip'],
  ['com.google.android.ims', 'Carrier Services', 'signal', 'READ_PHONE_STATE'],
  [
    'com.google.android.marvin.talkback',
    'Android Accessibility Suite',
    'person',
  ],
  ['com.google.android.projection.gearhead', 'Android Auto', 'car'],
  ['com.google.android.tts', 'Speech Recognition and Synthesis', 'speaker'],
  ['com.google.android.webview', 'Android System WebView', 'globe'],
  [PACKAGE_NAMES.systemKeyboard, 'Gboard', 'keyboard', 'VIBRATE'],
  [
    PACKAGE_NAMES.playServices,
    'Google Play services',
    'grid',
    `${LOCATION} ACCESS_BACKGROUND_LOCATION READ_CONTACTS READ_PHONE_STATE BLUETOOTH_SCAN SYSTEM_ALERT_WINDOW PACKAGE_USAGE_STATS WRITE_SECURE_SETTINGS`,
  ],
];

const PLATFORM_SERVICES: SystemAppRow[] = [
  ['android', 'Android System', 'chip'],
  ['com.android.backupconfirm', 'Backup Confirmation', 'cloud', 'BACKUP'],
  ['com.android.bips', 'Default Print Service', 'document'],
  ['com.android.bluetooth', 'Bluetooth', 'signal', 'BLUETOOTH_PRIVILEGED'],
  ['com.android.bluetoothmidiservice', 'Bluetooth MIDI Service', 'music'],
  ['com.android.calllogbackup', 'Call Log Backup/Restore', 'phone'],
  ['com.android.cameraextensions', 'Camera Extensions', 'camera'],
  ['com.android.carrierconfig', 'Carrier Configuration', 'signal'],
  ['com.android.carrierdefaultapp', 'Carrier Communications', 'chat'],
  ['com.android.cellbroadcastreceiver', 'Wireless emergency alerts', 'bell'],
  ['com.android.certinstaller', 'Certificate Installer', 'key'],
  ['com.android.companiondevicemanager', 'Companion Device Manager', 'watch'],
  ['com.android.credentialmanager', 'Credential Manager', 'key'],
  ['com.android.dreams.basic', 'Basic Daydreams', 'sun'],
  ['com.android.dynsystem', 'Dynamic System Updates', 'download'],
  ['com.android.egg', 'Android Easter Egg', 'gamepad'],
  ['com.android.emergency', 'Emergency information', 'heart'],
  ['com.android.externalstorage', 'External Storage', 'folder'],
  ['com.android.htmlviewer', 'HTML Viewer', 'document'],
  ['com.android.inputdevices', 'Input Devices', 'keyboard'],
  ['com.android.intentresolver', 'Intent Resolver', 'plane'],
  ['com.android.keychain', 'Key Chain', 'key'],
  ['com.android.localtransport', 'Local Transport', 'sync'],
  ['com.android.location.fused', 'Fused Location', 'pin', LOCATION],
  ['com.android.managedprovisioning', 'Work Setup', 'briefcase'],
  ['com.android.mms.service', 'MmsService', 'chat'],
  ['com.android.mtp', 'MTP Host', 'folder'],
  ['com.android.musicfx', 'MusicFX', 'sliders'],
  ['com.android.nfc', 'NFC Service', 'card', 'NFC'],
  ['com.android.ons', 'Opportunistic Network Service', 'signal'],
  ['com.android.pacprocessor', 'PacProcessor', 'globe'],
  ['com.android.phone', 'Phone Services', 'phone', 'MODIFY_PHONE_STATE'],
  ['com.android.printspooler', 'Print Spooler', 'document'],
  ['com.android.providers.blockednumber', 'Blocked Numbers Storage', 'phone'],
  ['com.android.providers.calendar', 'Calendar Storage', 'calendar'],
  ['com.android.providers.contacts', 'Contacts Storage', 'person'],
  ['com.android.providers.downloads', 'Download Manager', 'download'],
  ['com.android.providers.downloads.ui', 'Downloads', 'download'],
  ['com.android.providers.media', 'Media Storage', 'picture'],
  ['com.android.providers.settings', 'Settings Storage', 'sliders'],
  ['com.android.providers.telephony', 'Phone and Messaging Storage', 'chat'],
  ['com.android.providers.userdictionary', 'User Dictionary', 'book'],
  ['com.android.proxyhandler', 'ProxyHandler', 'globe'],
  ['com.android.se', 'Secure Element', 'chip'],
  ['com.android.server.telecom', 'Phone Calls', 'phone', 'CALL_PRIVILEGED'],
  ['com.android.sharedstoragebackup', 'Shared Storage Backup', 'cloud'],
  ['com.android.shell', 'Shell', 'terminal', 'DUMP READ_LOGS'],
  ['com.android.simappdialog', 'SIM App Dialog', 'card'],
  ['com.android.soundpicker', 'Sounds', 'speaker'],
  ['com.android.stk', 'SIM Toolkit', 'card'],
  ['com.android.storagemanager', 'Storage Manager', 'chart'],
  ['com.android.systemui', 'System UI', 'grid', 'SYSTEM_ALERT_WINDOW'],
  ['com.android.traceur', 'System Tracing', 'chart'],
  ['com.android.vpndialogs', 'VpnDialogs', 'key'],
  ['com.android.wallpaper.livepicker', 'Live Wallpaper Picker', 'picture'],
  ['com.android.wallpaperbackup', 'Wallpaper Backup', 'picture'],
  ['com.google.android.apps.nexuslauncher', 'Pixel Launcher', 'home'],
  ['com.google.android.captiveportallogin', 'Captive Portal Login', 'signal'],
  ['com.google.android.configupdater', 'ConfigUpdater', 'sync'],
  ['com.google.android.documentsui', 'Files', 'folder', 'MANAGE_DOCUMENTS'],
  ['com.google.android.euicc', 'SIM Manager', 'card'],
  ['com.google.android.ext.services', 'Android Services Library', 'book'],
  ['com.google.android.ext.shared', 'Android Shared Library', 'grid'],
  ['com.google.android.gsf', 'Google Services Framework', 'sync'],
  ['com.google.android.healthconnect.controller', 'Health Connect', 'heart'],
  ['com.google.android.modulemetadata', 'Main components', 'chip'],
  ['com.google.android.networkstack', 'Network manager', 'signal'],
  ['com.google.android.networkstack.tethering', 'Tethering', 'signal'],
  ['com.google.android.packageinstaller', 'Package installer', 'download'],
  ['com.google.android.permissioncontroller', 'Permission controller', 'lock'],
  ['com.google.android.setupwizard', 'Android Setup', 'check'],
];

function createUpdatedApp([
  packageName,
  label,
  glyph,
  permissions = '',
]: SystemAppRow): SimulatedApp {
  return createSimulatedApp({
    packageName,
    label,
    glyph,
    flags: APPLICATION_FLAGS.system | APPLICATION_FLAGS.updatedSystem,
    firstInstallTime: SYSTEM_IMAGE_TIME_MS,
    roles: packageName === PACKAGE_NAMES.systemKeyboard ? ['keyboard'] : [],
    grantedPermissions: expandPermissions(
      `INTERNET ACCESS_NETWORK_STATE WAKE_LOCK ${permissions}`,
    ),
    signing: createSigning('vendor-2008', 'vendor-2020'),
  });
}

function createPlatformApp([
  packageName,
  label,
  glyph,
  permissions = '',
]: SystemAppRow): SimulatedApp {
  const directoryName = label.replace(/\W/g, '');
  return createSimulatedApp({
    packageName,
    label,
    glyph,
    flags: APPLICATION_FLAGS.system,
    firstInstallTime: SYSTEM_IMAGE_TIME_MS,
    lastUpdateTime: SYSTEM_IMAGE_TIME_MS,
    sourceDir: `/system/priv-app/${directoryName}/${directoryName}.apk`,
    grantedPermissions: expandPermissions(permissions),
    installSource: createInstallSource(null),
    signing: createSigning('platform'),
    apkBytes: 24_000 + deriveInteger(packageName, 2500) ** 2,
  });
}

function removeLauncherActivity(app: SimulatedApp): SimulatedApp {
  return { ...app, launcherActivity: null };
}

export const SYSTEM_APPS: readonly SimulatedApp[] = [
  ...PLATFORM_SERVICES.map(createPlatformApp).map(removeLauncherActivity),
  ...UPDATED_SERVICES.map(createUpdatedApp).map(removeLauncherActivity),
  ...UPDATED_APPS.map(createUpdatedApp),
  createPlatformApp([
    'com.android.settings',
    'Settings',
    'sliders',
    'WRITE_SECURE_SETTINGS MANAGE_USERS REBOOT',
  ]),
];
