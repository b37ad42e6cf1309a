import { expect, test } from '../support/fixtures';
import { openCategory } from '../support/openCategory';
import type { Preview } from '../support/Preview';
import { getRow, grantRadioPermissions } from './navigation';

const SSID_LABEL = 'Name (SSID)';

async function setLocationPermissions(
  preview: Preview,
  preciseState: string,
  approximateState = preciseState,
) {
  await preview.panel.getByLabel('Precise location').selectOption(preciseState);
  await preview.panel
    .getByLabel('Approximate location')
    .selectOption(approximateState);
}

test.beforeEach(({ preview }) => preview.open());

test('acceptance 8: denied location shows "Permission needed" instead of the SSID', async ({
  preview,
}) => {
  await setLocationPermissions(preview, 'denied');
  await openCategory(preview, 'wifi');
  await preview.getButton('Grant permission').click();

  await expect(preview.lastActivity).toContainText('ACCESS_FINE_LOCATION');
  await expect(getRow(preview, SSID_LABEL)).toContainText('Permission needed');
  await expect(preview.getText('Maple Street')).toHaveCount(0);
});

test('granting location reveals the SSID', async ({ preview }) => {
  await openCategory(preview, 'wifi');
  await preview.getButton('Grant permission').click();

  await expect(getRow(preview, SSID_LABEL)).toContainText('Maple Street');
});

test('a permanently denied permission is granted through the app settings', async ({
  preview,
}) => {
  await setLocationPermissions(preview, 'blocked');
  await openCategory(preview, 'wifi');
  await preview.getButton('Grant permission').click();
  // The button ignores a second press within its double-tap interval.
  await expect(async () => {
    await preview.getButton('Open app settings').click();
    expect(await preview.lastActivity.textContent()).toContain(
      'APPLICATION_DETAILS_SETTINGS',
    );
  }).toPass();

  await setLocationPermissions(preview, 'granted');
  await expect(getRow(preview, SSID_LABEL)).toContainText('Maple Street');
});

test('approximate location has its own message', async ({ preview }) => {
  await setLocationPermissions(preview, 'denied', 'granted');
  await openCategory(preview, 'wifi');

  await expect(
    preview.getText('Sonda has approximate location only'),
  ).toBeVisible();
});

test('disabled location leads to the location settings', async ({
  preview,
}) => {
  await grantRadioPermissions(preview);
  await openCategory(preview, 'wifi');
  await preview.panel.getByLabel('Location switch').uncheck();

  await expect(preview.getText('Location is off')).toBeVisible();
  await preview.getButton('Open settings').click();
  await expect(preview.lastActivity).toContainText('LOCATION_SOURCE_SETTINGS');
});

test('acceptance 12: a private DNS hostname shows its mode and host', async ({
  preview,
}) => {
  await openCategory(preview, 'wifi');
  await expect(getRow(preview, 'Private DNS mode')).toContainText('Automatic');

  await preview.panel.getByLabel('Private DNS host').fill('filter.example.net');
  await preview.panel.getByLabel('Private DNS mode').selectOption('hostname');

  await expect(getRow(preview, 'Private DNS mode')).toContainText('Hostname');
  await expect(getRow(preview, 'Private DNS host')).toContainText(
    'filter.example.net',
  );
});
