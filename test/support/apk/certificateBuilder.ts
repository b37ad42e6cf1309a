import { fromHex, toHex } from '@exodus/bytes/hex.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, type FilePart, getTotalSize } from './bytes';

/** A well-formed X.509 certificate whose key and signature are filler bytes. */
export interface TestCertificate {
  commonName: string;
  bytes: Uint8Array;
  sha256: string;
}

function encodeDerLength(length: number): number[] {
  if (length < 0x80) return [length];
  return length < 0x100 ? [0x81, length] : [0x82, length >> 8, length & 0xff];
}

function encodeDer(tag: number, ...content: FilePart[]) {
  return concatBytes([
    Uint8Array.of(tag, ...encodeDerLength(getTotalSize(content))),
    ...content,
  ]);
}

const encodeSequence = (...content: FilePart[]) => encodeDer(0x30, ...content);
const encodeSet = (...content: FilePart[]) => encodeDer(0x31, ...content);
const encodeOid = (hex: string) => encodeDer(0x06, fromHex(hex));
const encodeInteger = (hex: string) => encodeDer(0x02, fromHex(hex));
const encodeAlgorithm = (oidHex: string) =>
  encodeSequence(encodeOid(oidHex), encodeDer(0x05));

const RSA = encodeAlgorithm('2a864886f70d010101');
const SHA256 = encodeAlgorithm('608648016503040201');
const SHA256_WITH_RSA = encodeAlgorithm('2a864886f70d01010b');
const SERIAL_NUMBER = encodeInteger('01');

function encodeName(commonName: string) {
  const encodeAttribute = (oidHex: string, text: string) =>
    encodeSet(
      encodeSequence(encodeOid(oidHex), encodeDer(0x0c, utf8fromString(text))),
    );
  return encodeSequence(
    encodeAttribute('55040a', 'Example'),
    encodeAttribute('550403', commonName),
  );
}

export function buildCertificate(commonName: string): TestCertificate {
  const publicKey = encodeSequence(
    encodeInteger('7f'.repeat(256)),
    encodeInteger('010001'),
  );
  const body = encodeSequence(
    encodeDer(0xa0, encodeInteger('02')),
    SERIAL_NUMBER,
    SHA256_WITH_RSA,
    encodeName(commonName),
    encodeSequence(
      encodeDer(0x17, utf8fromString('240115120000Z')),
      encodeDer(0x18, utf8fromString('20540115120000Z')),
    ),
    encodeName(commonName),
    encodeSequence(RSA, encodeDer(0x03, 1, publicKey)),
  );
  const bytes = encodeSequence(body, SHA256_WITH_RSA, encodeDer(0x03, 257));
  return { commonName, bytes, sha256: toHex(sha256(bytes)) };
}

/** Builds a PKCS #7 block. Every certificate has the same serial number. */
export function buildPkcs7(signer: TestCertificate, certificates = [signer]) {
  const signerId = encodeSequence(encodeName(signer.commonName), SERIAL_NUMBER);
  const signedData = encodeSequence(
    encodeInteger('01'),
    encodeSet(SHA256),
    encodeSequence(encodeOid('2a864886f70d010701')),
    encodeDer(0xa0, ...certificates.map(({ bytes }) => bytes)),
    encodeSet(
      encodeSequence(
        encodeInteger('01'),
        signerId,
        SHA256,
        RSA,
        encodeDer(0x04, 256),
      ),
    ),
  );
  return encodeSequence(
    encodeOid('2a864886f70d010702'),
    encodeDer(0xa0, signedData),
  );
}
