import {
  type AsnType,
  BaseStringBlock,
  ObjectIdentifier,
  OctetString,
  UTCTime,
} from 'asn1js';
import { hasContextTag, listChildNodes, parseAsn1 } from '../asn1';

const VERSION_TAG = 0;
const EXTENSIONS_TAG = 3;
const COMMON_NAME_OID = '2.5.4.3';

/** The fields of an X.509 certificate that the judgement needs. */
export interface ChainCertificate {
  commonName: string | null;
  /** Milliseconds since the epoch; `NaN` if the date is malformed. */
  notBefore: number;
  notAfter: number;
  /** The SubjectPublicKeyInfo, as encoded in the certificate. */
  publicKeyInfo: Uint8Array;
  extensionsByOid: Map<string, Uint8Array>;
}

export function readOctetString(node: AsnType | undefined): Uint8Array {
  if (!(node instanceof OctetString)) {
    throw new RangeError('Expected an OCTET STRING');
  }
  return new Uint8Array(node.getValue());
}

function readOid(node: AsnType | undefined): string {
  if (!(node instanceof ObjectIdentifier)) {
    throw new RangeError('Expected an OBJECT IDENTIFIER');
  }
  return node.getValue();
}

function readCommonName(name: AsnType | undefined): string | null {
  const commonName = listChildNodes(name)
    .flatMap(listChildNodes)
    .map(listChildNodes)
    .find(([type]) => readOid(type) === COMMON_NAME_OID)?.[1];
  return commonName instanceof BaseStringBlock ? commonName.getValue() : null;
}

// GeneralizedTime is a subclass of UTCTime.
function readTime(node: AsnType | undefined): number {
  return node instanceof UTCTime ? node.toDate().getTime() : NaN;
}

function readExtensions(
  taggedNode: AsnType | undefined,
): Map<string, Uint8Array> {
  if (taggedNode === undefined) return new Map();
  const [extensionList] = listChildNodes(taggedNode);
  return new Map(
    listChildNodes(extensionList).map(extension => {
      const fields = listChildNodes(extension);
      return [readOid(fields[0]), readOctetString(fields[fields.length - 1])];
    }),
  );
}

/** Reads by position, because strict X.509 readers reject some genuine leaves. */
export function parseChainCertificate(bytes: Uint8Array): ChainCertificate {
  const [signedPart] = listChildNodes(parseAsn1(bytes));
  const fields = listChildNodes(signedPart);
  const [, , , validity, subject, publicKeyInfo, ...optionalFields] =
    fields.slice(hasContextTag(fields[0], VERSION_TAG) ? 1 : 0);
  if (publicKeyInfo === undefined) {
    throw new RangeError('The certificate has no SubjectPublicKeyInfo');
  }
  const [notBefore, notAfter] = listChildNodes(validity);
  return {
    commonName: readCommonName(subject),
    notBefore: readTime(notBefore),
    notAfter: readTime(notAfter),
    publicKeyInfo: publicKeyInfo.valueBeforeDecodeView,
    extensionsByOid: readExtensions(
      optionalFields.find(field => hasContextTag(field, EXTENSIONS_TAG)),
    ),
  };
}
