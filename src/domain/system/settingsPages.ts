/** One `Intent` to try. Kotlin starts the first that Android accepts. */
export interface SettingsIntent {
  action?: string;
  component?: string;
  data?: string;
}

function createIntents(...actionNames: string[]): SettingsIntent[] {
  return actionNames.map(name => ({ action: `android.settings.${name}` }));
}

// Android has no public action for the device admin list.
const DEVICE_ADMIN_INTENTS: SettingsIntent[] = [
  { component: 'com.android.settings/.Settings$DeviceAdminSettingsActivity' },
  { component: 'com.android.settings/.DeviceAdminSettings' },
  ...createIntents('SECURITY_SETTINGS'),
];

const INTENTS_BY_PAGE = {
  accessibility: createIntents('ACCESSIBILITY_SETTINGS'),
  allFilesAccess: createIntents('MANAGE_ALL_FILES_ACCESS_PERMISSION'),
  appDetails: createIntents('MANAGE_APPLICATIONS_SETTINGS'),
  bluetooth: createIntents('BLUETOOTH_SETTINGS'),
  defaultApps: createIntents('MANAGE_DEFAULT_APPS_SETTINGS'),
  developerOptions: createIntents(
    'APPLICATION_DEVELOPMENT_SETTINGS',
    'DEVICE_INFO_SETTINGS',
  ),
  deviceAdmins: DEVICE_ADMIN_INTENTS,
  deviceInfo: createIntents('DEVICE_INFO_SETTINGS'),
  keyboards: createIntents('INPUT_METHOD_SETTINGS'),
  location: createIntents('LOCATION_SOURCE_SETTINGS'),
  // ENTERPRISE_PRIVACY_SETTINGS is omitted: it serves only a device owner.
  management: [...DEVICE_ADMIN_INTENTS, ...createIntents('SYNC_SETTINGS')],
  notificationAccess: createIntents('ACTION_NOTIFICATION_LISTENER_SETTINGS'),
  overlay: createIntents('action.MANAGE_OVERLAY_PERMISSION'),
  security: createIntents('SECURITY_SETTINGS'),
  unknownSources: createIntents('MANAGE_UNKNOWN_APP_SOURCES'),
  usageAccess: createIntents('USAGE_ACCESS_SETTINGS'),
  userCertificates: [
    { action: 'com.android.settings.TRUSTED_CREDENTIALS_USER' },
    ...createIntents('SECURITY_SETTINGS'),
  ],
  vpn: createIntents('VPN_SETTINGS'),
  wifi: createIntents('WIFI_SETTINGS'),
} satisfies Record<string, SettingsIntent[]>;

export type SettingsPage = keyof typeof INTENTS_BY_PAGE;

const PACKAGE_ACTION_BY_PAGE: Partial<Record<SettingsPage, string>> = {
  allFilesAccess: 'android.settings.MANAGE_APP_ALL_FILES_ACCESS_PERMISSION',
  appDetails: 'android.settings.APPLICATION_DETAILS_SETTINGS',
  overlay: 'android.settings.action.MANAGE_OVERLAY_PERMISSION',
  unknownSources: 'android.settings.MANAGE_UNKNOWN_APP_SOURCES',
};

/** Lists the intents that open `page`, from the most specific to the least. */
export function listSettingsIntents(
  page: SettingsPage,
  packageName?: string,
): SettingsIntent[] {
  const intents = [...INTENTS_BY_PAGE[page], ...createIntents('SETTINGS')];
  const action = PACKAGE_ACTION_BY_PAGE[page];
  if (action === undefined || packageName === undefined) return intents;
  return [{ action, data: `package:${packageName}` }, ...intents];
}
