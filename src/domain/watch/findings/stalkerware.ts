import { listSignerSha1s } from '../../apps/signers';
import { createAppListEvidence } from '../../audit/appEvidence';
import { createEvidence } from '../../audit/checkBuilders';
import type { Evidence } from '../../audit/securityCheck';
import { isKnown } from '../../facts';
import type { AppSurvey, SurveyedApp } from '../appSurvey';
import type { IndicatorList } from '../indicators/indicatorList';
import {
  getMatchSeverity,
  type IndicatorMatch,
} from '../indicators/matchIndicators';
import type { Finding, FindingVerdict } from './finding';

function decideMatchVerdict(matches: IndicatorMatch[]): FindingVerdict {
  const strongCount = matches.filter(
    match => getMatchSeverity(match) === 'fail',
  ).length;
  if (strongCount > 0) {
    return { status: 'fail', detail: 'strongMatch', count: strongCount };
  }
  const possibleCount = matches.filter(
    match => match.matchedBy === 'name',
  ).length;
  return possibleCount > 0
    ? { status: 'warn', detail: 'possibleMatch', count: possibleCount }
    : { status: 'warn', detail: 'overtMatch', count: matches.length };
}

function decideVerdict(
  { appList, flaggedApps, surveyedApps }: AppSurvey,
  list: IndicatorList | null,
): FindingVerdict {
  const matches = flaggedApps.flatMap(app => app.match ?? []);
  if (matches.length > 0) {
    const matchedApps = flaggedApps.filter(app => app.match !== null);
    return {
      ...decideMatchVerdict(matches),
      items: matchedApps.map(app => app.packageName),
    };
  }
  if (list === null) return { status: 'unknown', detail: 'noList' };
  if (!isKnown(appList.apps)) {
    return { status: 'unknown', detail: appList.apps.missing };
  }
  if (!appList.isFull)
    return { status: 'unknown', detail: 'incompleteAppList' };
  return surveyedApps.every(({ app }) => isKnown(app.signing))
    ? { status: 'pass', detail: 'noMatch' }
    : { status: 'unknown', detail: 'unreadApps' };
}

function createIndicatorListEvidence(list: IndicatorList | null): Evidence {
  return createEvidence(
    'ioc.yaml (Echap, CC BY 4.0)',
    list === null ? { missing: 'absent' } : { value: list },
    ({ entries, addedAt }) => `entries=${entries.length} addedAt=${addedAt}`,
  );
}

function createSignerEvidence({ app }: SurveyedApp): Evidence {
  return createEvidence(`${app.packageName} SHA-1`, app.signing, () =>
    listSignerSha1s(app).join(', '),
  );
}

export function checkStalkerware(
  survey: AppSurvey,
  list: IndicatorList | null,
): Finding {
  return {
    id: 'stalkerware',
    ...decideVerdict(survey, list),
    evidence: [
      createIndicatorListEvidence(list),
      createAppListEvidence(survey.appList),
      ...survey.surveyedApps
        .filter(({ flag }) => flag?.match)
        .map(createSignerEvidence),
    ],
  };
}
