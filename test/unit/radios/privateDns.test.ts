import type { RadiosState } from '../../../dev/phones/radios/radiosState';
import { createWifiFacts } from '../../../dev/phones/radios/wifiFacts';
import { derivePrivateDns } from '../../../src/domain/radios/privateDns';
import type { WifiFacts } from '../../../src/probe/schemas/radios/wifi';
import { createGrantedPhone } from '../../support/radios';

const UNREADABLE_SETTINGS: Partial<WifiFacts> = {
  privateDnsMode: { missing: 'denied' },
  privateDnsSpecifier: { missing: 'denied' },
};

function deriveTestPrivateDns(
  state: Partial<RadiosState>,
  overrides: Partial<WifiFacts> = {},
) {
  return derivePrivateDns({
    ...createWifiFacts(createGrantedPhone(state)),
    ...overrides,
  });
}

test('the link reveals the hostname when the setting is unreadable', () => {
  expect(
    deriveTestPrivateDns(
      { privateDnsSetting: 'hostname' },
      UNREADABLE_SETTINGS,
    ),
  ).toEqual({
    mode: 'hostname',
    hostname: 'dns.example.com',
    isActive: true,
  });
});

test('the setting reveals the hostname when there is no network', () => {
  expect(
    deriveTestPrivateDns({
      privateDnsSetting: 'hostname',
      connectionType: 'none',
    }),
  ).toEqual({
    mode: 'hostname',
    hostname: 'dns.example.com',
    isActive: null,
  });
});

test('a specifier left over from hostname mode is ignored', () => {
  expect(deriveTestPrivateDns({ privateDnsSetting: 'off' })).toMatchObject({
    mode: 'off',
    hostname: null,
  });
});

test('automatic mode is reported even if the resolver does not encrypt', () => {
  expect(
    deriveTestPrivateDns({ privateDnsSetting: 'opportunistic' }),
  ).toMatchObject({
    mode: 'automatic',
    isActive: false,
  });
});

test('an active link without a server name proves automatic mode', () => {
  const privateDns = { value: { isActive: true, serverName: null } };
  const defaultLink = {
    value: { addresses: [], gateways: [], dnsServers: [], privateDns },
  };
  expect(
    deriveTestPrivateDns({ privateDnsSetting: 'unset' }, { defaultLink }).mode,
  ).toBe('automatic');
});

test('an inactive link without a setting is off or automatic', () => {
  expect(deriveTestPrivateDns({ privateDnsSetting: 'unset' }).mode).toBe(
    'offOrAutomatic',
  );
});

test('the mode is unknown without a link and a setting', () => {
  expect(
    deriveTestPrivateDns({ connectionType: 'none' }, UNREADABLE_SETTINGS).mode,
  ).toBeNull();
});

test('API 27 has no private DNS', () => {
  expect(
    deriveTestPrivateDns({ privateDnsSetting: 'unset' }, { sdk: { value: 27 } })
      .mode,
  ).toBe('unsupported');
});
