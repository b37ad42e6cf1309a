import type { AppOrigin } from '../apps/appOrigin';
import type { InstalledApp } from '../apps/installedApp';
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

/** Many ordinary apps hold these, so they count only beside another signal. */
const SUPPORTING_GRANTS: readonly Grant[] = [
  'microphone',
  'camera',
  'allFiles',
  'legacyStorage',
  'usageAccess',
];

interface RiskSignals {
  origin: AppOrigin;
  hasNoIcon: boolean;
  hasSystemName: boolean;
  hasAccessibility: boolean;
  monitoringCount: number;
  supportingCount: number;
}

interface Assessment {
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

function collectRiskSignals(
  app: InstalledApp,
  grants: readonly Grant[],
  origin: AppOrigin,
): RiskSignals {
  const monitoringCount = countPowers(grants, MONITORING_GRANTS);
  const hasAccessibility = grants.includes('accessibility');
  const isOnlyKeyboard =
    grants.includes('keyboard') && monitoringCount === 1 && !hasAccessibility;
  const lacksIcon =
    app.launcherEntry === 'none' || app.launcherEntry === 'disabled';
  // Makers name their apps like the system, and ship plug-ins without an icon.
  const canBeDisguised = origin !== 'maker';
  return {
    origin,
    // Keyboards often have no icon.
    hasNoIcon: canBeDisguised && lacksIcon && !isOnlyKeyboard,
    hasSystemName:
      canBeDisguised &&
      (app.isSystem === true || imitatesSystem(app.packageName, app.label)),
    hasAccessibility,
    monitoringCount,
    supportingCount: countPowers(grants, SUPPORTING_GRANTS),
  };
}

function hasSeveralPowers(signals: RiskSignals): boolean {
  const { monitoringCount, supportingCount } = signals;
  return monitoringCount >= 2 && monitoringCount + supportingCount >= 3;
}

function decideSeverity(signals: RiskSignals): Severity | null {
  const { origin, hasAccessibility, monitoringCount, supportingCount } =
    signals;
  const isDisguised = signals.hasNoIcon || signals.hasSystemName;
  const holdsSeveralPowers = hasSeveralPowers(signals);
  const isUnusual = monitoringCount >= 3 && (isDisguised || hasAccessibility);
  if (monitoringCount === 0) {
    return origin === 'file' && isDisguised && supportingCount > 0
      ? 'warn'
      : null;
  }
  switch (origin) {
    case 'file':
      return isDisguised || (hasAccessibility && holdsSeveralPowers)
        ? 'fail'
        : 'warn';
    case 'other':
      if (isDisguised && holdsSeveralPowers) return 'fail';
      // Android 13 restricts accessibility for sideloads, but not for a dropper's app.
      return isDisguised || holdsSeveralPowers || hasAccessibility
        ? 'warn'
        : null;
    case 'transfer':
    case 'unread':
      // The original source is unknown, and is a store for most apps.
      if (isDisguised && holdsSeveralPowers && hasAccessibility) return 'fail';
      return isDisguised || isUnusual ? 'warn' : null;
    case 'store':
    case 'maker':
      return isUnusual ? 'warn' : null;
  }
}

/** Judges an app that is not part of the system image by its origin and grants. */
export function assessApp(
  app: InstalledApp,
  grants: readonly Grant[],
  origin: AppOrigin,
): Assessment {
  const signals = collectRiskSignals(app, grants, origin);
  const isReasonPresent: Record<FlagReason, boolean> = {
    fromFile: origin === 'file',
    unknownSource: origin === 'other' || origin === 'transfer',
    noIcon: signals.hasNoIcon,
    imitatesSystem: signals.hasSystemName,
    severalPowers: hasSeveralPowers(signals),
  };
  return {
    severity: decideSeverity(signals),
    reasons: FLAG_REASONS.filter(reason => isReasonPresent[reason]),
  };
}
