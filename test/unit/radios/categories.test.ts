import {
  createSimulatedPhone,
  type SimulatedPhone,
} from '../../../dev/phones/simulatedPhone';
import { radiosCategories } from '../../../src/categories/radios';
import { formatReport } from '../../../src/categories/report';
import { createFakeDeviceProbe } from '../../support/FakeDeviceProbe';
import { createLocalization } from '../../support/localization';
import { createMemoryStore } from '../../support/memoryStore';
import { createGrantedPhone } from '../../support/radios';

async function createReport(
  phone: SimulatedPhone,
  includesSensitiveRows = true,
) {
  const probe = createFakeDeviceProbe({}, phone);
  const localization = createLocalization();
  const categories = await Promise.all(
    radiosCategories.map(async category => {
      const data = await category.readData(probe, createMemoryStore());
      return {
        title: category.id,
        sections: category.describeData(data, localization).sections,
      };
    }),
  );
  return formatReport(
    categories,
    { includesSensitiveRows, createdAt: 0 },
    localization,
  );
}

test.each([
  'Maple Street',
  '192.168.1.',
  '2001:db8:',
  '00:00:5E:',
  'dns.example.com',
  'Example Mobile',
  '001-01',
  'Pixel Buds Pro',
])('%s is shared only with the sensitive rows', async identifier => {
  const phone = createGrantedPhone({ privateDnsSetting: 'hostname' });
  expect(await createReport(phone, true)).toContain(identifier);
  expect(await createReport(phone, false)).not.toContain(identifier);
});

test('an SSID cannot forge a line in a report', async () => {
  const report = await createReport(
    createGrantedPhone({ ssid: 'Cafe\n- VPN in use: Yes' }),
  );
  expect(report).toContain('- Name (SSID): Cafe<U+000A>- VPN in use: Yes');
});

test('no sentinel is shown while permissions are denied', async () => {
  expect(await createReport(createSimulatedPhone('stock'))).not.toMatch(
    /unknown ssid|02:00:00:00:00:00/,
  );
});

test('every row of the silent phone is unavailable or denied', async () => {
  const report = await createReport(createSimulatedPhone('silent'));
  const rowLines = report.split('\n').filter(line => line.startsWith('- '));
  expect(rowLines).toContain(
    '- Slot count: Not available (How many SIMs, eSIMs included, can be active at once.)',
  );
  expect(
    rowLines.filter(line => !/: (Not available|Permission needed)/.test(line)),
  ).toEqual([]);
});

test('a VPN does not replace the addresses of the Wi-Fi link', async () => {
  expect(
    await createReport(createGrantedPhone({ isVpnActive: true })),
  ).toContain('- IP address: 192.168.1.42');
});
