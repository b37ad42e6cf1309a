export const attestation = {} as const;
