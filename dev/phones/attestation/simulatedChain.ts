import { fromBase64 } from '@exodus/bytes/base64.js';
import { SecurityLevel, VerifiedBootState } from '@peculiar/asn1-android';
import type { KeyAttestation } from '../../../src/probe/schemas/attestation/keyAttestation';
import type { SimulatedPhone } from '../simulatedPhone';
import {
  encodeCertificate,
  encodeRecord,
  GOOGLE_ROOT_KEY,
  type RecordOptions,
} from './certificateEncoder';

function createRecordOptions(
  phone: SimulatedPhone,
  challenge: Uint8Array,
): RecordOptions {
  const { keystore, isBootloaderUnlocked, isPatchLevelOlder } =
    phone.attestation.getState();
  if (keystore === 'software')
    return { securityLevel: SecurityLevel.software, challenge };

  const { properties } = phone.system.getState();
  const patchDate = new Date(
    properties['ro.build.version.security_patch'] ?? 0,
  );
  const patchYear = patchDate.getUTCFullYear() - (isPatchLevelOlder ? 1 : 0);
  return {
    securityLevel: SecurityLevel.trustedEnvironment,
    challenge:
      keystore === 'replayed' ? new Uint8Array(challenge.length) : challenge,
    rootOfTrust: {
      deviceLocked: !isBootloaderUnlocked,
      verifiedBootState: isBootloaderUnlocked
        ? VerifiedBootState.unverified
        : VerifiedBootState.verified,
    },
    osPatchLevel: patchYear * 100 + patchDate.getUTCMonth() + 1,
  };
}

/**
 * The certificates are unsigned, because only Google holds the root's private
 * key. The link results are raw facts, so the simulated phone just reports them.
 */
export function createSimulatedChain(
  phone: SimulatedPhone,
  challengeBase64: string,
): KeyAttestation {
  const { keystore } = phone.attestation.getState();
  const record = encodeRecord(
    createRecordOptions(phone, fromBase64(challengeBase64)),
  );
  const hasGoogleRoot = keystore !== 'software' && keystore !== 'foreignRoot';
  const issuers = [
    { commonName: 'Simulated attestation key' },
    { commonName: 'Simulated intermediate' },
    {
      commonName: 'Simulated root',
      publicKey: hasGoogleRoot ? GOOGLE_ROOT_KEY : undefined,
    },
  ];
  return {
    certificates: [
      { commonName: 'Android Keystore Key', record },
      ...issuers,
    ].map(encodeCertificate),
    linkSignatures: issuers.map((_, linkIndex) => ({
      value: keystore !== 'brokenLink' || linkIndex > 0,
    })),
  };
}
