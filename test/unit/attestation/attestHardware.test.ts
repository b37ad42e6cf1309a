import { fromBase64 } from '@exodus/bytes/base64.js';
import { createSimulatedPhone } from '../../../dev/phones/simulatedPhone';
import { createSimulatedSource } from '../../../dev/phones/simulatedSource';
import { createDeviceProbe } from '../../../src/probe/DeviceProbe';
import { createFakeDeviceProbe } from '../../support/FakeDeviceProbe';

test.each([
  ['stock', { verdict: 'verified' }],
  ['managed', { verdict: 'verified' }],
  ['rooted', { verdict: 'unlocked' }],
  ['silent', { kind: 'failed' }],
] as const)('the %s phone gives %j', async (profile, expectedResult) => {
  const probe = createFakeDeviceProbe({}, createSimulatedPhone(profile));
  expect(await probe.attestHardware()).toMatchObject(expectedResult);
});

test('each request sends a new 32-byte challenge', async () => {
  const source = createSimulatedSource(createSimulatedPhone('stock'));
  const requestSpy = jest.spyOn(source, 'requestKeyAttestation');
  const probe = createDeviceProbe(source);
  await Promise.all([probe.attestHardware(), probe.attestHardware()]);

  const [firstChallenge, secondChallenge] = requestSpy.mock.calls.map(
    ([text]) => fromBase64(text),
  );
  expect(firstChallenge).toHaveLength(32);
  expect(secondChallenge).not.toEqual(firstChallenge);
});
