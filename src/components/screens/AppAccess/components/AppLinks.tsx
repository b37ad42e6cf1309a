import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { InstalledApp } from '../../../../domain/apps/installedApp';
import { useSystemActions } from '../../../../hooks/useSystemActions';
import { useStackNavigation } from '../../../../routes/navigationHooks';
import { ListCard } from '../../../common/ListCard';
import { ListRow } from '../../../common/ListRow';

export function AppLinks({ app }: { app: InstalledApp }): ReactElement {
  const { t } = useTranslation(['watch', 'common']);
  const { openSettings } = useSystemActions();
  const navigation = useStackNavigation();
  const { packageName, isAdmin } = app;
  return (
    <ListCard>
      {isAdmin && (
        <ListRow
          icon="user-shield"
          title={t('access.admin')}
          description={t('access.adminDescription')}
          onPress={() => openSettings('deviceAdmins')}
        />
      )}
      <ListRow
        icon="gear"
        title={t('common:openAppSettings')}
        onPress={() => openSettings('appDetails', packageName)}
      />
      <ListRow
        icon="circle-info"
        title={t('access.details')}
        description={t('access.detailsDescription')}
        onPress={() => navigation.navigate('AppDetail', { packageName })}
      />
    </ListCard>
  );
}
