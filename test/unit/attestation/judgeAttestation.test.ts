import { SecurityLevel, VerifiedBootState } from '@peculiar/asn1-android';
import {
  encodeCertificate,
  GOOGLE_ROOT_KEY,
} from '../../../dev/phones/attestation/certificateEncoder';
import {
  createLeaf,
  createRecord,
  UNTRUSTED_ROOT,
  GOOGLE_ROOT,
  INTERMEDIATE,
  judgeChain,
} from './attestationFixtures';

const PAST_DATE = new Date('2026-05-24');

function createBootLeaf(
  deviceLocked: boolean,
  verifiedBootState: VerifiedBootState,
) {
  return createLeaf({ rootOfTrust: { deviceLocked, verifiedBootState } });
}

describe('a trusted chain', () => {
  const unlockedLeaf = createBootLeaf(false, VerifiedBootState.unverified);

  test.each([
    ['a locked stock phone', {}, 'verified'],
    [
      'an unlock that the system hides',
      { leaf: unlockedLeaf },
      'bootContradiction',
    ],
    [
      'an unlock that the system admits',
      {
        leaf: unlockedLeaf,
        system: { isLocked: false, bootState: 'unverified' },
      },
      'unlocked',
    ],
    [
      'an unlock that only the system reports',
      { system: { isLocked: false } },
      'bootContradiction',
    ],
    [
      'a custom key',
      {
        leaf: createBootLeaf(true, VerifiedBootState.selfSigned),
        system: { bootState: 'selfSigned' },
      },
      'customKey',
    ],
    [
      'a failed verification',
      {
        leaf: createBootLeaf(true, VerifiedBootState.failed),
        system: { bootState: null },
      },
      'notVerified',
    ],
    [
      'a newer patch level in the system',
      { system: { patchMonth: '2027-01' } },
      'patchContradiction',
    ],
    [
      'a patch level stored with a day',
      { leaf: createLeaf({ osPatchLevel: 20261205 }) },
      'verified',
    ],
    [
      'a patch level of zero',
      { leaf: createLeaf({ osPatchLevel: 0 }) },
      'verified',
    ],
    [
      'unreadable system properties',
      { system: { isLocked: null, bootState: null, patchMonth: null } },
      'verified',
    ],
    [
      'a root of trust in the software list only',
      { leaf: createLeaf({ listName: 'softwareEnforced' }) },
      'noBootState',
    ],
    [
      'an expired factory intermediate',
      {
        issuers: [
          encodeCertificate({ commonName: 'Batch key', notAfter: PAST_DATE }),
          GOOGLE_ROOT,
        ],
      },
      'verified',
    ],
  ] as const)('judges %s', (_, options, verdict) => {
    expect(judgeChain(options)).toMatchObject({
      verdict,
      isChainTrusted: true,
    });
  });
});

describe('an untrusted chain', () => {
  test.each([
    [
      'a software attestation',
      { leaf: createLeaf({ securityLevel: SecurityLevel.software }) },
      'software',
    ],
    [
      'another challenge',
      { leaf: createLeaf({ challenge: new Uint8Array(32) }) },
      'wrongChallenge',
    ],
    [
      'a broken link',
      { linkSignatures: [{ value: true }, { value: false }] },
      'brokenLink',
    ],
    [
      'a link that could not be checked',
      { linkSignatures: [{ value: true }, { missing: 'error' }] },
      'uncheckedLink',
    ],
    [
      'fewer link results than links',
      { linkSignatures: [{ value: true }] },
      'uncheckedLink',
    ],
    [
      'a foreign root with Google’s name',
      { issuers: [INTERMEDIATE, UNTRUSTED_ROOT] },
      'foreignRoot',
    ],
    [
      'a lone leaf that holds Google’s key',
      {
        leaf: encodeCertificate({
          commonName: 'Leaf',
          record: createRecord(),
          publicKey: GOOGLE_ROOT_KEY,
        }),
        issuers: [],
      },
      'foreignRoot',
    ],
    [
      'a leaf signed by an attested app key',
      { issuers: [createLeaf(), INTERMEDIATE, GOOGLE_ROOT] },
      'attestedIssuer',
    ],
    [
      'an expired remotely provisioned intermediate',
      {
        issuers: [
          encodeCertificate({ commonName: 'Droid CA2', notAfter: PAST_DATE }),
          GOOGLE_ROOT,
        ],
      },
      'outdated',
    ],
  ] as const)('is not trusted with %s', (_, options, verdict) => {
    expect(judgeChain(options)).toMatchObject({
      verdict,
      isChainTrusted: false,
    });
  });

  test.each([
    ['a leaf without the extension', INTERMEDIATE],
    ['a truncated leaf', createLeaf().slice(0, 80)],
    ['text that is not Base64', '?'],
  ])('is malformed with %s', (_, leaf) => {
    expect(judgeChain({ leaf })).toMatchObject({
      kind: 'failed',
      reason: 'malformed',
    });
  });
});
