import type { FlaggedApp } from '../flaggedApp';
import type { Finding } from './finding';

/** The headline's input from the findings beyond the nine checks. */
export interface FindingSummary {
  /** Apps signed with a certificate of known stalkerware. */
  stalkerwareCount: number;
  /** Apps of severity `fail`, including those of `stalkerwareCount`. */
  seriousAppCount: number;
  /** The hardware reported a boot failure that the bootloader check missed. */
  hasUntrustedBoot: boolean;
  warnCount: number;
  unreadCount: number;
}

export const EMPTY_FINDING_SUMMARY: FindingSummary = {
  stalkerwareCount: 0,
  seriousAppCount: 0,
  hasUntrustedBoot: false,
  warnCount: 0,
  unreadCount: 0,
};

export function isAppFinding({ id }: Finding): boolean {
  return id === 'watchers' || id === 'stalkerware';
}

export function summarizeFindings(
  findings: readonly Finding[],
  flaggedApps: readonly FlaggedApp[],
): FindingSummary {
  const seriousApps = flaggedApps.filter(app => app.severity === 'fail');
  // Both app findings can name the same app, so apps are counted instead.
  const settingWarnings = findings.filter(
    finding => finding.status === 'warn' && !isAppFinding(finding),
  );
  // A missing list is not a failed read, and has its own row.
  const unreadFindings = findings.filter(
    ({ status, detail }) => status === 'unknown' && detail !== 'noList',
  );
  return {
    stalkerwareCount:
      findings.find(({ detail }) => detail === 'strongMatch')?.count ?? 0,
    seriousAppCount: seriousApps.length,
    hasUntrustedBoot: findings.some(({ detail }) => detail === 'untrustedBoot'),
    warnCount: settingWarnings.length + flaggedApps.length - seriousApps.length,
    unreadCount: unreadFindings.length,
  };
}
