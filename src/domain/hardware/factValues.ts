import { type Fact, getValueOrNull, isKnown } from '../facts';
import { sanitizeText } from '../text/sanitizeText';

const MAX_TEXT_LENGTH = 240;
/** `Build.UNKNOWN`, which Android returns for an unset property. */
const UNKNOWN_SENTINEL = 'unknown';

/** Returns displayable vendor text, or null if `text` is blank or a sentinel. */
export function normalizeVendorText(
  text: string | null | undefined,
): string | null {
  const trimmedText = text?.trim();
  if (!trimmedText || trimmedText.toLowerCase() === UNKNOWN_SENTINEL) {
    return null;
  }
  return sanitizeText(trimmedText, MAX_TEXT_LENGTH);
}

export function getVendorText(fact: Fact<string>): string | null {
  return normalizeVendorText(getValueOrNull(fact));
}

/** Maps an Android constant to its name. An unlisted constant gives null. */
export function decodeConstant<Name>(
  fact: Fact<number>,
  namesByConstant: Partial<Record<number, Name>>,
): Name | null {
  return isKnown(fact) ? (namesByConstant[fact.value] ?? null) : null;
}

/** Returns the fact's value if it lies within the inclusive bounds. */
export function getValueInRange(
  fact: Fact<number>,
  minimum: number,
  maximum: number,
): number | null {
  const value = getValueOrNull(fact);
  return value !== null && value >= minimum && value <= maximum ? value : null;
}
