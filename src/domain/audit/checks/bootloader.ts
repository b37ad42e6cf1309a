import { type Fact, getValueOrNull, isKnown } from '../../facts';
import type { SystemProperties } from '../../system/getprop';
import {
  createCheck,
  createEvidence,
  createUnknownVerdict,
} from '../checkBuilders';
import { getPropertyFact } from '../getPropertyFact';
import type { SecurityCheck, Verdict } from '../securityCheck';

const VERIFIED_BOOT_KEY = 'ro.boot.verifiedbootstate';

const BOOT_PROPERTIES = [
  { key: VERIFIED_BOOT_KEY, locked: ['green', 'yellow'], unlocked: ['orange'] },
  { key: 'ro.boot.flash.locked', locked: ['1'], unlocked: ['0'] },
  {
    key: 'ro.boot.vbmeta.device_state',
    locked: ['locked'],
    unlocked: ['unlocked'],
  },
  // Xiaomi only.
  {
    key: 'ro.secureboot.lockstate',
    locked: ['locked'],
    unlocked: ['unlocked'],
  },
];

function decideVerdict(properties: Fact<SystemProperties>): Verdict {
  // Huawei writes the values in upper case.
  const getValue = (key: string) =>
    getValueOrNull(getPropertyFact(properties, key))?.toLowerCase() ?? '';
  const isClaimed = (state: 'locked' | 'unlocked') =>
    BOOT_PROPERTIES.some(property =>
      property[state].includes(getValue(property.key)),
    );
  const bootState = getValue(VERIFIED_BOOT_KEY);

  if (!isKnown(properties)) return createUnknownVerdict(properties);
  if (bootState === 'red') return { status: 'fail', detail: 'bootCorrupt' };
  if (isClaimed('unlocked')) {
    const detail = isClaimed('locked') ? 'bootContradictory' : 'bootUnlocked';
    return { status: 'fail', detail };
  }
  if (isClaimed('locked')) {
    const detail = bootState === 'yellow' ? 'bootCustomKey' : 'bootLocked';
    return { status: 'pass', detail };
  }
  const hasAnyValue = BOOT_PROPERTIES.some(({ key }) => getValue(key) !== '');
  return {
    status: 'unknown',
    detail: hasAnyValue ? 'unrecognizedValue' : 'absent',
  };
}

export function checkBootloader({
  properties,
}: {
  properties: Fact<SystemProperties>;
}): SecurityCheck {
  const evidence = BOOT_PROPERTIES.map(({ key }) =>
    createEvidence(key, getPropertyFact(properties, key)),
  );
  return createCheck('bootloader', decideVerdict(properties), evidence);
}
