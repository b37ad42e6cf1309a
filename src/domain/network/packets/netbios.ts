import { toHex } from '@exodus/bytes/hex.js';
import { utf8fromString, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { type HostAttribute, HOSTNAME_PRIORITIES } from '../networkHost';
import { type Datagram, NETBIOS_PORT } from './datagram';
import { normalizeMacAddress } from './macAddress';

// The node status messages of RFC 1002, sections 4.2.17 and 4.2.18.
const NBSTAT_TYPE = 0x21;
const WILDCARD_NAME = `CK${'A'.repeat(30)}`;
const QUERY_HEADER = [0, 1, 0, 0, 0, 1, 0, 0, 0, 0, 0, 0];
const QUERY_PAYLOAD = Uint8Array.of(
  ...QUERY_HEADER,
  ...[WILDCARD_NAME.length, ...utf8fromString(WILDCARD_NAME), 0],
  ...[0, NBSTAT_TYPE, 0, 1],
);

const FLAGS_OFFSET = 2;
const TYPE_OFFSET = 46;
const NAME_COUNT_OFFSET = 56;
const NAME_TABLE_OFFSET = 57;
const NAME_ENTRY_BYTES = 18;
const NAME_BYTES = 15;
const MAC_BYTES = 6;
const RESPONSE_FLAG = 0x8000;
const GROUP_NAME_FLAG = 0x80;
const WORKSTATION_SUFFIX = 0;

export function buildNetbiosQuery(address: string): Datagram {
  return { address, port: NETBIOS_PORT, payload: QUERY_PAYLOAD };
}

function findWorkstationName(nameTable: Uint8Array): string | null {
  for (let offset = 0; offset < nameTable.length; offset += NAME_ENTRY_BYTES) {
    const suffixOffset = offset + NAME_BYTES;
    const [suffix, flags = 0] = nameTable.subarray(suffixOffset);
    if (suffix === WORKSTATION_SUFFIX && (flags & GROUP_NAME_FLAG) === 0) {
      const paddedName = nameTable.subarray(offset, suffixOffset);
      return utf8toStringLoose(paddedName).replace(/[\0 ]+$/, '');
    }
  }
  return null;
}

export function readNetbiosReply({
  address: ip,
  payload,
}: Datagram): HostAttribute[] {
  if (payload.length < NAME_TABLE_OFFSET) return [];
  const view = new DataView(payload.buffer, payload.byteOffset, payload.length);
  const macOffset =
    NAME_TABLE_OFFSET + view.getUint8(NAME_COUNT_OFFSET) * NAME_ENTRY_BYTES;
  const isNodeStatusResponse =
    (view.getUint16(FLAGS_OFFSET) & RESPONSE_FLAG) !== 0 &&
    view.getUint16(TYPE_OFFSET) === NBSTAT_TYPE &&
    payload.length >= macOffset + MAC_BYTES;
  if (!isNodeStatusResponse) return [];

  const attributes: HostAttribute[] = [
    { ip, field: 'service', value: 'netbios', priority: 0 },
  ];
  const hostname = findWorkstationName(
    payload.subarray(NAME_TABLE_OFFSET, macOffset),
  );
  if (hostname !== null) {
    const priority = HOSTNAME_PRIORITIES.netbios;
    attributes.push({ ip, field: 'hostname', value: hostname, priority });
  }
  const mac = normalizeMacAddress(
    toHex(payload.subarray(macOffset, macOffset + MAC_BYTES)),
  );
  if (mac !== null) {
    attributes.push({ ip, field: 'mac', value: mac, priority: 1 });
  }
  return attributes;
}
