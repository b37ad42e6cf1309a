import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CHECK_STATUSES } from '../../../domain/audit/securityCheck';
import type { Finding } from '../../../domain/watch/findings/finding';
import { ListCard } from '../ListCard';
import { Section } from '../Section';
import { Typography } from '../Typography';
import { FindingRow } from './FindingRow';

/** The findings beyond the nine checks, the most severe first. */
export function FindingList({
  findings,
}: {
  findings: readonly Finding[];
}): ReactElement {
  const { t } = useTranslation('watch');
  const sortedFindings = CHECK_STATUSES.flatMap(status =>
    findings.filter(finding => finding.status === status),
  );
  return (
    <Section label={t('findingsLabel')} testID="findings">
      <Typography variant="caption" color="secondaryText">
        {t('findingsNote')}
      </Typography>
      <ListCard>
        {sortedFindings.map(finding => (
          <FindingRow key={finding.id} finding={finding} />
        ))}
      </ListCard>
    </Section>
  );
}
