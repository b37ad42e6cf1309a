import { answerQuery } from '../../dev/phones/network/answerQuery';
import { DESKTOP, ROUTER, SPEAKER } from '../../dev/phones/network/homeDevices';
import { compareScans } from '../../src/domain/network/compareScans';
import { HostDiscovery } from '../../src/domain/network/HostDiscovery';
import { listHostEntries } from '../../src/domain/network/hostEntries';
import { sortHostsByAddress } from '../../src/domain/network/ipv4';
import { listServiceNames } from '../../src/domain/network/serviceNames';
import { createScan, HOME_TARGET } from '../support/networkScans';
import { assertEqual } from './support/assertEqual';

const DEVICES = new Map([
  ['192.168.1.1', ROUTER],
  ['192.168.1.31', SPEAKER],
  ['192.168.1.57', DESKTOP],
]);

function discoverHosts() {
  const discovery = new HostDiscovery(HOME_TARGET);
  DEVICES.forEach((_device, address) => discovery.addHost(address));
  discovery.repeatQueries();
  for (const query of discovery.takeQueries()) {
    for (const reply of answerQuery(query, DEVICES)) discovery.addReply(reply);
  }
  return sortHostsByAddress(discovery.takeChangedHosts());
}

export async function runChecks() {
  const hosts = discoverHosts();
  assertEqual(
    hosts.map(host => [
      host.kind,
      host.hostname,
      host.mac,
      ...listServiceNames(host.services),
    ]),
    [
      ['router', 'home-hub.lan', null, 'UPnP'],
      ['speaker', 'Kitchen.local', '00:00:5E:00:53:31', 'AirPlay'],
      ['phone', null, null],
      ['computer', 'DESKTOP-7Q2K', '00:00:5E:00:53:57', 'NetBIOS'],
    ],
    'HostDiscovery',
  );

  const comparison = compareScans(
    createScan({ hosts }),
    createScan({ hosts: hosts.slice(1) }),
  );
  assertEqual(comparison.newAddresses, ['192.168.1.1'], 'compareScans');

  const label = {
    ip: '192.168.1.1',
    hostname: 'home-hub',
    ssidHash: 'home',
    label: 'Hub',
    trusted: true,
    updatedAt: '2026-03-01T10:00:00.000Z',
  };
  const [routerEntry] = listHostEntries(createScan({ hosts }), [label]);
  assertEqual(routerEntry?.trust, 'trusted', 'listHostEntries');
}
