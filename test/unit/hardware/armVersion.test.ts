import { getCoreName } from '../../../src/domain/hardware/cpu/armCores';
import { findArmVersion } from '../../../src/domain/hardware/cpu/armVersion';

const CORTEX_A55 = { implementer: 0x41, partNumber: 0xd05 };
const CORTEX_A510 = { implementer: 0x41, partNumber: 0xd46 };
const EXYNOS_M3 = { implementer: 0x53, partNumber: 0x002 };
const UNLISTED_CORE = { implementer: 0x48, partNumber: 0xd05 };

test('takes the lowest version among the cores, whatever the flags claim', () => {
  const version = findArmVersion({
    parts: [CORTEX_A55, EXYNOS_M3],
    features: ['asimdhp'],
  });

  expect(version).toEqual({ name: 'ARMv8-A', isLowerBound: false });
});

test('recognizes ARMv9 cores whose SVE2 is switched off', () => {
  const version = findArmVersion({ parts: [CORTEX_A510], features: ['asimd'] });

  expect(version).toEqual({ name: 'ARMv9-A', isLowerBound: false });
});

test.each([
  ['neon vfpv3', 'ARMv7-A'],
  ['neon vfpv3 aes crc32', 'ARMv8-A'],
  ['asimd atomics asimdrdm', 'ARMv8.1-A'],
  ['asimd atomics asimdhp lrcpc dcpop asimddp', 'ARMv8.2-A'],
  ['asimd dcpop jscvt fcma lrcpc flagm2 frint sb i8mm bf16', 'ARMv8.5-A'],
  ['asimd sve sve2', 'ARMv9-A'],
  ['asimd sve2 sme', 'ARMv9.2-A'],
])('bounds an unlisted core with "%s" by %s', (flags, name) => {
  const version = findArmVersion({
    parts: [UNLISTED_CORE],
    features: flags.split(' '),
  });

  expect(version).toEqual({ name, isLowerBound: true });
});

test('does not extend a listed core’s version to an unlisted core', () => {
  const version = findArmVersion({
    parts: [CORTEX_A510, UNLISTED_CORE],
    features: ['dcpop'],
  });

  expect(version).toEqual({ name: 'ARMv8.2-A', isLowerBound: true });
});

test('is exact when an unlisted core cannot be older than a listed one', () => {
  const version = findArmVersion({
    parts: [CORTEX_A55, UNLISTED_CORE],
    features: ['dcpop'],
  });

  expect(version).toEqual({ name: 'ARMv8.2-A', isLowerBound: false });
});

test('gives no version for an unlisted core without flags', () => {
  expect(findArmVersion({ parts: [UNLISTED_CORE], features: [] })).toBeNull();
});

test('gives no version for x86 flags that ARM also uses', () => {
  expect(findArmVersion({ parts: [], features: ['sse2', 'aes'] })).toBeNull();
});

test.each([
  [CORTEX_A55, 'Cortex-A55'],
  [UNLISTED_CORE, 'HiSilicon 0xd05'],
  [{ implementer: 0x7, partNumber: 0x1 }, '0x07 0x001'],
])('names the core %j as %s', (part, expectedName) => {
  expect(getCoreName(part)).toBe(expectedName);
});
