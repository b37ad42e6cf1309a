import { normalizeSearchText } from '../../../domain/text/normalizeSearchText';

interface IndexEntry<Item> {
  item: Item;
  searchKey: string;
}

/** Normalizes the text of each item once, and sorts the items by it. */
export function createSearchIndex<Item>(
  items: readonly Item[],
  getSearchText: (item: Item) => string,
): IndexEntry<Item>[] {
  return items
    .map(item => ({
      item,
      searchKey: normalizeSearchText(getSearchText(item)),
    }))
    .sort((left, right) => {
      if (left.searchKey === right.searchKey) return 0;
      return left.searchKey < right.searchKey ? -1 : 1;
    });
}

export function searchIndex<Item>(
  index: IndexEntry<Item>[],
  query: string,
): Item[] {
  const searchText = normalizeSearchText(query);
  return index
    .filter(({ searchKey }) => searchKey.includes(searchText))
    .map(({ item }) => item);
}
