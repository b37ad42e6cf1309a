import type { FaultKind } from '../../../dev/phones/faults';
import { openAppWithClock } from '../dashboard/clock';
import { expect, test } from '../support/fixtures';
import type { Preview } from '../support/Preview';
import {
  SOURCE_METHODS,
  returnToTabs,
  setFaults,
  skipTimeouts,
} from './faultSteps';
import {
  NESTED_VISITS,
  type NestedScreenVisit,
  TOP_LEVEL_VISITS,
} from './screenVisits';

// `FactReader` turns an invalid response and an exception into the same fact.
const SCREEN_FAULT_KINDS: FaultKind[] = ['throw', 'hang', 'denied'];

async function expectUsableScreen(preview: Preview) {
  await skipTimeouts(preview);
  await expect(preview.app.getByTestId('crash-message')).toHaveCount(0);
  await expect(preview.getText(/\b(NaN|undefined|null)\b/)).toHaveCount(0);
}

async function openNestedScreen(
  preview: Preview,
  { methods, openParent, open }: NestedScreenVisit,
  kind: FaultKind,
) {
  const countCalls = async () =>
    (await preview.readCallCounts())[methods[0]] ?? 0;
  await setFaults(preview, [], kind);
  await openParent?.(preview);
  await setFaults(preview, methods, kind);
  const previousCallCount = await countCalls();
  await open(preview);
  await expect.poll(countCalls).toBeGreaterThan(previousCallCount);
}

test.use({ reducedMotion: 'reduce' });

test.beforeEach(({ preview }) =>
  openAppWithClock(preview, { phone: 'watched' }),
);

for (const kind of SCREEN_FAULT_KINDS) {
  test(`each top-level screen finishes loading under "${kind}" faults`, async ({
    preview,
  }) => {
    await setFaults(preview, SOURCE_METHODS, kind);
    for (const visit of TOP_LEVEL_VISITS) {
      await test.step(visit.name, async () => {
        await visit.open(preview);
        await expectUsableScreen(preview);
        await returnToTabs(preview);
      });
    }
  });

  test(`each nested screen finishes loading under "${kind}" faults`, async ({
    preview,
  }) => {
    for (const visit of NESTED_VISITS) {
      await test.step(visit.name, async () => {
        await openNestedScreen(preview, visit, kind);
        await expectUsableScreen(preview);
        await returnToTabs(preview);
      });
    }
  });
}

test('each nested screen can be left while its call hangs', async ({
  preview,
}) => {
  for (const visit of NESTED_VISITS) {
    await test.step(visit.name, async () => {
      await openNestedScreen(preview, visit, 'hang');
      await returnToTabs(preview);
      await expectUsableScreen(preview);
    });
  }
});

test('each top-level screen can be left while its calls hang', async ({
  preview,
}) => {
  await setFaults(preview, SOURCE_METHODS, 'hang');
  for (const visit of TOP_LEVEL_VISITS) {
    await test.step(visit.name, async () => {
      await visit.open(preview);
      await returnToTabs(preview);
    });
  }
  await expectUsableScreen(preview);
});
