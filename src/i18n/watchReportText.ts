import type { i18n as I18n } from 'i18next';
import { sanitizeText } from '../domain/text/sanitizeText';
import type { Finding } from '../domain/watch/findings/finding';
import type { FlaggedApp } from '../domain/watch/flaggedApp';
import { listPowers } from '../domain/watch/powers';
import { formatEvidence } from './auditText';
import type { Formatter } from './formatter';
import {
  formatFindingDetail,
  formatFindingItems,
  formatFlagReasons,
} from './watchText';

export function formatFlaggedAppLines(
  i18n: I18n,
  apps: readonly FlaggedApp[],
): string[] {
  if (apps.length === 0) return [];
  const t = i18n.getFixedT(null, 'watch');
  const appLines = apps.flatMap(app => [
    '',
    `[${t(`flagged.severity.${app.severity}`)}] ${sanitizeText(app.packageName)} · ${sanitizeText(app.label)}`,
    ...formatFlagReasons(t, app).map(reason => `  - ${reason}`),
    ...listPowers(app.grants).map(
      power => `    ${t('flagged.powersLabel')}: ${t(`powers.${power}.title`)}`,
    ),
  ]);
  return [...appLines, '', t('removal.message')];
}

export function formatFindingLines(
  i18n: I18n,
  formatter: Formatter,
  findings: readonly Finding[],
): string[] {
  if (findings.length === 0) return [];
  const t = i18n.getFixedT(null, 'watch');
  const translateAudit = i18n.getFixedT(null, 'audit');
  const findingLines = findings.flatMap(finding => [
    '',
    `[${i18n.t(`status.${finding.status}`)}] ${t(`findings.${finding.id}.title`)}: ${formatFindingDetail(t, finding)}`,
    ...formatFindingItems(formatter, finding).map(item => `  - ${item}`),
    ...finding.evidence.map(
      evidence => `    ${formatEvidence(translateAudit, evidence)}`,
    ),
  ]);
  return ['', t('findingsLabel'), t('findingsNote'), ...findingLines];
}
