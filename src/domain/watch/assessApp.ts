import type { InstalledApp } from '../apps/installedApp';
import { isSideloaded } from '../apps/installSource';
import { isKnown } from '../facts';
import { imitatesSystem } from './imitatesSystem';
import { type Grant, GRANT_DEFINITIONS } from './powers';

export const FLAG_REASONS = [
  'fromFile',
  'unknownSource',
  'noIcon',
  'imitatesSystem',
  'severalPowers',
] as const;

export type FlagReason = (typeof FLAG_REASONS)[number];
export type Severity = 'fail' | 'warn';

/** These work unattended, and few ordinary apps need them. */
export const MONITORING_GRANTS: readonly Grant[] = [
  'accessibility',
  'notificationListener',
  'keyboard',
  'defaultSms',
  'defaultDialer',
  'sms',
  'callLog',
  'backgroundLocation',
];

/** Many ordinary apps hold these, so they count only beside another sign. */
const SUPPORTING_GRANTS: readonly Grant[] = [
  'microphone',
  'camera',
  'allFiles',
  'legacyStorage',
  'usageAccess',
];

interface AppSigns {
  source: 'store' | 'file' | 'other' | 'unread';
  hasNoIcon: boolean;
  hasSystemName: boolean;
  hasAccessibility: boolean;
  monitoringCount: number;
  supportingCount: number;
}

export interface Assessment {
  /** `null` if the app is only listed. */
  severity: Severity | null;
  reasons: FlagReason[];
}

function countPowers(
  grants: readonly Grant[],
  countedGrants: readonly Grant[],
): number {
  const powers = new Set(
    grants
      .filter(grant => countedGrants.includes(grant))
      .map(grant => GRANT_DEFINITIONS[grant].power),
  );
  // Accessibility already sees typing, and screen readers include a keyboard.
  if (powers.has('screen')) powers.delete('typing');
  return powers.size;
}

function classifySource({ installSource }: InstalledApp): AppSigns['source'] {
  if (!isKnown(installSource)) return 'unread';
  if (isSideloaded(installSource.value)) return 'file';
  return installSource.value.kind === 'store' ? 'store' : 'other';
}

function collectSigns(app: InstalledApp, grants: readonly Grant[]): AppSigns {
  const monitoringCount = countPowers(grants, MONITORING_GRANTS);
  const hasAccessibility = grants.includes('accessibility');
  const isOnlyKeyboard =
    grants.includes('keyboard') && monitoringCount === 1 && !hasAccessibility;
  const lacksIcon =
    app.launcherEntry === 'none' || app.launcherEntry === 'disabled';
  return {
    source: classifySource(app),
    // Keyboards often have no icon.
    hasNoIcon: lacksIcon && !isOnlyKeyboard,
    hasSystemName:
      app.isSystem === true || imitatesSystem(app.packageName, app.label),
    hasAccessibility,
    monitoringCount,
    supportingCount: countPowers(grants, SUPPORTING_GRANTS),
  };
}

function hasSeveralPowers(signs: AppSigns): boolean {
  const { monitoringCount, supportingCount } = signs;
  return monitoringCount >= 2 && monitoringCount + supportingCount >= 3;
}

function decideSeverity(signs: AppSigns): Severity | null {
  const { source, hasAccessibility, monitoringCount, supportingCount } = signs;
  const isDisguised = signs.hasNoIcon || signs.hasSystemName;
  if (monitoringCount + supportingCount === 0) return null;
  if (source === 'store') {
    const isUnusual = monitoringCount >= 3 && (isDisguised || hasAccessibility);
    return isUnusual ? 'warn' : null;
  }
  if (source === 'file') {
    if (isDisguised && monitoringCount > 0) return 'fail';
    if (hasAccessibility && hasSeveralPowers(signs)) return 'fail';
    return isDisguised || monitoringCount > 0 ? 'warn' : null;
  }
  // Phone transfer tools also install apps, so this source alone is no sign.
  if (isDisguised && hasSeveralPowers(signs)) return 'fail';
  return isDisguised || hasSeveralPowers(signs) ? 'warn' : null;
}

/** Judges an app that is not part of the system image by its source and grants. */
export function assessApp(
  app: InstalledApp,
  grants: readonly Grant[],
): Assessment {
  const signs = collectSigns(app, grants);
  const isReasonPresent: Record<FlagReason, boolean> = {
    fromFile: signs.source === 'file',
    unknownSource: signs.source === 'other',
    noIcon: signs.hasNoIcon,
    imitatesSystem: signs.hasSystemName,
    severalPowers: hasSeveralPowers(signs),
  };
  return {
    severity: decideSeverity(signs),
    reasons: FLAG_REASONS.filter(reason => isReasonPresent[reason]),
  };
}
