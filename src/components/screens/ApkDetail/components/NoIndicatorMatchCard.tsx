import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../../routes/navigationHooks';
import { ListCard } from '../../../common/ListCard';
import { ListRow } from '../../../common/ListRow';

interface NoIndicatorMatchCardProps {
  hasList: boolean;
  hasSigners: boolean;
}

export function NoIndicatorMatchCard({
  hasList,
  hasSigners,
}: NoIndicatorMatchCardProps): ReactElement {
  const { t } = useTranslation('watch');
  const navigation = useStackNavigation();
  const resultKey = hasSigners ? 'apk.noMatch' : 'apk.noSigner';
  return (
    <ListCard>
      <ListRow
        icon="user-secret"
        title={t('apk.title')}
        description={t(hasList ? resultKey : 'apk.noList')}
        onPress={() => navigation.navigate('KnownStalkerware')}
      />
    </ListCard>
  );
}
