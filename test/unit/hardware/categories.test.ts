import fc from 'fast-check';
import { FAULT_KINDS } from '../../../dev/phones/faults';
import { createHardwareSource } from '../../../dev/phones/hardware/hardwareSource';
import type {
  CategoryContent,
  Localization,
} from '../../../src/categories/CategoryDefinition';
import { hardwareCategories } from '../../../src/categories/hardware';
import { cpuCategory } from '../../../src/categories/hardware/cpuCategory';
import { formatRowLine } from '../../../src/categories/report';
import type { DeviceProbe } from '../../../src/probe/DeviceProbe';
import { createLocalization } from '../../support/localization';
import { createMemoryStore } from '../../support/memoryStore';
import { createTestPhone } from './testPhone';

const ENGLISH = createLocalization();
const LOCALIZATIONS = [
  ENGLISH,
  createLocalization('es'),
  createLocalization('pt'),
];
const INVALID_TEXT = /NaN|undefined|null|unknown|∞|\{\{|2.147.483/;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function listRows(...contents: CategoryContent[]) {
  return contents
    .flatMap(content => content.sections)
    .flatMap(section => section.rows);
}

async function readRows(
  probe: DeviceProbe,
  localization: Localization = ENGLISH,
) {
  const contents = Promise.all(
    hardwareCategories.map(async category =>
      category.describeData(
        await category.readData(probe, createMemoryStore()),
        localization,
      ),
    ),
  );
  await jest.runAllTimersAsync();
  return listRows(...(await contents));
}

async function readReport(
  probe: DeviceProbe,
  localization: Localization = ENGLISH,
) {
  const rows = await readRows(probe, localization);
  return rows.map(row => formatRowLine(row, localization)).join('\n');
}

test.each([
  ['stock', 'ARM version: ARMv9-A'],
  ['stock', 'Advertised: 8 GB'],
  ['stock', 'Uptime: 3 d 04:24:00'],
  ['stock', 'SD cards and USB drives: None'],
  ['stock', 'HDR formats: HDR10, HLG, HDR10+'],
  ['managed', 'CPU use (estimate): '],
  ['managed', 'Used: 84.8 GB of 256 GB'],
  ['managed', 'Charge cycles: Not available'],
  ['rooted', 'Core 4: Offline'],
  ['rooted', 'Swap: Switched off'],
  ['rooted', 'SELinux: Permissive'],
  ['rooted', 'Current: -'],
] as const)('the %s phone shows "%s"', async (profile, expectedText) => {
  expect(await readReport(createTestPhone(profile).probe)).toContain(
    expectedText,
  );
});

test('numbers follow the language', async () => {
  const report = await readReport(
    createTestPhone().probe,
    createLocalization('pt'),
  );

  expect(report).toContain('Tensão: 4,124 V');
});

test('every row of the silent phone is unavailable', async () => {
  const rows = await readRows(createTestPhone('silent').probe);
  const valueKinds = rows.map(row => 'value' in row && row.value.kind);

  expect(new Set(valueKinds)).toEqual(new Set(['unavailable']));
});

test('no combination of faults puts an invalid value in a row', async () => {
  const methods = Object.keys(createHardwareSource(createTestPhone().phone));
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('stock', 'managed', 'rooted'),
      fc.constantFrom(...LOCALIZATIONS),
      fc.dictionary(
        fc.constantFrom(...methods),
        fc.constantFrom(...FAULT_KINDS),
      ),
      async (profile, localization, faults) => {
        const { phone, probe } = createTestPhone(profile);
        phone.system.setState({ faults });

        expect(await readReport(probe, localization)).not.toMatch(INVALID_TEXT);
      },
    ),
    { numRuns: 60 },
  );
});

test('a refresh names a cluster that was offline at the first read', async () => {
  const { phone, probe } = createTestPhone();
  phone.hardware.setState({ offlineCoreIndexes: [8] });
  const firstData = await cpuCategory.readData(probe, createMemoryStore());
  phone.hardware.setState({ offlineCoreIndexes: [] });

  const data = await cpuCategory.refreshData!(probe, firstData);

  expect(listRows(cpuCategory.describeData(data, ENGLISH))[0]?.label).toBe(
    '1 × Cortex-X3',
  );
});

test('a refresh does not read the CPU’s static facts again', async () => {
  const { probe, calledMethods } = createTestPhone('rooted');
  const firstData = await cpuCategory.readData(probe, createMemoryStore());
  calledMethods.length = 0;

  await cpuCategory.refreshData!(probe, firstData);

  expect(calledMethods).toEqual(['readCpuSample', 'readCpuPolicy']);
});
