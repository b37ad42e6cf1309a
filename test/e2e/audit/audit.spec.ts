import { PACKAGE_NAMES } from '../../../dev/phones/apps/packageNames';
import { expect, test } from '../support/fixtures';
import type { Preview } from '../support/Preview';
import { runAudit } from './auditSteps';

function getScoreGauge(preview: Preview) {
  return preview.app
    .getByTestId('audit-score')
    .getByRole('img', { name: 'Score' });
}

function loadDump(preview: Preview, buffer: Buffer) {
  return preview.panel
    .getByLabel('Load a getprop dump')
    .setInputFiles({ name: 'dump.txt', mimeType: 'text/plain', buffer });
}

test('acceptance 5: a device admin warns, is listed and costs 5 points', async ({
  preview,
}) => {
  await preview.open();
  await runAudit(preview);
  await expect(getScoreGauge(preview)).toHaveText('95');
  await preview.panel.getByLabel('Device admin').check();
  await runAudit(preview);
  const adminCheck = preview.app.getByTestId('check-admin');
  await expect(adminCheck).toContainText('Warn');
  await expect(adminCheck).toContainText(PACKAGE_NAMES.screenLock);
  await expect(getScoreGauge(preview)).toHaveText('90');
});

test('acceptance 6: USB debugging warns', async ({ preview }) => {
  await preview.open();
  await preview.panel.getByLabel('USB debugging').check();
  await runAudit(preview);
  await expect(preview.app.getByTestId('check-usbDebug')).toContainText('Warn');
});

test('a listed package opens App detail', async ({ preview }) => {
  await preview.open();
  await runAudit(preview);
  await preview.app
    .getByTestId('check-hidden')
    .getByText(PACKAGE_NAMES.safetyCore)
    .click();
  await expect(preview.getButton('Back')).toBeVisible();
  await expect(
    preview.getText('Android System SafetyCore').first(),
  ).toBeVisible();
});

test('a passed check opens to its evidence and its settings page', async ({
  preview,
}) => {
  await preview.open();
  await runAudit(preview);
  const check = preview.app.getByTestId('check-bootloader');
  await check.getByRole('button').click();
  await check.getByRole('button', { name: 'Show evidence' }).click();
  await expect(check).toContainText('ro.boot.verifiedbootstate = green');
  await check.getByRole('button', { name: 'Open settings' }).click();
  await expect(preview.lastActivity).toContainText(
    'APPLICATION_DEVELOPMENT_SETTINGS',
  );
});

test('the silent phone shows nine unknown checks and no pass', async ({
  preview,
}) => {
  await preview.open({ phone: 'silent' });
  await runAudit(preview);
  await expect(
    preview.app
      .getByTestId('checks-unknown')
      .getByText('Unknown', { exact: true }),
  ).toHaveCount(9);
  await expect(preview.app.getByTestId('audit-score')).toContainText(
    /Nothing could be read.*0 of 9 checks read/,
  );
  await expect(preview.getText(/^Pass/)).toHaveCount(0);
});

test('unread checks come before the findings beyond the score', async ({
  preview,
}) => {
  await preview.open({ phone: 'silent' });
  await runAudit(preview);
  await expect(
    preview.getText(/^(Could not be read|Beyond the score)$/),
  ).toHaveText(['Could not be read', 'Beyond the score']);
});

test('the last audit is shown again after a restart', async ({ preview }) => {
  await preview.open({ phone: 'rooted' });
  await runAudit(preview);
  await preview.restart();
  await preview.openTab('Security');
  await expect(getScoreGauge(preview)).toHaveText('30');
  await expect(preview.app.getByTestId('check-root')).toContainText('Fail');
});

test('a dump saved by PowerShell is audited until it is unloaded', async ({
  preview,
}) => {
  await preview.open();
  await loadDump(
    preview,
    Buffer.from('\ufeff[ro.boot.verifiedbootstate]: [orange]\r\n', 'utf16le'),
  );
  const unloadButton = preview.panel.getByRole('button', {
    name: 'Unload the dump',
  });
  await expect(unloadButton).toBeVisible();
  await runAudit(preview);
  await expect(preview.app.getByTestId('check-bootloader')).toContainText(
    'Fail',
  );
  await expect(preview.app.getByTestId('audit-score')).toContainText(
    '1 of 9 checks read',
  );
  await unloadButton.click();
  await runAudit(preview);
  await expect(getScoreGauge(preview)).toHaveText('95');
});

test('the panel refuses a file that is no dump and names the cause', async ({
  preview,
}) => {
  await preview.open();
  await loadDump(preview, Buffer.from('adb: no devices/emulators found\n'));
  await expect(preview.panel.getByRole('alert')).toContainText(
    /Not a getprop dump.*adb: no devices/,
  );
});
