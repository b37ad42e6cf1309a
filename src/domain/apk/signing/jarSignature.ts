import { toHex } from '@exodus/bytes/hex.js';
import { enforceLimit, LIMITS } from '../limits';
import type { ZipEntry } from '../zip/directoryRecords';
import { getEntryReadSize, type ZipArchive } from '../zip/ZipArchive';
import { Asn1Document, type ExpectedElement } from './Asn1Document';
import {
  type CertificateFields,
  describeCertificate,
  getCertificateFields,
  type SignerCertificate,
} from './certificate';
import { formatDistinguishedName } from './distinguishedName';

const LEADING_ZERO_BYTES = /^(00)+/;
const BLOCK_FILE_EXTENSION = /\.(RSA|DSA|EC)$/;

/** Lists the v1 signature block files. Android ignores one without its `.SF` file. */
export function listSignatureBlockFiles(entries: ZipEntry[]): ZipEntry[] {
  const metadataEntries = entries.filter(({ name }) =>
    name.startsWith('META-INF/'),
  );
  const names = new Set(metadataEntries.map(({ name }) => name.toUpperCase()));
  return metadataEntries.filter(entry => {
    const name = entry.name.toUpperCase();
    return (
      BLOCK_FILE_EXTENSION.test(name) &&
      names.has(name.replace(BLOCK_FILE_EXTENSION, '.SF'))
    );
  });
}

function formatSerialNumber(
  document: Asn1Document,
  serialNumber: ExpectedElement,
): string {
  return toHex(document.getContent(serialNumber)).replace(
    LEADING_ZERO_BYTES,
    '',
  );
}

/** Finds the certificate that the first `SignerInfo` of a PKCS #7 block names. */
function findSignerCertificate(
  document: Asn1Document,
): CertificateFields | undefined {
  const [, content] = document.listChildren(document.root);
  const [signedData] = document.listChildren(content);
  const fields = document.listChildren(signedData);
  const [signerInfo] = document.listChildren(fields[fields.length - 1]);
  const [, signerId] = document.listChildren(signerInfo, 2);
  const [signerIssuer, signerSerialNumber] = document.listChildren(signerId);

  const expectedSerialNumber = formatSerialNumber(document, signerSerialNumber);
  const candidates = document
    .listChildren(fields.find(({ contextTag }) => contextTag === 0))
    .map(certificate => getCertificateFields(document, certificate))
    .filter(
      ({ serialNumber }) =>
        formatSerialNumber(document, serialNumber) === expectedSerialNumber,
    );
  // Signing tools re-encode the issuer, so it only disambiguates a shared serial number.
  if (candidates.length === 1) return candidates[0];
  const expectedIssuer = formatDistinguishedName(document, signerIssuer);
  return candidates.find(
    ({ issuer }) =>
      formatDistinguishedName(document, issuer) === expectedIssuer,
  );
}

export async function readJarSigners(
  archive: ZipArchive,
  blockFiles: ZipEntry[],
): Promise<SignerCertificate[]> {
  enforceLimit(LIMITS.signingListLength, blockFiles.length);
  enforceLimit(
    LIMITS.signatureFilesSize,
    blockFiles.reduce((total, entry) => total + getEntryReadSize(entry), 0),
  );
  const signers: SignerCertificate[] = [];
  for (const entry of blockFiles) {
    const document = new Asn1Document(await archive.readEntry(entry));
    const certificate = findSignerCertificate(document);
    if (certificate === undefined)
      throw new RangeError(`${entry.name} lacks its signer's certificate`);
    signers.push(describeCertificate(document, certificate));
  }
  return signers;
}
