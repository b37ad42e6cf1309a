import type {
  CategorySection,
  Localization,
} from '../../../categories/CategoryDefinition';
import { formatRowDetail } from '../../../categories/report';
import type { CategoryRow } from '../../../categories/rows';
import { normalizeSearchText } from '../../../domain/text/normalizeSearchText';
import type { IconName } from '../../common/Icon';

/** A row of the list: a category, or a link to one of Sonda's tools. */
export interface ListEntry {
  id: string;
  icon: IconName;
  title: string;
  /** `undefined` while it is being read. */
  summary: string | undefined;
  /** Search terms that find the entry, besides its title. */
  keywords?: string;
  sections?: readonly CategorySection[];
  onPress(): void;
}

interface IndexedEntry {
  entry: ListEntry;
  searchText: string;
  rows: { row: CategoryRow; searchText: string }[];
}

interface SearchResult {
  entry: ListEntry;
  rows: CategoryRow[];
}

// Hyphens are removed so that "wifi" finds "Wi-Fi".
function createSearchText(...parts: (string | undefined)[]): string {
  return normalizeSearchText(parts.join(' ')).replace(/-/g, '');
}

export function createSearchIndex(
  entries: readonly ListEntry[],
  localization: Localization,
): IndexedEntry[] {
  return entries.map(entry => ({
    entry,
    searchText: createSearchText(entry.title, entry.id, entry.keywords),
    rows: (entry.sections ?? []).flatMap(section =>
      section.rows.map(row => ({
        // A short label such as "3" is meaningless outside its section.
        row: row.kind === 'bar' ? { ...row, shortLabel: undefined } : row,
        searchText: createSearchText(
          section.title,
          row.label,
          row.keywords,
          formatRowDetail(row, localization),
        ),
      })),
    ),
  }));
}

/**
 * Finds the entries whose title or rows match `query`. A row matches if it holds
 * at least one term and the entry's title holds the others, as in "wifi dns".
 */
export function searchEntries(
  index: readonly IndexedEntry[],
  query: string,
): SearchResult[] {
  const terms = createSearchText(query)
    .split(' ')
    .filter(term => term !== '');
  return index.flatMap(({ entry, searchText: titleText, rows }) => {
    const remainingTerms = terms.filter(term => !titleText.includes(term));
    const matchingRows = rows
      .filter(
        ({ searchText }) =>
          terms.some(term => searchText.includes(term)) &&
          remainingTerms.every(term => searchText.includes(term)),
      )
      .map(({ row }) => row);
    const isMatch = remainingTerms.length === 0 || matchingRows.length > 0;
    return isMatch ? [{ entry, rows: matchingRows }] : [];
  });
}
