import {
  createScanRecord,
  SCAN_RECORDS,
} from '../../../dev/phones/radios/scanRecords';
import {
  MAX_DETECTIONS,
  mergeDetections,
} from '../../../src/domain/bluetooth/detections';
import { createScanResult } from '../../support/radios';

const RSSI_UNAVAILABLE = 127;

function mergeTileSignals(...signalsDbm: number[]) {
  const results = signalsDbm.map(rssiDbm =>
    createScanResult(SCAN_RECORDS.tile, { rssiDbm }),
  );
  return mergeDetections([], results, 0);
}

test('advertisements from one address merge into a moving average', () => {
  expect(mergeTileSignals(-80, -60)).toMatchObject([{ signalDbm: -70 }]);
});

test('the RSSI sentinel does not move the average', () => {
  expect(mergeTileSignals(-80, RSSI_UNAVAILABLE)).toMatchObject([
    { signalDbm: -80 },
  ]);
});

test('a tag without a measured RSSI is listed without a signal', () => {
  expect(mergeTileSignals(RSSI_UNAVAILABLE)).toMatchObject([
    { kind: 'tile', signalDbm: null },
  ]);
});

test('a result without a scan record is skipped', () => {
  expect(
    mergeDetections(
      [],
      [createScanResult(SCAN_RECORDS.tile, { recordBase64: null })],
      0,
    ),
  ).toEqual([]);
});

test('a generic DULT frame does not replace a specific kind', () => {
  const results = [
    SCAN_RECORDS.nearOwnerAirTag,
    createScanRecord('0716b2fc01011003'),
  ].map(record => createScanResult(record));
  expect(mergeDetections([], results, 0)).toMatchObject([{ kind: 'airTag' }]);
});

test('a full list evicts a phone to keep a separated tag', () => {
  const phoneResults = Array.from({ length: MAX_DETECTIONS }, (_, index) =>
    createScanResult(SCAN_RECORDS.iPhoneFindMy, { address: `phone-${index}` }),
  );
  const fullList = mergeDetections([], phoneResults, 0);
  const detections = mergeDetections(
    fullList,
    [createScanResult(SCAN_RECORDS.separatedAirTag)],
    500,
  );
  expect(detections).toHaveLength(MAX_DETECTIONS);
  expect(detections[0]?.kind).toBe('airTag');
});
