import type { TFunction } from 'i18next';
import type { SurveyedApp } from '../../../domain/watch/appSurvey';
import { GRANT_DEFINITIONS } from '../../../domain/watch/powers';
import { formatFlagReasons } from '../../../i18n/watchText';

/** Formats an app's powers and flag. `surveyedApp` is `null` if they were not read. */
export function formatAccessLines(
  surveyedApp: SurveyedApp | null,
  t: TFunction<'watch'>,
): string[] {
  const lines: string[] = [t('access.grantsLabel')];
  if (surveyedApp === null) return [...lines, t('details.unreadAccess')];

  const { flag, grants, unreadGrants } = surveyedApp;
  for (const grant of grants) {
    const { power } = GRANT_DEFINITIONS[grant];
    lines.push(`- ${t(`powers.${power}.title`)} (${t(`grants.${grant}`)})`);
  }
  if (unreadGrants.length > 0) lines.push(t('access.incomplete'));
  else if (grants.length === 0) lines.push(t('access.none'));
  if (flag === null) return lines;
  return [
    ...lines,
    `${t(`flagged.severity.${flag.severity}`)}:`,
    ...formatFlagReasons(t, flag).map(reason => `- ${reason}`),
    t('removal.message'),
  ];
}
