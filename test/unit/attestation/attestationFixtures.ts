import { SecurityLevel, VerifiedBootState } from '@peculiar/asn1-android';
import {
  encodeCertificate,
  encodeRecord,
  GOOGLE_ROOT_KEY,
  type RecordOptions,
} from '../../../dev/phones/attestation/certificateEncoder';
import type { BootClaims } from '../../../src/domain/attestation/bootClaims';
import { judgeAttestation } from '../../../src/domain/attestation/judgeAttestation';
import type { Fact } from '../../../src/domain/facts';

export const CHALLENGE = Uint8Array.from(
  { length: 32 },
  (_, index) => index + 1,
);
export const INTERMEDIATE = encodeCertificate({ commonName: 'Batch key' });
export const UNTRUSTED_ROOT = encodeCertificate({
  commonName: 'Key Attestation CA1',
});
export const GOOGLE_ROOT = encodeCertificate({
  commonName: 'Root',
  publicKey: GOOGLE_ROOT_KEY,
});

export function createRecord(overrides: Partial<RecordOptions> = {}) {
  return encodeRecord({
    securityLevel: SecurityLevel.trustedEnvironment,
    challenge: CHALLENGE,
    rootOfTrust: {
      deviceLocked: true,
      verifiedBootState: VerifiedBootState.verified,
    },
    osPatchLevel: 202612,
    ...overrides,
  });
}

export function createLeaf(overrides?: Partial<RecordOptions>) {
  return encodeCertificate({
    commonName: 'Leaf',
    record: createRecord(overrides),
  });
}

interface ChainOptions {
  leaf?: string;
  issuers?: string[];
  linkSignatures?: Fact<boolean>[];
  system?: Partial<BootClaims>;
}

/** Judges a chain that, without options, a locked stock phone would return. */
export function judgeChain({
  leaf = createLeaf(),
  issuers = [INTERMEDIATE, GOOGLE_ROOT],
  linkSignatures = issuers.map(() => ({ value: true })),
  system,
}: ChainOptions = {}) {
  return judgeAttestation({
    attestation: {
      value: { certificates: [leaf, ...issuers], linkSignatures },
    },
    challenge: CHALLENGE,
    system: {
      isLocked: true,
      bootState: 'verified',
      patchMonth: '2026-12',
      ...system,
    },
    currentTime: Date.UTC(2027, 0, 8),
  });
}
