import { createSimulatedPhone } from '../../../dev/phones/simulatedPhone';
import { registerDocument } from '../../../dev/phones/system/documents';
import {
  type IndicatorEntry,
  MAX_INDICATOR_FILE_BYTES,
} from '../../../src/domain/watch/indicators/indicatorList';
import {
  loadIndicators,
  removeImportedList,
  writeImportedList,
} from '../../../src/store/indicatorRecords';
import { createTestServices } from '../../support/testServices';
import {
  createEntry,
  SAMPLE_YAML,
} from '../../support/watch/indicatorFixtures';

function createFixture(assetText: string | null = null) {
  const phone = createSimulatedPhone('stock');
  const services = createTestServices({}, phone);
  const bundleAsset = (text: string) =>
    phone.watch.setState({ indicatorAsset: new TextEncoder().encode(text) });
  if (assetText !== null) bundleAsset(assetText);
  return {
    phone,
    services,
    bundleAsset,
    importEntry: (entry: IndicatorEntry) =>
      writeImportedList(services.storage, {
        entries: [entry],
        skippedValueCount: 0,
      }),
    loadOrigins: async () =>
      (await loadIndicators(services)).lists.map(list => list.origin),
  };
}

afterEach(() => jest.useRealTimers());

test('a build without the asset has no list', async () => {
  expect(await createFixture().loadOrigins()).toEqual([]);
});

test('the bundled list is parsed once', async () => {
  const { services } = createFixture(SAMPLE_YAML);
  const parseAsset = jest.spyOn(services.probe, 'parseIndicatorAsset');
  await loadIndicators(services);
  expect((await loadIndicators(services)).lists[0].entries).toHaveLength(2);
  expect(parseAsset).toHaveBeenCalledTimes(1);
});

test('the parsed list survives a failed read of the asset', async () => {
  const { phone, loadOrigins } = createFixture(SAMPLE_YAML);
  await loadOrigins();
  phone.system.setState({ faults: { readIndicatorAsset: 'throw' } });
  expect(await loadOrigins()).toEqual(['bundled']);
});

test('an invalid asset is reported', async () => {
  expect(await loadIndicators(createFixture('<html>').services)).toMatchObject({
    lists: [],
    isBundledListInvalid: true,
  });
});

test('an import replaces the bundled list', async () => {
  const { importEntry, loadOrigins } = createFixture(SAMPLE_YAML);
  await loadOrigins();
  importEntry(createEntry());
  expect(await loadOrigins()).toEqual(['imported']);
});

test('removing the import restores the bundled list', async () => {
  const { services, importEntry, loadOrigins } = createFixture(SAMPLE_YAML);
  await loadOrigins();
  importEntry(createEntry());
  removeImportedList(services.storage, 'stalkerware');
  expect(await loadOrigins()).toEqual(['bundled']);
});

test('a list bundled by a later update replaces an earlier import', async () => {
  const { bundleAsset, importEntry, loadOrigins } = createFixture();
  jest.useFakeTimers({ now: Date.UTC(2026, 0, 1) });
  importEntry(createEntry());
  jest.setSystemTime(Date.UTC(2026, 5, 1));
  bundleAsset(SAMPLE_YAML);
  expect(await loadOrigins()).toEqual(['bundled']);
});

test('a list of overt apps is kept beside the stalkerware list', async () => {
  const { importEntry, loadOrigins } = createFixture(SAMPLE_YAML);
  importEntry(createEntry({ type: 'watchware' }));
  expect(await loadOrigins()).toEqual(['bundled', 'imported']);
});

test('an oversized document is rejected without being read', async () => {
  const { phone, services } = createFixture();
  const { uri } = registerDocument(
    phone,
    new File([new Uint8Array(MAX_INDICATOR_FILE_BYTES + 1)], 'video.mp4'),
  );
  phone.system.setState({ faults: { readFileRange: 'throw' } });
  expect(await services.probe.parseIndicatorDocument(uri)).toEqual({
    error: { cause: 'tooLarge' },
  });
});

test('a document that cannot be opened is reported as unreadable', async () => {
  const { probe } = createFixture().services;
  expect(
    await probe.parseIndicatorDocument('content://preview/document/missing'),
  ).toEqual({ error: { cause: 'unreadable' } });
});
