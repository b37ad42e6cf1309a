import { useFlashListContext } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

interface ListCellProps extends ViewProps {
  index: number;
}

/**
 * Drops a layout event whose `index` no longer exists. FlashList 2.3 throws on
 * one, which crashes the app when a search shrinks the list during a layout.
 */
export function ListCell({
  index,
  onLayout,
  ...viewProps
}: ListCellProps): ReactElement {
  const listContext = useFlashListContext();
  return (
    <View
      {...viewProps}
      onLayout={event => {
        const isCurrent = listContext?.getRef()?.getLayout(index) !== undefined;
        if (isCurrent) onLayout?.(event);
      }}
    />
  );
}
