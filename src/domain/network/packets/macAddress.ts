const MAC_DIGITS = /^[0-9A-F]{12}$/;
const SENTINEL_DIGITS = ['000000000000', '020000000000', 'FFFFFFFFFFFF'];

/** Returns `text` as `AA:BB:CC:DD:EE:FF`, or `null` if it is not a real MAC. */
export function normalizeMacAddress(text: string): string | null {
  const digits = text.replace(/[:-]/g, '').toUpperCase();
  if (!MAC_DIGITS.test(digits) || SENTINEL_DIGITS.includes(digits)) return null;
  return digits.replace(/(..)(?!$)/g, '$1:');
}
