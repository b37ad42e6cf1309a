import type { InstalledApp } from './installedApp';

/** The traits shown as badges. Each test returns `null` when it was not read. */
export const APP_TRAITS = {
  admin: app => app.isAdmin,
  overlay: app => app.hasOverlay,
  hidden: app => app.isHidden,
  disabled: app => (app.isEnabled === null ? null : !app.isEnabled),
} satisfies Record<string, (app: InstalledApp) => boolean | null>;

export type AppTrait = keyof typeof APP_TRAITS;

export const APP_TRAIT_NAMES = Object.keys(APP_TRAITS) as AppTrait[];

export function listAppTraits(app: InstalledApp): AppTrait[] {
  return APP_TRAIT_NAMES.filter(trait => APP_TRAITS[trait](app));
}

/** Whether the audit warns about `trait`: a system admin or overlay is routine. */
export function isTraitNotable(app: InstalledApp, trait: AppTrait): boolean {
  if (trait === 'disabled') return false;
  return trait === 'hidden' || app.isSystem !== true;
}
