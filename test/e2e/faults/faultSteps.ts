import type { FaultKind } from '../../../dev/phones/faults';
import { createSimulatedPhone } from '../../../dev/phones/simulatedPhone';
import { createSimulatedSource } from '../../../dev/phones/simulatedSource';
import type { SourceMethod } from '../../../src/probe/FactSource';
import { expect } from '../support/fixtures';
import type { Preview } from '../support/Preview';

const CLOCK_STEP_MS = 60_000;

export const SOURCE_METHODS = Object.keys(
  createSimulatedSource(createSimulatedPhone('stock')),
).filter(name => !/^on[A-Z]/.test(name)) as SourceMethod[];

/** Replaces the phone's faults with `kind` on each of `methods`. */
export function setFaults(
  preview: Preview,
  methods: readonly SourceMethod[],
  kind: FaultKind,
) {
  return preview.page.evaluate(
    faults => window.sondaPreview.phone.system.setState({ faults }),
    Object.fromEntries(methods.map(method => [method, kind])),
  );
}

export function setAppReadLatency(preview: Preview, latencyMs: number) {
  return preview.page.evaluate(
    readLatencyMs => window.sondaPreview.phone.apps.setState({ readLatencyMs }),
    latencyMs,
  );
}

export function listStoredKeys(preview: Preview) {
  return preview.page.evaluate(() =>
    Object.keys(localStorage).map(key => key.replace('sonda:', '')),
  );
}

/** Advances the installed clock until nothing on the screen is loading. */
export async function skipTimeouts(preview: Preview) {
  const loadingIndicators = preview.app
    .locator('[data-testid=loading], [aria-busy=true]')
    .filter({ visible: true });
  await expect(preview.screenTitle).toBeVisible();
  await expect
    .poll(
      async () => {
        await preview.page.clock.fastForward(CLOCK_STEP_MS);
        return loadingIndicators.count();
      },
      { intervals: [50] },
    )
    .toBe(0);
}

export async function returnToTabs(preview: Preview) {
  while (!(await preview.app.getByRole('tablist').isVisible())) {
    const title = await preview.screenTitle.innerText();
    await preview.goBack();
    await expect(preview.screenTitle).not.toHaveText(title);
  }
}
