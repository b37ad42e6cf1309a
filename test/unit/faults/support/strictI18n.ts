import type {
  AllNamespaces,
  Localization,
} from '../../../../src/categories/CategoryDefinition';
import { createI18n } from '../../../../src/i18n/createI18n';
import { type Formatter, getFormatter } from '../../../../src/i18n/formatter';

/** Throws for a missing key, where the app would show the key itself. */
export const i18n = createI18n('en');
i18n.options.parseMissingKeyHandler = key => {
  throw new Error(`Missing translation key "${key}".`);
};

const MAX_DATE_MS = 8.64e15;
const englishFormatter = getFormatter('en');

function requireRange(value: number, maximum: number) {
  if (value >= 0 && value <= maximum) return value;
  throw new RangeError(`value ${value} is not between 0 and ${maximum}.`);
}

/** Throws for a value that would be formatted as plausible but wrong text. */
export const formatter: Formatter = {
  ...englishFormatter,
  formatDuration: durationMs =>
    englishFormatter.formatDuration(requireRange(durationMs, MAX_DATE_MS)),
  formatPercent: percent =>
    englishFormatter.formatPercent(requireRange(percent, 100)),
  formatBytes: (byteCount, unitBase) =>
    englishFormatter.formatBytes(requireRange(byteCount, Infinity), unitBase),
};

export const localization: Localization = {
  t: i18n.getFixedT<AllNamespaces>(null, ['common']),
  formatter,
};
