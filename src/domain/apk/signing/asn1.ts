import { type AsnType, Constructed, fromBER } from 'asn1js';

const CONTEXT_SPECIFIC_CLASS = 3;

/** Parses BER, because Android accepts certificates that are not DER. */
export function parseAsn1(bytes: Uint8Array): AsnType {
  try {
    const { offset, result } = fromBER(bytes as Uint8Array<ArrayBuffer>, {
      copyInput: false,
      parseEmbedded: false,
    });
    if (offset === -1) throw new Error(result.error);
    return result;
  } catch (error) {
    throw new RangeError(`Invalid ASN.1: ${error}`);
  }
}

export function listChildNodes(node: AsnType | undefined): AsnType[] {
  if (!(node instanceof Constructed))
    throw new RangeError('Expected a constructed ASN.1 value');
  return node.valueBlock.value;
}

export function hasContextTag(
  node: AsnType | undefined,
  tagNumber: number,
): boolean {
  return (
    node?.idBlock.tagClass === CONTEXT_SPECIFIC_CLASS &&
    node.idBlock.tagNumber === tagNumber
  );
}
