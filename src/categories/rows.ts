import type { IconName } from '../components/common/Icon';
import type { DetailParams } from '../routes/routeTable';
import type { Tone } from '../theme';
import type { RowValue } from './values';

interface RowOptions {
  /** An explanation below the row. */
  note?: string;
  /** Additional search terms, separated by spaces. */
  keywords?: string;
  /** Omits the whole row from the full report unless the user includes it. */
  isSensitive?: boolean;
}

export interface CategoryValueRow extends RowOptions {
  kind: 'value';
  label: string;
  value: RowValue;
}

export interface CategoryBarRow extends RowOptions {
  kind: 'bar';
  label: string;
  /** Replaces `label` on screen and puts label, bar and value on one line. */
  shortLabel?: string;
  /** From 0 to 1. `null` draws an empty track. */
  fraction: number | null;
  value: RowValue;
}

/** A title for the bars that follow it, such as "4 × Cortex-A715". */
export interface CategoryHeadingRow extends RowOptions {
  kind: 'heading';
  label: string;
}

export interface RowBadge {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

type RowLink = {
  [Name in keyof DetailParams]: undefined extends DetailParams[Name]
    ? { route: Name; params?: DetailParams[Name] }
    : { route: Name; params: DetailParams[Name] };
}[keyof DetailParams];

/** A device, a sensor or a link to another screen. */
export interface CategoryItemRow extends RowOptions {
  kind: 'item';
  label: string;
  description?: string;
  /** A monospace line below the description. */
  code?: string;
  icon?: IconName;
  badges?: readonly RowBadge[];
  link?: RowLink;
  /** Marks a row that only starts an action. It is never shared. */
  isAction?: boolean;
}

export type CategoryRow =
  CategoryValueRow | CategoryBarRow | CategoryHeadingRow | CategoryItemRow;

export function createRow(
  label: string,
  value: RowValue,
  options: RowOptions = {},
): CategoryValueRow {
  return { kind: 'value', label, value, ...options };
}
