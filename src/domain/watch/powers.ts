import type { SettingsPage } from '../system/settingsPages';

/** Saved inventories store each power's index: append, but never reorder. */
export const POWERS = [
  'screen',
  'notifications',
  'typing',
  'messages',
  'location',
  'microphone',
  'camera',
  'files',
  'install',
  'usage',
] as const;

/** What an app can do, in the user's terms. */
export type Power = (typeof POWERS)[number];

/** Each Android mechanism that confers a power, and the page that revokes it. */
export const GRANT_DEFINITIONS = {
  accessibility: { power: 'screen', page: 'accessibility' },
  assistant: { power: 'screen', page: 'defaultApps' },
  notificationListener: { power: 'notifications', page: 'notificationAccess' },
  keyboard: { power: 'typing', page: 'keyboards' },
  defaultSms: { power: 'messages', page: 'defaultApps' },
  defaultDialer: { power: 'messages', page: 'defaultApps' },
  sms: { power: 'messages', page: 'appDetails' },
  callLog: { power: 'messages', page: 'appDetails' },
  backgroundLocation: { power: 'location', page: 'appDetails' },
  microphone: { power: 'microphone', page: 'appDetails' },
  camera: { power: 'camera', page: 'appDetails' },
  allFiles: { power: 'files', page: 'allFilesAccess' },
  legacyStorage: { power: 'files', page: 'appDetails' },
  installApps: { power: 'install', page: 'unknownSources' },
  usageAccess: { power: 'usage', page: 'usageAccess' },
} as const satisfies Record<string, { power: Power; page: SettingsPage }>;

export type Grant = keyof typeof GRANT_DEFINITIONS;

export const GRANTS = Object.keys(GRANT_DEFINITIONS) as Grant[];

export function filterGrants(grants: readonly Grant[], power: Power): Grant[] {
  return grants.filter(grant => GRANT_DEFINITIONS[grant].power === power);
}

export function hasPower(grants: readonly Grant[], power: Power): boolean {
  return grants.some(grant => GRANT_DEFINITIONS[grant].power === power);
}

export function listPowers(grants: readonly Grant[]): Power[] {
  return POWERS.filter(power => hasPower(grants, power));
}
