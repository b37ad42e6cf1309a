import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../../hooks/useFormatter';
import { CapsuleButton } from '../CapsuleButton';

const PAGE_SIZE = 30;

interface PagedItemsProps<Item> {
  items: readonly Item[];
  initialCount: number;
  renderItem(item: Item, index: number): ReactElement;
}

/** Mounts `items` a page at a time, for a long list inside a `ScrollView`. */
export function PagedItems<Item>({
  items,
  initialCount,
  renderItem,
}: PagedItemsProps<Item>): ReactElement {
  const { t } = useTranslation('audit');
  const { formatNumber } = useFormatter();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const remainingCount = items.length - visibleCount;
  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {remainingCount > 0 && (
        <CapsuleButton
          variant="text"
          label={t('showMore', {
            remainingCount: formatNumber(remainingCount),
          })}
          style={styles.button}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
