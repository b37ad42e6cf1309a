import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CheckChange } from '../../../../domain/audit/compareChecks';
import { formatCheckDetail } from '../../../../i18n/auditText';
import { ICON_BY_CHECK } from '../../../common/CheckList/checkListModel';
import { ReportedApps } from '../../../common/ReportedApps';
import { Section } from '../../../common/Section';
import { ChangeCard } from './ChangeCard';
import { VerdictRow } from './VerdictRow';

export function CheckChangeCard({
  change,
}: {
  change: CheckChange;
}): ReactElement {
  const { t } = useTranslation('history');
  const translateAudit = useTranslation('audit').t;
  const { before, after, addedApps, removedApps } = change;
  return (
    <ChangeCard
      icon={ICON_BY_CHECK[after.id]}
      title={translateAudit(`checks.${after.id}.title`)}
      testID={`change-${after.id}`}
    >
      <VerdictRow
        label={t('compare.earlier')}
        detail={formatCheckDetail(translateAudit, before)}
        status={before.status}
      />
      <VerdictRow
        label={t('compare.later')}
        detail={formatCheckDetail(translateAudit, after)}
        status={after.status}
      />
      {addedApps.length > 0 && (
        <Section label={t('compare.added')} testID="added-apps">
          <ReportedApps apps={addedApps} />
        </Section>
      )}
      {removedApps.length > 0 && (
        <Section label={t('compare.removed')} testID="removed-apps">
          <ReportedApps apps={removedApps} />
        </Section>
      )}
    </ChangeCard>
  );
}
