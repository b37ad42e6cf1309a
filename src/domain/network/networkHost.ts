export const DEVICE_KINDS = [
  'router',
  'printer',
  'tv',
  'speaker',
  'computer',
  'phone',
  'camera',
  'unknown',
] as const;

export type DeviceKind = (typeof DEVICE_KINDS)[number];

/** One value read from a reply. */
export interface Attribute {
  field: 'hostname' | 'name' | 'model' | 'mac' | 'service';
  value: string;
  /** The highest priority applies when replies disagree on a field. */
  priority: number;
}

export interface HostAttribute extends Attribute {
  ip: string;
}

/** A host found by a scan. All text is already sanitized. */
export interface NetworkHost {
  ip: string;
  hostname: string | null;
  /** The name that the device shows to people, such as "Kitchen". */
  name: string | null;
  model: string | null;
  mac: string | null;
  /** DNS-SD types (`_ipp._tcp`), UPnP types (`upnp:MediaRenderer`), `netbios`. */
  services: string[];
  kind: DeviceKind;
  isThisPhone: boolean;
  isGateway: boolean;
}

export const HOSTNAME_PRIORITIES = {
  mdns: 3,
  reverseDns: 2,
  netbios: 1,
  generated: 0,
};
