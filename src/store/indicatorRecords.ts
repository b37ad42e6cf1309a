import { z } from 'zod';
import { isKnown } from '../domain/facts';
import {
  getListType,
  INDICATOR_TYPES,
  type IndicatorList,
  type IndicatorType,
  type ParsedIndicators,
} from '../domain/watch/indicators/indicatorList';
import {
  createIndicatorIndex,
  type IndicatorIndex,
} from '../domain/watch/indicators/matchIndicators';
import type { KeyValueStore, Services } from '../services/types';
import { readRecord, type RecordFormat, writeRecord } from './records';

const BUNDLED_KEY = 'indicators/bundled';

const listSchema = z.object({
  origin: z.enum(['imported', 'bundled']),
  addedAt: z.iso.datetime(),
  skippedValueCount: z.int().nonnegative(),
  entries: z.array(
    z.object({
      name: z.string(),
      type: z.enum(INDICATOR_TYPES),
      packageNames: z.array(z.string()),
      certificateSha1s: z.array(z.string()),
    }),
  ),
});

/** The result of parsing the bundled asset. `list` is `null` if it is invalid. */
interface BundledRecord {
  sha256Base64: string;
  list: IndicatorList | null;
}

const LIST_FORMAT: RecordFormat<IndicatorList> = {
  version: 1,
  schema: listSchema,
};
const BUNDLED_FORMAT: RecordFormat<BundledRecord> = {
  version: 1,
  schema: z.object({ sha256Base64: z.string(), list: listSchema.nullable() }),
};

export interface ActiveIndicators {
  /** At most one list of each type. */
  lists: IndicatorList[];
  index: IndicatorIndex;
  isBundledListInvalid: boolean;
}

type IndicatorServices = Pick<Services, 'probe' | 'storage'>;

function getImportedKey(type: IndicatorType): string {
  return `indicators/${type}`;
}

function createList(
  indicators: ParsedIndicators,
  origin: IndicatorList['origin'],
): IndicatorList {
  return { ...indicators, origin, addedAt: new Date().toISOString() };
}

/** Replaces the imported list of the same type. Returns whether it was written. */
export function writeImportedList(
  storage: KeyValueStore,
  indicators: ParsedIndicators,
): boolean {
  const key = getImportedKey(getListType(indicators));
  return writeRecord(
    storage,
    key,
    LIST_FORMAT,
    createList(indicators, 'imported'),
  );
}

export function removeImportedList(
  storage: KeyValueStore,
  type: IndicatorType,
): void {
  storage.remove(getImportedKey(type));
}

async function loadBundledRecord({
  probe,
  storage,
}: IndicatorServices): Promise<BundledRecord | null> {
  const asset = await probe.getIndicatorAsset();
  const storedRecord = readRecord(storage, BUNDLED_KEY, BUNDLED_FORMAT);
  if (!isKnown(asset)) return asset.missing === 'absent' ? null : storedRecord;
  const { sha256Base64 } = asset.value;
  if (storedRecord?.sha256Base64 === sha256Base64) return storedRecord;

  const result = await probe.parseIndicatorAsset(asset.value);
  const list = 'error' in result ? null : createList(result, 'bundled');
  const record = { sha256Base64, list };
  // After a failed write, the asset is parsed again on the next load.
  writeRecord(storage, BUNDLED_KEY, BUNDLED_FORMAT, record);
  return record;
}

/** Of an imported and a bundled list of one type, the one added later is active. */
export async function loadIndicators(
  services: IndicatorServices,
): Promise<ActiveIndicators> {
  const bundledRecord = await loadBundledRecord(services);
  const bundledList = bundledRecord?.list ?? null;

  function selectList(type: IndicatorType): IndicatorList | null {
    const importedList = readRecord(
      services.storage,
      getImportedKey(type),
      LIST_FORMAT,
    );
    if (bundledList === null || getListType(bundledList) !== type) {
      return importedList;
    }
    return importedList !== null && importedList.addedAt >= bundledList.addedAt
      ? importedList
      : bundledList;
  }

  const lists = INDICATOR_TYPES.map(selectList).filter(list => list !== null);
  return {
    lists,
    index: createIndicatorIndex(lists),
    isBundledListInvalid: bundledRecord?.list === null,
  };
}
