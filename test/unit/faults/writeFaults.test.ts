import type { KeyValueStore } from '../../../src/services/types';
import * as records from '../../../src/store/records';
import { StoreScope } from '../../../src/store/storeScope';
import { createMemoryStore } from '../../support/memoryStore';
import { readStoreFixture } from '../../support/storeFixture';
import { createTestServices } from '../../support/testServices';
import { SAMPLE_YAML } from '../../support/watch/indicatorFixtures';
import { createCompromisedPhone } from './support/compromisedPhone';
import { countRecordFormats } from './support/countRecordFormats';
import { REPORTED_WRITES, UNREPORTED_WRITES } from './support/writeActions';

const FIXTURE = readStoreFixture();
const ALL_WRITES = Object.entries({ ...REPORTED_WRITES, ...UNREPORTED_WRITES });

function createScope(storage: KeyValueStore, phone = createCompromisedPhone()) {
  return new StoreScope(createTestServices({ storage }, phone));
}

function createPhoneWithBundledList() {
  const phone = createCompromisedPhone();
  phone.watch.setState({
    indicatorAsset: Uint8Array.from(Buffer.from(SAMPLE_YAML)),
  });
  return phone;
}

/** Holds the fixture, and is full after `writeLimit` more writes. */
function createFillingStore(writeLimit: number) {
  const memoryStore = createMemoryStore(FIXTURE);
  const set = jest.fn((key: string, value: string) => {
    if (set.mock.calls.length > writeLimit) throw new Error('ENOSPC');
    memoryStore.set(key, value);
  });
  return { ...memoryStore, set };
}

function listChangedKeys(storage: KeyValueStore) {
  const keys = new Set([...Object.keys(FIXTURE), ...storage.getAllKeys()]);
  return [...keys].filter(key => storage.getString(key) !== FIXTURE[key]);
}

describe.each(Object.entries(REPORTED_WRITES))('%s', (_name, runAction) => {
  async function failEachWriteInTurn() {
    const unlimitedStore = createFillingStore(Infinity);
    await runAction(createScope(unlimitedStore));
    return Promise.all(
      unlimitedStore.set.mock.calls.map(async (_call, writeIndex) => {
        const storage = createFillingStore(writeIndex);
        const isSaved = await runAction(createScope(storage));
        return { isSaved, changedKeys: listChangedKeys(storage) };
      }),
    );
  }

  test('reports the failure of any of its writes', async () => {
    const outcomes = await failEachWriteInTurn();

    expect(new Set(outcomes.map(({ isSaved }) => isSaved))).toEqual(
      new Set([false]),
    );
  });

  test('changes no saved data if any of its writes fails', async () => {
    const outcomes = await failEachWriteInTurn();

    expect(outcomes.flatMap(({ changedKeys }) => changedKeys)).toEqual([]);
  });
});

test.each(ALL_WRITES)(
  '%s in a disposed scope saves nothing',
  async (_name, runAction) => {
    const storage = createMemoryStore();
    const scope = createScope(storage, createPhoneWithBundledList());
    scope.dispose();

    await runAction(scope);

    expect(storage.getAllKeys()).toEqual([]);
  },
);

test('some action writes each record format', async () => {
  const writeRecord = jest.spyOn(records, 'writeRecord');
  const scope = createScope(createMemoryStore(), createPhoneWithBundledList());

  for (const [, runAction] of ALL_WRITES) await runAction(scope);

  const formats = new Set(writeRecord.mock.calls.map(([, , format]) => format));
  expect(formats.size).toBe(countRecordFormats());
});
