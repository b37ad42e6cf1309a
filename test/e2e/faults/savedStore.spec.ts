import { writeFileSync } from 'node:fs';
import { GUEST_PHONE, PRINTER } from '../../../dev/phones/network/homeDevices';
import { listKeyKinds, readStoreFixture } from '../../support/storeFixture';
import { SAMPLE_YAML } from '../../support/watch/indicatorFixtures';
import {
  startAttestation,
  openAttestation,
} from '../attestation/attestationActions';
import { openHistory, saveNewReport } from '../audit/auditSteps';
import { grantRadioPermissions } from '../radios/navigation';
import { expect, test } from '../support/fixtures';
import {
  getHostRow,
  openNetworkScan,
  runScanToEnd,
} from '../support/networkScan';
import { openCategory } from '../support/openCategory';
import type { Preview } from '../support/Preview';
import { openKnownStalkerware, pickListFile } from '../watch/watchSteps';
import { listStoredKeys, returnToTabs } from './faultSteps';

const WATCHWARE_YAML =
  '- name: FamilyMap\n  type: watchware\n  packages: [com.example.familymap]\n';

async function importLists(preview: Preview) {
  await preview.page.evaluate(
    text =>
      window.sondaPreview.phone.watch.setState({
        indicatorAsset: new TextEncoder().encode(text),
      }),
    SAMPLE_YAML,
  );
  await openKnownStalkerware(preview);
  await pickListFile(preview, SAMPLE_YAML);
  await expect
    .poll(() => listStoredKeys(preview))
    .toContain('indicators/stalkerware');
  await pickListFile(preview, WATCHWARE_YAML);
  await preview.app.getByTestId('list-watchware').waitFor();
}

async function scanAndLabelHost(preview: Preview) {
  await openNetworkScan(preview);
  await runScanToEnd(preview);
  await getHostRow(preview, '192.168.1.12').click();
  await preview.app.getByRole('textbox', { name: 'Label' }).fill('Hall');
  await preview.getButton('Save').click();
  await preview.page.evaluate(
    devices => window.sondaPreview.phone.network.setState({ devices }),
    [GUEST_PHONE, PRINTER],
  );
  await runScanToEnd(preview);
}

async function openStore(preview: Preview, entries: Record<string, string>) {
  await preview.seedStorage(entries);
  await preview.page.goto('/?phone=watched');
  await preview.waitUntilLoaded();
}

function corruptKeys(keyPattern: RegExp) {
  return Object.fromEntries(
    Object.entries(readStoreFixture()).map(([key, text]) => [
      key,
      keyPattern.test(key) ? text.slice(0, -1) : text,
    ]),
  );
}

test.use({ reducedMotion: 'reduce' });

test('using every feature saves only the kinds of key that the fixture holds', async ({
  preview,
  page,
}) => {
  await openStore(preview, { settings: '{"version":' });
  await preview.getButton('Get started').click();
  await grantRadioPermissions(preview);
  await preview.openTab('Settings');
  await preview.app.getByRole('radio', { name: 'Dark' }).click();
  await importLists(preview);
  await returnToTabs(preview);
  await saveNewReport(preview, 'Before');
  await page.evaluate(() =>
    window.sondaPreview.phone.watch.setState({ isDeviceSecure: false }),
  );
  await saveNewReport(preview, 'After');
  await openAttestation(preview);
  await startAttestation(preview);
  await expect.poll(() => listStoredKeys(preview)).toContain('lastAttestation');
  await returnToTabs(preview);
  await scanAndLabelHost(preview);
  await returnToTabs(preview);
  await openCategory(preview, 'bluetooth');

  const entries = await page.evaluate(() =>
    Object.entries(localStorage)
      .map(([key, text]) => [key.replace('sonda:', ''), text])
      .sort(),
  );
  // The fixture of a new format is a copy of this file.
  writeFileSync(
    'out/saved-store.json',
    `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`,
  );
  expect(listKeyKinds(entries.map(([key]) => key))).toEqual(
    listKeyKinds(Object.keys(readStoreFixture())),
  );
});

test('a report of the fixture opens', async ({ preview }) => {
  await openStore(preview, readStoreFixture());
  await openHistory(preview);

  await preview.getText(/^Before$/).click();

  await expect(
    preview.app.getByTestId('check-root').filter({ visible: true }),
  ).toBeVisible();
});

test('a last audit with corrupt details shows an error', async ({
  preview,
}) => {
  await openStore(preview, corruptKeys(/\/(details|inventory|baseline)$/));

  await preview.openTab('Security');

  await expect(
    preview.getText(preview.translate('audit:damaged')),
  ).toBeVisible();
});

test('each list counts its corrupt records', async ({ preview }) => {
  await openStore(preview, corruptKeys(/^(?!settings$)/));

  await openHistory(preview);
  await expect(preview.getText('2 saved reports cannot be read')).toBeVisible();

  await returnToTabs(preview);
  await openNetworkScan(preview);
  await preview.getButton('Saved scans').click();
  await expect(preview.getText('2 saved scans cannot be read')).toBeVisible();
});
