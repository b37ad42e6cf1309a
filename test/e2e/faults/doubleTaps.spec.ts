import type { Locator } from '@playwright/test';
import type { SourceMethod } from '../../../src/probe/FactSource';
import { openApkDetail, openCustomRun } from '../apk/explorerActions';
import { openAttestation } from '../attestation/attestationActions';
import { openHistory, openSaveDialog, runAudit } from '../audit/auditSteps';
import { seedReports } from '../audit/seedReports';
import { openAppWithClock, pauseClock } from '../dashboard/clock';
import { expect, test } from '../support/fixtures';
import { openNetworkScan } from '../support/networkScan';
import type { Preview } from '../support/Preview';
import { listStoredKeys, returnToTabs, setAppReadLatency } from './faultSteps';

const TAP_INTERVAL_MS = 150;

interface CommandButton {
  /** The source method that one tap calls once. */
  method: SourceMethod;
  labelKey: string;
  navigate(preview: Preview): Promise<unknown>;
}

const COMMAND_BUTTONS: CommandButton[] = [
  {
    method: 'statSuPaths',
    labelKey: 'audit:run',
    async navigate(preview) {
      await setAppReadLatency(preview, 10);
      await preview.openTab('Security');
    },
  },
  {
    method: 'requestKeyAttestation',
    labelKey: 'attestation:consent.action',
    navigate: openAttestation,
  },
  {
    method: 'runNetworkScan',
    labelKey: 'network:scan',
    navigate: openNetworkScan,
  },
  {
    method: 'startInstaller',
    labelKey: 'apk:install.confirm',
    async navigate(preview) {
      await openApkDetail(preview);
      await preview.getButton('Install').click();
    },
  },
  {
    method: 'launchActivity',
    labelKey: 'apk:run.confirm',
    async navigate(preview) {
      await openCustomRun(preview);
      await preview.getButton(/AeroLink Flights/).click();
      await preview.getButton(/SettingsActivity/).click();
    },
  },
];

async function findCenter(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return [x + width / 2, y + height / 2] as const;
}

/** The second tap is at the same position, whatever is there by then. */
async function tapTwice(preview: Preview, button: Locator) {
  const { mouse, clock } = preview.page;
  await button.click({ trial: true });
  const center = await findCenter(button);
  await pauseClock(preview);
  await mouse.click(...center);
  await clock.runFor(TAP_INTERVAL_MS);
  await mouse.click(...center);
  await clock.runFor(TAP_INTERVAL_MS);
  await clock.resume();
}

async function countSavedReports(preview: Preview) {
  const keys = await listStoredKeys(preview);
  return keys.filter(key => /^report\/.*\/summary$/.test(key)).length;
}

test('a double tap runs each command once', async ({ preview }) => {
  await openAppWithClock(preview);
  for (const { method, labelKey, navigate } of COMMAND_BUTTONS) {
    await returnToTabs(preview);
    await navigate(preview);
    await tapTwice(preview, preview.getButton(preview.translate(labelKey)));
    await expect.poll(() => preview.readCallCounts()).toHaveProperty(method);
  }

  expect(await preview.readCallCounts()).toMatchObject(
    Object.fromEntries(COMMAND_BUTTONS.map(({ method }) => [method, 1])),
  );
});

test('a double tap on a row opens Android’s settings once', async ({
  preview,
}) => {
  await openAppWithClock(preview, { settings: { onboardingDone: false } });

  await tapTwice(preview, preview.getButton(/Grant usage access/));

  expect((await preview.readCallCounts()).startSettingsActivity).toBe(1);
});

test('a double tap saves one report', async ({ preview }) => {
  await openAppWithClock(preview);
  await runAudit(preview);
  await openSaveDialog(preview);

  await tapTwice(preview, preview.getButton('Save'));

  expect(await countSavedReports(preview)).toBe(1);
});

test('a double tap deletes one report', async ({ preview }) => {
  await openAppWithClock(preview);
  await seedReports(preview, ['silent', 'silent', 'silent']);
  await openHistory(preview);
  await preview
    .getButton(preview.translate('history:reportActions', { name: 'Report 3' }))
    .click();

  await tapTwice(
    preview,
    preview.app.getByRole('menuitem', { name: 'Delete' }),
  );

  expect(await countSavedReports(preview)).toBe(2);
});

test('a dialog ignores the second tap of the double tap that opened it', async ({
  preview,
  page,
}) => {
  await openAppWithClock(preview);
  await preview.openTab('Settings');
  await preview.app.getByTestId('delete-all').click({ trial: true });
  await pauseClock(preview);

  await page.mouse.click(
    ...(await findCenter(preview.app.getByTestId('delete-all'))),
  );
  await page.clock.runFor(TAP_INTERVAL_MS);
  await page.mouse.click(
    ...(await findCenter(preview.getButton('Delete everything'))),
  );
  await page.clock.runFor(TAP_INTERVAL_MS);

  expect(await listStoredKeys(preview)).toEqual(['settings']);
});
