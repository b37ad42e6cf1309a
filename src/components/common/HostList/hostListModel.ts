import type { HostEntry } from '../../../domain/network/hostEntries';

export const HOST_FILTERS = ['all', 'new', 'trusted'] as const;

export type HostFilter = (typeof HOST_FILTERS)[number];

export type HostListItem =
  | { type: 'host'; key: string; entry: HostEntry }
  | { type: 'goneHeading'; key: string };

const PREDICATES: Record<HostFilter, (entry: HostEntry) => boolean> = {
  all: () => true,
  new: entry => entry.change === 'new',
  trusted: entry => entry.trust === 'trusted',
};

function isGone(entry: HostEntry): boolean {
  return entry.change === 'gone';
}

export function getEntryKey(entry: HostEntry): string {
  // Another device may have taken the address of one that is gone.
  return isGone(entry) ? `gone/${entry.host.ip}` : entry.host.ip;
}

function createHostItem(entry: HostEntry): HostListItem {
  return { type: 'host', key: getEntryKey(entry), entry };
}

/** Counts the hosts that answered and match `filter`. */
export function countHosts(
  entries: readonly HostEntry[],
  filter: HostFilter,
): number {
  return entries.filter(entry => !isGone(entry) && PREDICATES[filter](entry))
    .length;
}

export function createListItems(
  entries: readonly HostEntry[],
  filter: HostFilter,
): HostListItem[] {
  const matches = entries.filter(PREDICATES[filter]);
  const items = matches.filter(entry => !isGone(entry)).map(createHostItem);
  const goneItems = matches.filter(isGone).map(createHostItem);
  if (goneItems.length === 0) return items;
  return [...items, { type: 'goneHeading', key: 'goneHeading' }, ...goneItems];
}
