import { createHardwareState } from '../../../dev/phones/hardware/hardwareState';
import {
  createMemoryDetails,
  createMemoryInfo,
} from '../../../dev/phones/hardware/memoryFacts';
import { createFact } from '../../../dev/phones/responses';
import {
  createMemory,
  createMemoryUsage,
} from '../../../src/domain/hardware/memory';

const GIB = 2 ** 30;
const STATE = createHardwareState('stock');
const INFO = createMemoryInfo(STATE);
const DETAILS = createMemoryDetails(STATE);

test.each([
  [8e9, 8],
  [8 * GIB, 8],
  [12e9, 12],
  [512e6, 0.5],
])('an advertised size of %d is %d GiB', (advertisedB, expectedGib) => {
  const totalB = createFact(0.9 * expectedGib * GIB);
  const memory = createMemory(
    { ...INFO, totalB, advertisedB: createFact(advertisedB) },
    DETAILS,
  );

  expect(memory.advertisedB).toBe(expectedGib * GIB);
});

test.each([
  [16e9, 11.3],
  [8e9, 5.5],
  [4e9, 7.4],
])(
  'an advertised size of %d is withheld when %d GiB is usable',
  (advertisedB, usableGib) => {
    const totalB = createFact(usableGib * GIB);
    const memory = createMemory(
      { ...INFO, totalB, advertisedB: createFact(advertisedB) },
      DETAILS,
    );

    expect(memory.advertisedB).toBeNull();
  },
);

test('SwapCached is not parsed as Cached', () => {
  const meminfo = createFact('SwapCached:   7 kB\nCached:  100 kB');

  expect(createMemory(INFO, { ...DETAILS, meminfo }).cachedB).toBe(102_400);
});

test.each([
  ['SwapTotal: 0 kB\nSwapFree: 0 kB', 0],
  ['MemTotal: 100 kB', null],
])('the swap size in %j is %j', (text, expectedB) => {
  expect(
    createMemory(INFO, { ...DETAILS, meminfo: createFact(text) }).swapTotalB,
  ).toBe(expectedB);
});

test('more available than total memory gives no usage', () => {
  expect(
    createMemoryUsage({
      ...INFO,
      totalB: createFact(1),
      availableB: createFact(2),
    }),
  ).toBeNull();
});
