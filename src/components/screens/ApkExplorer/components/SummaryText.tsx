import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApkFileSummary } from '../../../../domain/apk/readApkFile';
import { sanitizeText } from '../../../../domain/text/sanitizeText';
import { useFormatter } from '../../../../hooks/useFormatter';
import type { ApkResult } from '../../../../probe/apk/apkFiles';
import { Typography } from '../../../common/Typography';

interface SummaryTextProps {
  summary: ApkResult<ApkFileSummary | null> | undefined;
}

export function SummaryText({
  summary,
}: SummaryTextProps): ReactElement | null {
  const { t } = useTranslation(['apk', 'common']);
  const { formatNumber } = useFormatter();

  function formatContent(content: ApkFileSummary | undefined): string {
    if (content === undefined) return t('common:loading');
    if ('bundleApkCount' in content) {
      const count = content.bundleApkCount;
      return t('explorer.bundleSummary', { count, total: formatNumber(count) });
    }
    const { label, versionName, packageName } = content.apk;
    const title = [label, versionName].filter(Boolean).join(' ');
    return [title, packageName]
      .filter(Boolean)
      .map(line => sanitizeText(line))
      .join('\n');
  }

  if (summary !== undefined && summary.status !== 'read') {
    return (
      <Typography variant="captionStrong" color="warn">
        {t(`${summary.status}.title`)}
      </Typography>
    );
  }
  const content = summary?.content;
  if (content === null) return null;
  return (
    <Typography variant="caption" color="secondaryText">
      {formatContent(content)}
    </Typography>
  );
}
