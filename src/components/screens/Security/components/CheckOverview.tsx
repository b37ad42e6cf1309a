import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CHECK_IDS } from '../../../../domain/audit/securityCheck';
import { ICON_BY_CHECK } from '../../../common/CheckList/checkListModel';
import { ListCard } from '../../../common/ListCard';
import { ListRow } from '../../../common/ListRow';
import { Section } from '../../../common/Section';

/** The empty state: the questions that an audit will answer. */
export function CheckOverview(): ReactElement {
  const { t } = useTranslation('audit');
  return (
    <Section label={t('notRun.overview')}>
      <ListCard>
        {CHECK_IDS.map(id => (
          <ListRow
            key={id}
            icon={ICON_BY_CHECK[id]}
            title={t(`checks.${id}.title`)}
            description={t(`checks.${id}.question`)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
