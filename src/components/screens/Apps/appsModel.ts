import type { InstalledApp } from '../../../domain/apps/installedApp';
import { normalizeSearchText } from '../../../domain/text/normalizeSearchText';
import { sortEntries, type SortOrder } from './appSorting';

export const APP_SCOPES = ['all', 'user', 'system'] as const;

type AppScope = (typeof APP_SCOPES)[number];

export interface AppFilter {
  id: string;
  label: string;
  /** Returns `null` when the fact that it tests was not read. */
  matchApp(app: InstalledApp): boolean | null;
}

export interface AppQuery {
  text: string;
  scope: AppScope;
  /** An app must match all of these filters. */
  filterIds: readonly string[];
}

export const EMPTY_QUERY: AppQuery = { text: '', scope: 'all', filterIds: [] };

interface IndexEntry {
  app: InstalledApp;
  normalizedLabel: string;
  searchText: string;
  scope: 'user' | 'system' | null;
  /** The filters that the two lists of ids were computed from. */
  filters: readonly AppFilter[];
  matchedFilterIds: string[];
  unreadFilterIds: string[];
}

/** The latest entry of each package. */
export type EntryCache = Map<string, IndexEntry>;

export interface SearchResult {
  apps: InstalledApp[];
  /** The number of rows that selecting each scope would show. */
  scopeCounts: Record<AppScope, number>;
  /** The same for each filter; absent when no app matches. */
  filterCounts: Partial<Record<string, number>>;
  /** The apps left out only because a selected filter's fact was not read. */
  unreadCount: number;
}

export interface SearchIndex {
  entries: IndexEntry[];
  /** The filters whose fact is missing for at least one app. */
  unreadFilterIds: ReadonlySet<string>;
}

function findScope({ isSystem }: InstalledApp): IndexEntry['scope'] {
  if (isSystem === null) return null;
  return isSystem ? 'system' : 'user';
}

function createIndexEntry(
  app: InstalledApp,
  filters: readonly AppFilter[],
): IndexEntry {
  const normalizedLabel = normalizeSearchText(app.label);
  const matchedFilterIds: string[] = [];
  const unreadFilterIds: string[] = [];
  for (const { id, matchApp } of filters) {
    const isMatch = matchApp(app);
    if (isMatch) matchedFilterIds.push(id);
    if (isMatch === null) unreadFilterIds.push(id);
  }
  return {
    app,
    normalizedLabel,
    searchText: `${normalizedLabel} ${app.packageName.toLowerCase()}`,
    scope: findScope(app),
    filters,
    matchedFilterIds,
    unreadFilterIds,
  };
}

function getIndexEntry(
  app: InstalledApp,
  filters: readonly AppFilter[],
  entryCache: EntryCache,
): IndexEntry {
  let entry = entryCache.get(app.packageName);
  if (entry?.app !== app || entry.filters !== filters) {
    entry = createIndexEntry(app, filters);
    entryCache.set(app.packageName, entry);
  }
  return entry;
}

/** Does the work that does not depend on the query, so a keystroke need not. */
export function createSearchIndex(
  apps: readonly InstalledApp[],
  filters: readonly AppFilter[],
  sortOrder: SortOrder,
  entryCache: EntryCache = new Map(),
): SearchIndex {
  const entries = apps.map(app => getIndexEntry(app, filters, entryCache));
  const unreadEntries = entries.filter(
    entry => entry.unreadFilterIds.length > 0,
  );
  const unreadFilterIds = filters
    .map(filter => filter.id)
    .filter(id =>
      unreadEntries.some(entry => entry.unreadFilterIds.includes(id)),
    );
  return {
    entries: sortEntries(entries, sortOrder),
    unreadFilterIds: new Set(unreadFilterIds),
  };
}

export function searchApps(
  { entries }: SearchIndex,
  { text, scope, filterIds }: AppQuery,
): SearchResult {
  const words = normalizeSearchText(text).split(' ');
  const result: SearchResult = {
    apps: [],
    scopeCounts: { all: 0, user: 0, system: 0 },
    filterCounts: {},
    unreadCount: 0,
  };

  for (const entry of entries) {
    const { searchText, matchedFilterIds, unreadFilterIds } = entry;
    if (!words.every(word => searchText.includes(word))) continue;
    const isInScope = scope === 'all' || scope === entry.scope;
    const unmatchedIds = filterIds.filter(id => !matchedFilterIds.includes(id));
    if (unmatchedIds.length > 0) {
      const isUnread = unmatchedIds.every(id => unreadFilterIds.includes(id));
      if (isInScope && isUnread) result.unreadCount += 1;
      continue;
    }

    result.scopeCounts.all += 1;
    if (entry.scope !== null) result.scopeCounts[entry.scope] += 1;
    if (!isInScope) continue;
    result.apps.push(entry.app);
    for (const id of matchedFilterIds) {
      result.filterCounts[id] = (result.filterCounts[id] ?? 0) + 1;
    }
  }
  return result;
}

/** Returns `undefined` where a zero would claim more than was read. */
export function getFilterCount(
  index: SearchIndex,
  result: SearchResult,
  filterId: string,
): number | undefined {
  return (
    result.filterCounts[filterId] ??
    (index.unreadFilterIds.has(filterId) ? undefined : 0)
  );
}

export function toggleFilter(query: AppQuery, filterId: string): AppQuery {
  const filterIds = query.filterIds.includes(filterId)
    ? query.filterIds.filter(id => id !== filterId)
    : [...query.filterIds, filterId];
  return { ...query, filterIds };
}
