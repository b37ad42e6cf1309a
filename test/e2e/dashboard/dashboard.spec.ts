import { expect, test } from '../support/fixtures';
import type { Preview } from '../support/Preview';
import { openAppWithClock, pauseClock } from './clock';

/** Counts the commands of the chart's line: M starts a segment, L continues it. */
async function countPathCommands(preview: Preview, commandPattern: RegExp) {
  const line = preview.app
    .getByTestId('cpu-chart')
    .locator('path[fill="none"]');
  return (await line.getAttribute('d'))?.match(commandPattern)?.length ?? 0;
}

test('acceptance 1: a fresh install leads through onboarding to non-zero totals', async ({
  preview,
  page,
}) => {
  await page.goto('/');
  await preview.getButton('Get started').click();

  await expect(preview.app.getByTestId('dashboard-ram')).toContainText(
    /of [1-9][\d.]* GB/,
  );
  await expect(preview.app.getByTestId('dashboard-storage')).toContainText(
    /of [1-9][\d.]* GB/,
  );
  await expect(preview.app.getByTestId('dashboard-cpu')).toContainText(
    /[1-9]\d*%/,
  );
  await expect(preview.app.getByTestId('dashboard-battery')).toContainText(
    /[1-9]\d*%/,
  );
});

test('acceptance 2: the CPU chart gains at least 4 points in 5 s', async ({
  preview,
  page,
}) => {
  await openAppWithClock(preview);
  await pauseClock(preview);
  const initialCount = await countPathCommands(preview, /[ML]/g);

  await page.clock.runFor(5000);
  await expect
    .poll(() => countPathCommands(preview, /[ML]/g))
    .toBeGreaterThanOrEqual(initialCount + 4);
});

test('the CPU chart leaves a gap for the time in the background', async ({
  preview,
  page,
}) => {
  await openAppWithClock(preview);
  await pauseClock(preview);
  await page.clock.runFor(2000);
  const initialCount = await countPathCommands(preview, /M/g);

  await preview.panel.getByLabel('Sonda is in the foreground').uncheck();
  await page.clock.runFor(5000);
  await preview.panel.getByLabel('Sonda is in the foreground').check();
  await page.clock.runFor(2000);
  await expect
    .poll(() => countPathCommands(preview, /M/g))
    .toBe(initialCount + 1);
});

test('each card opens its detail', async ({ preview }) => {
  await preview.open();
  for (const title of ['CPU', 'RAM', 'Storage', 'Battery', 'Sensors']) {
    await preview.app.getByTestId(`dashboard-${title.toLowerCase()}`).click();
    await expect(preview.screenTitle).toHaveText([title]);
    await preview.goBack();
  }
  await preview.app.getByTestId('dashboard-apps').click();
  await expect(
    preview.app.getByRole('heading', { name: 'Apps', exact: true }),
  ).toBeVisible();
});

test('the security card prompts for the first audit, then shows its result', async ({
  preview,
}) => {
  await preview.open();
  const securityCard = preview.app.getByTestId('dashboard-security');
  await expect(securityCard).toContainText(
    preview.translate('audit:notRun.headline'),
  );

  await securityCard.click();
  await preview.getButton('Run audit').click();
  await expect(preview.getButton('Save report')).toBeEnabled();
  await preview.openTab('Dashboard');
  await expect(securityCard).toContainText(
    /\d+Security score.*\d of 9 checks read · \w/,
  );
});

test('cards follow the saved order and visibility', async ({ preview }) => {
  await preview.open({
    settings: { dashboardCards: ['battery', 'cpu', 'ram'] },
  });
  await expect(
    preview.app.getByTestId('dashboard').getByRole('button'),
  ).toHaveText([/^Battery/, /^CPU use/, /^RAM/]);
});

test('a phone that reveals nothing shows no figure', async ({ preview }) => {
  await preview.open({
    phone: 'silent',
    settings: {
      dashboardCards: ['cpu', 'ram', 'storage', 'battery', 'sensors', 'apps'],
    },
  });
  await expect(preview.getText('Not available')).toHaveCount(6);
  await expect(preview.app.getByTestId('dashboard')).not.toContainText(/\d/);
});
