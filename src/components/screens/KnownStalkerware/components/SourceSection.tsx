import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../common/ListCard';
import { Section } from '../../../common/Section';
import { Typography } from '../../../common/Typography';
import { ValueRow } from '../../../common/ValueRow';

const SOURCE_URL = 'https://github.com/AssoEchap/stalkerware-indicators';
const LICENSE_URL = 'https://creativecommons.org/licenses/by/4.0/';

/** The addresses are copied, not opened: a monitored browser would record the visit. */
export function SourceSection(): ReactElement {
  const { t } = useTranslation('watch');
  return (
    <Section label={t('list.instructionsLabel')}>
      <Typography>{t('list.instructions')}</Typography>
      <ListCard>
        <ValueRow isCode label={t('list.address')} value={SOURCE_URL} />
        <ValueRow
          isCode
          label={t('list.license')}
          value={LICENSE_URL}
          note={t('list.credit')}
        />
      </ListCard>
    </Section>
  );
}
