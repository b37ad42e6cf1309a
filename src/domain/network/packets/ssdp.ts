import { utf8fromString, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import type { HostAttribute } from '../networkHost';
import { type Datagram, SSDP_GROUP } from './datagram';
import { normalizeMacAddress } from './macAddress';

const MAX_MESSAGE_BYTES = 2048;
const SUCCESS_STATUS_LINE = /^HTTP\/1\.[01] 200\b/;
const HEADER_LINE = /^([\w.-]+):(.*)$/;
const DEVICE_TYPE_URN = /^urn:[\w.-]+:device:([\w-]{1,64}):/;
/** UPnP has no header for a name, but LG televisions add one. */
const NAME_HEADER = 'dlnadevicename.lge.com';
/** DIAL's header for Wake-on-LAN, such as `MAC=00:00:5e:00:53:01;Timeout=10`. */
const WAKEUP_MAC = /^MAC=([^;]*)/i;

const SEARCH_REQUEST = [
  'M-SEARCH * HTTP/1.1',
  `HOST: ${SSDP_GROUP.address}:${SSDP_GROUP.port}`,
  'MAN: "ssdp:discover"',
  'MX: 1',
  'ST: ssdp:all',
  '\r\n',
].join('\r\n');

export function buildSsdpSearch(): Datagram {
  return { ...SSDP_GROUP, payload: utf8fromString(SEARCH_REQUEST) };
}

function parseHeaders(lines: readonly string[]): Map<string, string> {
  const headers = new Map<string, string>();
  for (const line of lines) {
    const [, name, value] = HEADER_LINE.exec(line) ?? [];
    if (name && value) headers.set(name.toLowerCase(), value.trim());
  }
  return headers;
}

function decodePercentEscapes(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

function getServiceType(searchTarget: string): string {
  if (searchTarget === 'roku:ecp') return 'upnp:Roku';
  const deviceType = DEVICE_TYPE_URN.exec(searchTarget)?.[1];
  return deviceType === undefined ? 'upnp' : `upnp:${deviceType}`;
}

/** Reads the headers only. `LOCATION` is an untrusted URL and is never used. */
export function readSsdpReply({
  address: ip,
  payload,
}: Datagram): HostAttribute[] {
  if (payload.length > MAX_MESSAGE_BYTES) return [];
  const [statusLine = '', ...lines] = utf8toStringLoose(payload).split(/\r?\n/);
  if (!SUCCESS_STATUS_LINE.test(statusLine)) return [];
  const headers = parseHeaders(lines);
  const searchTarget = headers.get('st');
  if (searchTarget === undefined) return [];

  const attributes: HostAttribute[] = [
    { ip, field: 'service', value: getServiceType(searchTarget), priority: 0 },
  ];
  const name = headers.get(NAME_HEADER);
  if (name !== undefined) {
    const value = decodePercentEscapes(name);
    attributes.push({ ip, field: 'name', value, priority: 1 });
  }
  const [, macText = ''] = WAKEUP_MAC.exec(headers.get('wakeup') ?? '') ?? [];
  const mac = normalizeMacAddress(macText);
  if (mac !== null) {
    attributes.push({ ip, field: 'mac', value: mac, priority: 1 });
  }
  return attributes;
}
