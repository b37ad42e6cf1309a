import fc from 'fast-check';
import {
  createScanRecord,
  SCAN_RECORDS,
} from '../../../dev/phones/radios/scanRecords';
import { parseAdvertisement } from '../../../src/domain/bluetooth/advertisement';
import { identifyTracker } from '../../../src/domain/bluetooth/identifyTracker';
import { GROUP_BY_KIND } from '../../../src/domain/bluetooth/trackerKinds';

const AD_TYPE_LOCAL_NAME = 0x09;
const AD_TYPE_SERVICE_DATA = 0x16;

const serviceEntries = fc.uniqueArray(
  fc.tuple(fc.nat(0xffff), fc.uint8Array({ maxLength: 27 })),
  {
    selector: ([uuid]) => uuid,
    minLength: 1,
  },
);

function encodeStructure(type: number, payload: number[]) {
  return [payload.length + 1, type, ...payload];
}

function encodeServiceData(entries: [number, Uint8Array][]) {
  return Uint8Array.from(
    entries.flatMap(([uuid, data]) =>
      encodeStructure(AD_TYPE_SERVICE_DATA, [uuid & 0xff, uuid >> 8, ...data]),
    ),
  );
}

function identifyRecord(record: Uint8Array) {
  return identifyTracker(parseAdvertisement(record));
}

describe('parseAdvertisement', () => {
  test('recovers any encoded service data', () => {
    fc.assert(
      fc.property(serviceEntries, entries => {
        expect([
          ...parseAdvertisement(encodeServiceData(entries)).serviceData,
        ]).toEqual(entries);
      }),
    );
  });

  test('drops a truncated structure and keeps the earlier ones', () => {
    fc.assert(
      fc.property(serviceEntries, entries => {
        const truncatedRecord = encodeServiceData(entries).subarray(0, -1);
        expect([...parseAdvertisement(truncatedRecord).serviceData]).toEqual(
          entries.slice(0, -1),
        );
      }),
    );
  });

  test('ignores the odd byte of a UUID list', () => {
    expect([
      ...parseAdvertisement(createScanRecord('06030f1833fe25')).serviceUuids,
    ]).toEqual([0x180f, 0xfe33]);
  });

  test('does not throw on arbitrary bytes', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 255, size: 'max' }), record => {
        expect(() => identifyRecord(record)).not.toThrow();
      }),
    );
  });

  test('does not throw on a valid record with one corrupted byte', () => {
    const records = fc.constantFrom(...Object.values(SCAN_RECORDS));
    fc.assert(
      fc.property(records, fc.nat(12), fc.nat(0xff), (record, offset, byte) => {
        const corruptedRecord = record.slice();
        corruptedRecord[offset] = byte;
        expect(() => identifyRecord(corruptedRecord)).not.toThrow();
      }),
      { numRuns: 2000 },
    );
  });
});

describe('identifyTracker', () => {
  test.each([
    ['separatedAirTag', 'airTag', true],
    ['nearOwnerAirTag', 'airTag', false],
    ['findMyAccessory', 'findMyAccessory', false],
    ['separatedAirPods', 'airPods', true],
    ['iPhoneFindMy', 'appleDevice', false],
    ['nearOwnerSmartTag', 'smartTag', false],
    ['galaxyPhone', 'samsungDevice', null],
    ['tile', 'tile', null],
    ['nearOwnerChipolo', 'chipolo', false],
    ['findHubHeadphones', 'findHubAccessory', null],
  ] as const)(
    '%s is %s with isSeparated %s',
    (recordName, kind, isSeparated) => {
      expect(identifyRecord(SCAN_RECORDS[recordName])).toEqual({
        kind,
        isSeparated,
      });
    },
  );

  test.each([
    ['04165afd11', 'smartTag', true],
    ['04165afd13', 'smartTag', true],
    ['04165afd14', 'smartTag', false],
    ['04165afd10', 'smartTag', null],
    ['051633fe0301', 'chipolo', true],
    ['030333fe', 'chipolo', null],
    ['030325fa', 'pebblebee', null],
    ['0416aafe41', 'findHubAccessory', true],
    ['0716b2fc01011003', 'dultAccessory', false],
    ['0516b2fc0200', 'dultAccessory', true],
  ])('%s is %s with isSeparated %s', (hex, kind, isSeparated) => {
    expect(identifyRecord(createScanRecord(hex))).toEqual({
      kind,
      isSeparated,
    });
  });

  test.each([
    'separatedAirPods',
    'findHubHeadphones',
    'iPhoneFindMy',
    'galaxyPhone',
  ] as const)('%s is not in the tag group', recordName => {
    const tracker = identifyRecord(SCAN_RECORDS[recordName])!;
    expect(GROUP_BY_KIND[tracker.kind]).not.toBe('tag');
  });

  test.each([
    'iPhoneNearbyInfo',
    'fastPairHeadphones',
    'eddystoneBeacon',
  ] as const)('%s is not a tracker', recordName => {
    expect(identifyRecord(SCAN_RECORDS[recordName])).toBeNull();
  });

  test.each(['05ff4c001219', '03165afd', '0416edfe02', '0416b2fc01'])(
    'the short frame %s is not a tracker',
    hex => {
      expect(identifyRecord(createScanRecord(hex))).toBeNull();
    },
  );

  test('a tag signature inside another structure is not a tracker', () => {
    const record = encodeStructure(AD_TYPE_LOCAL_NAME, [
      ...SCAN_RECORDS.separatedAirTag,
    ]);
    expect(identifyRecord(Uint8Array.from(record))).toBeNull();
  });
});
