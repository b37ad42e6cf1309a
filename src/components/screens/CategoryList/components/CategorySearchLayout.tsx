import {
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenLayout } from '../../../common/ScreenLayout';
import { SearchField } from '../../../common/SearchField';
import type { ListEntry } from '../categoryListModel';
import { SearchResults } from './SearchResults';
import { ShareAllButton } from './ShareAllButton';

interface CategorySearchLayoutProps {
  entries: readonly ListEntry[];
  /** Shown while the search field is empty. */
  children: ReactNode;
}

/** Owns the query, so that typing keeps `entries` and their search index stable. */
export function CategorySearchLayout({
  entries,
  children,
}: CategorySearchLayoutProps): ReactElement {
  const { t } = useTranslation(['device', 'common']);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  return (
    <ScreenLayout
      title={t('common:tabs.Device')}
      actions={<ShareAllButton />}
      pinned={
        <SearchField
          placeholder={t('search.placeholder')}
          value={query}
          onChangeText={setQuery}
        />
      }
    >
      {deferredQuery === '' ? (
        children
      ) : (
        <SearchResults entries={entries} query={deferredQuery} />
      )}
    </ScreenLayout>
  );
}
