import { PACKAGE_NAMES } from '../../../dev/phones/apps/packageNames';
import { runAudit } from '../audit/auditSteps';
import { expect, test } from '../support/fixtures';
import type { Preview } from '../support/Preview';

function getAppListSwitch(preview: Preview) {
  return preview.app.getByRole('switch', { name: 'Include the app list' });
}

async function openCaptureDialog(preview: Preview) {
  await preview.openTab('Settings');
  await preview.app.getByTestId('share-capture').click();
}

async function shareCapture(preview: Preview) {
  await preview.getButton('Share').click();
  await expect(preview.lastActivity.getByRole('heading')).toHaveText(
    /^Shared file: sonda-capture-[\dT-]+Z\.json$/,
  );
  return preview.lastActivity.locator('pre').textContent();
}

function loadCapture(preview: Preview, fileText: string) {
  return preview.panel.getByLabel('Load a capture').setInputFiles({
    name: 'capture.json',
    mimeType: 'application/json',
    buffer: Buffer.from(fileText),
  });
}

test('a capture shared from Settings replays its audit on another phone', async ({
  preview,
}) => {
  const scoreGauge = preview.app
    .getByTestId('audit-score')
    .getByRole('img', { name: 'Score' });
  await preview.open({ phone: 'rooted' });
  await runAudit(preview);
  const expectedScore = await scoreGauge.textContent();
  await openCaptureDialog(preview);
  await getAppListSwitch(preview).check();
  const fileText = await shareCapture(preview);

  await preview.open({ phone: 'stock' });
  await loadCapture(preview, fileText);
  await expect(preview.getText('LE2123')).toBeVisible();
  await runAudit(preview);
  await expect(scoreGauge).toHaveText(expectedScore);
  await expect(preview.app.getByTestId('check-root')).toContainText(
    PACKAGE_NAMES.rootManager,
  );
});

test('the app list is left out unless it is switched on this time', async ({
  preview,
}) => {
  await preview.open();
  await openCaptureDialog(preview);
  await getAppListSwitch(preview).check();
  await preview.getButton('Cancel').click();
  await openCaptureDialog(preview);
  expect(await shareCapture(preview)).not.toContain(PACKAGE_NAMES.chat);
});

test('leaving Settings cancels a capture', async ({ preview, page }) => {
  await preview.open();
  await openCaptureDialog(preview);
  await page.clock.install();
  await page.evaluate(() =>
    window.sondaPreview.phone.system.setState({
      faults: { readCpuLists: 'hang' },
    }),
  );
  await preview.getButton('Share').click();
  await expect(preview.getText('Reading this phone…')).toBeVisible();
  await preview.openTab('Security');
  await expect(preview.getButton(preview.translate('audit:run'))).toBeVisible();
  await page.clock.runFor(20_000);
  await preview.openTab('Settings');
  await expect(preview.app.getByTestId('share-capture')).toBeVisible();
  await expect(preview.lastActivity).toHaveCount(0);
});

test('the panel names the cause when it refuses a file', async ({
  preview,
}) => {
  await preview.open();
  await loadCapture(preview, '{"format": "sonda-capture", "version": 2}');
  await expect(preview.panel.getByRole('alert')).toContainText(
    'capture.json: The capture is from a newer Sonda',
  );
});
