import { type Fact, isKnown } from '../../facts';
import {
  createCheck,
  createEvidence,
  createUnknownVerdict,
} from '../checkBuilders';
import type { SecurityCheck, Verdict } from '../securityCheck';

/** `DevicePolicyManager.ENCRYPTION_STATUS_*`, indexed by value. */
const STATUS_NAMES = [
  'UNSUPPORTED',
  'INACTIVE',
  'ACTIVATING',
  'ACTIVE',
  'ACTIVE_DEFAULT_KEY',
  'ACTIVE_PER_USER',
];

const VERDICT_BY_STATUS_NAME: Partial<Record<string, Verdict>> = {
  UNSUPPORTED: { status: 'fail', detail: 'notEncrypted' },
  INACTIVE: { status: 'fail', detail: 'notEncrypted' },
  ACTIVE_DEFAULT_KEY: { status: 'warn', detail: 'defaultKey' },
  ACTIVE: { status: 'pass', detail: 'encrypted' },
  ACTIVE_PER_USER: { status: 'pass', detail: 'encrypted' },
};

function getStatusName(status: number): string {
  return STATUS_NAMES[status] ?? '?';
}

export function checkEncryption({
  encryptionStatus,
}: {
  encryptionStatus: Fact<number>;
}): SecurityCheck {
  const verdict = isKnown(encryptionStatus)
    ? VERDICT_BY_STATUS_NAME[getStatusName(encryptionStatus.value)]
    : undefined;
  return createCheck(
    'encryption',
    verdict ?? createUnknownVerdict(encryptionStatus),
    [
      createEvidence(
        'getStorageEncryptionStatus()',
        encryptionStatus,
        status => `${status} (${getStatusName(status)})`,
      ),
    ],
  );
}
