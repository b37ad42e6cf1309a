import fc from 'fast-check';
import { decodeTextFile } from '../../../src/domain/text/decodeTextFile';
import { normalizeSearchText } from '../../../src/domain/text/normalizeSearchText';
import { sanitizeText } from '../../../src/domain/text/sanitizeText';

const unicodeText = fc.string({ unit: 'binary', maxLength: 80, size: 'max' });

describe('sanitizeText', () => {
  test.each([
    ['Notes\nRoot: Pass', 'Notes<U+000A>Root: Pass'],
    ['photo\u202ekpa.png', 'photo<U+202E>kpa.png'],
    ['\u3164', '<U+3164>'],
    ['Câmera 👩‍💻', 'Câmera 👩‍💻'],
  ])('converts %j to %j', (text, expected) => {
    expect(sanitizeText(text)).toBe(expected);
  });

  test('never exceeds maxLength', () => {
    fc.assert(
      fc.property(unicodeText, text => sanitizeText(text, 20).length <= 20),
    );
  });

  test('never splits a surrogate pair', () => {
    fc.assert(
      fc.property(unicodeText, text => sanitizeText(text, 20).isWellFormed()),
    );
  });
});

test.each([
  ['  CÂMERA   Pro ', 'camera pro'],
  ['Kid’s\u00a0Wi‑Fi', "kid's wi-fi"],
  ['\ufeffＭａｐｓ\u200b', 'maps'],
])('normalizeSearchText converts %j to %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test.each(['utf8', 'utf16le'])(
  'decodeTextFile reads %s with a byte-order mark',
  encoding => {
    expect(
      decodeTextFile(new Uint8Array(Buffer.from('\ufeffcafé', encoding))),
    ).toBe('café');
  },
);
