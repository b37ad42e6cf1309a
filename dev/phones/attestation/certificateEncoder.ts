import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import {
  AuthorizationList,
  id_ce_keyDescription,
  KeyDescription,
  RootOfTrust,
  type SecurityLevel,
  type VerifiedBootState,
} from '@peculiar/asn1-android';
import { AsnConvert, OctetString } from '@peculiar/asn1-schema';
import {
  AlgorithmIdentifier,
  AttributeTypeAndValue,
  AttributeValue,
  Certificate,
  Extension,
  Extensions,
  Name,
  RelativeDistinguishedName,
  SubjectPublicKeyInfo,
  TBSCertificate,
  Validity,
  Version,
} from '@peculiar/asn1-x509';

/** The SubjectPublicKeyInfo of Google's "Key Attestation CA1" root, in Base64. */
export const GOOGLE_ROOT_KEY =
  'MHYwEAYHKoZIzj0CAQYFK4EEACIDYgAEI9ojcU7fPlsFCjxy6IRqzgeOoK0b+YsV9FPQywiyw8EQRTkJ9u3qwfnI4DGoSLlBqClTXJfgfCcZvs60FikNMHnu4fkRzObfgDkU2KNXezT9/RQ+XvNslxPHrHCowhGr';
const ARBITRARY_KEY =
  'MFkwEwYHKoZIzj0CAQYIKoZIzj0DAQcDQgAE4fbp5ECKlnkYubMooFsk85PPxqcNd6RX49BAmOkuqn9zHMSw7FumjxBD80dbOXCZIxBw/DwMiotfiDD1/V2Pog==';

const COMMON_NAME_OID = '2.5.4.3';
const ECDSA_WITH_SHA256 = new AlgorithmIdentifier({
  algorithm: '1.2.840.10045.4.3.2',
});
const KEYMINT_VERSION = 300;

export interface RecordOptions {
  securityLevel: SecurityLevel;
  challenge: Uint8Array;
  rootOfTrust?: { deviceLocked: boolean; verifiedBootState: VerifiedBootState };
  osPatchLevel?: number;
  /** The list that holds `rootOfTrust` and `osPatchLevel`. */
  listName?: 'teeEnforced' | 'softwareEnforced';
}

export function encodeRecord({
  securityLevel,
  challenge,
  rootOfTrust,
  osPatchLevel,
  listName = 'teeEnforced',
}: RecordOptions): Uint8Array {
  const description = new KeyDescription({
    attestationVersion: KEYMINT_VERSION,
    attestationSecurityLevel: securityLevel,
    keymasterVersion: KEYMINT_VERSION,
    keymasterSecurityLevel: securityLevel,
    attestationChallenge: new OctetString(challenge),
    [listName]: new AuthorizationList({
      rootOfTrust: rootOfTrust && new RootOfTrust(rootOfTrust),
      osPatchLevel,
    }),
  });
  return new Uint8Array(AsnConvert.serialize(description));
}

interface CertificateOptions {
  commonName: string;
  publicKey?: string;
  notAfter?: Date;
  /** The result of `encodeRecord`. */
  record?: Uint8Array;
}

/** Returns an unsigned X.509 certificate in Base64. */
export function encodeCertificate({
  commonName,
  publicKey = ARBITRARY_KEY,
  notAfter = new Date('2106-02-07'),
  record,
}: CertificateOptions): string {
  const nameAttribute = new AttributeTypeAndValue({
    type: COMMON_NAME_OID,
    value: new AttributeValue({ utf8String: commonName }),
  });
  const extension =
    record &&
    new Extension({
      extnID: id_ce_keyDescription,
      extnValue: new OctetString(record),
    });
  const certificate = new Certificate({
    tbsCertificate: new TBSCertificate({
      version: Version.v3,
      serialNumber: Uint8Array.of(1).buffer,
      signature: ECDSA_WITH_SHA256,
      validity: new Validity({ notBefore: new Date(0), notAfter }),
      subject: new Name([new RelativeDistinguishedName([nameAttribute])]),
      subjectPublicKeyInfo: AsnConvert.parse(
        fromBase64(publicKey),
        SubjectPublicKeyInfo,
      ),
      extensions: extension && new Extensions([extension]),
    }),
    signatureAlgorithm: ECDSA_WITH_SHA256,
  });
  return toBase64(new Uint8Array(AsnConvert.serialize(certificate)));
}
