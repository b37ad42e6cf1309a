import { expect, test } from '../support/fixtures';
import type { Preview } from '../support/Preview';
import { openAppWithClock, pauseClock } from './clock';

async function countAllCalls(preview: Preview) {
  const counts = Object.values(await preview.readCallCounts());
  return counts.reduce((sum, count) => sum + count, 0);
}

async function countCallsInTenSeconds(preview: Preview) {
  await preview.waitUntilLoaded();
  await pauseClock(preview);
  const initialCount = await countAllCalls(preview);
  await preview.page.clock.runFor(10_000);
  const finalCount = await countAllCalls(preview);
  await preview.page.clock.resume();
  return finalCount - initialCount;
}

test('a dashboard behind another tab makes no probe call', async ({
  preview,
}) => {
  await openAppWithClock(preview);
  expect(await countCallsInTenSeconds(preview)).toBeGreaterThan(0);

  await preview.openTab('Settings');
  await expect(preview.app.getByTestId('delete-all')).toBeVisible();
  expect(await countCallsInTenSeconds(preview)).toBe(0);
});

test('a dashboard in the background makes no probe call', async ({
  preview,
}) => {
  await openAppWithClock(preview);
  await preview.panel.getByLabel('Sonda is in the foreground').uncheck();
  expect(await countCallsInTenSeconds(preview)).toBe(0);
});

test('a live category in the background makes no probe call', async ({
  preview,
}) => {
  await openAppWithClock(preview);
  await preview.openTab('Device');
  await preview.app.getByTestId('category-cpu').click();
  await expect(preview.app.getByTestId('category-hero')).toBeVisible();
  expect(await countCallsInTenSeconds(preview)).toBeGreaterThan(0);

  await preview.panel.getByLabel('Sonda is in the foreground').uncheck();
  expect(await countCallsInTenSeconds(preview)).toBe(0);
});

test('only visible cards are read, at the chosen interval', async ({
  preview,
}) => {
  await openAppWithClock(preview, {
    settings: { dashboardCards: ['ram'], refreshSec: 5 },
  });
  expect(await countCallsInTenSeconds(preview)).toBe(2);
});
