import type { Answer } from '@dnsquery/dns-packet';
import {
  type Attribute,
  type HostAttribute,
  HOSTNAME_PRIORITIES,
} from '../networkHost';
import { type Datagram, MDNS_GROUP } from './datagram';
import {
  encodePtrQuery,
  formatReverseName,
  readDnsRecords,
} from './dnsMessage';
import { DEVICE_INFO_TYPE, readServiceInstance } from './serviceInstance';

/** Browsing this type lists the service types (RFC 6763, section 9). */
export const SERVICE_ENUMERATION_TYPE = '_services._dns-sd._udp';

const SERVICE_TYPE = /^_[a-z0-9_-]{1,62}\._(tcp|udp)$/;
/** Such a name is less descriptive than the router's, and can change between scans. */
const GENERATED_HOSTNAME =
  /^(android(-\d+|_[a-z0-9]+)?|[0-9a-f]{8}(-?[0-9a-f]{4}){3}-?[0-9a-f]{12})\.local$/i;
const QUERY_ID = 1;

export function isServiceType(text: string): boolean {
  return SERVICE_TYPE.test(text);
}

export function buildMdnsBrowseQuery(serviceType: string): Datagram {
  const payload = encodePtrQuery(`${serviceType}.local`, QUERY_ID);
  return { ...MDNS_GROUP, payload };
}

/** Unicast, since Wi-Fi retransmits lost unicast frames but not multicast. */
export function buildMdnsHostnameQuery(address: string): Datagram {
  const payload = encodePtrQuery(formatReverseName(address), QUERY_ID);
  return { address, port: MDNS_GROUP.port, payload };
}

function createHostnameAttribute(value: string): Attribute {
  const source = GENERATED_HOSTNAME.test(value) ? 'generated' : 'mdns';
  return { field: 'hostname', value, priority: HOSTNAME_PRIORITIES[source] };
}

/** Lists the instances that `sender` relays or proxies for another address. */
function listRelayedInstances(
  records: readonly Answer[],
  sender: string,
): string[] {
  const addressRecords = records.filter(record => record.type === 'A');
  return records.flatMap(record => {
    if (record.type !== 'SRV') return [];
    const targetAddresses = addressRecords
      .filter(({ name }) => name === record.data.target)
      .map(({ data }) => data);
    const isRelayed =
      targetAddresses.length > 0 && !targetAddresses.includes(sender);
    return isRelayed ? [record.name] : [];
  });
}

function readPtrRecord(
  name: string,
  target: string,
  sender: string,
): Attribute[] {
  if (name === formatReverseName(sender)) {
    return [createHostnameAttribute(target)];
  }
  if (name === `${SERVICE_ENUMERATION_TYPE}.local`) {
    const value = target.toLowerCase().replace(/\.local$/, '');
    if (!isServiceType(value) || value === DEVICE_INFO_TYPE) return [];
    return [{ field: 'service', value, priority: 0 }];
  }
  return readServiceInstance(target);
}

function readRecord(record: Answer, sender: string): Attribute[] {
  switch (record.type) {
    case 'A':
      return record.data === sender
        ? [createHostnameAttribute(record.name)]
        : [];
    case 'PTR':
      return readPtrRecord(record.name.toLowerCase(), record.data, sender);
    case 'SRV':
      return readServiceInstance(record.name);
    case 'TXT':
      return readServiceInstance(record.name, record.data as Uint8Array[]);
    default:
      return [];
  }
}

/** Reads the sender's own attributes. It cannot describe another host. */
export function readMdnsReply({ address, payload }: Datagram): HostAttribute[] {
  // A TTL of 0 withdraws a record.
  const records = readDnsRecords(payload).filter(record => record.ttl !== 0);
  const relayedInstances = listRelayedInstances(records, address);
  return records
    .filter(record => {
      const instanceName = record.type === 'PTR' ? record.data : record.name;
      return !relayedInstances.includes(instanceName);
    })
    .flatMap(record => readRecord(record, address))
    .map(attribute => ({ ...attribute, ip: address }));
}
