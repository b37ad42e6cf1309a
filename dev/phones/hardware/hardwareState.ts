import type { PhoneProfile } from '../profiles';

export type HardwareState = object;

export const createHardwareState: (
  profile: PhoneProfile,
) => HardwareState = () => ({});
