import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../../routes/navigationHooks';
import { ListCard } from '../../../common/ListCard';
import { ListRow } from '../../../common/ListRow';
import { Section } from '../../../common/Section';
import { StalkerwareListRow } from '../../../common/StalkerwareListRow';

/** Links to the screens that work without an audit. */
export function SecurityTools(): ReactElement {
  const { t } = useTranslation(['watch', 'attestation', 'radios']);
  const navigation = useStackNavigation();
  return (
    <Section label={t('toolsLabel')}>
      <ListCard>
        <ListRow
          icon="eye"
          title={t('title')}
          description={t('description')}
          testID="open-who-can-watch"
          onPress={() => navigation.navigate('WhoCanWatch')}
        />
        <StalkerwareListRow />
        <ListRow
          icon="tower-broadcast"
          title={t('radios:bluetooth.scanForTags')}
          description={t('tagsDescription')}
          testID="open-tag-scan"
          onPress={() => navigation.navigate('TagsNearby')}
        />
        <ListRow
          icon="microchip"
          title={t('attestation:title')}
          description={t('attestation:consent.title')}
          testID="open-attestation"
          onPress={() => navigation.navigate('Attestation')}
        />
      </ListCard>
    </Section>
  );
}
