import type { AppSurvey, SurveyedApp } from './appSurvey';
import { isRealSystemApp } from './isRealSystemApp';
import { hasPower, type Power } from './powers';
import { indexServiceGrants } from './serviceGrants';

export interface PowerHolders {
  /** Flagged apps first. */
  userApps: SurveyedApp[];
  systemApps: SurveyedApp[];
  /** Holders that Android names in a setting but omits from the app list. */
  unlistedPackages: string[];
  /** Whether every fact that could reveal another holder was read. */
  isComplete: boolean;
}

function listUnlistedPackages(survey: AppSurvey, power: Power): string[] {
  // With a full list, such a name is left over from an uninstalled app.
  if (survey.appList.isFull) return [];
  const listedPackages = new Set(
    survey.surveyedApps.map(({ app }) => app.packageName),
  );
  return [...indexServiceGrants(survey.services).grantsByPackage]
    .filter(([, grants]) => hasPower(grants, power))
    .map(([packageName]) => packageName)
    .filter(packageName => !listedPackages.has(packageName));
}

export function findPowerHolders(
  survey: AppSurvey,
  power: Power,
): PowerHolders {
  const { appList, surveyedApps } = survey;
  const holders = surveyedApps.filter(({ grants }) => hasPower(grants, power));
  const orderedHolders = [
    ...holders.filter(({ flag }) => flag?.severity === 'fail'),
    ...holders.filter(({ flag }) => flag?.severity === 'warn'),
    ...holders.filter(({ flag }) => flag === null),
  ];
  return {
    userApps: orderedHolders.filter(({ app }) => !isRealSystemApp(app)),
    systemApps: orderedHolders.filter(({ app }) => isRealSystemApp(app)),
    unlistedPackages: listUnlistedPackages(survey, power),
    isComplete:
      appList.isFull &&
      !surveyedApps.some(({ unreadGrants }) => hasPower(unreadGrants, power)),
  };
}
