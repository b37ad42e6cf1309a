import { classifyOrigin } from '../apps/appOrigin';
import type { InstalledApp } from '../apps/installedApp';
import { assessApp, type FlagReason, type Severity } from './assessApp';
import {
  getMatchSeverity,
  type IndicatorMatch,
} from './indicators/matchIndicators';
import { isRealSystemApp } from './isRealSystemApp';
import { type Grant, GRANTS } from './powers';

/** A flagged app, as a report stores it. */
export interface FlaggedApp {
  packageName: string;
  label: string;
  /** ISO 8601. */
  installedAt: string | null;
  severity: Severity;
  reasons: FlagReason[];
  grants: Grant[];
  match: IndicatorMatch | null;
}

export function flagApp(
  app: InstalledApp,
  grants: readonly Grant[],
  match: IndicatorMatch | null,
  platformSha1s: readonly string[],
): FlaggedApp | null {
  if (grants.length === 0 && match === null) return null;
  const assessment = isRealSystemApp(app)
    ? null
    : assessApp(app, grants, classifyOrigin(app, platformSha1s));
  const matchSeverity = match && getMatchSeverity(match);
  const severity =
    matchSeverity === 'fail' ? 'fail' : (assessment?.severity ?? matchSeverity);
  if (severity === null) return null;
  return {
    packageName: app.packageName,
    label: app.label,
    installedAt: app.installedAt,
    severity,
    reasons: assessment?.reasons ?? [],
    grants: GRANTS.filter(grant => grants.includes(grant)),
    match,
  };
}

/** Orders by severity, then by list match, then by the number of reasons. */
export function compareFlaggedApps(
  left: FlaggedApp,
  right: FlaggedApp,
): number {
  return (
    Number(right.severity === 'fail') - Number(left.severity === 'fail') ||
    Number(right.match !== null) - Number(left.match !== null) ||
    right.reasons.length - left.reasons.length ||
    right.grants.length - left.grants.length
  );
}
