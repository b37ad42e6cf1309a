import type {
  CategoryBarRow,
  CategoryHeadingRow,
  CategoryItemRow,
  CategoryRow,
  CategoryValueRow,
} from '../../../categories/rows';

/** A heading and its bars, drawn and copied as one touch target. */
export interface BarGroup {
  kind: 'bars';
  /** The label of the first row. */
  label: string;
  rows: (CategoryHeadingRow | CategoryBarRow)[];
}

export type RowGroup = CategoryValueRow | CategoryItemRow | BarGroup;

/** Joins each one-line bar to the heading or the bars before it. */
export function groupRows(rows: readonly CategoryRow[]): RowGroup[] {
  const groups: RowGroup[] = [];
  for (const row of rows) {
    const previousGroup = groups[groups.length - 1];
    const isOneLineBar = row.kind === 'bar' && row.shortLabel !== undefined;
    if (row.kind === 'value' || row.kind === 'item') {
      groups.push(row);
    } else if (isOneLineBar && previousGroup?.kind === 'bars') {
      previousGroup.rows.push(row);
    } else {
      groups.push({ kind: 'bars', label: row.label, rows: [row] });
    }
  }
  return groups;
}
