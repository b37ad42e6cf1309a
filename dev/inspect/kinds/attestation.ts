import { readFile } from 'node:fs/promises';
import { parseAttestationChain } from '../../../src/domain/attestation/attestationChain';
import { decodeTextFile } from '../../../src/domain/text/decodeTextFile';

const PEM_CERTIFICATE = /-----BEGIN CERTIFICATE-----([^-]*)/g;

export async function inspectFile(filePath: string): Promise<object> {
  const text = decodeTextFile(await readFile(filePath));
  const certificates = Array.from(
    text.matchAll(PEM_CERTIFICATE),
    ([, body = '']) => Uint8Array.from(Buffer.from(body, 'base64')),
  );
  if (certificates.length === 0) {
    throw new Error('The file holds no PEM certificate.');
  }
  const { record, hasGoogleRoot } = parseAttestationChain(certificates);
  return {
    ...record,
    certificateCount: certificates.length,
    googleRoot: hasGoogleRoot,
  };
}
