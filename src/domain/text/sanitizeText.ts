const DEFAULT_MAX_LENGTH = 120;

// C0 and C1 controls, line separators, bidirectional controls and blank fillers.
// U+200C and U+200D are excluded: Persian text and emoji sequences need them.
const INVISIBLE_CHARACTERS =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u001f\u007f-\u009f\u061c\u115f\u1160\u180e\u200b\u200e\u200f\u2028-\u202e\u2060-\u206f\u2800\u3164\ufeff\uffa0]/g;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

function formatCodePoint(character: string): string {
  const hexCode = character.charCodeAt(0).toString(16).toUpperCase();
  return `<U+${hexCode.padStart(4, '0')}>`;
}

/**
 * Makes untrusted `text` safe to display and share on one line: invisible
 * characters become `<U+XXXX>` and the result is at most `maxLength` long.
 */
export function sanitizeText(
  text: string,
  maxLength: number = DEFAULT_MAX_LENGTH,
): string {
  const visibleText = text
    .slice(0, maxLength + 1)
    .replace(INVISIBLE_CHARACTERS, formatCodePoint);
  if (visibleText.length <= maxLength) return visibleText;
  const prefix = visibleText.slice(0, maxLength - 1);
  return `${prefix.replace(TRAILING_HIGH_SURROGATE, '')}…`;
}
