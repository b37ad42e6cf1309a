import fc from 'fast-check';
import { formatCpuinfo } from '../../../dev/phones/hardware/models/modelFacts';
import { parseCpuinfo } from '../../../src/domain/hardware/cpu/cpuinfo';

const CORTEX_A53 = { implementer: 0x41, partNumber: 0xd03 };
const CORTEX_A72 = { implementer: 0x41, partNumber: 0xd08 };
const partNumbersArbitrary = fc.array(fc.nat(0xfff), {
  minLength: 1,
  maxLength: 16,
});

test('keeps the kernel’s indexes when offline cores are missing', () => {
  const cpuinfo = parseCpuinfo(`
    processor : 4
    CPU implementer : 0x41
    CPU part : 0xd03
    processor : 8
    CPU implementer : 0x41
    CPU part : 0xD08`);

  expect(cpuinfo?.processors).toEqual([
    { index: 4, part: CORTEX_A53 },
    { index: 8, part: CORTEX_A72 },
  ]);
});

test('assigns an old kernel’s single trailing part to no processor', () => {
  const cpuinfo = parseCpuinfo(`
    processor : 0
    processor : 1
    CPU implementer : 0x41
    CPU part : 0xd03`);

  expect(cpuinfo).toMatchObject({
    processors: [{ part: null }, { part: null }],
    parts: [CORTEX_A53],
  });
});

test('reads two parts from one line', () => {
  const cpuinfo = parseCpuinfo(
    'CPU implementer: 0x41\nCPU part: 0xd03 & 0xd08',
  );

  expect(cpuinfo?.parts).toEqual([CORTEX_A53, CORTEX_A72]);
});

test('counts only processor lines with a numeric value', () => {
  const cpuinfo = parseCpuinfo(`
    Processor : ARMv7 Processor rev 2 (v7l)
    processor : AArch64
    processor : 0`);

  expect(cpuinfo?.processors).toHaveLength(1);
});

test.each([
  ['MSM Hardware : A\nHardware : B ', 'B'],
  ['Hardware : Board: rev 2', 'Board: rev 2'],
  ['Hardware :', null],
  ['', null],
])('reads the hardware of %j as %j', (lines, expectedHardware) => {
  expect(parseCpuinfo(`processor : 0\n${lines}`)?.hardware).toBe(
    expectedHardware,
  );
});

test('lists only the features that every processor has', () => {
  const text =
    formatCpuinfo([0xd05], 'fp asimd atomics') +
    formatCpuinfo([0xd03], 'fp asimd');

  expect(parseCpuinfo(text)?.features).toEqual(['fp', 'asimd']);
});

test.each([
  '',
  '[ro.hardware]: [qcom]',
  'MemTotal: 100 kB',
  'CPU part : 0xd03',
])('refuses %j', text => {
  expect(parseCpuinfo(text)).toBeNull();
});

test('recovers any sequence of parts', () => {
  fc.assert(
    fc.property(partNumbersArbitrary, partNumbers => {
      const cpuinfo = parseCpuinfo(formatCpuinfo(partNumbers, 'fp'));

      expect(cpuinfo?.processors.map(({ part }) => part?.partNumber)).toEqual(
        partNumbers,
      );
    }),
  );
});

test('ignores how copying changed the whitespace', () => {
  fc.assert(
    fc.property(
      partNumbersArbitrary,
      fc.constantFrom('\r\n', '\r\r\n', '\r', '\n\n', ' \n    '),
      fc.constantFrom('', '    ', '\u00a0'),
      (partNumbers, lineEnding, tabReplacement) => {
        const text = formatCpuinfo(partNumbers, 'fp asimd');
        const copiedText = text
          .replace(/\n/g, lineEnding)
          .replace(/\t/g, tabReplacement);

        expect(parseCpuinfo(copiedText)).toEqual(parseCpuinfo(text));
      },
    ),
  );
});

test('gives a part to all processors or to none, whatever the line order', () => {
  const lineArbitrary = fc.oneof(
    fc.constantFrom(
      'processor : 1',
      'CPU implementer : 0x41',
      'CPU part : 0xd03',
    ),
    fc.string(),
  );
  fc.assert(
    fc.property(fc.array(lineArbitrary, { size: 'medium' }), lines => {
      const processors = parseCpuinfo(lines.join('\n'))?.processors ?? [];
      const namedCount = processors.filter(({ part }) => part !== null).length;

      expect([0, processors.length]).toContain(namedCount);
    }),
  );
});
