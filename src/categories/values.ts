import dayjs from 'dayjs';
import { type Denied, isDenied } from '../domain/facts';

export type RowValue =
  | { kind: 'unavailable' }
  | { kind: 'denied' }
  | { kind: 'text' | 'code'; text: string }
  | { kind: 'number'; amount: number; unit?: string; fractionDigits: number }
  | { kind: 'bytes'; byteCount: number; unitBase: 1000 | 1024 }
  | { kind: 'percent'; percent: number }
  | { kind: 'boolean'; isTrue: boolean }
  | { kind: 'date' | 'dateTime'; timestamp: string | number }
  | { kind: 'duration'; durationMs: number }
  | { kind: 'list' | 'codeList'; items: readonly string[] };

/** `null` and `undefined` become "Not available"; `Denied`, "Permission needed". */
type ProbeResult<Value> = Value | Denied | null | undefined;

function createValue<Value>(
  result: ProbeResult<Value>,
  wrapValue: (value: Value) => RowValue,
): RowValue {
  if (result === null || result === undefined) return { kind: 'unavailable' };
  if (typeof result === 'number' && !Number.isFinite(result)) {
    return { kind: 'unavailable' };
  }
  return isDenied(result) ? { kind: 'denied' } : wrapValue(result);
}

export function createTextValue(result: ProbeResult<string>): RowValue {
  return createValue(result, text => ({ kind: 'text', text }));
}

/** Monospace text: an address, a hash or a build identifier. */
export function createCodeValue(result: ProbeResult<string>): RowValue {
  return createValue(result, text => ({ kind: 'code', text }));
}

/** `unit` is a symbol such as `MHz`. `fractionDigits` is a maximum. */
export function createNumberValue(
  result: ProbeResult<number>,
  unit?: string,
  fractionDigits: number = 0,
): RowValue {
  return createValue(result, amount => ({
    kind: 'number',
    amount,
    unit,
    fractionDigits,
  }));
}

/** `unitBase` is 1000 for storage and 1024 for RAM. */
export function createBytesValue(
  result: ProbeResult<number>,
  unitBase: 1000 | 1024,
): RowValue {
  return createValue(result, byteCount => ({
    kind: 'bytes',
    byteCount,
    unitBase,
  }));
}

/** `result` is from 0 to 100. */
export function createPercentValue(result: ProbeResult<number>): RowValue {
  return createValue(result, percent => ({ kind: 'percent', percent }));
}

export function createBooleanValue(result: ProbeResult<boolean>): RowValue {
  return createValue(result, isTrue => ({ kind: 'boolean', isTrue }));
}

/** `result` is an ISO 8601 string or milliseconds since the epoch. */
export function createDateValue(
  result: ProbeResult<string | number>,
  kind: 'date' | 'dateTime' = 'date',
): RowValue {
  return createValue(result, timestamp =>
    dayjs(timestamp).isValid() ? { kind, timestamp } : { kind: 'unavailable' },
  );
}

/** `result` is in milliseconds. */
export function createDurationValue(result: ProbeResult<number>): RowValue {
  return createValue(result, durationMs => ({ kind: 'duration', durationMs }));
}

/** An empty list is shown as "None". `codeList` is monospace, one item a line. */
export function createListValue(
  result: ProbeResult<readonly string[]>,
  kind: 'list' | 'codeList' = 'list',
): RowValue {
  return createValue(result, items => ({ kind, items }));
}
