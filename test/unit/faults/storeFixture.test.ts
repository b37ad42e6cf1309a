import * as records from '../../../src/store/records';
import { createMemoryStore } from '../../support/memoryStore';
import { listRecordKeys, readStoreFixture } from '../../support/storeFixture';
import { countRecordFormats } from './support/countRecordFormats';
import { openAllFeatures } from './support/openStore';

const FIXTURE = readStoreFixture();
const readRecord = jest.spyOn(records, 'readRecord');
const storage = createMemoryStore(FIXTURE);
const setValue = jest.spyOn(storage, 'set');
let contents: Record<string, unknown>;

beforeAll(async () => {
  contents = await openAllFeatures(storage);
});

function listSuccessfulReads() {
  const { calls, results } = readRecord.mock;
  return calls.filter((_call, index) => results[index].value !== null);
}

test('each record of the fixture is read', () => {
  const readKeys = listSuccessfulReads().map(([, key]) => key);

  expect(new Set(readKeys)).toEqual(new Set(listRecordKeys(FIXTURE)));
});

test('the fixture holds a record of each format', () => {
  const readFormats = listSuccessfulReads().map(([, , format]) => format);

  expect(new Set(readFormats).size).toBe(countRecordFormats());
});

test('opening the fixture writes nothing', () => {
  expect(setValue).not.toHaveBeenCalled();
});

test.each([
  ['settings', '"themeMode":"dark"'],
  ['lastAudit', 'NightOwl'],
  ['report', 'Before'],
  ['scan', 'Living room'],
  ['hostLabel', 'Hall'],
  ['indicators', 'FamilyMap'],
])('%s still shows %s', (featureName, expectedText) => {
  expect(JSON.stringify(contents[featureName])).toContain(expectedText);
});
