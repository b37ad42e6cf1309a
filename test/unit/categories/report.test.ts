import fc from 'fast-check';
import { formatReport } from '../../../src/categories/report';
import { type CategoryRow, createRow } from '../../../src/categories/rows';
import {
  createListValue,
  createNumberValue,
  createTextValue,
} from '../../../src/categories/values';
import { createLocalization } from '../../support/localization';

const localization = createLocalization();
const BAND_ROW = createRow('Band', createNumberValue(5, 'GHz'));
const SSID_ROW = createRow('Name', createTextValue('Home'), {
  isSensitive: true,
});

function listReportLines(rows: CategoryRow[], includesSensitiveRows = false) {
  const categories = [
    { title: 'Wi-Fi', sections: [{ title: 'Network', rows }] },
  ];
  const report = formatReport(
    categories,
    { includesSensitiveRows, createdAt: 0 },
    localization,
  );
  const [, ...lines] = report.split(/[\n\r\u2028]/).filter(line => line !== '');
  return lines;
}

test('a sensitive row is left out and counted', () => {
  expect(listReportLines([SSID_ROW, BAND_ROW])).toEqual([
    '# Wi-Fi',
    '## Network',
    '- Band: 5 GHz',
    '(1 identifying row left out)',
  ]);
});

test('a sensitive row is included on request', () => {
  expect(listReportLines([SSID_ROW], true)).toContain('- Name: Home');
});

test('a row that only starts an action is not shared', () => {
  const actionRow: CategoryRow = {
    kind: 'item',
    label: 'Scan',
    isAction: true,
  };
  expect(listReportLines([BAND_ROW, actionRow])).toEqual(
    listReportLines([BAND_ROW]),
  );
});

test('an item is shared with its description, code and badges', () => {
  const itemRow: CategoryRow = {
    kind: 'item',
    label: 'Keys',
    description: 'Connected',
    code: 'AA:BB',
    badges: [{ label: 'Tag' }],
  };
  expect(listReportLines([itemRow])).toContain(
    '- Keys: Connected · AA:BB · Tag',
  );
});

test('a category without rows reads "Not available"', () => {
  expect(listReportLines([])).toEqual(['# Wi-Fi', 'Not available']);
});

test('untrusted text cannot add a line', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom('\n', '\r', '\u2028', '#', 'a'),
  });
  fc.assert(
    fc.property(textArbitrary, text => {
      const rows: CategoryRow[] = [
        createRow(text, createTextValue(text), { note: text }),
        createRow(text, createListValue([text, text], 'codeList')),
        { kind: 'item', label: text, description: text, code: text },
      ];
      expect(listReportLines(rows).slice(2)).toEqual(
        rows.map(() => expect.stringMatching(/^- /)),
      );
    }),
  );
});
