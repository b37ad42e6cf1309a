import { sanitizeText } from '../domain/text/sanitizeText';
import type { Localization } from './CategoryDefinition';
import type { RowValue } from './values';

// A kernel version or a fingerprint exceeds sanitizeText's default limit.
const MAX_TEXT_LENGTH = 400;

export function sanitizeRowText(text: string): string {
  return sanitizeText(text, MAX_TEXT_LENGTH);
}

/** Returns `value` as sanitized text in the current language, never blank. */
export function formatValue(
  value: RowValue,
  { t, formatter }: Localization,
): string {
  switch (value.kind) {
    case 'unavailable':
      return t('notAvailable');
    case 'denied':
      return t('permissionNeeded');
    case 'text':
    case 'code':
      return sanitizeRowText(value.text.trim()) || t('notAvailable');
    case 'number': {
      const amount = formatter.formatNumber(value.amount, value.fractionDigits);
      return value.unit ? `${amount} ${value.unit}` : amount;
    }
    case 'bytes':
      return formatter.formatBytes(value.byteCount, value.unitBase);
    case 'percent':
      return formatter.formatPercent(value.percent);
    case 'boolean':
      return t(value.isTrue ? 'yes' : 'no');
    case 'date':
      return formatter.formatDate(value.timestamp);
    case 'dateTime':
      return formatter.formatDateTime(value.timestamp);
    case 'duration':
      return formatter.formatDuration(value.durationMs);
    case 'list':
      return value.items.map(sanitizeRowText).join(', ') || t('none');
    case 'codeList':
      return value.items.map(sanitizeRowText).join('\n') || t('none');
  }
}
