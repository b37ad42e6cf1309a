import { toBase64 } from '@exodus/bytes/base64.js';
import { randomBytes } from '@noble/hashes/utils.js';
import { getSystemClaims } from '../../domain/attestation/bootClaims';
import {
  type AttestationResult,
  judgeAttestation,
} from '../../domain/attestation/judgeAttestation';
import type { FactReader } from '../factReader';
import { keyAttestationSchema } from '../schemas/attestation/keyAttestation';
import { readDeviceBasics, readSystemProperties } from '../system/systemFacts';

const CHALLENGE_BYTE_COUNT = 32;
// Key generation can wait for remote key provisioning over the network.
const ATTESTATION_TIMEOUT_MS = 30_000;

export async function attestHardware(
  reader: FactReader,
): Promise<AttestationResult> {
  const challenge = randomBytes(CHALLENGE_BYTE_COUNT);
  const [attestation, properties, basics] = await Promise.all([
    reader.runCommand({
      method: 'requestKeyAttestation',
      args: [toBase64(challenge)],
      schema: keyAttestationSchema,
      timeoutMs: ATTESTATION_TIMEOUT_MS,
    }),
    readSystemProperties(reader),
    readDeviceBasics(reader),
  ]);
  return judgeAttestation({
    attestation,
    challenge,
    system: getSystemClaims(properties, basics.securityPatch),
    currentTime: Date.now(),
  });
}
