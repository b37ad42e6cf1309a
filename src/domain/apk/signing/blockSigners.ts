import { Asn1Document } from './Asn1Document';
import {
  calculateFingerprint,
  describeCertificate,
  getCertificateFields,
  type SignerCertificate,
} from './certificate';
import { FieldCursor } from './FieldCursor';
import type { BlockScheme } from './signingBlock';

const PROOF_OF_ROTATION_ATTRIBUTE_ID = 0x3ba06f8c;

export interface SchemeSigners {
  signers: SignerCertificate[];
  /** The SHA-256 of each certificate in a key rotation, oldest first. */
  lineageSha256: string[];
}

function parseLineage(attributes: FieldCursor[]): string[] {
  const proof = attributes.find(
    attribute => attribute.readUint32() === PROOF_OF_ROTATION_ATTRIBUTE_ID,
  );
  if (proof === undefined) return [];
  proof.readUint32(); // The format version.
  return proof.readRemainingFields().map(node => {
    const signedData = node.readField();
    return calculateFingerprint(signedData.readField().bytes);
  });
}

// Android hashes the whole field, with any bytes that follow the certificate.
function parseCertificate(storedBytes: Uint8Array): SignerCertificate {
  const document = new Asn1Document(storedBytes);
  const fields = getCertificateFields(document, document.root);
  return describeCertificate(document, { ...fields, storedBytes });
}

function readSdkRangeMatch(
  signedData: FieldCursor,
  deviceSdk: number | null,
): boolean {
  const minSdk = signedData.readUint32();
  const maxSdk = signedData.readUint32();
  return deviceSdk === null || (minSdk <= deviceSdk && deviceSdk <= maxSdk);
}

/** Parses the signers of `block` that apply to `deviceSdk`, or all if it is `null`. */
export function parseBlockSigners(
  scheme: BlockScheme,
  block: Uint8Array,
  deviceSdk: number | null,
): SchemeSigners {
  const result: SchemeSigners = { signers: [], lineageSha256: [] };
  for (const signer of new FieldCursor(block)
    .readField()
    .readRemainingFields()) {
    const signedData = signer.readField();
    signedData.skipField(); // The content digests.
    const certificates = signedData.readField();
    if (scheme !== 'v2') {
      if (!readSdkRangeMatch(signedData, deviceSdk)) continue;
      const attributes = signedData.readField().readRemainingFields();
      result.lineageSha256.push(...parseLineage(attributes));
    }
    const { bytes } = certificates.readField();
    result.signers.push(parseCertificate(bytes));
  }
  return result;
}
