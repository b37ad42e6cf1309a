import type { PhoneProfile } from '../profiles';

export type AttestationState = object;

export const createAttestationState: (
  profile: PhoneProfile,
) => AttestationState = () => ({});
