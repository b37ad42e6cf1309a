import { SAMPLE_YAML } from '../../support/watch/indicatorFixtures';
import { openAppWithClock } from '../dashboard/clock';
import { expect, test } from '../support/fixtures';
import { openNetworkScan, startStalledScan } from '../support/networkScan';
import type { Preview } from '../support/Preview';
import { openKnownStalkerware, pickListFile } from '../watch/watchSteps';
import { listStoredKeys, returnToTabs, setAppReadLatency } from './faultSteps';

async function startSlowAudit(preview: Preview) {
  await preview.openTab('Security');
  await setAppReadLatency(preview, 1000);
  await preview.getButton(preview.translate('audit:run')).click();
}

async function startSlowScan(preview: Preview) {
  await openNetworkScan(preview);
  await startStalledScan(preview);
}

async function startSlowImport(preview: Preview) {
  await preview.page.evaluate(() => {
    const readBytes = Blob.prototype.arrayBuffer;
    Blob.prototype.arrayBuffer = async function readBytesSlowly() {
      const bytes = await readBytes.call(this);
      // One second less than the timeout of a file read.
      await new Promise(resolve => setTimeout(resolve, 19_000));
      return bytes;
    };
  });
  await openKnownStalkerware(preview);
  await pickListFile(preview, SAMPLE_YAML);
  await expect
    .poll(() => preview.readCallCounts())
    .toHaveProperty('readFileRange');
}

const SLOW_TASKS = {
  'an audit': startSlowAudit,
  'a network scan': startSlowScan,
  'a list import': startSlowImport,
};

for (const [name, startTask] of Object.entries(SLOW_TASKS)) {
  test(`${name} saves nothing after all data is deleted`, async ({
    preview,
    page,
  }) => {
    await openAppWithClock(preview);
    await startTask(preview);
    await returnToTabs(preview);
    await preview.openTab('Settings');
    await preview.app.getByTestId('delete-all').click();
    await preview.getButton('Delete everything').click();
    await expect(preview.screenTitle).toHaveText('Welcome to Sonda');

    await page.clock.runFor(30_000);
    await preview.getButton('Get started').click();
    await preview.waitUntilLoaded();

    expect(await listStoredKeys(preview)).toEqual(['settings']);
  });
}
