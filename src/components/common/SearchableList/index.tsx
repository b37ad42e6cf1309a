import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { MessageCard } from '../MessageCard';
import { LIST_PROPS } from '../ScreenLayout';
import { SearchField } from '../SearchField';
import { createSearchIndex, searchIndex } from './searchableListModel';

interface SearchableListProps<Item> {
  items: readonly Item[];
  placeholder: string;
  header: ReactNode;
  /** Items are searched and sorted by this text. Pass a stable function. */
  getSearchText(item: Item): string;
  getItemKey(item: Item): string;
  renderItem(item: Item): ReactElement;
}

/** A long list under a pinned search field, for a `ScreenLayout` that does not scroll. */
export function SearchableList<Item>({
  items,
  placeholder,
  header,
  getSearchText,
  getItemKey,
  renderItem,
}: SearchableListProps<Item>): ReactElement {
  const { t } = useTranslation('apk');
  const [query, setQuery] = useState('');
  const index = useMemo(
    () => createSearchIndex(items, getSearchText),
    [items, getSearchText],
  );
  const matchingItems = useMemo(
    () => searchIndex(index, query),
    [index, query],
  );
  const hasItems = items.length > 0;
  return (
    <>
      {hasItems && (
        <View style={styles.search}>
          <SearchField
            placeholder={placeholder}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
      <FlashList
        {...LIST_PROPS}
        data={matchingItems}
        keyExtractor={getItemKey}
        renderItem={({ item }) => (
          <View style={styles.row}>{renderItem(item)}</View>
        )}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListEmptyComponent={
          hasItems ? (
            <MessageCard
              icon="magnifying-glass"
              title={t('noMatches.title')}
              message={t('noMatches.message')}
            />
          ) : null
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  row: { paddingBottom: spacing.sm },
});
