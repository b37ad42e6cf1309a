import { keepOneOf, mapText, type ValueFilter } from './valueFilters';

// The replacements are reserved for documentation by RFC 5737, 3849 and 7042.
const EXAMPLE_IPV4_ADDRESS = '192.0.2.1';
const EXAMPLE_IPV6_ADDRESS = '2001:db8::1';
const EXAMPLE_MAC_ADDRESS = '00:00:5e:00:53:00';
const UNSPECIFIED_IP_ADDRESSES = ['0.0.0.0', '::'];

/** Keeps the address family, and an unspecified address as it is. */
export const replaceIpAddress = mapText(address => {
  if (UNSPECIFIED_IP_ADDRESSES.includes(address)) return address;
  return address.includes(':') ? EXAMPLE_IPV6_ADDRESS : EXAMPLE_IPV4_ADDRESS;
});

/** Keeps the values with which Android withholds a BSSID. */
export const replaceBssid = keepOneOf(
  ['02:00:00:00:00:00', '00:00:00:00:00:00'],
  EXAMPLE_MAC_ADDRESS,
);

/**
 * Creates a filter that numbers each distinct address, so that one device can be
 * matched across lists. A hash is insufficient: 48 bits can be brute-forced.
 */
export function createAddressNumbering(): ValueFilter {
  const seenAddresses: string[] = [];
  return mapText(address => {
    if (!seenAddresses.includes(address)) seenAddresses.push(address);
    return `<address ${seenAddresses.indexOf(address) + 1}>`;
  });
}
