import fc from 'fast-check';
import { inferDeviceKind } from '../../../src/domain/network/deviceKind';
import { mergeHost } from '../../../src/domain/network/mergeHost';
import type { Attribute } from '../../../src/domain/network/networkHost';
import { createHost, HOME_TARGET } from '../../support/networkScans';

function mergeAttributes(attributes: Attribute[]) {
  return mergeHost('192.168.1.20', attributes, HOME_TARGET);
}

test('the attribute with the highest priority is used', () => {
  const host = mergeAttributes([
    { field: 'hostname', value: 'NAS', priority: 0 },
    { field: 'hostname', value: 'nas.local', priority: 2 },
  ]);
  expect(host.hostname).toBe('nas.local');
});

test('the order of the attributes does not matter', () => {
  const attribute = fc.record({
    field: fc.constantFrom('hostname', 'name', 'model', 'mac', 'service'),
    value: fc.string(),
    priority: fc.nat(2),
  });
  fc.assert(
    fc.property(fc.array(attribute), attributes => {
      expect(mergeAttributes([...attributes].reverse())).toEqual(
        mergeAttributes(attributes),
      );
    }),
  );
});

test('control characters in a name become visible', () => {
  expect(
    mergeAttributes([{ field: 'name', value: 'a\n\u202eb', priority: 0 }]).name,
  ).toBe('a<U+000A><U+202E>b');
});

test('this phone is marked', () => {
  expect(mergeHost('192.168.1.42', [], HOME_TARGET)).toMatchObject({
    isThisPhone: true,
    kind: 'phone',
  });
});

test('the gateway is marked', () => {
  expect(mergeHost('192.168.1.1', [], HOME_TARGET)).toMatchObject({
    isGateway: true,
    kind: 'router',
  });
});

test.each([
  [{ services: ['_ipp._tcp'] }, 'printer'],
  [{ services: ['_ipp._tcp'], model: 'MacBookPro18,1' }, 'computer'],
  [{ services: ['_ipp._tcp'], name: 'Printer by the TV' }, 'printer'],
  [{ services: ['_googlecast._tcp'], model: 'Chromecast' }, 'tv'],
  [{ services: ['_googlecast._tcp'], model: 'Google Nest Mini' }, 'speaker'],
  [{ services: ['_googlecast._tcp'] }, 'unknown'],
  [{ services: ['upnp:ZonePlayer'] }, 'speaker'],
  [{ model: 'AppleTV11,1' }, 'tv'],
  [{ hostname: 'Sams-iPhone.lan' }, 'phone'],
  [{ hostname: 'garage-cam.lan' }, 'camera'],
  [{ hostname: 'LGwebOSTV.local' }, 'tv'],
  [{ hostname: 'BRW00005E005301.local' }, 'printer'],
  [{ hostname: 'Redmi-Note-12.lan' }, 'phone'],
  [{ hostname: 'SM-S911B.lan' }, 'phone'],
  [{ hostname: 'Robins-MBP.lan' }, 'computer'],
  [{ hostname: 'Galaxy-Book3.lan' }, 'computer'],
  [{ name: 'Cámara del patio' }, 'camera'],
  [{ services: ['upnp:Roku'] }, 'tv'],
  [{ hostname: 'camila.lan' }, 'unknown'],
  [{ hostname: 'device.router.example.com' }, 'unknown'],
])('the kind of %j is %s', (fields, expectedKind) => {
  expect(inferDeviceKind(createHost(20, fields))).toBe(expectedKind);
});
