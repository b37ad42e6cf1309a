import type { PhoneProfile } from '../profiles';

export type AppsState = object;

export const createAppsState: (profile: PhoneProfile) => AppsState = () => ({});
