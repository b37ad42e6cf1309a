import { utf8fromString, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import type { HostAttribute } from '../networkHost';
import { type Datagram, SSDP_GROUP } from './datagram';

const MAX_MESSAGE_BYTES = 2048;
const SUCCESS_STATUS_LINE = /^HTTP\/1\.[01] 200\b/;
const HEADER_LINE = /^([\w.-]+):(.*)$/;
const DEVICE_TYPE_URN = /^urn:[\w.-]+:device:([\w-]{1,64}):/;
/** UPnP has no header for a name, but LG televisions add one. */
const NAME_HEADER = 'dlnadevicename.lge.com';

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

  const deviceType = DEVICE_TYPE_URN.exec(searchTarget)?.[1];
  const service = deviceType === undefined ? 'upnp' : `upnp:${deviceType}`;
  const attributes: HostAttribute[] = [
    { ip, field: 'service', value: service, priority: 0 },
  ];
  const name = headers.get(NAME_HEADER);
  if (name !== undefined) {
    const value = decodePercentEscapes(name);
    attributes.push({ ip, field: 'name', value, priority: 1 });
  }
  return attributes;
}
