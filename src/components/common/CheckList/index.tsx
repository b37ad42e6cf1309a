import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SecurityCheck } from '../../../domain/audit/securityCheck';
import { ListCard } from '../ListCard';
import { Notice } from '../Notice';
import { Section } from '../Section';
import { Typography } from '../Typography';
import { groupChecks } from './checkListModel';
import { CheckRow } from './CheckRow';

/** The nine checks of an audit or a saved report, grouped by status. */
export function CheckList({
  checks,
}: {
  checks: readonly SecurityCheck[];
}): ReactElement {
  const { t } = useTranslation('audit');
  return (
    <>
      {groupChecks(checks).map(group => (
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
      ))}
      <Typography variant="caption" color="secondaryText">
        {t('limitsNote')}
      </Typography>
    </>
  );
}
