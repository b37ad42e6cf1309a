import { createAuditStore } from '../../../src/store/auditStore';
import { StoreScope } from '../../../src/store/storeScope';
import { createTestServices } from '../../support/testServices';

let services: ReturnType<typeof createTestServices>;

beforeEach(() => {
  services = createTestServices();
});

function startStore() {
  return createAuditStore(new StoreScope(services));
}

test('the last audit survives a restart', async () => {
  const store = startStore();
  await store.getState().runAudit();
  const restartedStore = startStore();
  restartedStore.getState().loadDetails();
  expect(restartedStore.getState().summary?.score).toBe(95);
  expect(restartedStore.getState().details).toEqual(store.getState().details);
});

test('start-up reads only the summary', async () => {
  await startStore().getState().runAudit();
  const getString = jest.spyOn(services.storage, 'getString');
  startStore();
  expect(getString.mock.calls).toEqual([['lastAudit/summary']]);
});

test('a second call during a run starts no second run', async () => {
  const probeRun = jest.spyOn(services.probe, 'runAudit');
  const { runAudit } = startStore().getState();
  await Promise.all([runAudit(), runAudit()]);
  expect(probeRun).toHaveBeenCalledTimes(1);
});

test('a run that ends after all data is deleted writes nothing', async () => {
  const scope = new StoreScope(services);
  const pendingRun = createAuditStore(scope).getState().runAudit();
  scope.dispose();
  await pendingRun;
  expect(services.storage.getAllKeys()).toEqual([]);
});

test('a failed write is reported and the result stays in memory', async () => {
  jest.spyOn(services.storage, 'set').mockImplementation(() => {
    throw new Error('ENOSPC');
  });
  const store = startStore();
  await store.getState().runAudit();
  expect(store.getState()).toMatchObject({
    hasWriteFailed: true,
    summary: { score: 95 },
  });
});

test('a rejected run ends with its cause', async () => {
  jest
    .spyOn(services.probe, 'runAudit')
    .mockRejectedValue(new Error('out of memory'));
  const store = startStore();
  await store.getState().runAudit();
  expect(store.getState()).toMatchObject({
    isRunning: false,
    errorText: 'Error: out of memory',
  });
});
