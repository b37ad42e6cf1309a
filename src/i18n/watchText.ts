import type { TFunction } from 'i18next';
import { sanitizeText } from '../domain/text/sanitizeText';
import type { Finding } from '../domain/watch/findings/finding';
import type { FlaggedApp } from '../domain/watch/flaggedApp';
import type { IndicatorMatch } from '../domain/watch/indicators/matchIndicators';
import type { Formatter } from './formatter';

type Translate = TFunction<'watch'>;

export function formatMatch(t: Translate, match: IndicatorMatch): string {
  const families = sanitizeText(match.familyNames.join(', '));
  return `${t(`match.${match.matchedBy}`, { families })} ${t(`match.${match.type}`)}`;
}

/** One sentence for each reason, starting with the list match. */
export function formatFlagReasons(t: Translate, app: FlaggedApp): string[] {
  const reasons = app.reasons.map(reason => t(`reasons.${reason}`));
  return app.match === null ? reasons : [formatMatch(t, app.match), ...reasons];
}

export function formatFindingDetail(t: Translate, finding: Finding): string {
  return t(`details.${finding.detail}`, { count: finding.count ?? 0 });
}

export function formatFindingItems(
  { formatDate }: Formatter,
  { id, items = [] }: Finding,
): string[] {
  const areDates = id === 'securityPatch' || id === 'attestation';
  return items.map(item => (areDates ? formatDate(item) : sanitizeText(item)));
}
