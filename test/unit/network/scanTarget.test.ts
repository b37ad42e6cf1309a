import fc from 'fast-check';
import type { RadiosState } from '../../../dev/phones/radios/radiosState';
import { createWifiFacts } from '../../../dev/phones/radios/wifiFacts';
import { createSimulatedPhone } from '../../../dev/phones/simulatedPhone';
import { parseIpv4 } from '../../../src/domain/network/ipv4';
import {
  hasLeftNetwork,
  listAddresses,
  resolveScanAvailability,
} from '../../../src/domain/network/scanTarget';
import { HOME_TARGET } from '../../support/networkScans';

const phone = createSimulatedPhone('stock');

function resolveForState(state: Partial<RadiosState>) {
  phone.radios.setState({ ...phone.radios.getInitialState(), ...state });
  return resolveScanAvailability(createWifiFacts(phone));
}

function resolveForAddress(address: string, prefixLength: number) {
  return resolveForState({ linkAddresses: [{ address, prefixLength }] });
}

test.each([
  [24, '192.168.1.1', '192.168.1.254'],
  [16, '192.168.1.1', '192.168.1.254'],
  [28, '192.168.1.33', '192.168.1.46'],
  [30, '192.168.1.41', '192.168.1.42'],
])(
  'a /%i is scanned from %s to %s',
  (prefixLength, firstAddress, lastAddress) => {
    expect(
      resolveForAddress('192.168.1.42', prefixLength).target.range,
    ).toEqual({ firstAddress, lastAddress, prefixLength });
  },
);

test('a range holds at most 254 addresses, all in the subnet and the /24', () => {
  fc.assert(
    fc.property(
      fc.ipV4(),
      fc.integer({ min: 1, max: 30 }),
      (address, prefixLength) => {
        const addresses = listAddresses(
          resolveForAddress(address, prefixLength).target.range,
        );
        const getPrefix = (ip: string) =>
          parseIpv4(ip) >>> (32 - Math.max(prefixLength, 24));
        expect(addresses.length).toBeLessThanOrEqual(254);
        expect(new Set(addresses.map(getPrefix))).toEqual(
          new Set([getPrefix(address)]),
        );
      },
    ),
  );
});

test('mobile data is not scanned', () => {
  expect(resolveForState({ connectionType: 'mobile' }).status).toBe(
    'notConnected',
  );
});

test('a network without IPv4 is not scanned', () => {
  expect(resolveForAddress('2001:db8::42', 64).status).toBe('noIpv4');
});

test('a /32 is not scanned', () => {
  expect(resolveForAddress('192.168.1.42', 32).status).toBe('noSubnet');
});

test('under a VPN the range is still that of the Wi-Fi network', () => {
  expect(resolveForState({ isVpnActive: true }).target.range).toEqual(
    HOME_TARGET.range,
  );
});

test('a gateway outside the subnet is ignored', () => {
  expect(
    resolveForState({ gateway: '198.51.100.1' }).target.gateway,
  ).toBeNull();
});

test.each([
  ['another SSID', { ssid: 'Café' }, true],
  ['another address', { localAddress: '192.168.1.43' }, true],
  ['an SSID that became unreadable', { ssid: null }, false],
])('hasLeftNetwork with %s', (_description, changes, expected) => {
  const target = { ...HOME_TARGET, ...changes };
  expect(hasLeftNetwork(HOME_TARGET, { status: 'ready', target })).toBe(
    expected,
  );
});
