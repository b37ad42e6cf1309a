import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sanitizeText } from '../../../../domain/text/sanitizeText';
import { useProbeQuery } from '../../../../hooks/useProbeQuery';
import type { ExportedActivity } from '../../../../probe/apk/activities';
import { IconTile } from '../../../common/IconTile';
import { LoadingBlocks } from '../../../common/LoadingBlocks';
import { MessageCard } from '../../../common/MessageCard';
import { SearchableList } from '../../../common/SearchableList';
import {
  ITEM_SKELETON_HEIGHTS,
  ItemCard,
} from '../../../common/SearchableList/ItemCard';
import { SectionLabel } from '../../../common/SectionLabel';
import { LaunchDialog } from './LaunchDialog';

function getActivityTitle({ label, className }: ExportedActivity): string {
  return sanitizeText(label || className.slice(className.lastIndexOf('.') + 1));
}

function getActivitySearchText(activity: ExportedActivity): string {
  return `${getActivityTitle(activity)} ${activity.className}`;
}

export function ActivityChooser({
  packageName,
}: {
  packageName: string;
}): ReactElement {
  const { t } = useTranslation(['apk', 'common']);
  const [selectedClassName, setSelectedClassName] = useState<string | null>(
    null,
  );
  const { data: activities, refetch } = useProbeQuery({
    queryKey: ['exportedActivities', packageName],
    readData: probe => probe.listExportedActivities(packageName),
  });

  function renderHeader(): ReactElement {
    if (activities === undefined)
      return <LoadingBlocks heights={ITEM_SKELETON_HEIGHTS} />;
    if (activities === null) {
      return (
        <MessageCard
          icon="triangle-exclamation"
          tone="warn"
          title={t('run.activitiesFailedTitle')}
          message={t('run.activitiesFailedMessage')}
          action={{ label: t('common:retry'), onPress: refetch }}
        />
      );
    }
    if (activities.length > 0)
      return <SectionLabel label={t('run.chooseActivity')} />;
    return (
      <MessageCard
        icon="mobile-screen"
        title={t('run.noActivitiesTitle')}
        message={t('run.noActivitiesMessage')}
      />
    );
  }

  return (
    <>
      <SearchableList
        items={activities ?? []}
        placeholder={t('run.searchActivities')}
        header={renderHeader()}
        getSearchText={getActivitySearchText}
        getItemKey={({ className }) => className}
        renderItem={activity => (
          <ItemCard
            icon={<IconTile name="play" />}
            title={getActivityTitle(activity)}
            description={sanitizeText(activity.className)}
            onPress={() => setSelectedClassName(activity.className)}
          />
        )}
      />
      {selectedClassName !== null && (
        <LaunchDialog
          packageName={packageName}
          className={selectedClassName}
          onClose={() => setSelectedClassName(null)}
        />
      )}
    </>
  );
}
