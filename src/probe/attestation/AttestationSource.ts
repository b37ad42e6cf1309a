export type AttestationSource = object;
