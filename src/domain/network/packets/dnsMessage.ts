import {
  type Answer,
  answer as recordCodec,
  encode,
} from '@dnsquery/dns-packet';

const HEADER_BYTES = 12;
const QUESTION_FIELD_BYTES = 4;
const RECORD_FIELD_BYTES = 10;
/** RFC 6762, section 17. */
const MAX_MESSAGE_BYTES = 9000;
const MAX_ENTRY_COUNT = 128;
/** The QR bit, the opcode and the response code. */
const STATUS_MASK = 0xf80f;
const SUCCESSFUL_RESPONSE = 0x8000;
const POINTER_TAG = 0xc0;
/** A, PTR, TXT and SRV. */
const DECODED_TYPE_CODES = [1, 12, 16, 33];

export function encodePtrQuery(name: string, id: number): Uint8Array {
  // The recursion flag stays clear, which asks a router not to forward the query.
  return encode({ type: 'query', id, questions: [{ type: 'PTR', name }] });
}

export function formatReverseName(address: string): string {
  return `${address.split('.').reverse().join('.')}.in-addr.arpa`;
}

function skipName(view: DataView, startOffset: number): number {
  let offset = startOffset;
  for (;;) {
    const labelLength = view.getUint8(offset);
    if (labelLength === 0) return offset + 1;
    if (labelLength >= POINTER_TAG) return offset + 2;
    offset += labelLength + 1;
  }
}

// dns-packet reads past the end of a truncated message and ignores RDLENGTH, so
// the framing is checked here and each record is decoded within its own bounds.
function decodeRecords(payload: Uint8Array): Answer[] {
  const view = new DataView(payload.buffer, payload.byteOffset, payload.length);
  if ((view.getUint16(2) & STATUS_MASK) !== SUCCESSFUL_RESPONSE) return [];
  const questionCount = view.getUint16(4);
  const recordCount =
    view.getUint16(6) + view.getUint16(8) + view.getUint16(10);
  if (questionCount + recordCount > MAX_ENTRY_COUNT) return [];

  let offset = HEADER_BYTES;
  for (let index = 0; index < questionCount; index += 1) {
    offset = skipName(view, offset) + QUESTION_FIELD_BYTES;
  }
  const records: Answer[] = [];
  for (let index = 0; index < recordCount; index += 1) {
    const typeOffset = skipName(view, offset);
    const dataOffset = typeOffset + RECORD_FIELD_BYTES;
    const endOffset = dataOffset + view.getUint16(dataOffset - 2);
    if (endOffset > payload.length) return [];
    if (DECODED_TYPE_CODES.includes(view.getUint16(typeOffset))) {
      records.push(recordCodec.decode(payload.subarray(0, endOffset), offset));
    }
    offset = endOffset;
  }
  return records;
}

/** Returns a response's records. A query or a malformed message has none. */
export function readDnsRecords(payload: Uint8Array): Answer[] {
  if (payload.length > MAX_MESSAGE_BYTES) return [];
  try {
    return decodeRecords(payload);
  } catch {
    return [];
  }
}
