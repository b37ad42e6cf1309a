import { toHex } from '@exodus/bytes/hex.js';
import { sha1 } from '@noble/hashes/legacy.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { UTCTime } from 'asn1js';
import { enforceLimit, LIMITS } from '../limits';
import {
  Asn1Document,
  type Asn1Element,
  type ExpectedElement,
} from './Asn1Document';
import { formatDistinguishedName } from './distinguishedName';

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
  ExpectedElement
>;

export function getCertificateFields(
  document: Asn1Document,
  certificate: Asn1Element,
): CertificateFields {
  const [tbsCertificate] = document.listChildren(certificate);
  const fields = document.listChildren(tbsCertificate);
  const hasVersion = fields[0]?.contextTag === 0;
  const [serialNumber, , issuer, validity, subject] = fields.slice(
    hasVersion ? 1 : 0,
  );
  return { serialNumber, issuer, validity, subject };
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

export function describeCertificate(bytes: Uint8Array): SignerCertificate {
  const document = new Asn1Document(bytes);
  const { validity, subject } = getCertificateFields(document, document.root);
  const [notBefore, notAfter] = document.listChildren(validity);
  return {
    sha256: calculateFingerprint(bytes),
    sha1: toHex(sha1(bytes)),
    subject: formatDistinguishedName(document, subject),
    validFrom: getTimestamp(document, notBefore),
    validUntil: getTimestamp(document, notAfter),
  };
}
