import type { AttestationSource } from '../../../src/probe/attestation/AttestationSource';
import type { SimulatedPhone } from '../simulatedPhone';

export const createAttestationSource: (
  phone: SimulatedPhone,
) => AttestationSource = () => ({});
