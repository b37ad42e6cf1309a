import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { compareChecks } from '../../../../domain/audit/compareChecks';
import type { SecurityCheck } from '../../../../domain/audit/securityCheck';
import { MessageCard } from '../../../common/MessageCard';
import { Notice } from '../../../common/Notice';
import { Section } from '../../../common/Section';
import { CheckChangeCard } from './CheckChangeCard';

interface CheckChangesProps {
  olderChecks: readonly SecurityCheck[];
  newerChecks: readonly SecurityCheck[];
}

export function CheckChanges({
  olderChecks,
  newerChecks,
}: CheckChangesProps): ReactElement {
  const { t } = useTranslation('history');
  const changes = compareChecks(olderChecks, newerChecks);
  const hasUnknownChecks = [...olderChecks, ...newerChecks].some(
    check => check.status === 'unknown',
  );
  return (
    <>
      {hasUnknownChecks && <Notice message={t('compare.coverageNote')} />}
      {changes.length === 0 ? (
        <MessageCard
          icon="equals"
          tone="unknown"
          title={t('compare.unchangedTitle')}
          message={t('compare.unchangedMessage')}
        />
      ) : (
        <Section label={t('compare.changed', { count: changes.length })}>
          {changes.map(change => (
            <CheckChangeCard key={change.after.id} change={change} />
          ))}
        </Section>
      )}
    </>
  );
}
