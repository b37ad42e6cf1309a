import { createWifiFacts } from '../../../dev/phones/radios/wifiFacts';
import { DENIED } from '../../../src/domain/facts';
import { deriveLinkAddresses } from '../../../src/domain/radios/linkAddresses';
import { deriveWifi } from '../../../src/domain/radios/wifi';
import { findWifiChannel } from '../../../src/domain/radios/wifiChannel';
import type { LocationAccess } from '../../../src/probe/schemas/radios/locationAccess';
import type {
  Link,
  WifiFacts,
  WifiInfo,
} from '../../../src/probe/schemas/radios/wifi';
import { createGrantedPhone } from '../../support/radios';

const SENTINEL_WIFI_INFO: WifiInfo = {
  ssid: '<unknown ssid>',
  bssid: '02:00:00:00:00:00',
  frequencyMHz: -1,
  rssiDbm: -127,
  linkSpeedMbps: -1,
  standard: { value: 0 },
};

function deriveTestWifi(overrides: Partial<WifiFacts>) {
  return deriveWifi({ ...createWifiFacts(createGrantedPhone()), ...overrides });
}

function deriveRedactedWifi(access: Partial<LocationAccess>, sdk = 36) {
  return deriveTestWifi({
    sdk: { value: sdk },
    wifiInfo: { value: SENTINEL_WIFI_INFO },
    locationAccess: {
      value: {
        hasFinePermission: true,
        hasCoarsePermission: true,
        isEnabled: { value: true },
        ...access,
      },
    },
  });
}

describe('SSID', () => {
  test.each([
    ['"Home"', 'Home'],
    ['""quoted""', '"quoted"'],
    ['"<unknown ssid>"', '<unknown ssid>'],
    ['c4e3bac3', 'c4e3bac3'],
    ['<unknown ssid>', null],
    ['""', null],
    ['0x', null],
  ])('%s is parsed as %s', (ssid, expected) => {
    expect(
      deriveTestWifi({ wifiInfo: { value: { ...SENTINEL_WIFI_INFO, ssid } } })
        .ssid,
    ).toBe(expected);
  });

  test('is denied without a location permission', () => {
    expect(
      deriveRedactedWifi({
        hasFinePermission: false,
        hasCoarsePermission: false,
      }),
    ).toMatchObject({
      ssid: DENIED,
      locationRestriction: 'locationDenied',
    });
  });

  test('is denied with coarse location only, from API 29', () => {
    expect(deriveRedactedWifi({ hasFinePermission: false }, 29)).toMatchObject({
      ssid: DENIED,
      locationRestriction: 'approximateOnly',
    });
  });

  test('is not restricted by coarse location on API 28', () => {
    expect(
      deriveRedactedWifi({ hasFinePermission: false }, 28).locationRestriction,
    ).toBeNull();
  });

  test('is unavailable, not denied, while location is disabled', () => {
    expect(deriveRedactedWifi({ isEnabled: { value: false } })).toMatchObject({
      ssid: null,
      locationRestriction: 'locationOff',
    });
  });

  test('of the previous network is dropped after a disconnection', () => {
    expect(deriveTestWifi({ isConnected: { value: false } }).ssid).toBeNull();
  });
});

test('the redacted BSSID is dropped', () => {
  expect(
    deriveTestWifi({
      wifiInfo: { value: { ...SENTINEL_WIFI_INFO, ssid: '"Home"' } },
    }).bssid,
  ).toBeNull();
});

test('radio sentinels become null', () => {
  expect(deriveRedactedWifi({}).radio).toEqual({
    frequencyMHz: null,
    channel: null,
    standard: null,
    signalDbm: null,
    linkSpeedMbps: null,
  });
});

test('a failed network lookup is not reported as disconnected', () => {
  expect(
    deriveTestWifi({ isConnected: { missing: 'error' } }).status,
  ).toBeNull();
});

describe('findWifiChannel', () => {
  test.each([
    [2412, 2.4, 1],
    [2472, 2.4, 13],
    [2484, 2.4, 14],
    [5180, 5, 36],
    [5825, 5, 165],
    [5935, 6, 2],
    [5955, 6, 1],
    [7115, 6, 233],
    [60480, 60, 2],
  ])(
    '%i MHz is in the %f GHz band, channel %i',
    (frequencyMHz, bandGHz, number) => {
      expect(findWifiChannel(frequencyMHz)).toEqual({ bandGHz, number });
    },
  );

  test.each([-1, 0, 2413, 4000])('%i MHz has no channel', frequencyMHz => {
    expect(findWifiChannel(frequencyMHz)).toBeNull();
  });
});

describe('deriveLinkAddresses', () => {
  function deriveLink(overrides: Partial<Link>) {
    return deriveLinkAddresses({
      addresses: [],
      gateways: [],
      dnsServers: [],
      privateDns: { missing: 'absent' },
      ...overrides,
    });
  }

  test.each([
    [0, '0.0.0.0'],
    [22, '255.255.252.0'],
    [24, '255.255.255.0'],
    [32, '255.255.255.255'],
  ])('prefix length %i is the mask %s', (prefixLength, expected) => {
    expect(
      deriveLink({ addresses: [{ address: '10.0.0.2', prefixLength }] })
        .subnetMask,
    ).toBe(expected);
  });

  test('an IPv6-only link has no IPv4 address or mask', () => {
    expect(
      deriveLink({ addresses: [{ address: '2001:db8::2', prefixLength: 64 }] }),
    ).toMatchObject({
      ipv4Address: null,
      subnetMask: null,
      ipv6Addresses: ['2001:db8::2'],
    });
  });

  test.each([
    [['fe80::1', '10.0.0.1'], '10.0.0.1'],
    [['0.0.0.0', 'fe80::1%wlan0'], 'fe80::1'],
    [['::'], null],
  ])('gateways %j select %s', (gateways, expected) => {
    expect(deriveLink({ gateways }).gateway).toBe(expected);
  });
});
