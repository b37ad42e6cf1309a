import type { ProbeContext } from '../ProbeContext';

export type AttestationProbe = object;

export const createAttestationProbe: (
  context: ProbeContext,
) => AttestationProbe = () => ({});
