import { PACKAGE_NAMES } from '../../../dev/phones/apps/packageNames';
import { expect, test } from '../support/fixtures';
import { getAppRows, openAppList, readRowTexts } from './appsPage';

test('acceptance 4: System shows only system apps, and "cam" narrows the list', async ({
  preview,
}) => {
  await preview.open();
  await openAppList(preview);
  const userRows = getAppRows(preview).filter({
    hasNot: preview.page.getByText('System', { exact: true }),
  });
  await expect(userRows.first()).toBeVisible();

  await preview.app.getByRole('radio', { name: 'System 100' }).click();
  await expect(userRows).toHaveCount(0);

  await preview.app
    .getByPlaceholder('Search by name or package')
    .pressSequentially('cam');
  await expect
    .poll(() => readRowTexts(preview))
    .toEqual([
      expect.stringContaining('com.google.android.GoogleCamera'),
      expect.stringContaining('com.android.cameraextensions'),
    ]);
});

test('the Hidden badge also filters', async ({ preview }) => {
  await preview.open();
  await openAppList(preview);
  await preview.app.getByRole('checkbox', { name: 'Hidden 1' }).click();
  await expect(getAppRows(preview)).toHaveText([/SafetyCore.*Hidden/]);
});

test('a newly installed app leads the list sorted by install date', async ({
  preview,
}) => {
  await preview.open();
  await openAppList(preview);
  await preview.getButton('Name').click();
  await preview.app.getByRole('menuitem', { name: 'Install date' }).click();
  await preview.panel
    .getByRole('button', { name: 'Install an app from a file' })
    .click();
  await expect
    .poll(async () => (await readRowTexts(preview))[0])
    .toContain('Bright Flashlight');
});

test('returning from settings refreshes the list at the same scroll offset', async ({
  preview,
}) => {
  await preview.open();
  await openAppList(preview);
  await getAppRows(preview).first().hover();
  await preview.page.mouse.wheel(0, 1600);
  const chatRow = getAppRows(preview, PACKAGE_NAMES.chat);
  await chatRow.scrollIntoViewIfNeeded();

  await preview.panel
    .getByLabel('App', { exact: true })
    .selectOption(PACKAGE_NAMES.chat);
  await preview.panel.getByLabel('Draw over other apps').check();
  await expect(chatRow).toContainText('Overlay');
  await expect(chatRow).toBeInViewport();
});

test('returning from app detail does not read the list again', async ({
  preview,
}) => {
  await preview.open();
  await openAppList(preview);
  const { listPackages: expectedCount } = await preview.readCallCounts();
  await getAppRows(preview, 'AeroLink').click();
  await preview.goBack();
  await expect(getAppRows(preview, 'AeroLink')).toBeVisible();
  expect((await preview.readCallCounts()).listPackages).toBe(expectedCount);
});

test('granting the vendor permission completes a short list', async ({
  preview,
}) => {
  await preview.open();
  await openAppList(preview);
  await preview.panel.getByLabel('Maker filters the app list').check();
  await expect(preview.getText('This list seems short.')).toBeVisible();
  await preview.getButton('Grant permission').click();
  await expect(
    preview.app.getByRole('radio', { name: 'System 100' }),
  ).toBeVisible();
  await expect(preview.getText('This list seems short.')).toHaveCount(0);
});

test('rows and progress show while the slow facts are pending', async ({
  preview,
}) => {
  await preview.open({ phone: 'crowded' });
  await preview.page.evaluate(() =>
    window.sondaPreview.phone.system.setState({
      faults: { readPackageLabels: 'hang' },
    }),
  );
  await preview.openTab('Apps');
  await expect(getAppRows(preview).first()).toBeVisible();
  await expect(preview.app.getByTestId('apps-progress')).toContainText('0%');
  expect(await getAppRows(preview).count()).toBeLessThan(60);
});

test('a list covered by App detail mounts no more rows', async ({
  preview,
}) => {
  await preview.open();
  await openAppList(preview);
  await getAppRows(preview).first().click();
  await expect(preview.app.getByTestId('app-hero')).toBeVisible();
  expect(await preview.app.getByTestId('app-row').count()).toBeLessThan(60);
});

test('a read interrupted by leaving the tab finishes on return', async ({
  preview,
}) => {
  await preview.open();
  await preview.page.evaluate(() =>
    window.sondaPreview.phone.apps.setState({ readLatencyMs: 30 }),
  );
  await preview.openTab('Apps');
  await expect(getAppRows(preview).first()).toBeVisible();
  await preview.openTab('Settings');
  await preview.page.evaluate(() =>
    window.sondaPreview.phone.apps.setState({ readLatencyMs: 0 }),
  );
  await openAppList(preview);
  await expect(getAppRows(preview, 'AeroLink')).toContainText('MB');
});

test('a refused list names the cause and Retry recovers', async ({
  preview,
}) => {
  await preview.open();
  await preview.page.evaluate(() =>
    window.sondaPreview.phone.system.setState({
      faults: { listPackages: 'denied' },
    }),
  );
  await preview.openTab('Apps');
  await expect(
    preview.getText('Android refused Sonda’s request.'),
  ).toBeVisible();
  await preview.page.evaluate(() =>
    window.sondaPreview.phone.system.setState({ faults: {} }),
  );
  await preview.getButton('Retry').click();
  await expect(getAppRows(preview, 'AeroLink')).toBeVisible();
});
