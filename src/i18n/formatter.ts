import dayjs from 'dayjs';
import 'dayjs/locale/es';
import 'dayjs/locale/pt';
import relativeTime from 'dayjs/plugin/relativeTime';
import type { Language } from './languages';

dayjs.extend(relativeTime);

/** An ISO 8601 string or milliseconds since the epoch. */
type Timestamp = string | number;

export interface Formatter {
  formatNumber(value: number, maxFractionDigits?: number): string;
  /** `percent` is from 0 to 100. */
  formatPercent(percent: number): string;
  /** `unitBase` is 1000 for storage, as in Android's settings, and 1024 for RAM. */
  formatBytes(byteCount: number, unitBase?: 1000 | 1024): string;
  formatDate(timestamp: Timestamp): string;
  formatDateTime(timestamp: Timestamp): string;
  formatMonth(timestamp: Timestamp): string;
  /** For example "2 minutes ago". */
  formatRelativeTime(timestamp: Timestamp): string;
  /** For example "3 days". */
  formatDuration(durationMs: number): string;
}

const BYTE_UNITS = ['B', 'kB', 'MB', 'GB', 'TB'];

function createFormatter(language: Language): Formatter {
  // On Android, each Intl constructor crosses JNI, so instances are reused.
  const numberFormats: Intl.NumberFormat[] = [];
  const percentFormat = new Intl.NumberFormat(language, { style: 'percent' });
  const dateOptions = {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  } as const;
  const dateFormat = new Intl.DateTimeFormat(language, dateOptions);
  const monthFormat = new Intl.DateTimeFormat(language, {
    year: 'numeric',
    month: 'short',
  });
  const dateTimeFormat = new Intl.DateTimeFormat(language, {
    ...dateOptions,
    hour: 'numeric',
    minute: '2-digit',
  });

  function formatNumber(
    value: number,
    maximumFractionDigits: number = 0,
  ): string {
    numberFormats[maximumFractionDigits] ??= new Intl.NumberFormat(language, {
      maximumFractionDigits,
    });
    // Adding 0 turns the -0 of a rounded small negative value into 0.
    const roundedValue = Number(value.toFixed(maximumFractionDigits)) + 0;
    return numberFormats[maximumFractionDigits].format(roundedValue);
  }

  function formatBytes(byteCount: number, unitBase: number = 1000): string {
    let amount = byteCount;
    let unitIndex = 0;
    while (Math.round(amount) >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
      amount /= unitBase;
      unitIndex += 1;
    }
    const maxFractionDigits = amount < 100 ? 1 : 0;
    return `${formatNumber(amount, maxFractionDigits)} ${BYTE_UNITS[unitIndex]}`;
  }

  return {
    formatNumber,
    formatBytes,
    formatPercent: percent => percentFormat.format(percent / 100),
    // dayjs reads a date-only string as local time; Date would read it as UTC.
    formatDate: timestamp => dateFormat.format(dayjs(timestamp).toDate()),
    formatDateTime: timestamp =>
      dateTimeFormat.format(dayjs(timestamp).toDate()),
    formatMonth: timestamp => monthFormat.format(dayjs(timestamp).toDate()),
    formatRelativeTime: timestamp =>
      dayjs(timestamp).locale(language).fromNow(),
    formatDuration: durationMs =>
      dayjs(0).locale(language).from(durationMs, true),
  };
}

const formatters: Partial<Record<Language, Formatter>> = {};

export function getFormatter(language: Language): Formatter {
  formatters[language] ??= createFormatter(language);
  return formatters[language];
}
