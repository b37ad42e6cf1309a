import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getMatchSeverity,
  type IndicatorMatch,
} from '../../../../domain/watch/indicators/matchIndicators';
import { formatMatch } from '../../../../i18n/watchText';
import { Notice } from '../../../common/Notice';
import { ICON_BY_STATUS } from '../../../common/StatusBadge';

export function IndicatorMatchNotice({
  match,
}: {
  match: IndicatorMatch;
}): ReactElement {
  const { t } = useTranslation('watch');
  const severity = getMatchSeverity(match);
  return (
    <Notice
      icon={ICON_BY_STATUS[severity]}
      tone={severity}
      title={t('apk.title')}
      message={formatMatch(t, match)}
    />
  );
}
