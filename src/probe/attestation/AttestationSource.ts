import type { FactJson } from '../sourceTypes';

export interface AttestationSource {
  /** Generates an attested key, reports its certificate chain and deletes the key. */
  requestKeyAttestation(challengeBase64: string): FactJson;
}
