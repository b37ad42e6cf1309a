import { createSavedScansStore } from '../../../src/store/savedScansStore';
import { StoreScope } from '../../../src/store/storeScope';
import {
  TEXT_MUTATIONS,
  listValueMutations,
} from '../../support/jsonMutations';
import { createMemoryStore } from '../../support/memoryStore';
import {
  getKeyKind,
  listRecordKeys,
  readStoreFixture,
} from '../../support/storeFixture';
import { createTestServices } from '../../support/testServices';
import { findInvalidValue } from './support/findInvalidValue';
import { openAllFeatures, openFeature } from './support/openStore';

const FIXTURE = readStoreFixture();
const KEY_BY_KIND = new Map(
  listRecordKeys(FIXTURE).map(key => [getKeyKind(key), key]),
);

describe.each([...KEY_BY_KIND])('a corrupt %s', (_kind, key) => {
  test('causes no exception and no invalid text', async () => {
    const mutations = [
      ...TEXT_MUTATIONS,
      ...listValueMutations([FIXTURE[key]]),
    ];
    const defects: string[] = [];
    for (const { name, apply } of mutations) {
      const storage = createMemoryStore({
        ...FIXTURE,
        [key]: apply(FIXTURE[key]),
      });
      const defect = await openFeature(storage, key).then(
        findInvalidValue,
        String,
      );
      if (defect !== null) defects.push(`${name}: ${defect}`);
    }

    expect(defects).toEqual([]);
  });

  test('makes the app discard no saved text', async () => {
    const entries = { ...FIXTURE, [key]: FIXTURE[key].slice(0, -1) };
    const storage = createMemoryStore(entries);

    await openAllFeatures(storage);

    expect(storage.getAllKeys().map(storage.getString)).toEqual(
      expect.arrayContaining(Object.values(entries)),
    );
  });
});

describe('saved scans', () => {
  const scanKey = KEY_BY_KIND.get('scan/*')!;

  function startStore(entries: Record<string, string>) {
    const storage = createMemoryStore(entries);
    const scope = new StoreScope(createTestServices({ storage }));
    return { storage, store: createSavedScansStore(scope) };
  }

  test('deleting an unreadable scan removes it from the count', () => {
    const { store } = startStore({ 'scan/1': '{', 'scan/2': '{' });

    store.getState().deleteScan('1');

    expect(store.getState().unreadableIds).toEqual(['2']);
  });

  test('a scan whose id differs from its key can be deleted', () => {
    const { storage, store } = startStore({ 'scan/1': FIXTURE[scanKey] });

    store.getState().deleteScan(store.getState().scans[0].id);

    expect(storage.getAllKeys()).toEqual([]);
  });
});
