import { expect, test } from '../support/fixtures';
import { openCategory } from '../support/openCategory';
import { getRow, grantRadioPermissions, setRadiosState } from './navigation';

test.beforeEach(({ preview }) => preview.open());

test('a denied permission and a disabled adapter have different messages', async ({
  preview,
}) => {
  await openCategory(preview, 'bluetooth');
  await expect(preview.getText('Nearby devices permission')).toBeVisible();

  await preview.getButton('Grant permission').click();
  await preview.panel.getByLabel('Bluetooth switch').uncheck();
  await expect(preview.getText('Bluetooth is off')).toBeVisible();
  await expect(preview.getText('Nearby devices permission')).toHaveCount(0);
});

test('only the paired tag has the Tag badge', async ({ preview }) => {
  await grantRadioPermissions(preview);
  await openCategory(preview, 'bluetooth');

  await expect(getRow(preview, 'Tag')).toHaveText([/Keys/]);
});

test('a last-seen time survives a restart', async ({ preview }) => {
  await grantRadioPermissions(preview);
  await openCategory(preview, 'bluetooth');
  await expect(getRow(preview, 'Pixel Buds Pro')).toContainText('Seen now');

  await preview.restart();
  await setRadiosState(preview, { areEarbudsConnected: false });
  await grantRadioPermissions(preview);
  await openCategory(preview, 'bluetooth');
  await expect(getRow(preview, 'Pixel Buds Pro')).toContainText(
    /Last seen .+\d:\d\d/,
  );
});
