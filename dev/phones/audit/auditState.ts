import type { PhoneProfile } from '../profiles';

export type AuditState = object;

export const createAuditState: (
  profile: PhoneProfile,
) => AuditState = () => ({});
