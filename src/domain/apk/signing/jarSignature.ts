import { enforceLimit, LIMITS } from '../limits';
import type { ZipEntry } from '../zip/directoryRecords';
import { getEntryReadSize, type ZipArchive } from '../zip/ZipArchive';
import { hasContextTag, listChildNodes, parseAsn1 } from '../../asn1';
import {
  describeCertificate,
  formatDistinguishedName,
  formatSerialNumber,
  getCertificateFields,
  type SignerCertificate,
} from './certificate';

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

/** Finds the certificate that the first `SignerInfo` of a PKCS #7 block names. */
function parseSignatureBlock(bytes: Uint8Array): SignerCertificate {
  const [, content] = listChildNodes(parseAsn1(bytes));
  const signedData = listChildNodes(listChildNodes(content)[0]);
  const certificates = listChildNodes(
    signedData.find(node => hasContextTag(node, 0)),
  );
  const [signerInfo] = listChildNodes(signedData[signedData.length - 1]);
  const [issuer, serialNumber] = listChildNodes(listChildNodes(signerInfo)[1]);

  const expectedSerialNumber = formatSerialNumber(serialNumber);
  const candidates = certificates.filter(
    candidate =>
      formatSerialNumber(getCertificateFields(candidate).serialNumber) ===
      expectedSerialNumber,
  );
  // Signing tools re-encode the issuer, so it only settles a shared serial number.
  const certificate =
    candidates.length === 1
      ? candidates[0]
      : candidates.find(
          candidate =>
            formatDistinguishedName(getCertificateFields(candidate).issuer) ===
            formatDistinguishedName(issuer),
        );
  if (certificate === undefined)
    throw new RangeError(
      `No certificate has serial number ${expectedSerialNumber}`,
    );
  return describeCertificate(certificate, certificate.valueBeforeDecodeView);
}

export async function readJarSigners(
  archive: ZipArchive,
  blockFiles: ZipEntry[],
): Promise<SignerCertificate[]> {
  enforceLimit(LIMITS.signingListLength, blockFiles.length);
  const signers: SignerCertificate[] = [];
  for (const entry of blockFiles) {
    enforceLimit(LIMITS.signatureFileSize, getEntryReadSize(entry));
    signers.push(parseSignatureBlock(await archive.readEntry(entry)));
  }
  return signers;
}
