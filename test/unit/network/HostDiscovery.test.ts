import {
  encodeDnsReply,
  encodeSsdpReply,
} from '../../../dev/phones/network/replyPackets';
import { HostDiscovery } from '../../../src/domain/network/HostDiscovery';
import { HOME_TARGET } from '../../support/networkScans';

const HOST = '192.168.1.20';
const HOSTNAME_REPLY = encodeDnsReply([
  { type: 'PTR', name: '20.1.168.192.in-addr.arpa', data: 'nas.lan' },
]);
const SSDP_REPLY = encodeSsdpReply(
  'MediaServer',
  'http://192.168.1.77/root.xml',
);

let discovery: HostDiscovery;

function takeDestinations() {
  return discovery
    .takeQueries()
    .map(({ address, port }) => `${address}:${port}`);
}

function takeChangedAddresses() {
  return discovery.takeChangedHosts().map(host => host.ip);
}

function announceServiceTypes(count: number) {
  for (let index = 0; index < count; index += 1) {
    const payload = encodeDnsReply([
      {
        type: 'PTR',
        name: '_services._dns-sd._udp.local',
        data: `_type${index}._tcp.local`,
      },
    ]);
    discovery.addReply({ address: HOST, port: 5353, payload });
  }
}

beforeEach(() => {
  discovery = new HostDiscovery(HOME_TARGET);
  discovery.takeQueries();
  discovery.takeChangedHosts();
});

test('a new host is queried for its name, and so is the gateway', () => {
  discovery.addHost(HOST);
  expect(takeDestinations()).toEqual([
    '192.168.1.1:53',
    `${HOST}:5353`,
    `${HOST}:137`,
  ]);
});

test('without a gateway no DNS query is sent', () => {
  discovery = new HostDiscovery({ ...HOME_TARGET, gateway: null });
  discovery.addHost(HOST);
  expect(discovery.takeQueries().map(query => query.port)).not.toContain(53);
});

test('a reply proves its sender, and not the address that it announces', () => {
  discovery.addReply({ address: HOST, port: 49152, payload: SSDP_REPLY });
  expect(takeChangedAddresses()).toEqual([HOST]);
});

test('a reply from outside the range is ignored', () => {
  discovery.addReply({
    address: '192.168.2.20',
    port: 1900,
    payload: SSDP_REPLY,
  });
  expect(takeChangedAddresses()).toEqual([]);
});

test('a DNS record does not prove the host that it names', () => {
  discovery.addReply({
    address: '192.168.1.1',
    port: 53,
    payload: HOSTNAME_REPLY,
  });
  expect(takeChangedAddresses()).toEqual(['192.168.1.1']);
});

test('only the gateway may name another host', () => {
  discovery.addHost(HOST);
  discovery.addReply({
    address: '192.168.1.66',
    port: 53,
    payload: HOSTNAME_REPLY,
  });
  expect(discovery.takeChangedHosts()).toMatchObject([
    { ip: HOST, hostname: null },
  ]);
});

test('a repeated reply changes nothing', () => {
  const reply = { address: HOST, port: 1900, payload: SSDP_REPLY };
  discovery.addReply(reply);
  discovery.takeChangedHosts();
  discovery.addReply(reply);
  expect(takeChangedAddresses()).toEqual([]);
});

test('the second round queries only the hosts that have no hostname', () => {
  discovery.addHost('192.168.1.21');
  discovery.addReply({ address: HOST, port: 5353, payload: HOSTNAME_REPLY });
  discovery.takeQueries();
  discovery.repeatQueries();
  expect(
    takeDestinations().filter(destination => destination.endsWith(':137')),
  ).toEqual(['192.168.1.21:137']);
});

test('a flood of service types causes a bounded number of queries', () => {
  announceServiceTypes(500);
  expect(
    takeDestinations().filter(
      destination => destination === '224.0.0.251:5353',
    ),
  ).toHaveLength(56);
});

test('a host keeps at most 24 services', () => {
  announceServiceTypes(500);
  expect(discovery.takeChangedHosts()[0].services).toHaveLength(24);
});
