import { updateApp } from '../../../dev/phones/apps/appsState';
import { PACKAGE_NAMES } from '../../../dev/phones/apps/packageNames';
import {
  createSimulatedPhone,
  type SimulatedPhone,
} from '../../../dev/phones/simulatedPhone';
import { createSimulatedSource } from '../../../dev/phones/simulatedSource';
import { getWorstStatus } from '../../../src/domain/audit/auditSummary';
import { isFinding } from '../../../src/domain/audit/securityCheck';
import { serializeReport } from '../../../src/domain/audit/serializeReport';
import { formatHeadline, formatRemainder } from '../../../src/i18n/auditText';
import { createI18n } from '../../../src/i18n/createI18n';
import { formatReportText } from '../../../src/i18n/formatReportText';
import { getFormatter } from '../../../src/i18n/formatter';
import { createDeviceProbe } from '../../../src/probe/DeviceProbe';
import { createFakeDeviceProbe } from '../../support/FakeDeviceProbe';
import {
  createEntry,
  createTestIndex,
  LISTED_SHA1,
} from '../../support/watch/indicatorFixtures';
import { createSigningWithSha1 } from './surveySupport';

const i18n = createI18n('en');
const translate = i18n.getFixedT(null, 'audit');
const ORDINARY_PACKAGE = 'com.example.sudoku';

function auditPhone(phone: SimulatedPhone, index = createTestIndex()) {
  return createFakeDeviceProbe({}, phone).runAudit(index);
}

async function createReport(phone: SimulatedPhone) {
  const audit = await auditPhone(phone);
  return { ...audit, summary: { ...audit.summary, id: '1', name: 'Before' } };
}

test.each([
  ['stock', []],
  ['managed', ['userCertificates', 'proxy']],
  ['rooted', ['screenLock', 'securityPatch']],
  ['watched', ['watchers']],
] as const)('%s raises the findings %j', async (profile, expectedIds) => {
  const { findings } = (await auditPhone(createSimulatedPhone(profile)))
    .details;
  expect(
    findings.filter(({ status }) => isFinding(status)).map(({ id }) => id),
  ).toEqual(expectedIds);
});

test('no finding passes on a phone that reveals nothing', async () => {
  const { details } = await auditPhone(
    createSimulatedPhone('silent'),
    createTestIndex(createEntry()),
  );
  expect(new Set(details.findings.map(({ status }) => status))).toEqual(
    new Set(['unknown']),
  );
});

test('one package read serves the checks, the findings and the inventory', async () => {
  const methods: string[] = [];
  const source = createSimulatedSource(
    createSimulatedPhone('watched'),
    method => methods.push(method),
  );
  await createDeviceProbe(source).runAudit();
  expect(methods.filter(method => method === 'listPackages')).toHaveLength(1);
});

test('findings never move the score', async () => {
  const phone = createSimulatedPhone('watched');
  phone.watch.setState({ isDeviceSecure: false });
  phone.radios.setState({ isVpnActive: true });
  const { score, statusCounts } = (
    await auditPhone(createSimulatedPhone('stock'))
  ).summary;
  expect((await auditPhone(phone)).summary).toMatchObject({
    score,
    statusCounts,
  });
});

describe('headline', () => {
  test('a serious app leads it, even beside a failed check', async () => {
    const phone = createSimulatedPhone('watched');
    phone.system.setState(({ properties }) => ({
      properties: { ...properties, 'ro.build.tags': 'test-keys' },
    }));
    const { summary } = await auditPhone(phone);
    expect(formatHeadline(translate, summary)).toBe(
      '1 app may be watching this phone',
    );
    expect(formatRemainder(translate, summary)).toBe('2 more to review');
  });

  test('a certificate match leads it', async () => {
    const phone = createSimulatedPhone('watched');
    updateApp(phone, PACKAGE_NAMES.monitoringApp, {
      signing: createSigningWithSha1(LISTED_SHA1),
    });
    const { summary } = await auditPhone(phone, createTestIndex(createEntry()));
    expect(formatHeadline(translate, summary)).toBe(
      '1 app matches known stalkerware',
    );
  });

  test('nine passes are not green while accessibility is unread', async () => {
    const phone = createSimulatedPhone('stock');
    updateApp(phone, PACKAGE_NAMES.safetyCore, { launcherActivity: 'enabled' });
    phone.system.setState({ faults: { readEnabledServices: 'denied' } });
    const { summary } = await auditPhone(phone);
    expect(getWorstStatus(summary)).toBe('unknown');
    expect(formatHeadline(translate, summary)).toBe(
      'Nothing found in what could be read',
    );
  });
});

describe('shared report', () => {
  test('the text names the flagged app before the checks', async () => {
    const text = formatReportText(
      await createReport(createSimulatedPhone('watched')),
      i18n,
      getFormatter('en'),
    );
    expect(text.split('\n').find(line => line.startsWith('['))).toBe(
      `[Look at this first] ${PACKAGE_NAMES.monitoringApp} · System Update Service`,
    );
  });

  test('neither format holds the inventory', async () => {
    const report = await createReport(createSimulatedPhone('watched'));
    expect(JSON.stringify(report.inventory)).toContain(ORDINARY_PACKAGE);
    expect(serializeReport(report)).not.toContain(ORDINARY_PACKAGE);
    expect(formatReportText(report, i18n, getFormatter('en'))).not.toContain(
      ORDINARY_PACKAGE,
    );
  });

  test('a certificate name cannot forge a line', async () => {
    const phone = createSimulatedPhone('stock');
    phone.watch.setState({
      userCertificates: [
        { alias: 'user:1.0', subject: { value: 'CN=A\n[Pass] Forged' } },
      ],
    });
    expect(
      formatReportText(await createReport(phone), i18n, getFormatter('en')),
    ).not.toMatch(/^\[Pass\] Forged/m);
  });
});
