import type { AttestationState } from '../../../dev/phones/attestation/attestationState';
import { createSimulatedPhone } from '../../../dev/phones/simulatedPhone';
import {
  countAllStatuses,
  getWorstStatus,
} from '../../../src/domain/audit/auditSummary';
import { createAuditStore } from '../../../src/store/auditStore';
import { StoreScope } from '../../../src/store/storeScope';
import { createFakeDeviceProbe } from '../../support/FakeDeviceProbe';
import { createTestServices } from '../../support/testServices';

const UNLOCKED = { isBootloaderUnlocked: true };

let scope: StoreScope;
let store: ReturnType<typeof createAuditStore>;

beforeEach(async () => {
  scope = new StoreScope(createTestServices());
  store = createAuditStore(scope);
  await store.getState().runAudit();
});

async function recordAttestation(state: Partial<AttestationState>) {
  const phone = createSimulatedPhone('stock');
  phone.attestation.setState(state);
  const result = await createFakeDeviceProbe({}, phone).attestHardware();
  store.getState().recordAttestation(result);
}

function getHeadlineStatus() {
  return getWorstStatus(store.getState().summary!);
}

test('a hidden unlock makes the last audit serious', async () => {
  await recordAttestation(UNLOCKED);
  expect(getHeadlineStatus()).toBe('fail');
});

test('a hidden unlock does not change the score', async () => {
  await recordAttestation(UNLOCKED);
  expect(store.getState().summary?.score).toBe(95);
});

test('the finding survives a restart', async () => {
  await recordAttestation(UNLOCKED);
  store = createAuditStore(new StoreScope(scope.services));
  expect(getHeadlineStatus()).toBe('fail');
});

test('an unlock in an untrusted chain is no finding', async () => {
  await recordAttestation({ ...UNLOCKED, keystore: 'foreignRoot' });
  expect(getHeadlineStatus()).toBe('warn');
});

test('a later trusted answer removes the finding', async () => {
  await recordAttestation(UNLOCKED);
  await recordAttestation({});
  expect(getHeadlineStatus()).toBe('warn');
});

test.each(['software', 'replayed', 'failure'] as const)(
  'a later %s answer keeps the finding',
  async keystore => {
    await recordAttestation(UNLOCKED);
    await recordAttestation({ keystore });
    expect(getHeadlineStatus()).toBe('fail');
  },
);

test('an unlock that the bootloader check reports is counted once', async () => {
  const probe = createFakeDeviceProbe({}, createSimulatedPhone('rooted'));
  store = createAuditStore(new StoreScope({ ...scope.services, probe }));
  await store.getState().runAudit();
  await recordAttestation(UNLOCKED);
  const summary = store.getState().summary!;
  expect(countAllStatuses(summary).fail).toBe(summary.statusCounts.fail);
});

test('an answer that arrives after all data is deleted writes nothing', async () => {
  const { storage } = scope.services;
  storage.clearAll();
  scope.dispose();
  await recordAttestation(UNLOCKED);
  expect(storage.getAllKeys()).toEqual([]);
});
