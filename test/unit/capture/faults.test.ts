import { FAULT_KINDS } from '../../../dev/phones/faults';
import { createDeviceProbe } from '../../../src/probe/DeviceProbe';
import {
  createPermittedPhone,
  createReplayProbe,
  getVerdicts,
  takeCapture,
} from './captureSupport';

// These methods take their arguments from the response of the key's method.
const DEPENDENT_METHODS = {
  readCpuLists: [
    'readCpuCores',
    'readCpuCaches',
    'readCpuPolicy',
    'readCpuSamplePair',
  ],
  listPackages: ['readPackageLabels', 'readPackageDetails', 'readPackageSizes'],
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function runUntilSettled(pendingResult) {
  await jest.runAllTimersAsync();
  return pendingResult;
}

function createFaultySource(faults) {
  const { phone, source } = createPermittedPhone();
  phone.system.setState({ faults });
  return source;
}

async function captureFacts(faults) {
  jest.setSystemTime(Date.UTC(2027, 0, 1));
  return (await runUntilSettled(takeCapture(createFaultySource(faults)))).facts;
}

test.each(FAULT_KINDS)(
  'the %s fault in any one method changes no independent fact',
  async faultKind => {
    const expectedFacts = await captureFacts({});
    const methods = Object.keys(expectedFacts);
    for (const faultyMethod of methods) {
      const facts = await captureFacts({ [faultyMethod]: faultKind });
      const affectedMethods = [
        faultyMethod,
        ...(DEPENDENT_METHODS[faultyMethod] ?? []),
      ];
      expect(facts[faultyMethod]).not.toEqual(expectedFacts[faultyMethod]);
      for (const method of methods.filter(
        name => !affectedMethods.includes(name),
      )) {
        // A timeout advances the clock, and with it the CPU counters.
        const expected =
          method === 'readCpuSamplePair'
            ? { value: expect.any(Array) }
            : expectedFacts[method];
        expect(facts[method]).toEqual(expected);
      }
    }
  },
);

describe.each([
  'readEncryptionStatus',
  'readSystemProperties',
  'listPackages',
  'readPackageDetails',
  'readEnabledServices',
])('%s', method => {
  test.each(FAULT_KINDS)(
    'with the %s fault gives the same verdicts on replay',
    async faultKind => {
      const source = createFaultySource({ [method]: faultKind });
      const expected = getVerdicts(
        await runUntilSettled(createDeviceProbe(source).runAudit()),
      );
      const replayProbe = await runUntilSettled(createReplayProbe(source));
      expect(
        getVerdicts(await runUntilSettled(replayProbe.runAudit())),
      ).toEqual(expected);
    },
  );
});

test('a failed page of labels affects only its own packages', async () => {
  const { source } = createPermittedPhone('crowded');
  const readPackageLabels = jest
    .fn(source.readPackageLabels)
    .mockRejectedValueOnce(new Error('Binder died'));
  const { facts } = await runUntilSettled(
    takeCapture({ ...source, readPackageLabels }),
  );
  const { packages } = facts.readPackageLabels.value;
  const [firstPageNames] = readPackageLabels.mock.calls[0];
  expect(
    Object.keys(packages).filter(name => packages[name].missing === 'error'),
  ).toEqual(firstPageNames);
});

test('unsubscribing stops further native calls', async () => {
  const { phone, source, calledMethods } = createPermittedPhone();
  phone.system.setState({ faults: { readWifi: 'hang' } });
  const subscription = createDeviceProbe(source)
    .capturePhone({ appVersion: '1.0.0', includesApps: true })
    .subscribe();
  await jest.advanceTimersByTimeAsync(1);
  subscription.unsubscribe();
  await jest.runAllTimersAsync();
  expect(calledMethods).toContain('readWifi');
  expect(calledMethods).not.toContain('listPackages');
});
