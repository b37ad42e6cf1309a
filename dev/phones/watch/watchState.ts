import type { PhoneProfile } from '../profiles';

export type WatchState = object;

export const createWatchState: (
  profile: PhoneProfile,
) => WatchState = () => ({});
