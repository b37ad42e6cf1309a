export const PHONE_PROFILES = [
  'stock',
  'managed',
  'rooted',
  'watched',
  'silent',
  'crowded',
] as const;

export type PhoneProfile = (typeof PHONE_PROFILES)[number];
