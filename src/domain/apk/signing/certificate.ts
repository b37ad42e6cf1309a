import { toHex } from '@exodus/bytes/hex.js';
import { sha1 } from '@noble/hashes/legacy.js';
import { sha256 } from '@noble/hashes/sha2.js';
import {
  type AsnType,
  BaseStringBlock,
  Integer,
  ObjectIdentifier,
  UTCTime,
} from 'asn1js';
import { enforceLimit, LIMITS } from '../limits';
import { hasContextTag, listChildNodes } from '../../asn1';

const ATTRIBUTE_NAME_BY_OID = new Map([
  ['2.5.4.3', 'CN'],
  ['2.5.4.6', 'C'],
  ['2.5.4.7', 'L'],
  ['2.5.4.8', 'ST'],
  ['2.5.4.10', 'O'],
  ['2.5.4.11', 'OU'],
  ['1.2.840.113549.1.9.1', 'EMAILADDRESS'],
]);

const LEADING_ZERO_BYTES = /^(00)+/;

/** The digests are lower-case hex, over the certificate's bytes as stored. */
export interface SignerCertificate {
  sha256: string;
  sha1: string;
  subject: string;
  /** Milliseconds since the epoch. */
  validFrom: number | null;
  validUntil: number | null;
}

type CertificateFields = Record<
  'serialNumber' | 'issuer' | 'validity' | 'subject',
  AsnType | undefined
>;

export function getCertificateFields(certificate: AsnType): CertificateFields {
  const fields = listChildNodes(listChildNodes(certificate)[0]);
  const hasVersion = hasContextTag(fields[0], 0);
  const [serialNumber, , issuer, validity, subject] = fields.slice(
    hasVersion ? 1 : 0,
  );
  return { serialNumber, issuer, validity, subject };
}

function formatNameAttribute(attribute: AsnType): string {
  const [type, value] = listChildNodes(attribute);
  if (!(type instanceof ObjectIdentifier) || value === undefined) {
    throw new RangeError('Expected an attribute type and value');
  }
  const oid = type.getValue();
  const text =
    value instanceof BaseStringBlock
      ? value.getValue()
      : `#${toHex(value.valueBeforeDecodeView)}`;
  return `${ATTRIBUTE_NAME_BY_OID.get(oid) ?? oid}=${text}`;
}

/** Formats an X.500 name in the order of `apksigner` and `keytool`. */
export function formatDistinguishedName(name: AsnType | undefined): string {
  return listChildNodes(name)
    .map(attributes =>
      listChildNodes(attributes).map(formatNameAttribute).join(' + '),
    )
    .reverse()
    .join(', ');
}

export function formatSerialNumber(serialNumber: AsnType | undefined): string {
  if (!(serialNumber instanceof Integer))
    throw new RangeError('Expected an INTEGER serial number');
  return toHex(serialNumber.valueBlock.valueHexView).replace(
    LEADING_ZERO_BYTES,
    '',
  );
}

// GeneralizedTime is a subclass of UTCTime.
function getTimestamp(time: AsnType | undefined): number | null {
  const timestamp = time instanceof UTCTime ? time.toDate().getTime() : NaN;
  return Number.isNaN(timestamp) ? null : timestamp;
}

export function calculateFingerprint(certificateBytes: Uint8Array): string {
  enforceLimit(LIMITS.certificateSize, certificateBytes.length);
  return toHex(sha256(certificateBytes));
}

export function describeCertificate(
  certificate: AsnType,
  storedBytes: Uint8Array,
): SignerCertificate {
  const { validity, subject } = getCertificateFields(certificate);
  const [notBefore, notAfter] = listChildNodes(validity);
  return {
    sha256: calculateFingerprint(storedBytes),
    sha1: toHex(sha1(storedBytes)),
    subject: formatDistinguishedName(subject),
    validFrom: getTimestamp(notBefore),
    validUntil: getTimestamp(notAfter),
  };
}
