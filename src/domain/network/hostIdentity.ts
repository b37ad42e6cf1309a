import type { NetworkHost } from './networkHost';

export type HostIdentity = Pick<NetworkHost, 'ip' | 'hostname'>;

/**
 * Returns the first label of the hostname in lowercase, because one device is
 * `nas.local` in mDNS, `nas.lan` in the router's DNS and `NAS` in NetBIOS.
 */
export function getShortHostname({ hostname }: HostIdentity): string | null {
  return hostname?.split('.', 1)[0]?.toLowerCase() || null;
}

export function getHostKey(host: HostIdentity): string {
  return `${host.ip}+${getShortHostname(host) ?? ''}`;
}
