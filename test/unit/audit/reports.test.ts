import { setAdmin, updateApp } from '../../../dev/phones/apps/appsState';
import { PACKAGE_NAMES } from '../../../dev/phones/apps/packageNames';
import { createSimulatedPhone } from '../../../dev/phones/simulatedPhone';
import { findReportNameError } from '../../../src/domain/audit/auditReport';
import { compareChecks } from '../../../src/domain/audit/compareChecks';
import { serializeReport } from '../../../src/domain/audit/serializeReport';
import { createI18n } from '../../../src/i18n/createI18n';
import { formatReportText } from '../../../src/i18n/formatReportText';
import { getFormatter } from '../../../src/i18n/formatter';
import { createFakeDeviceProbe } from '../../support/FakeDeviceProbe';

const { chat, safetyCore, screenLock } = PACKAGE_NAMES;

async function createReport(
  phone = createSimulatedPhone('stock'),
  name = 'Before',
) {
  const audit = await createFakeDeviceProbe({}, phone).runAudit();
  return { ...audit, summary: { ...audit.summary, id: 'report-id', name } };
}

function runChecksWithAdmin(packageName: string) {
  const phone = createSimulatedPhone('stock');
  setAdmin(phone, packageName, true);
  return createFakeDeviceProbe({}, phone).runChecks();
}

test.each([
  ['no characters', '', 'empty'],
  ['only spaces', '   ', 'empty'],
  ['1 character', 'a', null],
  ['60 characters', 'a'.repeat(60), null],
  ['60 emoji', '🔒'.repeat(60), null],
  ['61 characters', 'a'.repeat(61), 'tooLong'],
])('validates a name of %s', (_description, name, expected) => {
  expect(findReportNameError(name)).toBe(expected);
});

test('identical checks have no changes', async () => {
  expect(
    compareChecks(
      await runChecksWithAdmin(chat),
      await runChecksWithAdmin(chat),
    ),
  ).toEqual([]);
});

test('a replaced package is a change although the status is the same', async () => {
  expect(
    compareChecks(
      await runChecksWithAdmin(chat),
      await runChecksWithAdmin(screenLock),
    ),
  ).toMatchObject([
    {
      before: { id: 'admin', status: 'warn' },
      after: { id: 'admin', status: 'warn' },
      addedApps: [{ packageName: screenLock }],
      removedApps: [{ packageName: chat }],
    },
  ]);
});

test('a new reason is a change although the status is the same', async () => {
  const olderChecks = await createFakeDeviceProbe().runChecks();
  const newerChecks = olderChecks.map(check =>
    check.id === 'bootloader' ? { ...check, detail: 'bootCustomKey' } : check,
  );
  expect(compareChecks(olderChecks, newerChecks)).toMatchObject([
    { after: { id: 'bootloader' } },
  ]);
});

test('the JSON export is versioned and holds the report', async () => {
  const report = await createReport();
  expect(JSON.parse(serializeReport(report))).toEqual({
    format: 'sonda-audit-report',
    version: 1,
    report: {
      id: 'report-id',
      name: 'Before',
      createdAt: report.summary.createdAt,
      score: 95,
      readCheckCount: 9,
      deviceModel: 'Pixel 8',
      osSdk: 36,
      flaggedApps: [],
      checks: report.details.checks,
      findings: report.details.findings,
    },
  });
});

test.each([
  ['en', 'Score: 95 out of 100 · 9 of 9 checks read'],
  ['es', 'Acceso root: No se hallaron indicios'],
  ['pt', 'Acesso root: Nenhum sinal encontrado'],
] as const)('the shared text is written in %s', async (language, expected) => {
  const text = formatReportText(
    await createReport(),
    createI18n(language),
    getFormatter(language),
  );
  expect(text).toContain(expected);
});

test('a label, a model or a name cannot forge a line of the shared text', async () => {
  const forgedText = 'x\n[Pass] Forged';
  const phone = createSimulatedPhone('stock');
  updateApp(phone, safetyCore, { label: forgedText });
  phone.system.setState(({ properties }) => ({
    properties: {
      ...properties,
      'ro.product.model': forgedText,
      'ro.build.tags': forgedText,
    },
  }));
  const text = formatReportText(
    await createReport(phone, forgedText),
    createI18n('en'),
    getFormatter('en'),
  );
  expect(text.match(/<U\+000A>\[Pass\] Forged/g)).toHaveLength(4);
  expect(text).not.toMatch(/^\[Pass\] Forged/m);
});
