import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../../routes/navigationHooks';
import { ListCard } from '../../../common/ListCard';
import { ListRow } from '../../../common/ListRow';

export function AttestationLink(): ReactElement {
  const { t } = useTranslation('attestation');
  const navigation = useStackNavigation();
  return (
    <ListCard>
      <ListRow
        icon="microchip"
        title={t('title')}
        description={t('consent.title')}
        testID="open-attestation"
        onPress={() => navigation.navigate('Attestation')}
      />
    </ListCard>
  );
}
