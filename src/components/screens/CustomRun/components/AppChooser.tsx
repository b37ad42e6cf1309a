import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { InstalledApp } from '../../../../domain/apps/installedApp';
import { getValueOrNull } from '../../../../domain/facts';
import { useProbeQuery } from '../../../../hooks/useProbeQuery';
import { useStackNavigation } from '../../../../routes/navigationHooks';
import { AppIcon } from '../../../common/AppIcon';
import { LoadingBlocks } from '../../../common/LoadingBlocks';
import { MessageCard } from '../../../common/MessageCard';
import { SearchableList } from '../../../common/SearchableList';
import { SectionLabel } from '../../../common/SectionLabel';
import { ChoiceRow, ROW_SKELETON_HEIGHTS } from './ChoiceRow';

function getAppSearchText({ label, packageName }: InstalledApp): string {
  return `${label} ${packageName}`;
}

export function AppChooser(): ReactElement {
  const { t } = useTranslation(['apk', 'common']);
  const navigation = useStackNavigation();
  const { data: list, refetch } = useProbeQuery({
    queryKey: ['runnableApps'],
    readData: probe => probe.listApps(),
  });
  const apps = list && getValueOrNull(list.apps);

  function renderHeader(): ReactElement {
    if (apps === undefined)
      return <LoadingBlocks heights={ROW_SKELETON_HEIGHTS} />;
    if (apps !== null && apps.length > 0)
      return <SectionLabel label={t('run.chooseApp')} />;
    return (
      <MessageCard
        icon="triangle-exclamation"
        tone="warn"
        title={t('run.appsFailedTitle')}
        message={t('run.appsFailedMessage')}
        action={{ label: t('common:retry'), onPress: refetch }}
      />
    );
  }

  return (
    <SearchableList
      items={apps ?? []}
      placeholder={t('run.searchApps')}
      header={renderHeader()}
      getSearchText={getAppSearchText}
      getItemKey={({ packageName }) => packageName}
      renderItem={({ label, packageName }) => (
        <ChoiceRow
          icon={<AppIcon packageName={packageName} />}
          title={label}
          description={packageName}
          onPress={() => navigation.push('CustomRun', { packageName })}
        />
      )}
    />
  );
}
