import type { PhoneProfile } from '../profiles';

export type RadiosState = object;

export const createRadiosState: (
  profile: PhoneProfile,
) => RadiosState = () => ({});
