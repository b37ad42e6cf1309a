import { formatValue } from '../../../src/categories/formatValue';
import {
  createBooleanValue,
  createBytesValue,
  createCodeValue,
  createDateValue,
  createDurationValue,
  createListValue,
  createNumberValue,
  createPercentValue,
  createTextValue,
} from '../../../src/categories/values';
import { DENIED } from '../../../src/domain/facts';
import { createLocalization } from '../../support/localization';

const english = createLocalization('en');
const portuguese = createLocalization('pt');

test.each([
  ['null', createNumberValue(null, 'MHz'), 'Not available'],
  ['blank text', createTextValue('  '), 'Not available'],
  ['NaN', createPercentValue(NaN), 'Not available'],
  ['an infinite number', createNumberValue(Infinity, 'Hz'), 'Not available'],
  ['an invalid date', createDateValue('unknown'), 'Not available'],
  ['a denied field', createTextValue(DENIED), 'Permission needed'],
  ['zero', createNumberValue(0, 'mA'), '0 mA'],
  ['false', createBooleanValue(false), 'No'],
  ['an empty list', createListValue([]), 'None'],
  ['a list', createListValue(['HDR10', 'HLG']), 'HDR10, HLG'],
  ['binary bytes', createBytesValue(8 * 1024 ** 3, 1024), '8 GB'],
  ['a direction override', createCodeValue('a\u202eb'), 'a<U+202E>b'],
])('formats %s', (_, value, expectedText) => {
  expect(formatValue(value, english)).toBe(expectedText);
});

test.each([
  [createNumberValue(1885.25, 'MHz', 2), '1.885,25 MHz'],
  [createDateValue('2026-12-05'), '5 de dez. de 2026'],
  [createDurationValue(3 * 86_400_000), '3 dias'],
])('formats %j in Portuguese', (value, expectedText) => {
  expect(formatValue(value, portuguese)).toBe(expectedText);
});
