import { expect, test } from '../support/fixtures';
import {
  getHostRow,
  openNetworkScan,
  restartWithSavedScans,
  runScanToEnd,
} from '../support/networkScan';

test.beforeEach(({ preview }) => preview.open());

test('a saved scan can be opened and shared after a restart', async ({
  preview,
}) => {
  await openNetworkScan(preview);
  await runScanToEnd(preview);
  await preview.restart();
  await openNetworkScan(preview);
  await preview.getButton('Saved scans').click();
  await preview.getButton(/11 devices/).click();
  await expect(getHostRow(preview, 'Living room')).toBeVisible();

  await preview.getButton('More actions').click();
  await preview.app.getByRole('menuitem', { name: 'Share as text' }).click();
  await expect(preview.lastActivity).toContainText(
    'MAC address: 00:00:5E:00:53:57',
  );
  await expect(preview.lastActivity).not.toContainText('Maple Street');
});

test('a swipe deletes a saved scan and Undo restores it', async ({
  preview,
}) => {
  await restartWithSavedScans(preview, 2);
  await openNetworkScan(preview);
  await preview.getButton('Saved scans').click();
  const rows = preview.app.getByTestId('saved-scan-row');
  await preview.swipeLeft(rows.first());
  await expect(rows).toHaveText([/Mar 1/]);
  await preview.getButton('Undo').click();
  await expect(rows).toHaveText([/Mar 2/, /Mar 1/]);
  await expect(preview.screenTitle).toHaveText('Saved scans');
});

test('the 21st scan is saved only after a warning that names the oldest', async ({
  preview,
}) => {
  await restartWithSavedScans(preview, 20);
  await openNetworkScan(preview);
  await preview.getButton('Scan').click();
  await expect(preview.app.getByRole('dialog')).toContainText('Mar 1, 2026');
  await preview.getButton('Cancel').click();
  await expect(preview.getText('This scan is not saved.')).toBeVisible();

  await preview.getButton('Save scan').click();
  await preview.getButton('Replace').click();
  await preview.getButton('Saved scans').click();
  await expect(preview.getText('20 of 20 scans kept')).toBeVisible();
  await expect(preview.getText('Mar 1, 2026')).toHaveCount(0);
});
