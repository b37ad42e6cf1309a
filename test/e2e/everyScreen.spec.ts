import AxeBuilder from '@axe-core/playwright';
import { LANGUAGE_ENDONYMS, LANGUAGES } from '../../src/i18n/languages';
import * as en from '../../src/i18n/en';
import { flattenCatalog } from '../support/flattenCatalog';
import { expect, test } from './support/fixtures';
import { doubleFontScale, listClippedTexts } from './support/layoutChecks';
import { openScreen, SCREEN_CATALOG } from './support/screenCatalog';

const SMALL_PHONE = { width: 320, height: 640 };
const TABLET = { width: 800, height: 1280 };

const SENTINEL_TEXT =
  /\b(NaN|undefined|null|Infinity|Invalid Date)\b|∞|\[object |{{|<unknown ssid>|02:00:00:00:00:00|2[.,]?147[.,]?483[.,]?64[78]/;

// i18next shows a missing translation as its key.
const NESTED_TRANSLATION_KEYS = new Set(
  Object.values(en)
    .flatMap(namespace => flattenCatalog(namespace))
    .map(([key]) => key.replace(/_(one|other)$/, ''))
    .filter(key => key.includes('.')),
);

async function listInvalidLines(app) {
  const lines = (await app.innerText()).split('\n');
  return lines.filter(
    line =>
      SENTINEL_TEXT.test(line) ||
      line.split(' ').some(word => NESTED_TRANSLATION_KEYS.has(word)),
  );
}

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .include('#root')
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(violation => ['serious', 'critical'].includes(violation.impact))
    .flatMap(violation =>
      violation.nodes.map(
        node => `${violation.id}: ${node.html.replace(/ class="[^"]*"/g, '')}`,
      ),
    );
}

// Onboarding shows the language choice itself; elsewhere it is on the Settings tab.
async function mountLanguageChoice(preview) {
  if (await preview.app.getByRole('tablist').isHidden()) return;
  await preview.openTab('Settings');
  await expect(preview.screenTitle).toHaveText('Settings');
  await preview.openTab('Dashboard');
}

// The event reaches the covered Settings tab, so the screen under test stays open.
async function switchLanguage(preview, language) {
  const option = preview.app.locator('[role=radio]', {
    hasText: LANGUAGE_ENDONYMS[language],
  });
  await option.dispatchEvent('click');
  await expect(option).toHaveAttribute('aria-checked', 'true');
  await preview.waitUntilLoaded();
}

async function expectReadableText({ app, page }) {
  const expectNoClipping = condition =>
    expect.poll(() => listClippedTexts(app), condition).toEqual([]);
  await page.setViewportSize(SMALL_PHONE);
  expect(await listInvalidLines(app)).toEqual([]);
  await expectNoClipping('at 320 dp');
  const restoreFontScale = await doubleFontScale(app);
  await expectNoClipping('at 200% text');
  await page.setViewportSize(TABLET);
  await expectNoClipping('on a tablet');
  await restoreFontScale();
}

test.use({
  viewport: SMALL_PHONE,
  reducedMotion: 'reduce',
});

for (const entry of SCREEN_CATALOG) {
  test(`${entry.name} has no serious accessibility violation`, async ({
    preview,
    page,
  }) => {
    await openScreen(preview, entry);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await expect
        .poll(() => listSeriousViolations(page), colorScheme)
        .toEqual([]);
    }
  });

  test(`${entry.name} is fully readable in every language`, async ({
    preview,
  }) => {
    await preview.open(entry);
    await entry.prepareSavedData?.(preview);
    await mountLanguageChoice(preview);
    await entry.navigate(preview);
    for (const language of LANGUAGES) {
      await test.step(language, async () => {
        await switchLanguage(preview, language);
        await expectReadableText(preview);
      });
    }
  });
}
