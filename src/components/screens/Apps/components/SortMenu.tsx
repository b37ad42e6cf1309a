import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu, type MenuAction } from '../../../common/ActionMenu';
import type { IconName } from '../../../common/Icon';
import { SORT_FIELDS, type SortField, type SortOrder } from '../appSorting';

const ICON_BY_FIELD: Record<SortField, IconName> = {
  name: 'font',
  installedAt: 'calendar-plus',
  updatedAt: 'clock-rotate-left',
  size: 'hard-drive',
};

interface SortMenuProps {
  sortOrder: SortOrder;
  onChange(sortOrder: SortOrder): void;
}

export function SortMenu({ sortOrder, onChange }: SortMenuProps): ReactElement {
  const { t } = useTranslation('apps');
  const { isReversed } = sortOrder;
  const actions: MenuAction[] = [
    ...SORT_FIELDS.map(field => ({
      label: t(`sort.${field}`),
      icon: ICON_BY_FIELD[field],
      isSelected: field === sortOrder.field,
      onPress: () => onChange({ field, isReversed: false }),
    })),
    {
      label: t('sort.reverse'),
      icon: 'arrows-up-down',
      isSelected: isReversed,
      onPress: () => onChange({ ...sortOrder, isReversed: !isReversed }),
    },
  ];
  return (
    <ActionMenu
      showsLabel
      icon={isReversed ? 'arrow-up-short-wide' : 'arrow-down-wide-short'}
      label={t(`sort.${sortOrder.field}`)}
      actions={actions}
    />
  );
}
