import type { AttestationSource } from '../../../src/probe/attestation/AttestationSource';
import {
  respondWithMissing,
  respondWithValue,
  simulateLatency,
} from '../responses';
import type { SimulatedPhone } from '../simulatedPhone';

const KEY_GENERATION_DURATION_MS = 300;

export function createAttestationSource(
  phone: SimulatedPhone,
): AttestationSource {
  return {
    async requestKeyAttestation(challengeBase64) {
      await simulateLatency(KEY_GENERATION_DURATION_MS);
      if (phone.attestation.getState().keystore === 'failure') {
        return respondWithMissing(
          'error',
          'java.security.ProviderException: Failed to generate key pair.',
        );
      }
      // The dynamic import keeps the ASN.1 encoder out of the preview's start-up.
      const { createSimulatedChain } = await import('./simulatedChain');
      return respondWithValue(createSimulatedChain(phone, challengeBase64));
    },
  };
}
