import { MAX_LAST_SEEN_ENTRIES } from '../../../src/domain/bluetooth/lastSeen';
import { recordLastSeenTimes } from '../../../src/store/bluetoothLastSeen';
import { createMemoryStore } from '../../support/memoryStore';

const NOON = Date.UTC(2026, 0, 5, 12);
const MINUTE_MS = 60_000;

test('a time is kept after the device disconnects', () => {
  const storage = createMemoryStore();
  recordLastSeenTimes(storage, ['AA', 'BB'], NOON);
  expect(recordLastSeenTimes(storage, ['BB'], NOON + MINUTE_MS).times).toEqual({
    AA: NOON,
    BB: NOON + MINUTE_MS,
  });
});

test('reads within one minute cause one write', () => {
  const storage = createMemoryStore();
  const setSpy = jest.spyOn(storage, 'set');
  recordLastSeenTimes(storage, ['AA'], NOON);
  recordLastSeenTimes(storage, ['AA'], NOON + MINUTE_MS - 1);
  expect(setSpy).toHaveBeenCalledTimes(1);
});

test('the oldest entry is evicted at the limit', () => {
  const storage = createMemoryStore();
  const addresses = Array.from(
    { length: MAX_LAST_SEEN_ENTRIES - 1 },
    (_, index) => `address-${index}`,
  );
  recordLastSeenTimes(storage, ['oldest'], NOON);
  recordLastSeenTimes(storage, addresses, NOON + MINUTE_MS);
  const { times } = recordLastSeenTimes(
    storage,
    ['newest'],
    NOON + 2 * MINUTE_MS,
  );
  expect(Object.keys(times)).toEqual(['newest', ...addresses]);
});

test.each(['{', '{"version":1,"data":{"AA":9e15}}'])(
  'the corrupt record %s reads as empty',
  text => {
    const storage = createMemoryStore({ bluetoothLastSeen: text });
    expect(recordLastSeenTimes(storage, [], NOON).times).toEqual({});
  },
);

test('a failed write is reported', () => {
  const storage = createMemoryStore();
  jest.spyOn(storage, 'set').mockImplementation(() => {
    throw new Error('Storage is full');
  });
  expect(recordLastSeenTimes(storage, ['AA'], NOON).isSaved).toBe(false);
});
