import { createHash } from 'node:crypto';
import {
  buildCertificate,
  buildPkcs7,
} from '../../support/apk/certificateBuilder';
import { readFromSpec } from '../../support/apk/readTestApk';

const [FIRST, SECOND, THIRD] = ['First', 'Second', 'Third'].map(
  buildCertificate,
);

const ROTATED_SCHEMES = [
  { scheme: 'v2', signers: [FIRST] },
  { scheme: 'v3', signers: [SECOND], lineage: [FIRST, SECOND] },
  {
    scheme: 'v3.1',
    signers: [THIRD],
    lineage: [FIRST, SECOND, THIRD],
    minSdk: 34,
  },
];

function createJarEntries(block, extension = 'RSA') {
  return [
    { name: 'META-INF/CERT.SF', content: 10 },
    { name: `META-INF/CERT.${extension}`, content: block, isDeflated: true },
  ];
}

async function readFingerprints(spec, deviceSdk = null) {
  const { signing } = await readFromSpec(spec, deviceSdk);
  return signing.signers.map(({ sha256 }) => sha256);
}

test("reads a certificate's digests, subject and dates", async () => {
  const { signing } = await readFromSpec({
    schemes: [{ scheme: 'v2', signers: [FIRST] }],
  });
  expect(signing.signers).toEqual([
    {
      sha256: createHash('sha256').update(FIRST.bytes).digest('hex'),
      sha1: createHash('sha1').update(FIRST.bytes).digest('hex'),
      subject: 'CN=First, O=Example',
      validFrom: Date.parse('2024-01-15T12:00:00Z'),
      validUntil: Date.parse('2054-01-15T12:00:00Z'),
    },
  ]);
});

test('reads an unsigned APK', async () => {
  expect((await readFromSpec({ schemes: [] })).signing).toEqual({
    schemes: [],
    signers: [],
    lineageSha256: [],
  });
});

test('reads several signers', async () => {
  const schemes = [{ scheme: 'v2', signers: [FIRST, SECOND] }];
  expect(await readFingerprints({ schemes })).toEqual([
    FIRST.sha256,
    SECOND.sha256,
  ]);
});

test('lists every scheme that is present', async () => {
  const { signing } = await readFromSpec({
    schemes: ROTATED_SCHEMES,
    entries: createJarEntries(buildPkcs7(FIRST)),
  });
  expect(signing.schemes).toEqual(['v1', 'v2', 'v3', 'v3.1']);
});

test.each([
  [27, FIRST],
  [28, SECOND],
  [33, SECOND],
  [34, THIRD],
  [null, THIRD],
])('selects the signer that API level %s uses', async (deviceSdk, expected) => {
  expect(
    await readFingerprints({ schemes: ROTATED_SCHEMES }, deviceSdk),
  ).toEqual([expected.sha256]);
});

test('reads the rotation lineage', async () => {
  const { signing } = await readFromSpec({ schemes: ROTATED_SCHEMES });
  expect(signing.lineageSha256).toEqual([
    FIRST.sha256,
    SECOND.sha256,
    THIRD.sha256,
  ]);
});

test.each(['RSA', 'DSA', 'EC', 'rsa'])(
  'reads a v1 signer from a .%s file',
  async extension => {
    const entries = createJarEntries(buildPkcs7(FIRST), extension);
    expect(await readFingerprints({ schemes: [], entries })).toEqual([
      FIRST.sha256,
    ]);
  },
);

test('finds a v1 signer that is not the first certificate', async () => {
  const entries = createJarEntries(buildPkcs7(SECOND, [FIRST, SECOND]));
  expect(await readFingerprints({ schemes: [], entries })).toEqual([
    SECOND.sha256,
  ]);
});

test('ignores a v1 block without its .SF file', async () => {
  const entries = [{ name: 'META-INF/CERT.RSA', content: buildPkcs7(FIRST) }];
  expect(
    (await readFromSpec({ schemes: [], entries })).signing.schemes,
  ).toEqual([]);
});

test('does not fall back from a malformed scheme to an older one', async () => {
  const schemes = [
    { scheme: 'v2', signers: [FIRST] },
    {
      scheme: 'v3',
      signers: [{ ...SECOND, bytes: SECOND.bytes.slice(0, 100) }],
    },
  ];
  expect((await readFromSpec({ schemes })).signing).toMatchObject({
    schemes: ['v2', 'v3'],
    signers: [],
  });
});

test('reads a v1 block whose lengths are indefinite', async () => {
  const block = buildPkcs7(FIRST);
  const contentType = block.subarray(4, 15);
  const signedDataFields = block.subarray(23);
  const indefiniteBlock = Uint8Array.of(
    ...[0x30, 0x80, ...contentType],
    ...[0xa0, 0x80, 0x30, 0x80, ...signedDataFields],
    ...[0, 0, 0, 0, 0, 0],
  );
  const entries = createJarEntries(indefiniteBlock);
  expect(await readFingerprints({ schemes: [], entries })).toEqual([
    FIRST.sha256,
  ]);
});
