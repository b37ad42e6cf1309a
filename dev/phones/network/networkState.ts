import type { PhoneProfile } from '../profiles';

export type NetworkState = object;

export const createNetworkState: (
  profile: PhoneProfile,
) => NetworkState = () => ({});
