import type { PhoneProfile } from '../profiles';

export type ApkState = object;

export const createApkState: (profile: PhoneProfile) => ApkState = () => ({});
