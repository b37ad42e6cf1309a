import { readFileSync } from 'node:fs';
import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/fixtures';

function getRadio(preview, name) {
  return preview.app.getByRole('radio', { name, exact: true });
}

test.beforeEach(async ({ preview }) => {
  await preview.open();
  await preview.openTab('Settings');
});

test('acceptance 3: Spanish applies to the screen titles without a restart', async ({
  preview,
}) => {
  await preview.openTab('Security');
  await preview.openTab('Settings');
  await getRadio(preview, 'Español').click();
  await expect(preview.screenTitle).toHaveText('Ajustes');
  await expect(preview.app.getByRole('tab')).toContainText([
    'Panel',
    'Dispositivo',
    'Apps',
    'Seguridad',
    'Ajustes',
  ]);
  for (const [tabName, expectedTitle] of [
    ['Device', 'Dispositivo'],
    ['Apps', 'Aplicaciones'],
    ['Security', 'Auditoría'],
  ]) {
    await preview.openTab(tabName);
    await expect(preview.screenTitle).toContainText(expectedTitle);
  }
  await preview.getButton('Historial').click();
  await expect(preview.screenTitle).toHaveText('Historial');
});

test('the theme and the accent apply at once', async ({ preview }) => {
  await getRadio(preview, 'Dark').click();
  await getRadio(preview, 'Cyan').click();
  await expect(
    preview.app.getByTestId('tab-Settings').getByText('Settings'),
  ).toHaveCSS('color', 'rgb(34, 211, 238)');
});

test('a setting survives a restart', async ({ preview }) => {
  await getRadio(preview, '5 s').click();
  await preview.restart();
  await preview.openTab('Settings');
  await expect(getRadio(preview, '5 s')).toBeChecked();
});

test('a setting that cannot be saved is reported', async ({ preview }) => {
  await preview.panel.getByLabel('Storage is full').check();
  await getRadio(preview, 'Dark').click();
  await expect(preview.getText('Could not save.')).toBeVisible();
});

test('an arrow reorders a dashboard card', async ({ preview }) => {
  await preview.getButton('Move CPU use up').click();
  await expect(preview.app.getByTestId(/^card-order-/).first()).toContainText(
    'CPU use',
  );
});

test('dragging reorders a dashboard card', async ({ preview, page }) => {
  const rows = preview.app.getByTestId(/^card-order-/);
  await page.clock.install();
  await rows.getByText('RAM').hover();
  const firstRow = await rows.first().boundingBox();
  await page.mouse.down();
  await page.clock.runFor(500);
  await page.mouse.move(firstRow.x + 40, firstRow.y + firstRow.height / 2, {
    steps: 8,
  });
  await page.mouse.up();
  await expect(rows.first()).toContainText('RAM');
});

test('an uncaught error reaches the log file after the opt-in', async ({
  preview,
  page,
}) => {
  const errorText = randomUUID();
  await preview.app.getByRole('switch', { name: 'Crash reporting' }).check();
  const response = page.waitForResponse('**/crash-log');
  await page.evaluate(
    error => window.dispatchEvent(new ErrorEvent('error', { error })),
    errorText,
  );
  await response;
  expect(readFileSync('out/crash.log', 'utf8')).toContain(errorText);
});

test('deleting all data empties the store and returns to onboarding', async ({
  preview,
  page,
}) => {
  await preview.app.getByTestId('delete-all').click();
  await preview.getButton('Delete everything').click();
  await expect(preview.screenTitle).toHaveText('Welcome to Sonda');
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('pressing the active tab scrolls to the top', async ({ preview }) => {
  const languageRadio = getRadio(preview, 'Español');
  await preview.app.getByTestId('open-about').scrollIntoViewIfNeeded();
  await expect(languageRadio).not.toBeInViewport();
  await preview.openTab('Settings');
  await expect(languageRadio).toBeInViewport();
});
