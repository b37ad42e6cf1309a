import { checkBootloader } from '../audit/checks/bootloader';
import { getPropertyFact } from '../audit/getPropertyFact';
import type { SecurityCheck } from '../audit/securityCheck';
import { type Fact, getValueOrNull } from '../facts';
import type { SystemProperties } from '../system/getprop';
import type { AttestationRecord, VerifiedBootState } from './attestationRecord';

/** The last boot as reported by either the hardware or the system. */
export interface BootClaims {
  isLocked: boolean | null;
  bootState: VerifiedBootState | null;
  /** YYYY-MM. */
  patchMonth: string | null;
}

export type ClaimName = keyof BootClaims;

export const CLAIM_NAMES: readonly ClaimName[] = [
  'isLocked',
  'bootState',
  'patchMonth',
];

const BOOT_STATE_BY_COLOR = new Map<string | undefined, VerifiedBootState>([
  ['green', 'verified'],
  ['yellow', 'selfSigned'],
  ['orange', 'unverified'],
  ['red', 'failed'],
]);
const IS_LOCKED_BY_REASON: Partial<Record<SecurityCheck['detail'], boolean>> = {
  bootLocked: true,
  bootCustomKey: true,
  bootUnlocked: false,
  bootContradictory: false,
};
const PATCH_LEVEL = /^(20\d\d)-?(0[1-9]|1[0-2])(-?\d\d)?$/;

function parsePatchMonth(patchLevel: string | number | null): string | null {
  const match = PATCH_LEVEL.exec(String(patchLevel));
  return match === null ? null : `${match[1]}-${match[2]}`;
}

export function getRecordClaims(record: AttestationRecord): BootClaims {
  return {
    isLocked: record.deviceLocked,
    bootState: record.verifiedBootState,
    patchMonth: parsePatchMonth(record.osPatchLevel),
  };
}

export function getSystemClaims(
  properties: Fact<SystemProperties>,
  securityPatch: Fact<string>,
): BootClaims {
  const color = getValueOrNull(
    getPropertyFact(properties, 'ro.boot.verifiedbootstate'),
  );
  return {
    isLocked:
      IS_LOCKED_BY_REASON[checkBootloader({ properties }).detail] ?? null,
    bootState: BOOT_STATE_BY_COLOR.get(color?.toLowerCase()) ?? null,
    patchMonth: parsePatchMonth(getValueOrNull(securityPatch)),
  };
}

/** Lists the claims that both parties make and that differ. */
export function listContradictions(
  attested: BootClaims,
  system: BootClaims,
): ClaimName[] {
  return CLAIM_NAMES.filter(
    name =>
      attested[name] !== null &&
      system[name] !== null &&
      attested[name] !== system[name],
  );
}
