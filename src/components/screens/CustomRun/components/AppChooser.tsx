import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { InstalledApp } from '../../../../domain/apps/installedApp';
import { getValueOrNull } from '../../../../domain/facts';
import { useAppList } from '../../../../hooks/useAppList';
import { useStackNavigation } from '../../../../routes/navigationHooks';
import { AppIcon } from '../../../common/AppIcon';
import { LoadingBlocks } from '../../../common/LoadingBlocks';
import { MessageCard } from '../../../common/MessageCard';
import { SearchableList } from '../../../common/SearchableList';
import {
  ITEM_SKELETON_HEIGHTS,
  ItemCard,
} from '../../../common/SearchableList/ItemCard';
import { SectionLabel } from '../../../common/SectionLabel';
import { ListNotices } from '../../Apps/components/ListNotices';

function getAppSearchText({ label, packageName }: InstalledApp): string {
  return `${label} ${packageName}`;
}

export function AppChooser(): ReactElement {
  const { t } = useTranslation(['apk', 'common']);
  const navigation = useStackNavigation();
  const { snapshot, refreshList } = useAppList();
  const apps = (snapshot && getValueOrNull(snapshot.list.apps)) ?? [];

  function renderHeader(): ReactElement {
    if (snapshot === null)
      return <LoadingBlocks heights={ITEM_SKELETON_HEIGHTS} />;
    if (apps.length > 0) {
      return (
        <>
          <ListNotices
            gaps={snapshot.list.gaps}
            unreadCount={0}
            isSortedBySize={false}
          />
          <SectionLabel label={t('run.chooseApp')} />
        </>
      );
    }
    return (
      <MessageCard
        icon="triangle-exclamation"
        tone="warn"
        title={t('run.appsFailedTitle')}
        message={t('run.appsFailedMessage')}
        action={{ label: t('common:retry'), onPress: refreshList }}
      />
    );
  }

  return (
    <SearchableList
      items={apps}
      placeholder={t('run.searchApps')}
      header={renderHeader()}
      getSearchText={getAppSearchText}
      getItemKey={({ packageName }) => packageName}
      renderItem={({ label, packageName }) => (
        <ItemCard
          icon={<AppIcon packageName={packageName} />}
          title={label}
          description={packageName}
          onPress={() => navigation.push('CustomRun', { packageName })}
        />
      )}
    />
  );
}
