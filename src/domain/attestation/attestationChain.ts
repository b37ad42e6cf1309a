import { toHex } from '@exodus/bytes/hex.js';
import { sha256 } from '@noble/hashes/sha2.js';
import {
  ATTESTATION_EXTENSION_OID,
  type AttestationRecord,
  parseAttestationRecord,
} from './attestationRecord';
import { type ChainCertificate, parseChainCertificate } from './certificate';

// SHA-256 of each SubjectPublicKeyInfo. Google reissues a root with the same key.
const GOOGLE_ROOT_KEY_HASHES = [
  // RSA 4096, serialNumber=f92009e853b6b045
  'feb2ea7551ee316ed4bb443c8293b884dbfdea40b603ee3e4f4a897e4580fbae',
  // EC P-384, CN=Key Attestation CA1
  '3ee44512a1af2beb39c889490c60ea3f82e43f5d5a5532f5ab9419f676cd07ec',
];
const PROVISIONING_EXTENSION_OID = '1.3.6.1.4.1.11129.2.1.30';
const PROVISIONING_AUTHORITY_NAME = 'Droid CA2';

export interface AttestationChain {
  record: AttestationRecord;
  /** Every certificate after the leaf, ending with the root. */
  issuers: ChainCertificate[];
  hasGoogleRoot: boolean;
}

/** Parses `encodedCertificates`, leaf first. Throws a `RangeError` if malformed. */
export function parseAttestationChain(
  encodedCertificates: readonly Uint8Array[],
): AttestationChain {
  const [leaf, ...issuers] = encodedCertificates.map(parseChainCertificate);
  const extension = leaf?.extensionsByOid.get(ATTESTATION_EXTENSION_OID);
  if (extension === undefined) {
    throw new RangeError('The leaf certificate has no attestation extension');
  }
  // A lone leaf has no root: nothing has signed it, whichever key it holds.
  const root = issuers[issuers.length - 1];
  return {
    record: parseAttestationRecord(extension),
    issuers,
    hasGoogleRoot:
      root !== undefined &&
      GOOGLE_ROOT_KEY_HASHES.includes(toHex(sha256(root.publicKeyInfo))),
  };
}

/** An attested app key can sign a forged leaf; its own record then stays in the chain. */
export function hasAttestedIssuer({ issuers }: AttestationChain): boolean {
  return issuers.some(issuer =>
    issuer.extensionsByOid.has(ATTESTATION_EXTENSION_OID),
  );
}

/** Dates bind only remotely provisioned chains. Factory keys outlive theirs. */
export function hasOutdatedIntermediate(
  { issuers }: AttestationChain,
  currentTime: number,
): boolean {
  const intermediates = issuers.slice(0, -1);
  const isRemotelyProvisioned = intermediates.some(
    ({ commonName, extensionsByOid }) =>
      commonName === PROVISIONING_AUTHORITY_NAME ||
      extensionsByOid.has(PROVISIONING_EXTENSION_OID),
  );
  const areAllCurrent = intermediates.every(
    ({ notBefore, notAfter }) =>
      notBefore <= currentTime && currentTime <= notAfter,
  );
  return isRemotelyProvisioned && !areAllCurrent;
}
