import {
  DEFAULT_SORT_ORDER,
  type SortField,
} from '../../../src/components/screens/Apps/appSorting';
import {
  type AppFilter,
  type AppQuery,
  createSearchIndex,
  EMPTY_QUERY,
  type EntryCache,
  getFilterCount,
  searchApps,
} from '../../../src/components/screens/Apps/appsModel';
import { APP_TRAITS } from '../../../src/domain/apps/appTraits';
import type { InstalledApp } from '../../../src/domain/apps/installedApp';
import { readTestApp } from './appFixtures';

const FILTERS: AppFilter[] = Object.entries(APP_TRAITS).map(
  ([id, matchApp]) => ({ id, label: id, matchApp }),
);

let apps: InstalledApp[];

beforeAll(async () => {
  const { app } = await readTestApp();
  apps = [
    {
      ...app,
      packageName: 'a.unnamed',
      label: 'a.unnamed',
      sizeB: null,
      installedAt: null,
      hasOverlay: null,
    },
    {
      ...app,
      packageName: 'org.zebra',
      label: 'Zebra',
      sizeB: 20,
      installedAt: '2026-01-01',
      isAdmin: true,
    },
    {
      ...app,
      packageName: 'org.film',
      label: 'Cámara Retro',
      sizeB: 100,
      installedAt: '2024-01-01',
    },
    {
      ...app,
      packageName: 'com.Vendor.bank',
      label: 'bank',
      sizeB: 3,
      installedAt: '2025-01-01',
      isSystem: true,
      isAdmin: true,
    },
  ];
});

function runQuery(query: Partial<AppQuery>, sortOrder = DEFAULT_SORT_ORDER) {
  const index = createSearchIndex(apps, FILTERS, sortOrder);
  const result = searchApps(index, { ...EMPTY_QUERY, ...query });
  return { index, result, labels: result.apps.map(app => app.label) };
}

test.each(['camara', 'CÁM', '  cam   retro ', 'retro cam', 'org.film'])(
  'search for "%s" finds Cámara Retro',
  text => {
    expect(runQuery({ text }).labels).toEqual(['Cámara Retro']);
  },
);

test('search ignores the case of package names', () => {
  expect(runQuery({ text: 'vendor' }).labels).toEqual(['bank']);
});

test('search treats regular expression syntax as text', () => {
  expect(runQuery({ text: '.*' }).labels).toEqual([]);
});

test.each<[SortField, boolean, string[]]>([
  ['name', false, ['bank', 'Cámara Retro', 'Zebra']],
  ['name', true, ['Zebra', 'Cámara Retro', 'bank']],
  ['size', false, ['Cámara Retro', 'Zebra', 'bank']],
  ['size', true, ['bank', 'Zebra', 'Cámara Retro']],
  ['installedAt', false, ['Zebra', 'bank', 'Cámara Retro']],
])(
  'sorts by %s, reversed %s, with the unread app last',
  (field, isReversed, expectedLabels) => {
    expect(runQuery({}, { field, isReversed }).labels).toEqual([
      ...expectedLabels,
      'a.unnamed',
    ]);
  },
);

test('a scope and a filter combine', () => {
  expect(runQuery({ scope: 'user', filterIds: ['admin'] }).labels).toEqual([
    'Zebra',
  ]);
});

test('scope counts follow the filters but not the selected scope', () => {
  const { result } = runQuery({ scope: 'user', filterIds: ['admin'] });
  expect(result.scopeCounts).toEqual({ all: 2, user: 1, system: 1 });
});

test.each([
  ['admin', 2],
  ['hidden', 0],
  ['overlay', undefined],
])('the count of filter %s is %s', (filterId, expectedCount) => {
  const { index, result } = runQuery({});
  expect(getFilterCount(index, result, filterId)).toBe(expectedCount);
});

test('apps left out for an unread fact are counted', () => {
  expect(runQuery({ filterIds: ['overlay'] }).result.unreadCount).toBe(1);
});

describe('an index built with the entry cache of an earlier one', () => {
  let entryCache: EntryCache;

  function indexApp(app: InstalledApp, filters = FILTERS) {
    return createSearchIndex([app], filters, DEFAULT_SORT_ORDER, entryCache)
      .entries[0]!;
  }

  beforeEach(() => {
    entryCache = new Map();
  });

  test('reuses the entry of an unchanged app', () => {
    const earlierEntry = indexApp(apps[1]!);
    expect(indexApp(apps[1]!)).toBe(earlierEntry);
  });

  test('has the new label of a changed app', () => {
    indexApp(apps[1]!);
    expect(indexApp({ ...apps[1]!, label: 'Okapi' }).normalizedLabel).toBe(
      'okapi',
    );
  });

  test('matches an unchanged app against new filters', () => {
    indexApp(apps[1]!);
    const filters = [{ id: 'any', label: 'any', matchApp: () => true }];
    expect(indexApp(apps[1]!, filters).matchedFilterIds).toEqual(['any']);
  });
});
