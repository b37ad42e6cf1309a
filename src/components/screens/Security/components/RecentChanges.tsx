import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { compareInventories } from '../../../../domain/watch/inventory/compareInventories';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useAuditStore } from '../../../../store/auditStore';
import { AppChanges } from '../../../common/AppChanges';
import { Section } from '../../../common/Section';

/** What changed between the last audit and the one before it. */
export function RecentChanges(): ReactElement | null {
  const { t } = useTranslation('watch');
  const { formatDateTime } = useFormatter();
  const baseline = useAuditStore(state => state.baseline);
  const inventory = useAuditStore(state => state.inventory);
  const comparison = useMemo(
    () => baseline && inventory && compareInventories(baseline, inventory),
    [baseline, inventory],
  );
  if (baseline === null || comparison === null) return null;
  return (
    <Section label={t('changes.label')}>
      <AppChanges
        comparison={comparison}
        description={t('changes.since', {
          date: formatDateTime(baseline.createdAt),
        })}
      />
    </Section>
  );
}
