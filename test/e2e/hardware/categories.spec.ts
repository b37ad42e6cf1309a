import { formatCpuinfo } from '../../../dev/phones/hardware/models/modelFacts';
import { expect, test } from '../support/fixtures';
import { openCategory } from '../support/openCategory';
import type { Preview } from '../support/Preview';

function loadCpuinfoFile(preview: Preview, text: string) {
  return preview.panel.getByLabel('Load /proc/cpuinfo').setInputFiles({
    name: 'cpuinfo.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from(text),
  });
}

test('the core bars follow the CPU load', async ({ preview }) => {
  await preview.open();
  await openCategory(preview, 'cpu');

  await preview.panel.getByLabel('CPU load').fill('100');

  await expect(preview.app.getByLabel('Core 8: 2,914 MHz')).toBeVisible();
});

test('a core that goes offline is labelled offline', async ({ preview }) => {
  await preview.open();
  await openCategory(preview, 'cpu');

  await preview.panel.getByLabel('Core 4 is offline').check();

  await expect(preview.getText('Offline')).toHaveCount(1);
});

test('a loaded cpuinfo file replaces the processor', async ({ preview }) => {
  await preview.open();
  await openCategory(preview, 'cpu');
  const unlistedCores = formatCpuinfo([0xfff, 0xfff], 'fp asimd dcpop');

  await loadCpuinfoFile(preview, `${unlistedCores}Hardware : Example X1`);

  await expect(preview.app.getByTestId('category-hero')).toHaveText(
    /^Processor\s*Example X1\s*2 cores\s*ARMv8\.2-A or later$/,
  );
});

test('the panel refuses a file that is not cpuinfo', async ({ preview }) => {
  await preview.open();

  await loadCpuinfoFile(preview, 'MemTotal: 100 kB');

  await expect(preview.panel.getByRole('alert')).toContainText(
    'no "processor"',
  );
});

test('the battery current changes sign when charging starts', async ({
  preview,
}) => {
  await preview.open({ phone: 'rooted' });
  await openCategory(preview, 'battery');
  await expect(preview.getText(/^-\d{3} mA$/)).toBeVisible();

  await preview.panel.getByLabel('Charging').check();

  await expect(preview.getText(/^2,\d{3} mA$/)).toBeVisible();
});
