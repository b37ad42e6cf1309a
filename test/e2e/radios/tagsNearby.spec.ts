import type { PhoneProfile } from '../../../dev/phones/profiles';
import { expect, test } from '../support/fixtures';
import type { Preview } from '../support/Preview';
import { grantRadioPermissions, openTagsNearby } from './navigation';

function isScanRunning(preview: Preview) {
  return preview.page.evaluate(
    () => window.sondaPreview.phone.radios.getState().isBleScanRunning,
  );
}

function setForeground(preview: Preview, isForeground: boolean) {
  return preview.page.evaluate(
    state => window.sondaPreview.phone.system.setState(state),
    { isForeground },
  );
}

async function startScan(preview: Preview, phone: PhoneProfile) {
  await preview.open({ phone });
  await grantRadioPermissions(preview);
  await openTagsNearby(preview);
  await expect(preview.app.getByTestId('tag-group-tag')).toBeVisible();
}

test('granting the permissions starts the scan, which finds the hidden tag', async ({
  preview,
}) => {
  await preview.open({ phone: 'watched' });
  await openTagsNearby(preview);
  await expect(preview.screenTitle).toHaveText('Tags nearby');
  await preview.getButton('Grant permission').click();

  await expect(preview.getText('1 tag away from its owner')).toBeVisible();
});

test('headphones and phones are not listed as tags', async ({ preview }) => {
  await startScan(preview, 'stock');

  await expect(
    preview.app.getByTestId('tag-group-tag').getByRole('button'),
  ).toHaveText([/Chipolo/, /SmartTag/]);
  await expect(preview.getText('2 tags detected')).toBeVisible();
});

test('the signal rises as the phone approaches a tag', async ({ preview }) => {
  await startScan(preview, 'watched');
  await preview.getButton(/Apple AirTag/).click();
  const signalHero = preview.app.getByTestId('tag-signal-hero');
  await expect(signalHero).toContainText('Medium signal');

  await preview.panel.getByLabel('Closeness to the AirTag').fill('100');
  await expect(signalHero).toContainText('Strong signal');
});

test('leaving the screen stops the scan', async ({ preview }) => {
  await startScan(preview, 'stock');
  await preview.goBack();

  await expect(preview.screenTitle).toHaveText('Bluetooth');
  expect(await isScanRunning(preview)).toBe(false);
});

test('a scan stopped by the background restarts only on a tap', async ({
  preview,
}) => {
  await startScan(preview, 'stock');
  await setForeground(preview, false);
  await expect(preview.getText('Scan stopped early')).toBeVisible();
  await setForeground(preview, true);
  await expect(preview.getText('2 tags detected')).toBeVisible();
  expect(await isScanRunning(preview)).toBe(false);

  await preview.getButton('Scan again').click();
  await expect.poll(() => isScanRunning(preview)).toBe(true);
});
