import type { OpenOptions, Preview } from '../support/Preview';

const PAUSE_OFFSET_MS = 20_000;

/** Opens the app with a clock that runs normally until `pauseClock`. */
export async function openAppWithClock(
  preview: Preview,
  options?: OpenOptions,
) {
  await preview.page.clock.install();
  await preview.open(options);
  await preview.waitUntilLoaded();
}

/** After this call, time advances only through `page.clock.runFor`. */
export async function pauseClock({ page }: Preview) {
  const currentTime = await page.evaluate(() => Date.now());
  await page.clock.pauseAt(currentTime + PAUSE_OFFSET_MS);
  // Lets the reads that the jump started finish.
  await page.clock.runFor(500);
}
