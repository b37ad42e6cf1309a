import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sizes, type Tone } from '../../../theme';
import { CapsuleButton } from '../CapsuleButton';
import { Icon, type IconName } from '../Icon';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';

const ROWS_PER_PAGE = 30;

interface ExpandableListProps<Item> {
  title: string;
  description?: string;
  icon: IconName;
  iconTone?: Tone;
  isInitiallyExpanded?: boolean;
  items: readonly Item[];
  renderItem(item: Item): ReactElement;
  testID?: string;
}

/** A card whose first row expands `items`, a page at a time. */
export function ExpandableList<Item>({
  isInitiallyExpanded = false,
  items,
  renderItem,
  testID,
  ...rowProps
}: ExpandableListProps<Item>): ReactElement {
  const { t } = useTranslation('permissions');
  const [rowLimit, setRowLimit] = useState(
    isInitiallyExpanded ? ROWS_PER_PAGE : 0,
  );
  const isExpanded = rowLimit > 0;
  return (
    <ListCard testID={testID}>
      {items.length === 0 ? (
        <ListRow {...rowProps} />
      ) : (
        <ListRow
          {...rowProps}
          trailing={
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={sizes.iconSmall}
            />
          }
          isExpanded={isExpanded}
          onPress={() => setRowLimit(isExpanded ? 0 : ROWS_PER_PAGE)}
        />
      )}
      {items.slice(0, rowLimit).map((item, itemIndex) => (
        <Fragment key={itemIndex}>{renderItem(item)}</Fragment>
      ))}
      {isExpanded && rowLimit < items.length && (
        <CapsuleButton
          variant="text"
          label={t('showMore')}
          onPress={() => setRowLimit(rowLimit + ROWS_PER_PAGE)}
        />
      )}
    </ListCard>
  );
}
