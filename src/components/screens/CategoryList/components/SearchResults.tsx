import { memo, type ReactElement, useMemo } from 'react';
import { sanitizeText } from '../../../../domain/text/sanitizeText';
import { useLocalization } from '../../../../hooks/useLocalization';
import { CategoryRowsCard } from '../../../common/CategoryRowsCard';
import { LoadingBlocks } from '../../../common/LoadingBlocks';
import { MessageCard } from '../../../common/MessageCard';
import {
  createSearchIndex,
  type ListEntry,
  searchEntries,
} from '../categoryListModel';
import { EntryRow } from './EntryRow';

const SKELETON_HEIGHTS = [120];
const MAX_QUOTED_QUERY_LENGTH = 40;

interface SearchResultsProps {
  entries: readonly ListEntry[];
  query: string;
}

export const SearchResults = memo(function SearchResults({
  entries,
  query,
}: SearchResultsProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const index = useMemo(
    () => createSearchIndex(entries, localization),
    [entries, localization],
  );
  const results = searchEntries(index, query);
  const isLoading = entries.some(entry => entry.summary === undefined);

  return (
    <>
      {results.map(({ entry, rows }) => (
        <CategoryRowsCard
          key={entry.id}
          header={<EntryRow entry={entry} />}
          rows={rows}
        />
      ))}
      {isLoading && <LoadingBlocks heights={SKELETON_HEIGHTS} />}
      {!isLoading && results.length === 0 && (
        <MessageCard
          icon="magnifying-glass"
          title={t('device:search.emptyTitle', {
            query: sanitizeText(query, MAX_QUOTED_QUERY_LENGTH),
          })}
          message={t('device:search.emptyMessage')}
        />
      )}
    </>
  );
});
