import { mergeHost } from './mergeHost';
import type { Attribute, HostAttribute, NetworkHost } from './networkHost';
import {
  type Datagram,
  DNS_PORT,
  MDNS_GROUP,
  NETBIOS_PORT,
} from './packets/datagram';
import {
  buildMdnsBrowseQuery,
  buildMdnsHostnameQuery,
  isServiceType,
  readMdnsReply,
  SERVICE_ENUMERATION_TYPE,
} from './packets/mdns';
import { buildNetbiosQuery, readNetbiosReply } from './packets/netbios';
import {
  buildReverseDnsQuery,
  readReverseDnsReply,
} from './packets/reverseDns';
import { buildSsdpSearch, readSsdpReply } from './packets/ssdp';
import { listAddresses, type ScanTarget } from './scanTarget';

const MAX_ATTRIBUTES_PER_HOST = 96;
const MAX_BROWSED_TYPE_COUNT = 64;

// Some devices answer for their own type but ignore the enumeration.
const INITIAL_BROWSED_TYPES = [
  SERVICE_ENUMERATION_TYPE,
  '_airplay._tcp',
  '_companion-link._tcp',
  '_googlecast._tcp',
  '_hap._tcp',
  '_ipp._tcp',
  '_raop._tcp',
  '_spotify-connect._tcp',
];

/**
 * The state of one scan, without I/O: the caller passes in what was received,
 * then takes the changed hosts and the queries to send.
 */
export class HostDiscovery {
  private readonly allowedAddresses: Set<string>;
  private readonly attributesByHost = new Map<string, Attribute[]>();
  private readonly changedAddresses = new Set<string>();
  private readonly browsedTypes = new Set(INITIAL_BROWSED_TYPES);
  private readonly pendingQueries: Datagram[] = [];

  constructor(private readonly target: ScanTarget) {
    this.allowedAddresses = new Set(listAddresses(target.range));
    // In a subnet wider than a /24, the gateway may be outside the range.
    if (target.gateway !== null) this.allowedAddresses.add(target.gateway);
    this.queueMulticastQueries();
    this.addHost(target.localAddress);
  }

  addHost(ip: string): void {
    if (!this.allowedAddresses.has(ip) || this.attributesByHost.has(ip)) return;
    this.attributesByHost.set(ip, []);
    this.changedAddresses.add(ip);
    this.queueHostnameQueries(ip);
  }

  addLocalModel(value: string): void {
    const ip = this.target.localAddress;
    this.addAttribute({ ip, field: 'model', value, priority: Infinity });
  }

  addReply(reply: Datagram): void {
    if (!this.allowedAddresses.has(reply.address)) return;
    const attributes = this.readReply(reply);
    // A reply proves its sender only. A router also names hosts that have left.
    if (attributes.length > 0) this.addHost(reply.address);
    for (const attribute of attributes) this.addAttribute(attribute);
  }

  /** Queues a second round, for lost datagrams and hosts that were asleep. */
  repeatQueries(): void {
    this.queueMulticastQueries();
    this.attributesByHost.forEach((attributes, ip) => {
      const hasHostname = attributes.some(({ field }) => field === 'hostname');
      if (!hasHostname) this.queueHostnameQueries(ip);
    });
  }

  takeQueries(): Datagram[] {
    return this.pendingQueries.splice(0);
  }

  takeChangedHosts(): NetworkHost[] {
    const hosts = Array.from(this.changedAddresses, ip =>
      mergeHost(ip, this.attributesByHost.get(ip) ?? [], this.target),
    );
    this.changedAddresses.clear();
    return hosts;
  }

  private readReply(reply: Datagram): HostAttribute[] {
    switch (reply.port) {
      case MDNS_GROUP.port:
        return readMdnsReply(reply);
      case NETBIOS_PORT:
        return readNetbiosReply(reply);
      case DNS_PORT:
        return reply.address === this.target.gateway
          ? readReverseDnsReply(reply)
          : [];
      default:
        // An SSDP responder may reply from any port.
        return readSsdpReply(reply);
    }
  }

  private addAttribute(attribute: HostAttribute): void {
    const attributes = this.attributesByHost.get(attribute.ip);
    if (attributes === undefined) return;
    if (attributes.length >= MAX_ATTRIBUTES_PER_HOST) return;
    const isDuplicate = attributes.some(
      ({ field, value, priority }) =>
        value === attribute.value &&
        field === attribute.field &&
        priority === attribute.priority,
    );
    if (isDuplicate) return;
    attributes.push(attribute);
    this.changedAddresses.add(attribute.ip);
    if (attribute.field === 'service') this.browseType(attribute.value);
  }

  private browseType(service: string): void {
    if (this.browsedTypes.size >= MAX_BROWSED_TYPE_COUNT) return;
    if (this.browsedTypes.has(service) || !isServiceType(service)) return;
    this.browsedTypes.add(service);
    this.pendingQueries.push(buildMdnsBrowseQuery(service));
  }

  private queueMulticastQueries(): void {
    this.pendingQueries.push(
      buildSsdpSearch(),
      ...Array.from(this.browsedTypes, buildMdnsBrowseQuery),
    );
  }

  private queueHostnameQueries(ip: string): void {
    const { gateway, localAddress } = this.target;
    if (gateway !== null) {
      this.pendingQueries.push(buildReverseDnsQuery(gateway, ip));
    }
    if (ip === localAddress) return;
    this.pendingQueries.push(buildMdnsHostnameQuery(ip), buildNetbiosQuery(ip));
  }
}
