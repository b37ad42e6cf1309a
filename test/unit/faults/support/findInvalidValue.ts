const INVALID_TEXT =
  /\b(NaN|undefined|Infinity|Invalid Date)\b|∞|\[object |\[native code|\{\{/;
const CONTEXT_LENGTH = 40;

/** Returns the first part of `content` that no screen should show, or `null`. */
export function findInvalidValue(content: unknown) {
  const text = JSON.stringify([content], (_key, value) =>
    typeof value === 'number' || typeof value === 'function'
      ? String(value)
      : value,
  );
  const index = text.search(INVALID_TEXT);
  return index === -1
    ? null
    : text.slice(Math.max(index - CONTEXT_LENGTH, 0), index + CONTEXT_LENGTH);
}
