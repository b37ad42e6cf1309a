import * as en from '../../../src/i18n/en';
import * as es from '../../../src/i18n/es';
import { getFormatter } from '../../../src/i18n/formatter';
import { resolveLanguage } from '../../../src/i18n/languages';
import * as pt from '../../../src/i18n/pt';
import { flattenCatalog } from '../../support/flattenCatalog';
import { listMatches } from '../../support/sourceFiles';

function listPlaceholdersByKey(catalog) {
  return Object.fromEntries(
    flattenCatalog(catalog).map(([key, text]) => [
      key,
      listMatches(text, /{{(\w+)/g),
    ]),
  );
}

test.each([
  ['es', es],
  ['pt', pt],
])('%s has the keys and placeholders of en', (_language, catalog) => {
  expect(listPlaceholdersByKey(catalog)).toEqual(listPlaceholdersByKey(en));
});

test.each([
  ['pt-BR', 'pt'],
  ['es-419', 'es'],
  ['es_MX', 'es'],
  ['est', 'en'],
  ['de-DE', 'en'],
  ['', 'en'],
])('locale %j resolves to %s', (localeTag, expected) => {
  expect(resolveLanguage(localeTag)).toBe(expected);
});

test.each([
  ['en', 128e9, 1000, '128 GB'],
  ['en', 7.5 * 2 ** 30, 1024, '7.5 GB'],
  ['pt', 7_240_000, 1000, '7,2 MB'],
  ['en', 999_900, 1000, '1 MB'],
  ['en', 0, 1000, '0 B'],
])(
  '%s formats %d bytes in base %d as %s',
  (language, byteCount, unitBase, expected) => {
    expect(getFormatter(language).formatBytes(byteCount, unitBase)).toBe(
      expected,
    );
  },
);

test('a negative number that rounds to zero has no sign', () => {
  expect(getFormatter('en').formatNumber(-0.001, 1)).toBe('0');
});

test('a date follows the language', () => {
  expect(getFormatter('es').formatDate('2026-12-05')).toBe('5 dic 2026');
});
