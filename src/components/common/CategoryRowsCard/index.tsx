import type { ReactElement } from 'react';
import { formatValue, sanitizeRowText } from '../../../categories/formatValue';
import type { CategoryRow } from '../../../categories/rows';
import type { RowValue } from '../../../categories/values';
import { useLocalization } from '../../../hooks/useLocalization';
import { ListCard } from '../ListCard';
import { ValueRow } from '../ValueRow';
import { BarGroupRow } from './BarGroupRow';
import { ItemRow } from './ItemRow';
import { groupRows, type RowGroup } from './rowGroups';

function isCodeValue(value: RowValue): boolean {
  return (
    value.kind === 'code' ||
    (value.kind === 'codeList' && value.items.length > 0)
  );
}

function RowGroupView({ group }: { group: RowGroup }): ReactElement {
  const localization = useLocalization();
  if (group.kind === 'bars') return <BarGroupRow group={group} />;
  if (group.kind === 'item') return <ItemRow row={group} />;
  const { label, value, note } = group;
  const isMissing = value.kind === 'unavailable' || value.kind === 'denied';
  return (
    <ValueRow
      label={sanitizeRowText(label)}
      value={formatValue(value, localization)}
      note={note === undefined ? undefined : sanitizeRowText(note)}
      isCode={isCodeValue(value)}
      valueColor={isMissing ? 'secondaryText' : 'text'}
    />
  );
}

interface CategoryRowsCardProps {
  /** Drawn as the card's first row. */
  header?: ReactElement;
  rows: readonly CategoryRow[];
}

/** Draws the typed rows of a category in one card. */
export function CategoryRowsCard({
  header,
  rows,
}: CategoryRowsCardProps): ReactElement {
  return (
    <ListCard>
      {header}
      {groupRows(rows).map((group, groupIndex) => (
        <RowGroupView key={groupIndex} group={group} />
      ))}
    </ListCard>
  );
}
