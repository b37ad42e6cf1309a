import { isIpv4Address, parseIpv4 } from '../ipv4';
import { type HostAttribute, HOSTNAME_PRIORITIES } from '../networkHost';
import { type Datagram, DNS_PORT } from './datagram';
import {
  encodePtrQuery,
  formatReverseName,
  readDnsRecords,
} from './dnsMessage';

const REVERSE_NAME = /^(\d+)\.(\d+)\.(\d+)\.(\d+)\.in-addr\.arpa$/i;

export function buildReverseDnsQuery(
  gateway: string,
  address: string,
): Datagram {
  const queryId = parseIpv4(address) & 0xffff;
  const payload = encodePtrQuery(formatReverseName(address), queryId);
  return { address: gateway, port: DNS_PORT, payload };
}

export function readReverseDnsReply({ payload }: Datagram): HostAttribute[] {
  return readDnsRecords(payload).flatMap(record => {
    if (record.type !== 'PTR' || !REVERSE_NAME.test(record.name)) return [];
    // Some routers answer for an unknown host with its address or the root name.
    if (isIpv4Address(record.data) || record.data === '.') return [];
    return {
      ip: record.name.replace(REVERSE_NAME, '$4.$3.$2.$1'),
      field: 'hostname',
      value: record.data,
      priority: HOSTNAME_PRIORITIES.reverseDns,
    };
  });
}
