import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getValueOrNull, isKnown } from '../../../domain/facts';
import { useAppList } from '../../../hooks/useAppList';
import { LoadingBlocks } from '../../common/LoadingBlocks';
import { MessageCard } from '../../common/MessageCard';
import { ScreenLayout } from '../../common/ScreenLayout';
import { DEFAULT_SORT_ORDER } from './appSorting';
import { EMPTY_QUERY, searchApps } from './appsModel';
import { AppRows } from './components/AppRows';
import { ListNotices } from './components/ListNotices';
import { QueryControls } from './components/QueryControls';
import { ReadProgress } from './components/ReadProgress';
import { SortMenu } from './components/SortMenu';
import { VendorPermissionNotice } from './components/VendorPermissionNotice';
import { useAppFilters } from './useAppFilters';
import { useSearchIndex } from './useSearchIndex';

const SKELETON_HEIGHTS = Array<number>(7).fill(70);

export default function AppsScreen(): ReactElement {
  const { t } = useTranslation(['apps', 'common']);
  const { snapshot, refreshList } = useAppList();
  const filters = useAppFilters();
  const [sortOrder, setSortOrder] = useState(DEFAULT_SORT_ORDER);
  const [query, setQuery] = useState(EMPTY_QUERY);

  const apps = snapshot && getValueOrNull(snapshot.list.apps);
  const index = useSearchIndex(apps, filters, sortOrder);
  const appliedQuery = useDeferredValue(query);
  const result = useMemo(
    () => searchApps(index, appliedQuery),
    [index, appliedQuery],
  );
  const progress = snapshot?.progress ?? 0;
  const isReading = progress < 1;

  if (snapshot !== null && !isKnown(snapshot.list.apps)) {
    return (
      <ScreenLayout title={t('title')}>
        <MessageCard
          icon="triangle-exclamation"
          tone="warn"
          title={t('failure.listTitle')}
          message={t(`failure.${snapshot.list.apps.missing}`)}
          action={{ label: t('common:retry'), onPress: refreshList }}
        />
        {snapshot.list.gaps.includes('vendorPermissionDenied') && (
          <VendorPermissionNotice />
        )}
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout
      title={t('title')}
      isScrollable={false}
      actions={<SortMenu sortOrder={sortOrder} onChange={setSortOrder} />}
      pinned={
        <QueryControls
          query={query}
          filters={filters}
          index={index}
          result={result}
          onChange={setQuery}
        />
      }
      footer={isReading ? <ReadProgress progress={progress} /> : undefined}
    >
      <AppRows
        apps={result.apps}
        query={appliedQuery}
        sortOrder={sortOrder}
        onRefresh={refreshList}
        header={
          <ListNotices
            gaps={snapshot?.list.gaps ?? []}
            unreadCount={isReading ? 0 : result.unreadCount}
            isSortedBySize={sortOrder.field === 'size'}
          />
        }
        emptyContent={
          isReading ? (
            <LoadingBlocks heights={SKELETON_HEIGHTS} />
          ) : (
            <MessageCard
              icon="magnifying-glass"
              title={t('noMatches.title')}
              message={t('noMatches.message')}
              action={{
                label: t('noMatches.action'),
                onPress: () => setQuery(EMPTY_QUERY),
              }}
            />
          )
        }
      />
    </ScreenLayout>
  );
}
