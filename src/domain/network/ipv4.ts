const OCTET = '(?:25[0-5]|2[0-4]\\d|1\\d\\d|[1-9]?\\d)';
const IPV4_ADDRESS = new RegExp(`^(?:${OCTET}\\.){3}${OCTET}$`);

export function isIpv4Address(text: string): boolean {
  return IPV4_ADDRESS.test(text);
}

/** Converts a valid dotted quad to an unsigned integer. */
export function parseIpv4(address: string): number {
  return address
    .split('.')
    .reduce((value, octet) => value * 256 + Number(octet), 0);
}

export function formatIpv4(value: number): string {
  return [24, 16, 8, 0].map(shift => (value >>> shift) & 0xff).join('.');
}

/** Returns a subnet's first and last host, as unsigned integers. */
export function getHostBounds(
  address: string,
  prefixLength: number,
): { first: number; last: number } {
  const subnetSize = 2 ** (32 - prefixLength);
  const networkAddress =
    Math.floor(parseIpv4(address) / subnetSize) * subnetSize;
  return { first: networkAddress + 1, last: networkAddress + subnetSize - 2 };
}

export function sortHostsByAddress<Host extends { ip: string }>(
  hosts: readonly Host[],
): Host[] {
  return hosts
    .map(host => ({ host, sortKey: parseIpv4(host.ip) }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ host }) => host);
}
