import type { InstalledApp } from '../../../domain/apps/installedApp';

export const SORT_FIELDS = [
  'name',
  'installedAt',
  'updatedAt',
  'size',
] as const;

export type SortField = (typeof SORT_FIELDS)[number];

/** Unreversed, names ascend while dates and sizes descend. */
export interface SortOrder {
  field: SortField;
  isReversed: boolean;
}

export const DEFAULT_SORT_ORDER: SortOrder = {
  field: 'name',
  isReversed: false,
};

interface SortableEntry {
  app: InstalledApp;
  normalizedLabel: string;
}

function getSortKey(
  { app, normalizedLabel }: SortableEntry,
  field: SortField,
): string | number | null {
  switch (field) {
    case 'name':
      return app.label === app.packageName ? null : normalizedLabel;
    case 'size':
      return app.sizeB;
    default:
      return app[field];
  }
}

/** Sorts `entries`. Those with no value for the field come last, by name. */
export function sortEntries<Entry extends SortableEntry>(
  entries: readonly Entry[],
  { field, isReversed }: SortOrder,
): Entry[] {
  const isAscending = (field === 'name') !== isReversed;
  const direction = isAscending ? 1 : -1;
  // Keys are compared with `<`: on Android, each localeCompare crosses JNI.
  return entries
    .map(entry => ({ entry, key: getSortKey(entry, field) }))
    .sort((left, right) => {
      if (left.key === right.key) return compareNames(left.entry, right.entry);
      if (left.key === null) return 1;
      if (right.key === null) return -1;
      return left.key < right.key ? -direction : direction;
    })
    .map(({ entry }) => entry);
}

function compareNames(left: SortableEntry, right: SortableEntry): number {
  if (left.normalizedLabel !== right.normalizedLabel) {
    return left.normalizedLabel < right.normalizedLabel ? -1 : 1;
  }
  return left.app.packageName < right.app.packageName ? -1 : 1;
}
