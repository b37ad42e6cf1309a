import { PACKAGE_NAMES } from '../../../dev/phones/apps/packageNames';
import { expect, test } from '../support/fixtures';
import { getAppRows, openAppDetail } from './appsPage';

test.beforeEach(async ({ preview }) => {
  await preview.open();
  await openAppDetail(preview, PACKAGE_NAMES.chat);
});

test('sensitive permissions are explained, granted ones first', async ({
  preview,
}) => {
  const rows = preview.app
    .getByTestId('permissions-dangerous')
    .getByTestId('permission-row');
  await expect(rows.first()).toHaveText(
    /Take photos and record video\..*Granted/,
  );
  await expect(rows.last()).toHaveText(
    /Know exactly where you are\..*Not granted/,
  );
});

test('App settings opens the page of this package', async ({ preview }) => {
  await preview.getButton('App settings').click();
  await expect(preview.lastActivity).toContainText(
    `APPLICATION_DETAILS_SETTINGS package:${PACKAGE_NAMES.chat}`,
  );
});

test('the shared report holds the installer, the signer and the permissions', async ({
  preview,
}) => {
  await preview.getButton('Share report').click();
  await expect(preview.lastActivity).toContainText('Source: Google Play');
  await expect(preview.lastActivity).toContainText(/SHA-256: [0-9a-f]{64}/);
  await expect(preview.lastActivity).toContainText(
    'android.permission.CAMERA (Granted)',
  );
});

test('usage access replaces the APK size with the storage breakdown', async ({
  preview,
}) => {
  const apkNote = preview.getText('Only the installation files (APK).');
  await expect(apkNote).toBeVisible();
  await preview.panel.getByLabel('Usage access for Sonda').check();
  await expect(preview.getButton(/^Cache /)).toBeVisible();
  await expect(apkNote).toHaveCount(0);
});

test('an app removed meanwhile shows a message and leaves the list', async ({
  preview,
}) => {
  await preview.panel
    .getByLabel('App', { exact: true })
    .selectOption(PACKAGE_NAMES.chat);
  await preview.panel.getByRole('button', { name: 'Remove app' }).click();
  await expect(
    preview.getText('This app is no longer installed'),
  ).toBeVisible();
  await preview.getButton('Go back').click();
  await expect(preview.getText('No apps match')).toBeVisible();
  await expect(getAppRows(preview)).toHaveCount(0);
});
