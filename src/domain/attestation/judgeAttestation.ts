import { fromBase64 } from '@exodus/bytes/base64.js';
import { toHex } from '@exodus/bytes/hex.js';
import type { KeyAttestation } from '../../probe/schemas/attestation/keyAttestation';
import {
  type Fact,
  getValueOrNull,
  isKnown,
  type MissingReason,
} from '../facts';
import {
  type AttestationChain,
  hasAttestedIssuer,
  hasOutdatedIntermediate,
  parseAttestationChain,
} from './attestationChain';
import type { AttestationRecord } from './attestationRecord';
import {
  type BootClaims,
  getRecordClaims,
  listContradictions,
} from './bootClaims';

/** Why a chain proves nothing. */
type ChainDefect =
  | 'software'
  | 'brokenLink'
  | 'wrongChallenge'
  | 'attestedIssuer'
  | 'uncheckedLink'
  | 'foreignRoot'
  | 'outdated';

/** The verdicts for a trusted chain. */
type HardwareVerdict =
  | 'bootContradiction'
  | 'unlocked'
  | 'notVerified'
  | 'patchContradiction'
  | 'noBootState'
  | 'customKey'
  | 'verified';

export type AttestationVerdict = ChainDefect | HardwareVerdict;

export interface ChainEvidence {
  securityLevel: AttestationRecord['securityLevel'];
  /** One entry for each issuer; `null` if the signature could not be checked. */
  linkResults: (boolean | null)[];
  hasGoogleRoot: boolean;
  isChallengeCorrect: boolean;
}

export interface AttestationJudgement {
  kind: 'judged';
  verdict: AttestationVerdict;
  /** Whether `attested` comes from secure hardware. Otherwise it proves nothing. */
  isChainTrusted: boolean;
  attested: BootClaims;
  system: BootClaims;
  evidence: ChainEvidence;
}

export interface AttestationFailure {
  kind: 'failed';
  reason: MissingReason | 'malformed';
  detail?: string;
}

export type AttestationResult = AttestationJudgement | AttestationFailure;

interface AttestationFacts {
  attestation: Fact<KeyAttestation>;
  challenge: Uint8Array;
  system: BootClaims;
  currentTime: number;
}

function findChainDefect(
  chain: AttestationChain,
  evidence: ChainEvidence,
  currentTime: number,
): ChainDefect | null {
  if (evidence.securityLevel === 'software') return 'software';
  if (evidence.linkResults.includes(false)) return 'brokenLink';
  if (!evidence.isChallengeCorrect) return 'wrongChallenge';
  if (hasAttestedIssuer(chain)) return 'attestedIssuer';
  if (evidence.linkResults.includes(null)) return 'uncheckedLink';
  if (!evidence.hasGoogleRoot) return 'foreignRoot';
  return hasOutdatedIntermediate(chain, currentTime) ? 'outdated' : null;
}

function judgeClaims(
  attested: BootClaims,
  system: BootClaims,
): HardwareVerdict {
  const { isLocked, bootState } = attested;
  const contradictions = listContradictions(attested, system);
  if (contradictions.some(name => name !== 'patchMonth'))
    return 'bootContradiction';
  if (isLocked === false) return 'unlocked';
  if (bootState === 'unverified' || bootState === 'failed')
    return 'notVerified';
  if (contradictions.includes('patchMonth')) return 'patchContradiction';
  if (bootState === null) return 'noBootState';
  return bootState === 'selfSigned' ? 'customKey' : 'verified';
}

export function judgeAttestation({
  attestation,
  challenge,
  system,
  currentTime,
}: AttestationFacts): AttestationResult {
  if (!isKnown(attestation)) {
    return {
      kind: 'failed',
      reason: attestation.missing,
      detail: attestation.detail,
    };
  }
  const { certificates, linkSignatures } = attestation.value;
  let chain: AttestationChain;
  try {
    chain = parseAttestationChain(certificates.map(text => fromBase64(text)));
  } catch (error) {
    return { kind: 'failed', reason: 'malformed', detail: String(error) };
  }
  const reportedLinks = linkSignatures.map(getValueOrNull);
  const evidence: ChainEvidence = {
    securityLevel: chain.record.securityLevel,
    linkResults: chain.issuers.map(
      (_, linkIndex) => reportedLinks[linkIndex] ?? null,
    ),
    hasGoogleRoot: chain.hasGoogleRoot,
    isChallengeCorrect: chain.record.challengeHex === toHex(challenge),
  };
  const defect = findChainDefect(chain, evidence, currentTime);
  const attested = getRecordClaims(chain.record);
  return {
    kind: 'judged',
    verdict: defect ?? judgeClaims(attested, system),
    isChainTrusted: defect === null,
    attested,
    system,
    evidence,
  };
}
