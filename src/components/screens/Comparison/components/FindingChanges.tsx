import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { compareFindings } from '../../../../domain/watch/findings/compareFindings';
import type { Finding } from '../../../../domain/watch/findings/finding';
import { useFormatter } from '../../../../hooks/useFormatter';
import {
  formatFindingDetail,
  formatFindingItems,
} from '../../../../i18n/watchText';
import { ICON_BY_FINDING } from '../../../common/FindingList/FindingRow';
import { Section } from '../../../common/Section';
import { ChangeCard } from './ChangeCard';
import { VerdictRow } from './VerdictRow';

interface FindingChangesProps {
  olderFindings: readonly Finding[];
  newerFindings: readonly Finding[];
}

export function FindingChanges({
  olderFindings,
  newerFindings,
}: FindingChangesProps): ReactElement | null {
  const { t } = useTranslation('watch');
  const translateHistory = useTranslation('history').t;
  const formatter = useFormatter();
  const changes = compareFindings(olderFindings, newerFindings);
  if (changes.length === 0) return null;

  const formatVerdict = (finding: Finding) =>
    [
      formatFindingDetail(t, finding),
      ...formatFindingItems(formatter, finding),
    ].join('\n');
  return (
    <Section label={t('findingsLabel')}>
      {changes.map(({ before, after }) => (
        <ChangeCard
          key={after.id}
          icon={ICON_BY_FINDING[after.id]}
          title={t(`findings.${after.id}.title`)}
          testID={`finding-change-${after.id}`}
        >
          <VerdictRow
            label={translateHistory('compare.earlier')}
            detail={formatVerdict(before)}
            status={before.status}
          />
          <VerdictRow
            label={translateHistory('compare.later')}
            detail={formatVerdict(after)}
            status={after.status}
          />
        </ChangeCard>
      ))}
    </Section>
  );
}
