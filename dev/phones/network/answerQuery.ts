import { type Answer, decode } from '@dnsquery/dns-packet';
import {
  type Datagram,
  DNS_PORT,
  MDNS_GROUP,
  NETBIOS_PORT,
  SSDP_GROUP,
} from '../../../src/domain/network/packets/datagram';
import { formatReverseName } from '../../../src/domain/network/packets/dnsMessage';
import { ROUTER, type SimulatedDevice } from './homeDevices';
import {
  createServiceRecords,
  encodeDnsReply,
  encodeNetbiosReply,
  encodeSsdpReply,
} from './replyPackets';

export type DevicesByAddress = ReadonlyMap<string, SimulatedDevice>;

const GROUP_ADDRESSES = [MDNS_GROUP.address, SSDP_GROUP.address];

function answerDnsQuery(
  payload: Uint8Array,
  findRecords: (name: string) => Answer[],
): Uint8Array | null {
  const query = decode(payload);
  const records = (query.questions ?? []).flatMap(({ name }) =>
    findRecords(name),
  );
  return records.length === 0 ? null : encodeDnsReply(records, query);
}

function findMdnsRecords(
  name: string,
  address: string,
  { mdnsHostname, mdnsServices = [] }: SimulatedDevice,
): Answer[] {
  if (mdnsHostname === undefined) return [];
  if (name === formatReverseName(address)) {
    return [{ type: 'PTR', name, data: mdnsHostname }];
  }
  if (name === '_services._dns-sd._udp.local') {
    return mdnsServices.map(({ type }) => ({
      type: 'PTR',
      name,
      data: `${type}.local`,
    }));
  }
  return mdnsServices
    .filter(({ type }) => name === `${type}.local`)
    .flatMap(service => createServiceRecords(service, mdnsHostname, address));
}

function findLeaseRecords(name: string, devices: DevicesByAddress): Answer[] {
  const address = name.split('.', 4).reverse().join('.');
  const dhcpName = devices.get(address)?.dhcpName;
  return dhcpName ? [{ type: 'PTR', name, data: `${dhcpName}.lan` }] : [];
}

function createReplyPayload(
  query: Datagram,
  address: string,
  devices: DevicesByAddress,
): Uint8Array | null {
  const device = devices.get(address);
  if (device === undefined) return null;
  if (query.port === MDNS_GROUP.port && device.mdnsHostname) {
    return answerDnsQuery(query.payload, name =>
      findMdnsRecords(name, address, device),
    );
  }
  if (query.port === DNS_PORT && device === ROUTER) {
    return answerDnsQuery(query.payload, name =>
      findLeaseRecords(name, devices),
    );
  }
  if (query.port === NETBIOS_PORT && device.netbios) {
    return encodeNetbiosReply(device.netbios.name, device.netbios.macHex);
  }
  if (query.port === SSDP_GROUP.port && device.upnpDeviceType) {
    const location = `http://${address}:49152/description.xml`;
    return encodeSsdpReply(device.upnpDeviceType, location);
  }
  return null;
}

/** Returns the datagrams with which `devices` reply to `query`. */
export function answerQuery(
  query: Datagram,
  devices: DevicesByAddress,
): Datagram[] {
  const isMulticast = GROUP_ADDRESSES.includes(query.address);
  const recipients = isMulticast ? Array.from(devices.keys()) : [query.address];
  return recipients.flatMap(address => {
    const payload = createReplyPayload(query, address, devices);
    return payload === null ? [] : [{ address, port: query.port, payload }];
  });
}
