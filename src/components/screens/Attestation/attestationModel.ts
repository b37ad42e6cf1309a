import type { TFunction } from 'i18next';
import {
  type BootClaims,
  CLAIM_NAMES,
  type ClaimName,
} from '../../../domain/attestation/bootClaims';
import type {
  AttestationJudgement,
  AttestationVerdict,
} from '../../../domain/attestation/judgeAttestation';
import type { CheckStatus } from '../../../domain/audit/securityCheck';
import type { Formatter } from '../../../i18n/formatter';

export const STATUS_BY_VERDICT: Record<AttestationVerdict, CheckStatus> = {
  verified: 'pass',
  customKey: 'pass',
  bootContradiction: 'fail',
  unlocked: 'fail',
  notVerified: 'fail',
  patchContradiction: 'warn',
  brokenLink: 'warn',
  wrongChallenge: 'warn',
  attestedIssuer: 'warn',
  // Unmodified phones also produce these, so they are not findings.
  noBootState: 'unknown',
  software: 'unknown',
  uncheckedLink: 'unknown',
  foreignRoot: 'unknown',
  outdated: 'unknown',
};

export type Agreement = 'same' | 'different' | 'notCompared' | 'unproven';

export interface ClaimComparison {
  name: ClaimName;
  agreement: Agreement;
  attestedText: string | null;
  systemText: string | null;
}

function getAgreement(
  { isChainTrusted, attested, system }: AttestationJudgement,
  name: ClaimName,
): Agreement {
  if (!isChainTrusted) return 'unproven';
  if (attested[name] === null || system[name] === null) return 'notCompared';
  return attested[name] === system[name] ? 'same' : 'different';
}

function formatClaim(
  { isLocked, bootState, patchMonth }: BootClaims,
  name: ClaimName,
  t: TFunction<'attestation'>,
  formatter: Formatter,
): string | null {
  switch (name) {
    case 'isLocked':
      if (isLocked === null) return null;
      return t(isLocked ? 'lockState.locked' : 'lockState.unlocked');
    case 'bootState':
      return bootState === null ? null : t(`bootState.${bootState}`);
    case 'patchMonth':
      return patchMonth === null ? null : formatter.formatMonth(patchMonth);
  }
}

export function listClaimComparisons(
  judgement: AttestationJudgement,
  t: TFunction<'attestation'>,
  formatter: Formatter,
): ClaimComparison[] {
  return CLAIM_NAMES.map(name => ({
    name,
    agreement: getAgreement(judgement, name),
    attestedText: formatClaim(judgement.attested, name, t, formatter),
    systemText: formatClaim(judgement.system, name, t, formatter),
  }));
}
