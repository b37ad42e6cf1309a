import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { toHex } from '@exodus/bytes/hex.js';
import { Constructed, Integer } from 'asn1js';
import fc from 'fast-check';
import { listChildNodes, parseAsn1 } from '../../../src/domain/asn1';
import { parseAttestationRecord } from '../../../src/domain/attestation/attestationRecord';
import {
  CHALLENGE,
  createLeaf,
  createRecord,
  UNTRUSTED_ROOT,
  GOOGLE_ROOT,
  INTERMEDIATE,
  judgeChain,
} from './attestationFixtures';

const CONTEXT_SPECIFIC_CLASS = 3;

test('the reader returns what an independent encoder wrote', () => {
  const recordArbitrary = fc.record({
    securityLevel: fc.nat(2),
    challenge: fc.uint8Array({ maxLength: 128 }),
    rootOfTrust: fc.record({
      deviceLocked: fc.boolean(),
      verifiedBootState: fc.nat(3),
    }),
    osPatchLevel: fc.nat(),
  });
  fc.assert(
    fc.property(recordArbitrary, record => {
      expect(parseAttestationRecord(createRecord(record))).toEqual({
        securityLevel: ['software', 'tee', 'strongbox'][record.securityLevel],
        challengeHex: toHex(record.challenge),
        deviceLocked: record.rootOfTrust.deviceLocked,
        verifiedBootState: ['verified', 'selfSigned', 'unverified', 'failed'][
          record.rootOfTrust.verifiedBootState
        ],
        osPatchLevel: record.osPatchLevel,
      });
    }),
  );
});

test('unknown tags and tag order do not change the record', () => {
  const expectedRecord = parseAttestationRecord(createRecord());
  fc.assert(
    fc.property(
      fc.integer({ min: 800, max: 100_000 }),
      fc.nat(2),
      (tagNumber, index) => {
        const description = parseAsn1(createRecord());
        const unknownEntry = new Constructed({
          idBlock: { tagClass: CONTEXT_SPECIFIC_CLASS, tagNumber },
          value: [new Integer({ value: 1 })],
        });
        listChildNodes(listChildNodes(description)[7])
          .reverse()
          .splice(index, 0, unknownEntry);
        const bytes = new Uint8Array(description.toBER());
        expect(bytes.length).toBeGreaterThan(createRecord().length);
        expect(parseAttestationRecord(bytes)).toEqual(expectedRecord);
      },
    ),
  );
});

test('a chain is trusted exactly when its challenge, links and root all hold', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.constant(CHALLENGE), fc.uint8Array({ maxLength: 64 })),
      fc.array(fc.constantFrom(true, true, true, false), {
        minLength: 1,
        maxLength: 4,
      }),
      fc.constantFrom(GOOGLE_ROOT, UNTRUSTED_ROOT),
      (challenge, linkResults, root) => {
        const result = judgeChain({
          leaf: createLeaf({ challenge }),
          issuers: [...linkResults.slice(1).map(() => INTERMEDIATE), root],
          linkSignatures: linkResults.map(value => ({ value })),
        });
        expect(result).toMatchObject({
          isChainTrusted:
            toHex(challenge) === toHex(CHALLENGE) &&
            !linkResults.includes(false) &&
            root === GOOGLE_ROOT,
        });
      },
    ),
  );
});

test('a corrupted leaf never makes the judgement throw', () => {
  const leafBytes = fromBase64(createLeaf());
  const mutationArbitrary = fc.tuple(fc.nat(leafBytes.length - 1), fc.nat(255));
  fc.assert(
    fc.property(fc.array(mutationArbitrary, { minLength: 1 }), mutations => {
      const bytes = leafBytes.slice();
      for (const [offset, byte] of mutations) bytes[offset] = byte;
      expect(() => judgeChain({ leaf: toBase64(bytes) })).not.toThrow();
    }),
  );
});
