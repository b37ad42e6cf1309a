import { PACKAGE_NAMES } from '../../../dev/phones/apps/packageNames';
import { expect, test } from '../support/fixtures';
import type { Preview } from '../support/Preview';
import {
  openHistory,
  openSaveDialog,
  runAudit,
  saveNewReport,
  setAdminPackages,
  submitReportName,
} from './auditSteps';
import { seedReports } from './seedReports';

async function chooseMenuAction(
  preview: Preview,
  reportName: string,
  action: string,
) {
  await preview.getButton(`Actions for ${reportName}`).click();
  await preview.app.getByRole('menuitem', { name: action }).click();
}

test.beforeEach(({ preview }) => preview.open());

test('acceptance 7: a saved report is listed, and a swipe deletes it permanently', async ({
  preview,
}) => {
  await saveNewReport(preview, 'Before');
  await preview.restart();
  await openHistory(preview);
  const row = preview.app.getByTestId('report-row');
  await expect(row).toContainText(/Before.*\d{4}, \d+:\d\d/);
  await expect(row.getByRole('img')).toHaveText('95');
  await preview.swipeLeft(row);
  await expect(preview.getText('No saved reports')).toBeVisible();
  await preview.restart();
  await openHistory(preview);
  await expect(preview.getText('No saved reports')).toBeVisible();
});

test('Undo restores a swiped report with its checks', async ({ preview }) => {
  await seedReports(preview, ['rooted']);
  await openHistory(preview);
  await preview.swipeLeft(preview.app.getByTestId('report-row'));
  await preview.getButton('Undo').click();
  await preview.app.getByTestId('report-row').click();
  await expect(preview.screenTitle).toHaveText('Report 1');
  await expect(preview.app.getByTestId('check-root')).toContainText(
    PACKAGE_NAMES.rootManager,
  );
});

test('deleting an open report returns to History', async ({ preview }) => {
  await seedReports(preview, ['stock']);
  await openHistory(preview);
  await preview.app.getByTestId('report-row').click();
  await expect(preview.screenTitle).toHaveText('Report 1');
  await chooseMenuAction(preview, 'Report 1', 'Delete');
  await expect(preview.getText('No saved reports')).toBeVisible();
});

test('renaming refuses 0 and 61 characters with the reason', async ({
  preview,
}) => {
  await seedReports(preview, ['stock']);
  await openHistory(preview);
  await chooseMenuAction(preview, 'Report 1', 'Rename');
  await submitReportName(preview, '');
  await expect(
    preview.getText('Enter a name of 1 to 60 characters.'),
  ).toBeVisible();
  await submitReportName(preview, 'a'.repeat(61));
  await expect(
    preview.getText('This name has 61 characters. The limit is 60.'),
  ).toBeVisible();
  await submitReportName(preview, 'At purchase');
  await expect(preview.app.getByTestId('report-row')).toContainText(
    'At purchase',
  );
});

test('a failed save is shown and keeps the typed name', async ({ preview }) => {
  await runAudit(preview);
  await preview.panel.getByLabel('Storage is full').check();
  await openSaveDialog(preview);
  await submitReportName(preview, 'Before');
  const dialog = preview.app.getByRole('dialog');
  await expect(dialog).toContainText('Could not save');
  await expect(dialog.getByRole('textbox')).toHaveValue('Before');
});

test('at 50 reports, saving names the one that it drops', async ({
  preview,
}) => {
  await seedReports(preview, Array(50).fill('silent'));
  await runAudit(preview);
  await openSaveDialog(preview);
  const dialog = preview.app.getByRole('dialog');
  await expect(dialog).toContainText('deletes the oldest: “Report 1”');
  await submitReportName(preview, 'Newest');
  await openSaveDialog(preview);
  await expect(dialog).toContainText('deletes the oldest: “Report 2”');
});

test('a comparison lists packages that changed under the same status', async ({
  preview,
}) => {
  await setAdminPackages(preview, [PACKAGE_NAMES.screenLock]);
  await saveNewReport(preview, 'Before');
  await setAdminPackages(preview, [PACKAGE_NAMES.chat]);
  await saveNewReport(preview, 'After');
  await openHistory(preview);
  await preview.getButton('Compare two reports').click();
  await preview.app.getByRole('checkbox', { name: 'After' }).click();
  await preview.app.getByRole('checkbox', { name: 'Before' }).click();
  await preview.getButton('Compare').click();
  await expect(preview.getText('1 check changed')).toBeVisible();
  const change = preview.app.getByTestId('change-admin');
  await expect(change.getByTestId('added-apps')).toContainText(
    PACKAGE_NAMES.chat,
  );
  await expect(change.getByTestId('removed-apps')).toContainText(
    PACKAGE_NAMES.screenLock,
  );
});

test('reports are shared as text and as a JSON file', async ({ preview }) => {
  await seedReports(preview, ['stock', 'managed']);
  await openHistory(preview);
  await chooseMenuAction(preview, 'Report 1', 'Share as text');
  await expect(preview.lastActivity).toContainText('[Warn] Hidden apps');
  await chooseMenuAction(preview, 'Report 2', 'Share as JSON');
  await expect(preview.lastActivity).toContainText(
    /Shared file: sonda-audit-[\d-]+\.json/,
  );
  expect(
    JSON.parse(await preview.lastActivity.locator('pre').innerText()),
  ).toMatchObject({
    version: 1,
    report: { name: 'Report 2', score: 85 },
  });
});

test('corrupt reports do not affect the others', async ({ preview }) => {
  await seedReports(preview, ['stock', 'stock', 'stock'], {
    'report/1/summary': '{',
    'report/2/details': '{',
  });
  await openHistory(preview);
  await expect(preview.app.getByTestId('report-row')).toHaveCount(2);
  await expect(preview.getText('1 saved report cannot be read')).toBeVisible();
  await preview.getText('Report 2').click();
  await expect(preview.getText('Its saved data is damaged')).toBeVisible();
});
