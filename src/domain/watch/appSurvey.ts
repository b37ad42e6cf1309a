import type { EnabledServices } from '../../probe/schemas/watch/enabledServices';
import type { AppList } from '../apps/appList';
import type { InstalledApp } from '../apps/installedApp';
import { listPlatformSha1s } from '../apps/signers';
import { type Fact, getValueOrNull, isKnown } from '../facts';
import { type AppGrants, resolveAppGrants } from './appGrants';
import { compareFlaggedApps, flagApp, type FlaggedApp } from './flaggedApp';
import type { IndicatorIndex } from './indicators/matchIndicators';
import { matchInstalledApp } from './indicators/matchInstalledApp';
import {
  indexServiceGrants,
  listRunningAccessibilityPackages,
} from './serviceGrants';

/** The facts about the phone that decide which grants an app holds. */
export interface GrantFacts {
  services: Fact<EnabledServices>;
  sdk: Fact<number>;
}

export interface SurveyFacts extends GrantFacts {
  appList: AppList;
}

export interface SurveyedApp extends AppGrants {
  app: InstalledApp;
  flag: FlaggedApp | null;
}

export interface AppSurvey extends SurveyFacts {
  surveyedApps: SurveyedApp[];
  /** The most severe first. */
  flaggedApps: FlaggedApp[];
}

/** `apps` must include `PLATFORM_PACKAGE` for its signers to be recognized. */
export function surveyApps(
  apps: readonly InstalledApp[],
  { services, sdk }: GrantFacts,
  indicatorIndex: IndicatorIndex,
): SurveyedApp[] {
  const serviceGrants = indexServiceGrants(services);
  const deviceSdk = getValueOrNull(sdk);
  const platformSha1s = listPlatformSha1s(apps);
  return apps.map(app => {
    const { grants, unreadGrants } = resolveAppGrants(
      app,
      serviceGrants,
      deviceSdk,
    );
    const match = matchInstalledApp(indicatorIndex, app, platformSha1s);
    const flag = flagApp(app, grants, match, platformSha1s);
    return { app, grants, unreadGrants, flag };
  });
}

/** A running service proves that its app is installed, even if the list omits it. */
function hasUnlistedService(
  apps: readonly InstalledApp[],
  services: GrantFacts['services'],
): boolean {
  if (!isKnown(services)) return false;
  const runningPackages =
    getValueOrNull(listRunningAccessibilityPackages(services.value)) ?? [];
  return runningPackages.some(
    name => !apps.some(app => app.packageName === name),
  );
}

export function createAppSurvey(
  { appList, services, sdk }: SurveyFacts,
  indicatorIndex: IndicatorIndex,
): AppSurvey {
  const apps = getValueOrNull(appList.apps) ?? [];
  const surveyedApps = surveyApps(apps, { services, sdk }, indicatorIndex);
  const flaggedApps = surveyedApps
    .map(({ flag }) => flag)
    .filter(flag => flag !== null)
    .sort(compareFlaggedApps);
  const isFull = appList.isFull && !hasUnlistedService(apps, services);
  return {
    appList: { ...appList, isFull },
    services,
    sdk,
    surveyedApps,
    flaggedApps,
  };
}
