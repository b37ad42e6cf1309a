import { createSimulatedPhone } from '../../../dev/phones/simulatedPhone';
import { MAX_REPORT_COUNT } from '../../../src/domain/audit/auditReport';
import { createAuditStore } from '../../../src/store/auditStore';
import { writeImportedList } from '../../../src/store/indicatorRecords';
import {
  readReportDetails,
  readReportInventory,
} from '../../../src/store/reportRecords';
import { createReportsStore } from '../../../src/store/reportsStore';
import { StoreScope } from '../../../src/store/storeScope';
import { createTestServices } from '../../support/testServices';
import { createEntry } from '../../support/watch/indicatorFixtures';

let phone: ReturnType<typeof createSimulatedPhone>;
let services: ReturnType<typeof createTestServices>;

beforeEach(() => {
  phone = createSimulatedPhone('stock');
  services = createTestServices({}, phone);
});

function loadReports() {
  return createReportsStore(new StoreScope(services)).getState();
}

async function runAuditAfterRestart() {
  const store = createAuditStore(new StoreScope(services));
  await store.getState().runAudit();
  return store.getState();
}

async function saveReport() {
  const audit = await services.probe.runAudit();
  loadReports().saveReport(audit, 'Before');
  return { audit, id: loadReports().reports[0].id };
}

function listInventoryKeys() {
  return services.storage
    .getAllKeys()
    .filter(key => key.endsWith('/inventory'));
}

describe('last audit', () => {
  test('the first audit has no baseline', async () => {
    expect((await runAuditAfterRestart()).baseline).toBeNull();
  });

  test('the previous inventory is the baseline', async () => {
    const { inventory } = await runAuditAfterRestart();
    expect((await runAuditAfterRestart()).baseline).toEqual(inventory);
  });

  test.each(['listPackages', 'readPackageVisibility'])(
    'an audit in which %s fails keeps the baseline',
    async method => {
      const { inventory } = await runAuditAfterRestart();
      phone.system.setState({ faults: { [method]: 'throw' } });
      await runAuditAfterRestart();
      phone.system.setState({ faults: {} });
      expect((await runAuditAfterRestart()).baseline).toEqual(inventory);
    },
  );

  test('uses the imported list', async () => {
    writeImportedList(services.storage, {
      entries: [createEntry()],
      skippedValueCount: 0,
    });
    expect((await runAuditAfterRestart()).details?.findings).toContainEqual(
      expect.objectContaining({ id: 'stalkerware', detail: 'noMatch' }),
    );
  });
});

describe('saved report', () => {
  test('deleting it deletes its inventory', async () => {
    const { id } = await saveReport();
    loadReports().deleteReport(id);
    expect(listInventoryKeys()).toEqual([]);
  });

  test('undoing the deletion restores its inventory', async () => {
    const { audit, id } = await saveReport();
    loadReports().undoDeletion(loadReports().deleteReport(id));
    expect(readReportInventory(services.storage, id)).toEqual(audit.inventory);
  });

  test('the limit drops the inventory of the oldest report', async () => {
    const { audit, id } = await saveReport();
    for (let index = 0; index < MAX_REPORT_COUNT; index += 1) {
      loadReports().saveReport(audit, `Report ${index}`);
    }
    expect(listInventoryKeys()).toHaveLength(MAX_REPORT_COUNT);
    expect(readReportInventory(services.storage, id)).toBeNull();
  });

  test('one without findings or an inventory still opens', async () => {
    const { summary, details } = await services.probe.runAudit();
    const writePart = (part: string, data: object) =>
      services.storage.set(
        `report/old/${part}`,
        JSON.stringify({ version: 1, data }),
      );
    writePart('summary', {
      ...summary,
      name: 'Old',
      findingSummary: undefined,
    });
    writePart('details', { checks: details.checks });
    expect(loadReports().reports).toMatchObject([{ name: 'Old' }]);
    expect(readReportDetails(services.storage, 'old')).toEqual({
      checks: details.checks,
      findings: [],
      flaggedApps: [],
    });
  });
});

test('start-up and the History list read only summaries', async () => {
  const { id } = await saveReport();
  await runAuditAfterRestart();
  const getString = jest.spyOn(services.storage, 'getString');
  createAuditStore(new StoreScope(services));
  loadReports();
  expect(getString.mock.calls.flat()).toEqual([
    'lastAudit/summary',
    `report/${id}/summary`,
  ]);
});
