import fc from 'fast-check';
import { loadCpuinfo } from '../../../dev/phones/hardware/loadCpuinfo';
import { createSimulatedPhone } from '../../../dev/phones/simulatedPhone';
import { createFact } from '../../../dev/phones/responses';
import {
  findCoreCount,
  parseCpuList,
} from '../../../src/domain/hardware/cpu/cpuLayout';
import { createTestPhone } from './testPhone';

describe('kernel CPU lists', () => {
  test.each([
    ['0-3,6', [0, 1, 2, 3, 6]],
    ['4 5 6', [4, 5, 6]],
    ['3-1', null],
    ['0-4000000000', null],
    ['all', null],
  ])('parses %j as %j', (text, expectedIndexes) => {
    expect(parseCpuList(createFact(text))).toEqual(expectedIndexes);
  });

  test('recovers any set of indexes', () => {
    fc.assert(
      fc.property(fc.uniqueArray(fc.nat(255), { minLength: 1 }), indexes => {
        expect(parseCpuList(createFact(indexes.join(',')))).toEqual(indexes);
      }),
    );
  });

  test('takes the core count from sysconf when sysfs is denied', () => {
    const coreCount = findCoreCount({
      possibleCpus: { missing: 'denied' },
      onlineCpus: { missing: 'denied' },
      configuredCpuCount: createFact(8),
    });

    expect(coreCount).toBe(8);
  });
});

describe('clusters', () => {
  test('separates two designs that share a clock', async () => {
    const { clusters } = await createTestPhone('managed').probe.getCpu();

    expect(clusters).toMatchObject([
      { coreName: 'Cortex-X3', coreIndexes: [7] },
      { coreName: 'Cortex-A710', coreIndexes: [6, 5] },
      { coreName: 'Cortex-A715', coreIndexes: [4, 3] },
      { coreName: 'Cortex-A510', coreIndexes: [2, 1, 0] },
    ]);
  });

  test('keeps an offline core in its siblings’ cluster', async () => {
    const { phone, probe } = createTestPhone();
    phone.hardware.setState({ offlineCoreIndexes: [4] });

    expect((await probe.getCpu()).clusters[1]).toEqual({
      coreName: 'Cortex-A715',
      coreIndexes: [7, 6, 5, 4],
      minFrequencyKhz: 402_000,
      maxFrequencyKhz: 2_367_000,
    });
  });

  test('leaves an offline core unnamed when its siblings differ', async () => {
    const { phone, probe } = createTestPhone('managed');
    phone.hardware.setState({ offlineCoreIndexes: [4] });

    expect((await probe.getCpu()).clusters).toContainEqual(
      expect.objectContaining({ coreName: null, coreIndexes: [4] }),
    );
  });
});

describe('caches', () => {
  test('sums private caches and counts a shared cache once', async () => {
    const { phone, probe } = createTestPhone('rooted');
    phone.hardware.setState({ offlineCoreIndexes: [] });

    expect((await probe.getCpu()).caches).toEqual([
      { name: 'L1d', totalB: 288 * 1024 },
      { name: 'L1i', totalB: 288 * 1024 },
      { name: 'L2', totalB: 3072 * 1024 },
      { name: 'L3', totalB: 4096 * 1024 },
    ]);
  });

  test('omits caches whose size the kernel does not report', async () => {
    expect((await createTestPhone().probe.getCpu()).caches).toEqual([]);
  });
});

describe('SoC', () => {
  test('names the family of a known part code', async () => {
    const { soc } = await createTestPhone('managed').probe.getCpu();

    expect(soc).toEqual({
      manufacturer: 'Qualcomm',
      model: 'SM8550',
      familyName: 'Snapdragon 8 Gen 2',
    });
  });

  test('falls back to cpuinfo when Build reports "unknown"', async () => {
    const { phone, probe } = createTestPhone();
    loadCpuinfo(phone, 'processor : 0\nHardware : MT6755');

    expect((await probe.getCpu()).soc).toEqual({
      manufacturer: null,
      model: 'MT6755',
      familyName: null,
    });
  });

  test('falls back to the board platform without cpuinfo', async () => {
    const { phone, probe } = createTestPhone();
    phone.system.setState({ getpropDump: '[ro.board.platform]: [holi]' });

    expect((await probe.getCpu()).soc.model).toBe('holi');
  });

  test('names no family for a platform that several chips report', async () => {
    const { phone, probe } = createTestPhone();
    phone.system.setState({ getpropDump: '[ro.board.platform]: [sdm660]' });

    expect((await probe.getCpu()).soc).toMatchObject({
      model: 'sdm660',
      familyName: null,
    });
  });
});

test('loading a cpuinfo file is refused while a getprop dump is loaded', () => {
  const phone = createSimulatedPhone('stock');
  phone.system.setState({ getpropDump: '[ro.hardware]: [qcom]' });
  expect(() => loadCpuinfo(phone, 'processor : 0')).toThrow(
    'Unload the getprop dump',
  );
});
