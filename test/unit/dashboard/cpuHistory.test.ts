import {
  appendCpuSample,
  type CpuSample,
} from '../../../src/domain/dashboard/cpuHistory';

function recordSamples(timesMs: number[], intervalMs = 1000) {
  return timesMs.reduce<CpuSample[]>(
    (history, timeMs) =>
      appendCpuSample(history, { timeMs, usagePct: 50 }, intervalMs),
    [],
  );
}

test.each([
  [1000, 61],
  [2000, 31],
  [5000, 13],
])(
  'an interval of %d ms keeps the %d samples of 60 s',
  (intervalMs, expectedCount) => {
    const timesMs = Array.from(
      { length: 200 },
      (_, index) => index * intervalMs,
    );
    expect(recordSamples(timesMs, intervalMs)).toHaveLength(expectedCount);
  },
);

test('a pause leaves a gap', () => {
  const history = recordSamples([0, 1000, 9000]);
  expect(history.map(sample => sample.usagePct)).toEqual([50, 50, null, 50]);
});

test('a late timer leaves no gap', () => {
  expect(recordSamples([0, 1500])).toHaveLength(2);
});

test('a pause longer than the span drops every earlier sample', () => {
  expect(recordSamples([0, 61_000])).toEqual([
    { timeMs: 61_000, usagePct: 50 },
  ]);
});

test('setting the clock back drops the samples that are now in the future', () => {
  expect(recordSamples([9000, 10_000, 500])).toEqual([
    { timeMs: 500, usagePct: 50 },
  ]);
});
