import { expect } from '@playwright/test';
import { SAMPLE_YAML } from '../../support/watch/indicatorFixtures';
import { openHistory } from '../audit/auditSteps';
import type { Preview } from '../support/Preview';

export async function openWhoCanWatch(preview: Preview) {
  await preview.openTab('Security');
  await preview.app.getByTestId('open-who-can-watch').click();
  await preview.app.getByTestId('power-screen').waitFor();
}

export async function openKnownStalkerware(preview: Preview) {
  await preview.openTab('Security');
  await preview.app.getByTestId('open-stalkerware').click();
}

export async function pickListFile(preview: Preview, text: string) {
  // A press right after the previous one is ignored as a double tap.
  await expect(async () => {
    const [chooser] = await Promise.all([
      preview.page.waitForEvent('filechooser', { timeout: 5000 }),
      preview.getButton(preview.translate('watch:list.import')).click(),
    ]);
    await chooser.setFiles({
      name: 'ioc.yaml',
      mimeType: 'application/yaml',
      buffer: Buffer.from(text),
    });
  }).toPass();
}

export async function importList(preview: Preview, text = SAMPLE_YAML) {
  await openKnownStalkerware(preview);
  await pickListFile(preview, text);
  await preview.app.getByTestId('hero-stalkerware').waitFor();
}

export async function compareFirstTwoReports(preview: Preview) {
  await openHistory(preview);
  await preview.getButton(preview.translate('history:compare.start')).click();
  await preview.app.getByRole('checkbox', { name: 'Report 1' }).check();
  await preview.app.getByRole('checkbox', { name: 'Report 2' }).check();
  await preview.getButton(preview.translate('history:compare.confirm')).click();
  await expect(preview.screenTitle).toHaveText(
    preview.translate('history:compare.title'),
  );
}
