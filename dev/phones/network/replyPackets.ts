import {
  type Answer,
  AUTHORITATIVE_ANSWER,
  encode,
  type Packet,
} from '@dnsquery/dns-packet';
import { fromHex } from '@exodus/bytes/hex.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import type { MdnsService } from './homeDevices';

const TTL_SECONDS = 10;

export function encodeDnsReply(
  records: readonly Answer[],
  query: Packet = {},
): Uint8Array {
  return encode({
    type: 'response',
    id: query.id,
    flags: AUTHORITATIVE_ANSWER,
    questions: query.questions,
    answers: records.map(record => ({ ttl: TTL_SECONDS, ...record })),
  });
}

export function createServiceRecords(
  { type, label, port, txt }: MdnsService,
  hostname: string,
  address: string,
): Answer[] {
  const instanceName = `${label}.${type}.local`;
  return [
    { type: 'PTR', name: `${type}.local`, data: instanceName },
    { type: 'SRV', name: instanceName, data: { target: hostname, port } },
    { type: 'TXT', name: instanceName, data: [...txt] },
    { type: 'A', name: hostname, data: address },
  ];
}

export function encodeSsdpReply(
  deviceType: string,
  location: string,
): Uint8Array {
  const urn = `urn:schemas-upnp-org:device:${deviceType}:1`;
  const lines = [
    'HTTP/1.1 200 OK',
    'CACHE-CONTROL: max-age=1800',
    'EXT:',
    `LOCATION: ${location}`,
    'SERVER: Linux/5.4 UPnP/1.1 Example/1.0',
    `ST: ${urn}`,
    `USN: uuid:7b0c1f52-3e9d-4a68-9c41-00005e005300::${urn}`,
  ];
  return utf8fromString(`${lines.join('\r\n')}\r\n\r\n`);
}

/** Builds a node status response (RFC 1002, section 4.2.18). */
export function encodeNetbiosReply(name: string, macHex: string): Uint8Array {
  const header = [0, 1, 0x84, 0, 0, 0, 0, 1, 0, 0, 0, 0];
  const recordName = [32, ...utf8fromString(`CK${'A'.repeat(30)}`), 0];
  const typeClassAndTtl = [0, 0x21, 0, 1, 0, 0, 0, 0];
  const nameEntries = [
    [...utf8fromString('WORKGROUP'.padEnd(15)), 0x00, 0x84, 0],
    [...utf8fromString(name.padEnd(15)), 0x20, 0x04, 0],
    [...utf8fromString(name.padEnd(15)), 0x00, 0x04, 0],
  ];
  const statistics = [...fromHex(macHex), ...new Uint8Array(40)];
  const recordData = [nameEntries.length, ...nameEntries.flat(), ...statistics];
  return Uint8Array.of(
    ...header,
    ...recordName,
    ...typeClassAndTtl,
    ...[0, recordData.length],
    ...recordData,
  );
}
