import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import { type ReactElement, useCallback, useLayoutEffect, useRef } from 'react';
import type { InstalledApp } from '../../../../domain/apps/installedApp';
import { LIST_PROPS } from '../../../common/ScreenLayout';
import type { SortOrder } from '../appSorting';
import type { AppQuery } from '../appsModel';
import { AppRow } from './AppRow';

interface AppRowsProps {
  apps: InstalledApp[];
  /** A change of `query` or `sortOrder` scrolls to the top; a refresh does not. */
  query: AppQuery;
  sortOrder: SortOrder;
  header: ReactElement;
  emptyContent: ReactElement;
  onRefresh(): void;
}

function getRowKey(app: InstalledApp): string {
  return app.packageName;
}

export function AppRows({
  apps,
  query,
  sortOrder,
  header,
  emptyContent,
  onRefresh,
}: AppRowsProps): ReactElement {
  const listRef = useRef<FlashListRef<InstalledApp>>(null);
  useScrollToTop(listRef);
  useLayoutEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [query, sortOrder]);

  const renderRow: ListRenderItem<InstalledApp> = useCallback(
    ({ item }) => <AppRow app={item} sortField={sortOrder.field} />,
    [sortOrder.field],
  );

  return (
    <FlashList
      {...LIST_PROPS}
      ref={listRef}
      testID="app-list"
      data={apps}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyContent}
      refreshing={false}
      onRefresh={onRefresh}
    />
  );
}
