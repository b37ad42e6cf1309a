import { createAppListEvidence } from '../../audit/appEvidence';
import { createEvidence, createListEvidence } from '../../audit/checkBuilders';
import type { Evidence } from '../../audit/securityCheck';
import { type Fact, isKnown, mapFact } from '../../facts';
import type { AppSurvey, SurveyedApp } from '../appSurvey';
import { MONITORING_GRANTS } from '../assessApp';
import { isRealSystemApp } from '../isRealSystemApp';
import type { Finding, FindingVerdict } from './finding';

function hasUnreadRiskSignals({
  app,
  grants,
  unreadGrants,
}: SurveyedApp): boolean {
  if (isRealSystemApp(app)) return false;
  return (
    unreadGrants.some(grant => MONITORING_GRANTS.includes(grant)) ||
    (grants.length > 0 && !isKnown(app.installSource))
  );
}

function decideVerdict(survey: AppSurvey): FindingVerdict {
  const { appList, flaggedApps, surveyedApps } = survey;
  const [mostSevereApp] = flaggedApps;
  if (mostSevereApp !== undefined) {
    return {
      status: mostSevereApp.severity,
      detail: 'flaggedApps',
      count: flaggedApps.length,
      items: flaggedApps.map(app => app.packageName),
    };
  }
  if (!isKnown(appList.apps)) {
    return { status: 'unknown', detail: appList.apps.missing };
  }
  if (!appList.isFull)
    return { status: 'unknown', detail: 'incompleteAppList' };
  return surveyedApps.some(hasUnreadRiskSignals)
    ? { status: 'unknown', detail: 'unreadAccess' }
    : { status: 'pass', detail: 'noFlaggedApps' };
}

function createSettingEvidence(key: string, setting: Fact<string>): Evidence[] {
  return createListEvidence(
    key,
    mapFact(setting, text => text.split(':').filter(Boolean)),
  );
}

function createServiceEvidence({ services }: AppSurvey): Evidence[] {
  if (!isKnown(services)) return [createEvidence('Settings.Secure', services)];
  const { value } = services;
  return [
    ...createSettingEvidence(
      'enabled_accessibility_services',
      value.accessibilitySetting,
    ),
    ...createListEvidence(
      'getEnabledAccessibilityServiceList()',
      value.accessibilityServiceIds,
    ),
    ...createSettingEvidence(
      'enabled_notification_listeners',
      value.notificationListenerSetting,
    ),
    ...createListEvidence(
      'getEnabledInputMethodList()',
      value.keyboardPackages,
    ),
    createEvidence('getDefaultSmsPackage()', value.defaultSmsPackage),
    createEvidence('getDefaultDialerPackage()', value.defaultDialerPackage),
  ];
}

export function checkWatchers(survey: AppSurvey): Finding {
  return {
    id: 'watchers',
    ...decideVerdict(survey),
    evidence: [
      createAppListEvidence(survey.appList),
      ...createServiceEvidence(survey),
    ],
  };
}
