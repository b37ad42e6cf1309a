import { encodeDnsReply } from '../../dev/phones/network/replyPackets';

const HEADER_BYTES = 12;
const A_RECORD_FIELD_BYTES = 14;

/** Each reply would give `address` a hostname if it were accepted. */
export function createInvalidMdnsReplies(
  address: string,
): Record<string, Uint8Array> {
  const validReply = encodeDnsReply([
    { type: 'A', name: 'invalid.local', data: address },
  ]);
  const replaceName = (...nameBytes: number[]) =>
    Uint8Array.of(
      ...validReply.subarray(0, HEADER_BYTES),
      ...nameBytes,
      ...validReply.subarray(-A_RECORD_FIELD_BYTES),
    );
  const oversized = new Uint8Array(9001);
  oversized.set(validReply);
  const wrongRecordCount = validReply.slice();
  wrongRecordCount.set([0xff, 0xff], 6);

  return {
    oversized,
    wrongRecordCount,
    truncated: validReply.subarray(0, -1),
    pointerToItself: replaceName(0xc0, HEADER_BYTES),
    pointerLoop: replaceName(1, 0x61, 0xc0, HEADER_BYTES),
  };
}
