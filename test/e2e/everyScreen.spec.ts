import AxeBuilder from '@axe-core/playwright';
import { LANGUAGES } from '../../src/i18n/languages';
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

  for (const language of LANGUAGES) {
    test(`${entry.name} is fully readable in ${language}`, async ({
      preview,
      page,
    }) => {
      await openScreen(preview, entry, { language });
      expect(await listInvalidLines(preview.app)).toEqual([]);
      await expect
        .poll(() => listClippedTexts(preview.app), 'at 320 dp')
        .toEqual([]);
      await doubleFontScale(preview.app);
      await expect
        .poll(() => listClippedTexts(preview.app), 'at 200% text')
        .toEqual([]);
      await page.setViewportSize(TABLET);
      await expect
        .poll(() => listClippedTexts(preview.app), 'on a tablet')
        .toEqual([]);
    });
  }
}
