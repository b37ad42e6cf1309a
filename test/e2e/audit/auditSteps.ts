import { expect } from '@playwright/test';
import type { Preview } from '../support/Preview';

/** Runs an audit on the Security tab and waits for its checks. */
export async function runAudit(preview: Preview) {
  const readSummary = () =>
    preview.page.evaluate(() =>
      localStorage.getItem('sonda:lastAudit/summary'),
    );
  const previousSummary = await readSummary();
  await preview.openTab('Security');
  // A press right after the previous one is ignored as a double tap.
  await expect(async () => {
    await preview.getButton(preview.translate('audit:run')).click();
    await expect.poll(readSummary, { timeout: 2000 }).not.toBe(previousSummary);
  }).toPass();
  await expect(preview.app.getByTestId('check-root')).toBeVisible();
}

export async function openSaveDialog(preview: Preview) {
  await expect(async () => {
    await preview.getButton(preview.translate('audit:saveReport')).click();
    await expect(preview.app.getByRole('dialog')).toBeVisible({
      timeout: 2000,
    });
  }).toPass();
}

export async function submitReportName(preview: Preview, name: string) {
  const nameInput = preview.app.getByRole('dialog').getByRole('textbox');
  await nameInput.fill(name);
  await nameInput.press('Enter');
}

export async function saveNewReport(preview: Preview, name: string) {
  await runAudit(preview);
  await openSaveDialog(preview);
  await preview.app.getByRole('dialog').getByRole('textbox').fill(name);
  await preview.getButton(preview.translate('save')).click();
  await expect(preview.app.getByRole('dialog')).toHaveCount(0);
}

export async function openHistory(preview: Preview) {
  const title = preview.translate('history:title');
  await preview.openTab('Security');
  await preview.getButton(title).click();
  await expect(preview.screenTitle).toHaveText(title);
}

export function setAdminPackages(preview: Preview, packageNames: string[]) {
  return preview.page.evaluate(
    adminPackages => window.sondaPreview.phone.apps.setState({ adminPackages }),
    packageNames,
  );
}
