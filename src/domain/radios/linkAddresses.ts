import type { Link } from '../../probe/schemas/radios/wifi';
import { clampNumber } from '../clampNumber';

export interface LinkAddresses {
  ipv4Address: string | null;
  subnetMask: string | null;
  ipv6Addresses: string[];
  gateway: string | null;
  dnsServers: string[];
}

// A route without a next hop reports the unspecified address as its gateway.
const UNSPECIFIED_ADDRESSES = ['0.0.0.0', '::'];

function isIpv6(address: string): boolean {
  return address.includes(':');
}

function removeZoneId(address: string): string {
  return address.replace(/%.*$/, '');
}

function formatSubnetMask(prefixLength: number): string {
  const octets = [0, 8, 16, 24].map(bitOffset => {
    const networkBitCount = clampNumber(prefixLength - bitOffset, 0, 8);
    return 256 - 2 ** (8 - networkBitCount);
  });
  return octets.join('.');
}

export function deriveLinkAddresses(link: Link): LinkAddresses {
  const ipv4 = link.addresses.find(({ address }) => !isIpv6(address));
  const gateways = link.gateways
    .map(removeZoneId)
    .filter(gateway => !UNSPECIFIED_ADDRESSES.includes(gateway));
  return {
    ipv4Address: ipv4?.address ?? null,
    subnetMask: ipv4 === undefined ? null : formatSubnetMask(ipv4.prefixLength),
    ipv6Addresses: link.addresses
      .map(({ address }) => removeZoneId(address))
      .filter(isIpv6),
    gateway: gateways.find(gateway => !isIpv6(gateway)) ?? gateways[0] ?? null,
    dnsServers: link.dnsServers.map(removeZoneId),
  };
}
