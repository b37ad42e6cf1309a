/**
 * Returns the part of an unvalidated JSON value that a capture may hold. A filter
 * never changes the JSON type, so an invalid value is still invalid on replay.
 */
export type ValueFilter = (rawValue: unknown) => unknown;

export const REDACTED_TEXT = '<redacted>';

const MISSING_REASONS = ['absent', 'denied', 'error', 'timeout'];
// The message after the class name can quote a path, a host or a package.
const EXCEPTION_CLASS =
  /^(?:(?:android|java|javax|kotlin)\.[\w.$]+|\w*)(?:Exception|Error)(?=:|$)/;

function isJsonObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Keeps only the JSON type of `rawValue`, and whether a string is empty. */
export function redactValue(rawValue: unknown): unknown {
  if (rawValue === null || rawValue === '') return rawValue;
  if (typeof rawValue === 'string') return REDACTED_TEXT;
  if (typeof rawValue === 'number') return 0;
  if (typeof rawValue === 'boolean') return false;
  return Array.isArray(rawValue) ? [] : {};
}

/** Keeps any number or boolean, including one that the schema would reject. */
export function keepScalar(rawValue: unknown): unknown {
  return typeof rawValue === 'number' || typeof rawValue === 'boolean'
    ? rawValue
    : redactValue(rawValue);
}

/** Keeps a string whole. Only for text that the user cannot have chosen. */
export function keepText(rawValue: unknown): unknown {
  return typeof rawValue === 'string' ? rawValue : redactValue(rawValue);
}

/** Applies `transform` to a string that is not empty. */
export function mapText(transform: (text: string) => string): ValueFilter {
  return rawValue =>
    typeof rawValue === 'string' && rawValue !== ''
      ? transform(rawValue)
      : redactValue(rawValue);
}

/** Replaces each string that is not in `allowedTexts` with `replacement`. */
export function keepOneOf(
  allowedTexts: readonly string[],
  replacement: string = REDACTED_TEXT,
): ValueFilter {
  return mapText(text => (allowedTexts.includes(text) ? text : replacement));
}

/** Keeps the part of a string that `pattern` matches. */
export function keepMatch(pattern: RegExp): ValueFilter {
  return mapText(text => pattern.exec(text)?.[0] ?? REDACTED_TEXT);
}

export function keepList(elementFilter: ValueFilter): ValueFilter {
  return rawValue =>
    Array.isArray(rawValue)
      ? rawValue.map(element => elementFilter(element))
      : redactValue(rawValue);
}

/** Keeps the fields named in `fieldFilters` and drops every other. */
export function keepFields(
  fieldFilters: Record<string, ValueFilter>,
): ValueFilter {
  const filterEntries = Object.entries(fieldFilters);
  return rawValue => {
    if (!isJsonObject(rawValue)) return redactValue(rawValue);
    const fields: Record<string, unknown> = {};
    for (const [key, filterField] of filterEntries) {
      if (rawValue[key] !== undefined) fields[key] = filterField(rawValue[key]);
    }
    return fields;
  };
}

/** Keeps every key of an object whose keys are data, such as package names. */
export function keepRecord(valueFilter: ValueFilter): ValueFilter {
  return rawValue => {
    if (!isJsonObject(rawValue)) return redactValue(rawValue);
    return Object.fromEntries(
      Object.entries(rawValue).map(([key, value]) => [key, valueFilter(value)]),
    );
  };
}

/** Keeps a fact's filtered value, or its reason and exception class. */
export function keepFact(valueFilter: ValueFilter): ValueFilter {
  return keepFields({
    value: valueFilter,
    missing: keepOneOf(MISSING_REASONS),
    detail: keepMatch(EXCEPTION_CLASS),
  });
}

export const keepScalarFact = keepFact(keepScalar);
export const keepTextFact = keepFact(keepText);
export const keepTextListFact = keepFact(keepList(keepText));
export const redactFact = keepFact(redactValue);
export const omitFact: ValueFilter = () => ({ missing: 'absent' });
