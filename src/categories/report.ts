import type { CategorySection, Localization } from './CategoryDefinition';
import { formatValue, sanitizeRowText } from './formatValue';
import type { CategoryRow } from './rows';

export interface ReportCategory {
  title: string;
  sections: readonly CategorySection[];
}

interface ReportOptions {
  includesSensitiveRows: boolean;
  createdAt: number;
}

/** Returns the text of `row` beside its label, or `''` if it has only a label. */
export function formatRowDetail(
  row: CategoryRow,
  localization: Localization,
): string {
  switch (row.kind) {
    case 'value':
    case 'bar':
      return formatValue(row.value, localization);
    case 'heading':
      return '';
    case 'item':
      return [
        row.description,
        row.code,
        ...(row.badges ?? []).map(({ label }) => label),
      ]
        .filter(text => text !== undefined)
        .map(sanitizeRowText)
        .join(' · ');
  }
}

/** Returns `row` as exactly one line of text. */
export function formatRowLine(
  row: CategoryRow,
  localization: Localization,
): string {
  const label = sanitizeRowText(row.label);
  const detail = formatRowDetail(row, localization).split('\n').join(', ');
  const line = detail === '' ? label : `${label}: ${detail}`;
  return row.note === undefined
    ? line
    : `${line} (${sanitizeRowText(row.note)})`;
}

function formatCategory(
  { title, sections }: ReportCategory,
  { includesSensitiveRows }: ReportOptions,
  localization: Localization,
): string {
  const { t } = localization;
  const sectionTexts = sections.flatMap(section => {
    const rows = section.rows.filter(
      row => !(row.kind === 'item' && row.isAction),
    );
    if (rows.length === 0) return [];
    // The prefix keeps an untrusted label from imitating a heading.
    const lines = rows
      .filter(row => includesSensitiveRows || !row.isSensitive)
      .map(row => `- ${formatRowLine(row, localization)}`);
    const omittedCount = rows.length - lines.length;
    if (omittedCount > 0) {
      lines.push(t('device:report.omitted', { count: omittedCount }));
    }
    return [`## ${sanitizeRowText(section.title)}`, ...lines].join('\n');
  });
  return `# ${title}\n\n${sectionTexts.join('\n\n') || t('notAvailable')}`;
}

/** Builds the plain text that is shared for one or more categories. */
export function formatReport(
  categories: readonly ReportCategory[],
  options: ReportOptions,
  localization: Localization,
): string {
  const heading = localization.t('device:report.heading', {
    date: localization.formatter.formatDateTime(options.createdAt),
  });
  const categoryTexts = categories.map(category =>
    formatCategory(category, options, localization),
  );
  return [heading, ...categoryTexts].join('\n\n');
}
