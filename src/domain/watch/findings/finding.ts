import type { CheckStatus, Evidence } from '../../audit/securityCheck';

export const FINDING_IDS = [
  'watchers',
  'stalkerware',
  'screenLock',
  'securityPatch',
  'userCertificates',
  'proxy',
  'vpn',
  'attestation',
] as const;

/** Saved reports hold these keys: add to the list, but never rename an entry. */
export const FINDING_REASONS = [
  // Any finding
  'absent',
  'denied',
  'error',
  'timeout',
  'incompleteAppList',
  'unreadApps',
  // watchers
  'flaggedApps',
  'unreadAccess',
  'noFlaggedApps',
  // stalkerware
  'strongMatch',
  'possibleMatch',
  'overtMatch',
  'noList',
  'noMatch',
  // screenLock
  'noScreenLock',
  'screenLockSet',
  // securityPatch
  'patchOld',
  'patchRecent',
  'patchCurrent',
  'patchInFuture',
  'patchInvalid',
  // userCertificates
  'userCertificates',
  'noUserCertificates',
  // proxy
  'proxySet',
  'noProxy',
  // vpn
  'vpnActive',
  'noNetwork',
  'noVpn',
  // attestation
  'untrustedBoot',
] as const;

export type FindingId = (typeof FINDING_IDS)[number];

export interface FindingVerdict {
  status: CheckStatus;
  detail: (typeof FINDING_REASONS)[number];
  /** The number in the sentence of `detail`: apps, certificates or months. */
  count?: number;
  /** What was found: package names, certificate names, a proxy or a date. */
  items?: string[];
}

/** A result beyond the nine checks. It never affects the score. */
export interface Finding extends FindingVerdict {
  id: FindingId;
  evidence: Evidence[];
}
