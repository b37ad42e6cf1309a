import { toHex } from '@exodus/bytes/hex.js';
import { sha1 } from '@noble/hashes/legacy.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { UTCTime } from 'asn1js';
import { enforceLimit, LIMITS } from '../limits';
import type { Asn1Document, ExpectedElement } from './Asn1Document';
import { formatDistinguishedName } from './distinguishedName';

/** Version, serial number, signature algorithm, issuer, validity and subject. */
const LEADING_FIELD_COUNT = 6;

/** The digests are lower-case hex, over the certificate's bytes as stored. */
export interface SignerCertificate {
  sha256: string;
  sha1: string;
  subject: string;
  /** Milliseconds since the epoch. */
  validFrom: number | null;
  validUntil: number | null;
}

export interface CertificateFields {
  storedBytes: Uint8Array;
  serialNumber: ExpectedElement;
  issuer: ExpectedElement;
  validity: ExpectedElement;
  subject: ExpectedElement;
}

export function getCertificateFields(
  document: Asn1Document,
  certificate: ExpectedElement,
): CertificateFields {
  const [tbsCertificate] = document.listChildren(certificate, 1);
  const fields = document.listChildren(tbsCertificate, LEADING_FIELD_COUNT);
  const hasVersion = fields[0]?.contextTag === 0;
  const [serialNumber, , issuer, validity, subject] = fields.slice(
    hasVersion ? 1 : 0,
  );
  const storedBytes = document.getEncoding(certificate);
  return { storedBytes, serialNumber, issuer, validity, subject };
}

function getTimestamp(
  document: Asn1Document,
  element: ExpectedElement,
): number | null {
  if (element === undefined || element.isConstructed) return null;
  const time = document.decodeValue(element);
  // GeneralizedTime is a subclass of UTCTime.
  const timestamp = time instanceof UTCTime ? time.toDate().getTime() : NaN;
  return Number.isNaN(timestamp) ? null : timestamp;
}

export function calculateFingerprint(certificateBytes: Uint8Array): string {
  enforceLimit(LIMITS.certificateSize, certificateBytes.length);
  return toHex(sha256(certificateBytes));
}

export function describeCertificate(
  document: Asn1Document,
  { storedBytes, validity, subject }: CertificateFields,
): SignerCertificate {
  const [notBefore, notAfter] = document.listChildren(validity);
  return {
    sha256: calculateFingerprint(storedBytes),
    sha1: toHex(sha1(storedBytes)),
    subject: formatDistinguishedName(document, subject),
    validFrom: getTimestamp(document, notBefore),
    validUntil: getTimestamp(document, notAfter),
  };
}
