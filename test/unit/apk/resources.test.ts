import { readFromSpec } from '../../support/apk/readTestApk';
import { buildResourceTable } from '../../support/apk/resourceTableBuilder';

async function readLabel(spec, reference = 0x7f010000) {
  return (
    await readFromSpec({ application: { label: { reference } }, ...spec })
  ).label;
}

describe.each(['dense', 'sparse', 'offset16'])('a %s index', indexFormat => {
  const values = ['zero', null, 'two', null, null, 'five', 'six'];

  test.each([false, true])(
    'resolves each entry (isCompact: %s)',
    async isCompact => {
      const spec = { resources: [{ values, indexFormat, isCompact }] };
      const labels = await Promise.all(
        values.map((_, index) => readLabel(spec, 0x7f010000 + index)),
      );
      expect(labels).toEqual(values);
    },
  );

  test('has no entry past its end', async () => {
    expect(
      await readLabel({ resources: [{ values, indexFormat }] }, 0x7f010007),
    ).toBeNull();
  });
});

test('prefers a default label that is not English', async () => {
  const resources = [
    { language: 'en', values: ['Maps'] },
    { values: ['地图'] },
  ];
  expect(await readLabel({ resources })).toBe('地图');
});

test('falls back to English without a default value', async () => {
  const resources = [
    { values: [null] },
    { language: 'de', values: ['Karten'] },
    { language: 'en', values: ['Maps'] },
  ];
  expect(await readLabel({ resources })).toBe('Maps');
});

test('falls back to the first language without English', async () => {
  const resources = [
    { language: 'de', values: ['Karten'] },
    { language: 'fr', values: ['Cartes'] },
  ];
  expect(await readLabel({ resources })).toBe('Karten');
});

test('follows a chain of references across types', async () => {
  const resources = [
    { values: [{ reference: 0x7f020000 }, 'Maps'] },
    { typeId: 2, values: [{ reference: 0x7f010001 }] },
  ];
  expect(await readLabel({ resources })).toBe('Maps');
});

test('resolves a reference cycle to null', async () => {
  expect(
    await readLabel({ resources: [{ values: [{ reference: 0x7f010000 }] }] }),
  ).toBeNull();
});

test('resolves a framework reference to null', async () => {
  expect(
    await readLabel({ resources: [{ values: ['Maps'] }] }, 0x01010000),
  ).toBeNull();
});

test('resolves a boolean reference', async () => {
  const apk = await readFromSpec({
    application: { debuggable: { reference: 0x7f010000 } },
    resources: [{ values: [true] }],
  });
  expect(apk.flags.isDebuggable).toBe(true);
});

test('reads a large deflated table with UTF-16 strings', async () => {
  const values = Array.from({ length: 5000 }, (_, index) => `Text ${index}`);
  const entry = {
    name: 'resources.arsc',
    content: buildResourceTable([{ values }], false),
    isDeflated: true,
  };
  expect(await readLabel({ entries: [entry] }, 0x7f010000 + 4999)).toBe(
    'Text 4999',
  );
});

test.each([
  ['missing', []],
  ['damaged', [{ name: 'resources.arsc', content: 500 }]],
])('reports no label if the table is %s', async (_description, entries) => {
  expect(await readLabel({ entries })).toBeNull();
});
