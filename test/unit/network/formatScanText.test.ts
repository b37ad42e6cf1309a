import { createI18n } from '../../../src/i18n/createI18n';
import { formatScanText } from '../../../src/i18n/formatScanText';
import { getFormatter } from '../../../src/i18n/formatter';
import { createHost, createScan } from '../../support/networkScans';

function formatInEnglish(scan, labels = []) {
  return formatScanText(
    scan,
    labels,
    createI18n('en').getFixedT('en', 'network'),
    getFormatter('en'),
  );
}

test('a host is listed with its known fields', () => {
  const host = createHost(12, {
    name: 'Office',
    kind: 'printer',
    services: ['_ipp._tcp'],
  });
  expect(formatInEnglish(createScan({ hosts: [host] }))).toContain(
    '192.168.1.12\n  Name: Office\n  Kind: Printer\n  Services: _ipp._tcp\n',
  );
});

test('a host that announces nothing has no Name line', () => {
  expect(
    formatInEnglish(createScan({ hosts: [createHost(12)] })),
  ).not.toContain('Name:');
});

test('a partial scan is marked', () => {
  expect(
    formatInEnglish(
      createScan({ hosts: [createHost(12)], endReason: 'cancelled' }),
    ),
  ).toContain('1 device · Partial');
});

test('a label cannot forge a line', () => {
  const host = createHost(12);
  const label = {
    ...host,
    ssidHash: 'home',
    label: 'a\n192.168.1.9',
    trusted: false,
    updatedAt: '',
  };
  expect(formatInEnglish(createScan({ hosts: [host] }), [label])).toContain(
    'Label: a<U+000A>192.168.1.9',
  );
});
