import type { AttestationResult } from '../../domain/attestation/judgeAttestation';
import type { ProbeContext } from '../ProbeContext';

export interface AttestationProbe {
  /** Android may contact Google during this call, so it needs the user's consent. */
  attestHardware(): Promise<AttestationResult>;
}

export function createAttestationProbe({
  reader,
}: ProbeContext): AttestationProbe {
  return {
    async attestHardware() {
      // The dynamic import keeps the ASN.1 parser out of start-up.
      const { attestHardware } = await import('./attestHardware');
      return attestHardware(reader);
    },
  };
}
