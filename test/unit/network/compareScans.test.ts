import {
  compareScans,
  findBaseline,
} from '../../../src/domain/network/compareScans';
import type { NetworkHost } from '../../../src/domain/network/networkHost';
import { createHost, createScan } from '../../support/networkScans';

function compareHosts(baselineHosts: NetworkHost[], hosts: NetworkHost[]) {
  return compareScans(
    createScan({ hosts }),
    createScan({ hosts: baselineHosts }),
  );
}

describe('compareScans', () => {
  test.each([
    [
      'a hostname at a new address',
      createHost(5, { hostname: 'nas.lan' }),
      createHost(6, { hostname: 'NAS' }),
    ],
    [
      'a MAC at a new address',
      createHost(5, { mac: 'A' }),
      createHost(6, { mac: 'A' }),
    ],
    [
      'an address whose hostname is missing',
      createHost(5, { hostname: 'nas' }),
      createHost(5),
    ],
    [
      'this phone at a new address',
      createHost(5, { isThisPhone: true }),
      createHost(6, { isThisPhone: true }),
    ],
  ])('%s is the same device', (_description, baselineHost, host) => {
    expect(compareHosts([baselineHost], [host])).toMatchObject({
      newAddresses: [],
      goneHosts: [],
    });
  });

  test.each([
    ['a nameless host at a new address', createHost(5), createHost(6)],
    [
      'another hostname at an address',
      createHost(5, { hostname: 'nas' }),
      createHost(5, { hostname: 'tv' }),
    ],
    [
      'another MAC at an address',
      createHost(5, { mac: 'A' }),
      createHost(5, { mac: 'B' }),
    ],
  ])('%s is another device', (_description, baselineHost, host) => {
    expect(compareHosts([baselineHost], [host])).toMatchObject({
      newAddresses: [host.ip],
      goneHosts: [baselineHost],
    });
  });

  test('a second host with a known hostname is new', () => {
    const knownHost = createHost(9, { hostname: 'iphone' });
    const secondHost = createHost(5, { hostname: 'iphone' });
    expect(
      compareHosts([knownHost], [secondHost, knownHost]).newAddresses,
    ).toEqual([secondHost.ip]);
  });

  test('a partial scan lists no host as gone', () => {
    const baseline = createScan({ hosts: [createHost(5)] });
    expect(
      compareScans(createScan({ endReason: 'cancelled' }), baseline).goneHosts,
    ).toEqual([]);
  });

  test('two unreadable SSIDs do not confirm the network', () => {
    const scan = createScan({ ssidHash: null });
    expect(compareScans(scan, scan).isSsidConfirmed).toBe(false);
  });
});

describe('findBaseline', () => {
  test.each([
    ['a partial scan', { endReason: 'wifiLost' }],
    ['another SSID', { ssidHash: 'cafe' }],
    ['another gateway', { ssidHash: null, gateway: '192.168.1.254' }],
  ])('skips %s', (_description, overrides) => {
    expect(findBaseline(createScan(), [createScan(overrides)])).toBeNull();
  });

  test('matches by addresses when the SSID is unreadable', () => {
    const earlierScans = [
      createScan({ id: 'newer' }),
      createScan({ id: 'older' }),
    ];
    expect(findBaseline(createScan({ ssidHash: null }), earlierScans).id).toBe(
      'newer',
    );
  });

  test('prefers a confirmed SSID to a newer unreadable one', () => {
    const earlierScans = [
      createScan({ ssidHash: null }),
      createScan({ id: 'confirmed' }),
    ];
    expect(findBaseline(createScan(), earlierScans).id).toBe('confirmed');
  });
});
