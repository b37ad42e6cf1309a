import { toHex } from '@exodus/bytes/hex.js';
import { type AsnType, Boolean as AsnBoolean, Integer } from 'asn1js';
import { hasContextTag, listChildNodes, parseAsn1 } from '../asn1';
import { readOctetString } from './certificate';

export const ATTESTATION_EXTENSION_OID = '1.3.6.1.4.1.11129.2.1.17';

const ROOT_OF_TRUST_TAG = 704;
const OS_PATCH_LEVEL_TAG = 706;

// Each list is indexed by the ENUMERATED value.
const SECURITY_LEVELS = ['software', 'tee', 'strongbox'] as const;
const BOOT_STATES = ['verified', 'selfSigned', 'unverified', 'failed'] as const;

export type VerifiedBootState = (typeof BOOT_STATES)[number];

/** A nullable field is `null` when the hardware-enforced list lacks it. */
export interface AttestationRecord {
  securityLevel: (typeof SECURITY_LEVELS)[number];
  challengeHex: string;
  deviceLocked: boolean | null;
  verifiedBootState: VerifiedBootState | null;
  /** As stored: YYYYMM, or YYYYMMDD on some phones. */
  osPatchLevel: number | null;
}

function readUnsignedInteger(node: AsnType | undefined): number {
  if (!(node instanceof Integer)) throw new RangeError('Expected an INTEGER');
  // asn1js's valueDec covers at most three bytes.
  return node.valueBlock.valueHexView.reduce(
    (sum, byte) => sum * 256 + byte,
    0,
  );
}

function readEnumerated<Name>(
  node: AsnType | undefined,
  names: readonly Name[],
): Name {
  const index = readUnsignedInteger(node);
  const name = names[index];
  if (name === undefined) {
    throw new RangeError(`ENUMERATED ${index} is none of ${names.join(', ')}`);
  }
  return name;
}

function findAuthorization(
  authorizationList: AsnType | undefined,
  tagNumber: number,
): AsnType | undefined {
  const taggedNode = listChildNodes(authorizationList).find(node =>
    hasContextTag(node, tagNumber),
  );
  return taggedNode && listChildNodes(taggedNode)[0];
}

function readRootOfTrust(
  node: AsnType | undefined,
): Pick<AttestationRecord, 'deviceLocked' | 'verifiedBootState'> {
  if (node === undefined)
    return { deviceLocked: null, verifiedBootState: null };
  const [, deviceLocked, bootState] = listChildNodes(node);
  if (!(deviceLocked instanceof AsnBoolean)) {
    throw new RangeError('Expected a BOOLEAN for deviceLocked');
  }
  return {
    deviceLocked: deviceLocked.getValue(),
    verifiedBootState: readEnumerated(bootState, BOOT_STATES),
  };
}

/** Parses a KeyDescription. The software-enforced list is ignored: Android writes it. */
export function parseAttestationRecord(bytes: Uint8Array): AttestationRecord {
  const [, securityLevel, , , challenge, , , hardwareList] = listChildNodes(
    parseAsn1(bytes),
  );
  const patchLevel = findAuthorization(hardwareList, OS_PATCH_LEVEL_TAG);
  return {
    securityLevel: readEnumerated(securityLevel, SECURITY_LEVELS),
    challengeHex: toHex(readOctetString(challenge)),
    ...readRootOfTrust(findAuthorization(hardwareList, ROOT_OF_TRUST_TAG)),
    osPatchLevel:
      patchLevel === undefined ? null : readUnsignedInteger(patchLevel),
  };
}
