import type { Audit } from '../../../src/domain/audit/auditSummary';
import { readReportDetails } from '../../../src/store/reportRecords';
import { createReportsStore } from '../../../src/store/reportsStore';
import { StoreScope } from '../../../src/store/storeScope';
import { createTestServices } from '../../support/testServices';

let services: ReturnType<typeof createTestServices>;
let audit: Audit;

beforeEach(async () => {
  services = createTestServices();
  audit = await services.probe.runAudit();
});

/** Returns the state of a new store over the same storage, as after a restart. */
function loadReportsState() {
  return createReportsStore(new StoreScope(services)).getState();
}

function listNames() {
  return loadReportsState().reports.map(report => report.name);
}

function saveReports(reportCount: number) {
  const { saveReport } = loadReportsState();
  for (let number = 1; number <= reportCount; number += 1) {
    saveReport(audit, `Report ${number}`);
  }
  return loadReportsState().reports;
}

function failSummaryWrites() {
  const { set } = services.storage;
  services.storage.set = (key, value) => {
    if (key.endsWith('/summary')) throw new Error('ENOSPC');
    set(key, value);
  };
}

test('a saved report reads back unchanged, with its name trimmed', () => {
  loadReportsState().saveReport(audit, '  Before ');
  const [summary] = loadReportsState().reports;
  expect(summary).toMatchObject({ ...audit.summary, name: 'Before' });
  expect(readReportDetails(services.storage, summary.id)).toEqual(
    audit.details,
  );
});

test('listing reads only summaries', () => {
  const [{ id }] = saveReports(1);
  const getString = jest.spyOn(services.storage, 'getString');
  loadReportsState();
  expect(getString.mock.calls).toEqual([[`report/${id}/summary`]]);
});

test('renaming keeps the order of the reports', () => {
  const [, oldest] = saveReports(2);
  loadReportsState().renameReport(oldest, 'First');
  expect(listNames()).toEqual(['Report 2', 'First']);
});

test('deleting removes every key of the report', () => {
  const [{ id }] = saveReports(1);
  loadReportsState().deleteReport(id);
  expect(services.storage.getAllKeys()).toEqual([]);
});

test('undo restores the summary and the details', () => {
  const reports = saveReports(1);
  const state = loadReportsState();
  state.undoDeletion(state.deleteReport(reports[0].id));
  expect(loadReportsState().reports).toEqual(reports);
  expect(readReportDetails(services.storage, reports[0].id)).toEqual(
    audit.details,
  );
});

test('the 51st report replaces the oldest', () => {
  saveReports(51);
  expect(listNames()).toHaveLength(50);
  expect(listNames()).not.toContain('Report 1');
});

test('a new report is kept at the limit even when the clock was set back', () => {
  saveReports(50);
  const summary = { ...audit.summary, createdAt: '2001-01-01T00:00:00.000Z' };
  loadReportsState().saveReport({ ...audit, summary }, 'Backdated');
  expect(listNames()).toContain('Backdated');
});

test('a failed save at the limit changes no key', () => {
  saveReports(50);
  const expectedKeys = services.storage.getAllKeys();
  failSummaryWrites();
  expect(loadReportsState().saveReport(audit, 'Unsaved')).toBe(false);
  expect(services.storage.getAllKeys()).toEqual(expectedKeys);
});

test('a failed undo is reported', () => {
  const [{ id }] = saveReports(1);
  const entries = loadReportsState().deleteReport(id);
  failSummaryWrites();
  expect(loadReportsState().undoDeletion(entries)).toBe(false);
});

test.each([
  '{"version":1,"da',
  '{"version":2,"data":{}}',
  '{"version":1,"data":{"score":"x"}}',
  'null',
])('the corrupt summary %s affects only its own report', text => {
  const [, { id }] = saveReports(3);
  services.storage.set(`report/${id}/summary`, text);
  expect(listNames()).toEqual(['Report 3', 'Report 1']);
  expect(loadReportsState().unreadableIds).toEqual([id]);
});

test('saving leaves the parts of an unreadable report in storage', () => {
  const [{ id }] = saveReports(1);
  services.storage.set(`report/${id}/summary`, 'corrupt');
  saveReports(1);
  expect(readReportDetails(services.storage, id)).toEqual(audit.details);
});
