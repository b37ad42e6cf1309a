import fc from 'fast-check';
import { InvalidApkError } from '../../../src/domain/apk/InvalidApkError';
import {
  buildApk,
  buildBundle,
  DEFAULT_CERTIFICATE,
} from '../../support/apk/apkBuilder';
import { buildPkcs7 } from '../../support/apk/certificateBuilder';
import { readFromBytes } from '../../support/apk/readTestApk';
import { createElement } from '../../support/apk/xmlBuilder';

// A stored manifest exposes the XML parser to the mutations, not only the inflater.
const STORED_SPEC = {
  manifestEntry: { isDeflated: false },
  application: { label: { reference: 0x7f010000 } },
  permissions: ['android.permission.CAMERA'],
  components: [
    createElement('receiver', { name: '.Admin' }, [
      createElement('intent-filter'),
    ]),
  ],
  resources: [
    { values: [{ reference: 0x7f020001 }], indexFormat: 'offset16' },
    {
      typeId: 2,
      values: [null, 'Maps'],
      indexFormat: 'sparse',
      isCompact: true,
    },
  ],
};

const SAMPLES = {
  'a v3 APK': buildApk({
    ...STORED_SPEC,
    schemes: [
      {
        scheme: 'v3',
        signers: [DEFAULT_CERTIFICATE],
        lineage: [DEFAULT_CERTIFICATE],
      },
    ],
  }),
  'a v1 APK': buildApk({
    ...STORED_SPEC,
    schemes: [],
    xmlOptions: { isUtf8: true },
    entries: [
      { name: 'META-INF/CERT.SF', content: 1 },
      { name: 'META-INF/CERT.RSA', content: buildPkcs7(DEFAULT_CERTIFICATE) },
    ],
  }),
  'a deflated ZIP64 APK': buildApk({
    schemes: [],
    zipOptions: { isZip64: true },
  }),
  'a bundle': buildBundle(),
};

async function readOutcome(bytes) {
  try {
    await readFromBytes(bytes);
    return 'answered';
  } catch (error) {
    return error instanceof InvalidApkError ? 'refused' : error;
  }
}

describe.each(Object.entries(SAMPLES))('%s', (_name, sample) => {
  const offsetArbitrary = fc.noBias(fc.nat(sample.length - 1));

  test('is refused when truncated', async () => {
    await fc.assert(
      fc.asyncProperty(offsetArbitrary, async length => {
        expect(await readOutcome(sample.slice(0, length))).toBe('refused');
      }),
    );
  });

  test('is answered or refused after byte flips', async () => {
    const flipArbitrary = fc.tuple(
      offsetArbitrary,
      fc.integer({ min: 1, max: 255 }),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.array(flipArbitrary, { minLength: 1, maxLength: 8 }),
        async flips => {
          const bytes = sample.slice();
          for (const [offset, mask] of flips) bytes[offset] ^= mask;
          expect(['answered', 'refused']).toContain(await readOutcome(bytes));
        },
      ),
      { numRuns: 500 },
    );
  });

  test('is answered or refused after a range is overwritten', async () => {
    await fc.assert(
      fc.asyncProperty(
        offsetArbitrary,
        fc.nat(64),
        fc.constantFrom(0, 0x80, 0xff),
        async (offset, length, value) => {
          const bytes = sample.slice().fill(value, offset, offset + length);
          expect(['answered', 'refused']).toContain(await readOutcome(bytes));
        },
      ),
    );
  });
});
