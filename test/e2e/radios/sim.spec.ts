import { expect, test } from '../support/fixtures';
import { openCategory } from '../support/openCategory';
import { getRow } from './navigation';

test.beforeEach(async ({ preview }) => {
  await preview.open();
  await openCategory(preview, 'sim');
});

test('the carrier is hidden until the phone permission is granted', async ({
  preview,
}) => {
  await expect(getRow(preview, 'Operator')).toContainText('Permission needed');
  await preview.getButton('Grant permission').click();
  await expect(getRow(preview, 'Operator')).toContainText('Example Mobile');
});

test('no SIM and no modem have different messages', async ({ preview }) => {
  await preview.panel.getByLabel('SIM cards').selectOption('noSim');
  await expect(preview.getText('no SIM or eSIM is active')).toBeVisible();

  await preview.panel.getByLabel('SIM cards').selectOption('noModem');
  await expect(preview.getText('has no mobile modem')).toBeVisible();
});
