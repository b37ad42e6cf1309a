import { FAULT_KINDS } from '../../../dev/phones/faults';
import { createSimulatedPhone } from '../../../dev/phones/simulatedPhone';
import {
  CHECK_IDS,
  type SecurityCheck,
} from '../../../src/domain/audit/securityCheck';
import { createFakeDeviceProbe } from '../../support/FakeDeviceProbe';

const ALL_UNKNOWN = Object.fromEntries(CHECK_IDS.map(id => [id, 'unknown']));

function getNonPassingStatuses(checks: SecurityCheck[]) {
  return Object.fromEntries(
    checks
      .filter(({ status }) => status !== 'pass')
      .map(({ id, status }) => [id, status]),
  );
}

afterEach(() => jest.useRealTimers());

test('runChecks returns the nine checks in the order of CHECK_IDS', async () => {
  const checks = await createFakeDeviceProbe().runChecks();
  expect(checks.map(check => check.id)).toEqual(CHECK_IDS);
});

test.each([
  ['stock', 95, { hidden: 'warn' }],
  ['watched', 95, { hidden: 'warn' }],
  ['managed', 85, { admin: 'warn', hidden: 'warn', mdm: 'warn' }],
  [
    'rooted',
    30,
    {
      hidden: 'warn',
      bootloader: 'fail',
      selinux: 'fail',
      usbDebug: 'warn',
      root: 'fail',
    },
  ],
  ['silent', 100, ALL_UNKNOWN],
] as const)(
  '%s scores %i',
  async (profile, expectedScore, expectedStatuses) => {
    const probe = createFakeDeviceProbe({}, createSimulatedPhone(profile));
    const { summary, details } = await probe.runAudit();
    expect(getNonPassingStatuses(details.checks)).toEqual(expectedStatuses);
    expect(summary.score).toBe(expectedScore);
  },
);

test.each(['stock', 'silent'] as const)(
  'every check on %s has evidence',
  async profile => {
    const checks = await createFakeDeviceProbe(
      {},
      createSimulatedPhone(profile),
    ).runChecks();
    expect(checks.filter(check => check.evidence.length === 0)).toEqual([]);
  },
);

test('a dump decides only the checks whose facts it holds', async () => {
  const phone = createSimulatedPhone('stock');
  phone.system.setState({
    getpropDump:
      '[ro.boot.flash.locked]: [0]\n[ro.build.tags]: [release-keys]\n',
  });
  const checks = await createFakeDeviceProbe({}, phone).runChecks();
  expect(getNonPassingStatuses(checks)).toEqual({
    ...ALL_UNKNOWN,
    bootloader: 'fail',
  });
});

test.each(FAULT_KINDS)(
  'the fault %s affects only the check that needs the call',
  async fault => {
    jest.useFakeTimers();
    const phone = createSimulatedPhone('stock');
    phone.system.setState({ faults: { readSelinuxEnforceFile: fault } });
    const pendingChecks = createFakeDeviceProbe({}, phone).runChecks();
    await jest.runAllTimersAsync();
    expect(getNonPassingStatuses(await pendingChecks)).toEqual({
      hidden: 'warn',
      selinux: 'unknown',
    });
  },
);
