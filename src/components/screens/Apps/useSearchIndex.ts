import { useMemo, useState } from 'react';
import type { InstalledApp } from '../../../domain/apps/installedApp';
import type { SortOrder } from './appSorting';
import {
  type AppFilter,
  createSearchIndex,
  type EntryCache,
  type SearchIndex,
} from './appsModel';

/** Each snapshot of a read replaces only some apps, so only those are indexed again. */
export function useSearchIndex(
  apps: readonly InstalledApp[] | null,
  filters: readonly AppFilter[],
  sortOrder: SortOrder,
): SearchIndex {
  const [entryCache] = useState<EntryCache>(() => new Map());
  return useMemo(
    () => createSearchIndex(apps ?? [], filters, sortOrder, entryCache),
    [apps, filters, sortOrder, entryCache],
  );
}
