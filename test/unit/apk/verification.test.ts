import { matchFingerprint } from '../../../src/domain/apk/signing/fingerprints';
import { getVerification } from '../../../src/domain/apk/signing/verification';

const CURRENT = 'ab'.repeat(32);
const EARLIER = 'cd'.repeat(32);
const SIGNING = {
  signers: [{ sha256: CURRENT }],
  lineageSha256: [EARLIER, CURRENT],
};

test.each([
  ['both parses and the same signer', 'verified', true, true, [CURRENT]],
  ['only the parse without certificates', 'failed', true, false, null],
  ['no parse', 'notChecked', false, false, null],
  ['both parses but no signer', 'notChecked', true, true, null],
  ['both parses but another signer', 'notChecked', true, true, [EARLIER]],
])(
  '%s is %s',
  (
    _description,
    expected,
    isParsedWithoutCertificates,
    isParsedWithCertificates,
    signerSha256,
  ) => {
    const parse = {
      isParsedWithoutCertificates,
      isParsedWithCertificates,
      signerSha256,
    };
    expect(getVerification(parse, SIGNING)).toBe(expected);
  },
);

test.each([
  ['lower case', CURRENT, 'signer'],
  ['upper case and colons', Array(32).fill('AB').join(':'), 'signer'],
  [
    'spaces and line breaks',
    ` ${'aB '.repeat(16)}\n${'Ab '.repeat(16)}`,
    'signer',
  ],
  [
    "apksigner's label",
    `Signer #1 certificate SHA-256 digest: ${CURRENT}`,
    'signer',
  ],
  [
    "the label of keytool's list",
    `Certificate fingerprint (SHA-256): ${'AB:'.repeat(31)}AB`,
    'signer',
  ],
  [
    "keytool's whole output",
    `Certificate fingerprints:\n\t SHA1: ${'01:'.repeat(19)}01\n\t SHA256: ${'AB:'.repeat(31)}AB\nSignature algorithm name: SHA256withRSA`,
    'signer',
  ],
  [
    "apksigner's whole output on one line",
    `Signer #1 certificate DN: CN=Maps Signer #1 certificate SHA-256 digest: ${CURRENT} Signer #1 certificate SHA-1 digest: ${'01'.repeat(20)}`,
    'signer',
  ],
  [
    'the key of assetlinks.json',
    `"sha256_cert_fingerprints": ["${'AB:'.repeat(31)}AB"]`,
    'signer',
  ],
  ['a label and one byte too many', `SHA256: ${'AB:'.repeat(32)}AB`, 'invalid'],
  ['a key from before the rotation', EARLIER, 'earlierKey'],
  ['one different digit', `${CURRENT.slice(0, -1)}0`, 'none'],
  ['only a prefix', CURRENT.slice(0, 40), 'invalid'],
  ['only whitespace', ' ', 'empty'],
])(
  'matches a pasted fingerprint with %s',
  (_description, pastedText, expected) => {
    expect(matchFingerprint(pastedText, SIGNING)).toBe(expected);
  },
);
