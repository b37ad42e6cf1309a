import {
  appendSignalPoint,
  getLiveSignalDbm,
  getSignalTrend,
} from '../../../src/components/screens/TagFinder/tagFinderModel';
import { summarizeScan } from '../../../src/components/screens/TagsNearby/tagsNearbyModel';
import type { TagScan } from '../../../src/domain/bluetooth/tagScan';
import type { Tracker } from '../../../src/domain/bluetooth/trackerKinds';

const SEPARATED_AIRTAG: Tracker = { kind: 'airTag', isSeparated: true };
const TILE: Tracker = { kind: 'tile', isSeparated: null };

function createScan(
  trackers: Tracker[],
  overrides: Partial<TagScan> = {},
): TagScan {
  return {
    status: 'completed',
    elapsedMs: 1000,
    advertisementCount: 40,
    detections: trackers.map(tracker => ({
      ...tracker,
      address: tracker.kind,
      signalDbm: -70,
      lastReceivedMs: 1000,
    })),
    ...overrides,
  };
}

describe('summarizeScan', () => {
  test('a separated tag leads the headline', () => {
    expect(summarizeScan(createScan([TILE, SEPARATED_AIRTAG]))).toEqual({
      headline: 'separatedTags',
      count: 1,
      tone: 'warn',
    });
  });

  test('a separated Find Hub device warns as an accessory', () => {
    const scan = createScan([
      TILE,
      { kind: 'findHubAccessory', isSeparated: true },
    ]);
    expect(summarizeScan(scan)).toMatchObject({
      headline: 'separatedAccessories',
      tone: 'warn',
    });
  });

  test('separated headphones are not counted', () => {
    expect(
      summarizeScan(createScan([{ kind: 'airPods', isSeparated: true }]))
        .headline,
    ).toBe('none');
  });

  test.each(['stopped', 'failed'] as const)(
    'an empty %s scan does not report the absence of tags',
    status => {
      expect(summarizeScan(createScan([], { status })).headline).toBe(
        'noResult',
      );
    },
  );

  test('a scan without any advertisement does not report the absence of tags', () => {
    expect(
      summarizeScan(createScan([], { advertisementCount: 0 })).headline,
    ).toBe('noResult');
  });
});

describe('tag finder', () => {
  test.each([
    ['scanning', 8500, -70],
    ['scanning', 9000, null],
    ['stopped', 1000, null],
  ] as const)(
    'a %s scan at %i ms has the live signal %s',
    (status, elapsedMs, expected) => {
      expect(getLiveSignalDbm(createScan([TILE], { status, elapsedMs }))).toBe(
        expected,
      );
    },
  );

  test('a restarted scan drops the previous points', () => {
    const restartedScan = createScan([], { status: 'scanning', elapsedMs: 0 });
    expect(appendSignalPoint([{ x: 500, y: -60 }], restartedScan)).toEqual([
      { x: 0, y: null },
    ]);
  });

  test.each([
    [-80, -70, 'rising'],
    [-70, -80, 'falling'],
    [-70, -72, 'steady'],
    [null, null, 'unknown'],
  ])('a change from %s to %s dBm is %s', (firstDbm, lastDbm, expected) => {
    expect(
      getSignalTrend([
        { x: 0, y: firstDbm },
        { x: 500, y: lastDbm },
      ]),
    ).toBe(expected);
  });
});
