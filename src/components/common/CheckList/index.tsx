import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SecurityCheck } from '../../../domain/audit/securityCheck';
import { ListCard } from '../ListCard';
import { Notice } from '../Notice';
import { Section } from '../Section';
import { Typography } from '../Typography';
import { type CheckGroup, groupChecks } from './checkListModel';
import { CheckRow } from './CheckRow';

interface CheckListProps {
  checks: readonly SecurityCheck[];
  /** Shown just above the checks that passed. */
  children: ReactNode;
}

/** The nine checks of an audit or a saved report, grouped by status. */
export function CheckList({ checks, children }: CheckListProps): ReactElement {
  const { t } = useTranslation('audit');
  const groups = groupChecks(checks);

  function renderGroup(group: CheckGroup): ReactElement {
    return (
      <Section
        key={group.name}
        label={t(`groups.${group.name}`)}
        testID={`checks-${group.name}`}
      >
        {group.name === 'unknown' && <Notice message={t('unknownNotice')} />}
        <ListCard>
          {group.checks.map(check => (
            <CheckRow key={check.id} check={check} />
          ))}
        </ListCard>
      </Section>
    );
  }

  return (
    <>
      {groups.filter(({ name }) => name !== 'passed').map(renderGroup)}
      {children}
      {groups.filter(({ name }) => name === 'passed').map(renderGroup)}
      <Typography variant="caption" color="secondaryText">
        {t('limitsNote')}
      </Typography>
    </>
  );
}
