import fc from 'fast-check';
import { createFact } from '../../../dev/phones/responses';
import {
  calculateCpuUsage,
  smoothCpuUsage,
} from '../../../src/domain/hardware/cpu/cpuUsage';
import type { RawCpuSample } from '../../../src/probe/schemas/hardware/cpu';

interface CoreValues {
  idleUs?: number;
  timeInState?: string;
  frequencyKhz?: number;
}

function createSample(
  timestampUs: number,
  cores: CoreValues[],
  onlineCpus?: string,
): RawCpuSample {
  return {
    timestampUs,
    onlineCpus: createFact(onlineCpus),
    cores: cores.map(({ idleUs, timeInState, frequencyKhz }) => ({
      idleTimesUs: createFact(idleUs === undefined ? null : [idleUs, 5]),
      timeInState: createFact(timeInState),
      frequencyKhz: createFact(frequencyKhz),
    })),
  };
}

/** Over one second, on cores with a range of 1,000 to 3,000 kHz. */
function calculateUsage(
  startCores: CoreValues[],
  endCores: CoreValues[],
  onlineCpus?: string,
) {
  const layout = endCores.map((_, index) => ({
    index,
    wasOffline: false,
    clusterId: index,
    minFrequencyKhz: 1000,
    maxFrequencyKhz: 3000,
  }));
  return calculateCpuUsage(
    layout,
    createSample(0, startCores, onlineCpus),
    createSample(1e6, endCores, onlineCpus),
  );
}

describe('idle time', () => {
  test('is preferred to the clock and is not an estimate', () => {
    const usage = calculateUsage(
      [{ idleUs: 0 }],
      [{ idleUs: 750_000, frequencyKhz: 3000 }],
    );

    expect(usage).toEqual({
      usagePct: 25,
      source: 'idleTime',
      isEstimate: false,
    });
  });

  test('clamps a sleep that is longer than the interval', () => {
    expect(calculateUsage([{ idleUs: 0 }], [{ idleUs: 4e6 }])?.usagePct).toBe(
      0,
    );
  });

  test.each([
    [1000, 0],
    [3000, 50],
  ])(
    'uses a clock of %d kHz for a core whose counter is constant',
    (frequencyKhz, expectedPct) => {
      const usage = calculateUsage(
        [{ idleUs: 0 }, { idleUs: 7 }],
        [{ idleUs: 1e6 }, { idleUs: 7, frequencyKhz }],
      );

      expect(usage?.usagePct).toBe(expectedPct);
    },
  );

  test('is not claimed as the source when no counter advances', () => {
    const usage = calculateUsage(
      [{ idleUs: 7 }],
      [{ idleUs: 7, frequencyKhz: 2000 }],
    );

    expect(usage).toMatchObject({ source: 'clock', isEstimate: true });
  });

  test('ignores a counter that was reset', () => {
    expect(calculateUsage([{ idleUs: 9e6 }], [{ idleUs: 100 }])).toBeNull();
  });
});

describe('estimates', () => {
  test('residency gives the mean clock within its range', () => {
    const usage = calculateUsage(
      [{ timeInState: '1000 500\n3000 100' }],
      [{ timeInState: '1000 575\n3000 125', frequencyKhz: 3000 }],
    );

    expect(usage).toEqual({
      usagePct: 25,
      source: 'residency',
      isEstimate: true,
    });
  });

  test('the current clock replaces a residency table that was reset', () => {
    const usage = calculateUsage(
      [{ timeInState: '1000 500\n3000 100' }],
      [{ timeInState: '1000 2\n3000 1', frequencyKhz: 2500 }],
    );

    expect(usage).toEqual({ usagePct: 75, source: 'clock', isEstimate: true });
  });
});

test('an offline core counts as idle', () => {
  expect(
    calculateUsage([{ idleUs: 0 }, {}], [{ idleUs: 500_000 }, {}], '0')
      ?.usagePct,
  ).toBe(25);
});

test('an unreadable online core is left out of the mean', () => {
  expect(
    calculateUsage([{ idleUs: 0 }, {}], [{ idleUs: 500_000 }, {}], '0-1')
      ?.usagePct,
  ).toBe(50);
});

test('there is no usage without a source, even if a core is offline', () => {
  expect(calculateUsage([{}, {}], [{}, {}], '0')).toBeNull();
});

test('any counters give a usage from 0 to 100, or none', () => {
  const coresArbitrary = fc.array(
    fc.record(
      {
        idleUs: fc.nat(3e6),
        frequencyKhz: fc.nat(5000),
        timeInState: fc
          .tuple(fc.nat(), fc.nat())
          .map(([low, high]) => `1000 ${low}\n3000 ${high}`),
      },
      { requiredKeys: [] },
    ),
  );
  fc.assert(
    fc.property(coresArbitrary, coresArbitrary, (startCores, endCores) => {
      const usage = calculateUsage(startCores, endCores);

      expect(
        usage === null || (usage.usagePct >= 0 && usage.usagePct <= 100),
      ).toBe(true);
    }),
  );
});

describe('smoothing', () => {
  const measuredUsage = {
    usagePct: 80,
    source: 'idleTime',
    isEstimate: false,
  } as const;

  test('weights the previous measurement by a quarter', () => {
    expect(
      smoothCpuUsage({ ...measuredUsage, usagePct: 0 }, measuredUsage)
        ?.usagePct,
    ).toBe(60);
  });

  test('never mixes an estimate into a measurement', () => {
    const estimate = {
      usagePct: 0,
      source: 'clock',
      isEstimate: true,
    } as const;

    expect(smoothCpuUsage(estimate, measuredUsage)).toEqual(measuredUsage);
  });
});
