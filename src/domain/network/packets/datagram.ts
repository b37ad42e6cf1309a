/** `address` and `port` are the destination of a query or the source of a reply. */
export interface Datagram {
  address: string;
  port: number;
  payload: Uint8Array;
}

export const DNS_PORT = 53;
export const NETBIOS_PORT = 137;
export const MDNS_GROUP = { address: '224.0.0.251', port: 5353 };
export const SSDP_GROUP = { address: '239.255.255.250', port: 1900 };
