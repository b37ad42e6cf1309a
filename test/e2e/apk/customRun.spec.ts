import { expect, test } from '../support/fixtures';
import { chooseChatActivity, openApkDetail } from './explorerActions';

const FLOWS = [
  {
    name: 'an activity',
    openDialog: chooseChatActivity,
    confirmLabel: 'Open',
    method: 'launchActivity',
    expectedLog:
      'com.example.bubblechat/com.example.bubblechat.settings.SettingsActivity',
  },
  {
    name: 'the installer',
    async openDialog(preview) {
      await openApkDetail(preview);
      await preview.getButton('Install').click();
    },
    confirmLabel: 'Open installer',
    method: 'startInstaller',
    expectedLog: 'Opened the installerapp.apk',
  },
];

test.beforeEach(({ preview }) => preview.open());

for (const { name, openDialog, confirmLabel, method, expectedLog } of FLOWS) {
  test(`${name} starts after the confirming tap`, async ({ preview }) => {
    await openDialog(preview);
    await preview.getButton(confirmLabel).click();
    await expect(preview.lastActivity).toContainText(expectedLog);
  });

  test(`${name} does not start when the dialog is cancelled`, async ({
    preview,
  }) => {
    await openDialog(preview);
    await preview.getButton('Cancel').click();
    await expect(preview.app.getByRole('dialog')).toHaveCount(0);
    expect(await preview.readCallCounts()).not.toHaveProperty(method);
  });

  test(`${name} that Android refuses shows the failure`, async ({
    preview,
  }) => {
    await preview.panel.getByLabel('Refuse launches').check();
    await openDialog(preview);
    await preview.getButton(confirmLabel).click();
    await expect(preview.getText('Could not open this screen')).toBeVisible();
  });
}
