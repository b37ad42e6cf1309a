import type { PhoneProfile } from '../profiles';

export type KeystoreBehavior =
  | 'genuine'
  | 'software'
  | 'brokenLink'
  | 'replayed'
  | 'foreignRoot'
  | 'failure';

export interface AttestationState {
  keystore: KeystoreBehavior;
  /** The hardware's own state, which the system properties do not affect. */
  isBootloaderUnlocked: boolean;
  /** The hardware reports a patch level one year older than the property's. */
  isPatchLevelOlder: boolean;
}

export function createAttestationState(
  profile: PhoneProfile,
): AttestationState {
  return {
    keystore: 'genuine',
    isBootloaderUnlocked: profile === 'rooted',
    isPatchLevelOlder: false,
  };
}
