/** The AD structures that identify a tag. Each key is a 16-bit identifier. */
export interface Advertisement {
  manufacturerData: Map<number, Uint8Array>;
  serviceData: Map<number, Uint8Array>;
  serviceUuids: Set<number>;
}

const AD_TYPE_INCOMPLETE_UUID_LIST = 0x02;
const AD_TYPE_COMPLETE_UUID_LIST = 0x03;
const AD_TYPE_SERVICE_DATA = 0x16;
const AD_TYPE_MANUFACTURER_DATA = 0xff;
const IDENTIFIER_LENGTH = 2;

function readUint16(bytes: Uint8Array, offset: number): number {
  return new DataView(bytes.buffer, bytes.byteOffset).getUint16(offset, true);
}

function addIdentifiedData(
  dataByIdentifier: Map<number, Uint8Array>,
  payload: Uint8Array,
): void {
  if (payload.length < IDENTIFIER_LENGTH) return;
  const identifier = readUint16(payload, 0);
  // The scan response can repeat an identifier with unrelated data.
  if (dataByIdentifier.has(identifier)) return;
  dataByIdentifier.set(identifier, payload.subarray(IDENTIFIER_LENGTH));
}

function addServiceUuids(serviceUuids: Set<number>, payload: Uint8Array): void {
  const lastOffset = payload.length - IDENTIFIER_LENGTH;
  for (let offset = 0; offset <= lastOffset; offset += IDENTIFIER_LENGTH) {
    serviceUuids.add(readUint16(payload, offset));
  }
}

/**
 * Parses a sequence of length, type and payload structures. Parsing ends at the
 * zero padding or at a truncated structure, and never throws.
 */
export function parseAdvertisement(record: Uint8Array): Advertisement {
  const advertisement: Advertisement = {
    manufacturerData: new Map(),
    serviceData: new Map(),
    serviceUuids: new Set(),
  };
  let offset = 0;
  while (offset < record.length) {
    const length = record[offset] ?? 0;
    const endOffset = offset + 1 + length;
    if (length === 0 || endOffset > record.length) break;
    const payload = record.subarray(offset + 2, endOffset);
    switch (record[offset + 1]) {
      case AD_TYPE_INCOMPLETE_UUID_LIST:
      case AD_TYPE_COMPLETE_UUID_LIST:
        addServiceUuids(advertisement.serviceUuids, payload);
        break;
      case AD_TYPE_SERVICE_DATA:
        addIdentifiedData(advertisement.serviceData, payload);
        break;
      case AD_TYPE_MANUFACTURER_DATA:
        addIdentifiedData(advertisement.manufacturerData, payload);
        break;
    }
    offset = endOffset;
  }
  return advertisement;
}
