import type { Link, WifiFacts } from '../../probe/schemas/radios/wifi';
import { getValueOrNull, isKnown } from '../facts';
import { parseSsid } from '../radios/ssid';
import { formatIpv4, getHostBounds, isIpv4Address, parseIpv4 } from './ipv4';

export const MIN_SWEEP_PREFIX_LENGTH = 24;
const MAX_SWEEP_PREFIX_LENGTH = 30;

/** The addresses that a scan covers, both ends included. */
export interface ScanRange {
  firstAddress: string;
  lastAddress: string;
  /** Of the whole subnet, which may be wider than the range. */
  prefixLength: number;
}

export interface ScanTarget {
  /** `null` without location access. */
  ssid: string | null;
  localAddress: string;
  /** `null` unless the IPv4 default gateway is inside the subnet. */
  gateway: string | null;
  range: ScanRange;
}

export type UnavailableReason =
  'notConnected' | 'noIpv4' | 'noSubnet' | 'unreadable';

export type ScanAvailability =
  { status: 'ready'; target: ScanTarget } | { status: UnavailableReason };

function findGateway(
  link: Link,
  localAddress: string,
  prefixLength: number,
): string | null {
  const { first, last } = getHostBounds(localAddress, prefixLength);
  const gateway = link.gateways
    .filter(isIpv4Address)
    .find(address => parseIpv4(address) >= first && parseIpv4(address) <= last);
  return gateway ?? null;
}

export function resolveScanAvailability(facts: WifiFacts): ScanAvailability {
  if (getValueOrNull(facts.isConnected) === false) {
    return { status: 'notConnected' };
  }
  if (!isKnown(facts.wifiLink)) return { status: 'unreadable' };
  const link = facts.wifiLink.value;
  const linkAddress = link.addresses.find(({ address }) =>
    isIpv4Address(address),
  );
  if (linkAddress === undefined) return { status: 'noIpv4' };
  const { address, prefixLength } = linkAddress;
  if (prefixLength < 1 || prefixLength > MAX_SWEEP_PREFIX_LENGTH) {
    return { status: 'noSubnet' };
  }

  const { first, last } = getHostBounds(
    address,
    Math.max(prefixLength, MIN_SWEEP_PREFIX_LENGTH),
  );
  const target = {
    ssid: parseSsid(facts),
    localAddress: address,
    gateway: findGateway(link, address, prefixLength),
    range: {
      firstAddress: formatIpv4(first),
      lastAddress: formatIpv4(last),
      prefixLength,
    },
  };
  return { status: 'ready', target };
}

export function countAddresses(range: ScanRange): number {
  return parseIpv4(range.lastAddress) - parseIpv4(range.firstAddress) + 1;
}

export function listAddresses(range: ScanRange): string[] {
  const first = parseIpv4(range.firstAddress);
  return Array.from({ length: countAddresses(range) }, (_, offset) =>
    formatIpv4(first + offset),
  );
}

/** Whether two values that may be unreadable (`null`) are known to differ. */
export function isKnownToDiffer(
  left: string | null,
  right: string | null,
): boolean {
  return left !== null && right !== null && left !== right;
}

/** Whether `availability` shows that the phone has left `target`'s network. */
export function hasLeftNetwork(
  target: ScanTarget,
  availability: ScanAvailability,
): boolean {
  if (availability.status === 'unreadable') return false;
  return (
    availability.status !== 'ready' ||
    availability.target.localAddress !== target.localAddress ||
    availability.target.range.prefixLength !== target.range.prefixLength ||
    isKnownToDiffer(availability.target.ssid, target.ssid)
  );
}
