import { type CategoryRow, createRow } from '../../../src/categories/rows';
import { createTextValue } from '../../../src/categories/values';
import {
  createSearchIndex,
  type ListEntry,
  searchEntries,
} from '../../../src/components/screens/CategoryList/categoryListModel';
import { createLocalization } from '../../support/localization';

function createEntry(
  id: string,
  title: string,
  rows: CategoryRow[],
): ListEntry {
  return {
    id,
    title,
    icon: 'wifi',
    summary: '',
    sections: [{ title: 'Details', rows }],
    onPress: jest.fn(),
  };
}

const index = createSearchIndex(
  [
    createEntry('os', 'System', [
      createRow('Kernel', createTextValue('6.1.99'), { keywords: 'linux' }),
      createRow('Versión', createTextValue('16')),
    ]),
    createEntry('wifi', 'Wi-Fi', [
      createRow('Private DNS', createTextValue(null)),
      createRow('Version', createTextValue('6E')),
    ]),
  ],
  createLocalization(),
);

test.each([
  ['a label', 'KERNEL', { System: ['Kernel'] }],
  ['a value', '6.1.99', { System: ['Kernel'] }],
  ['a keyword', 'linux', { System: ['Kernel'] }],
  ['a row without a value', 'dns', { 'Wi-Fi': ['Private DNS'] }],
  [
    'rows regardless of accents',
    'version',
    { System: ['Versión'], 'Wi-Fi': ['Version'] },
  ],
  ['a category without its hyphen', 'wifi', { 'Wi-Fi': [] }],
  ['a row within a named category', 'version wi-fi', { 'Wi-Fi': ['Version'] }],
  ['nothing when the terms are in different rows', 'kernel dns', {}],
  ['nothing for regular expression syntax', '.*', {}],
])('search finds %s', (_, query, expectedLabels) => {
  const labelsByTitle = searchEntries(index, query).map(({ entry, rows }) => [
    entry.title,
    rows.map(row => row.label),
  ]);
  expect(Object.fromEntries(labelsByTitle)).toEqual(expectedLabels);
});
