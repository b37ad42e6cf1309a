import { resolveLanguage } from '../../src/i18n/languages';
import { expect, test } from '../e2e/support/fixtures';
import { openScreen, SCREEN_CATALOG } from '../e2e/support/screenCatalog';

const ANIMATION_TIMEOUT_MS = 500;
const {
  SCREEN_WIDTH = 390,
  SCREEN_HEIGHT = 844,
  SCREEN_LANGUAGE = 'en',
} = process.env;

test.use({
  viewport: { width: Number(SCREEN_WIDTH), height: Number(SCREEN_HEIGHT) },
});

for (const entry of SCREEN_CATALOG) {
  test(entry.name, async ({ preview, page }) => {
    await openScreen(preview, entry, {
      language: resolveLanguage(SCREEN_LANGUAGE),
    });
    await expect(preview.app.getByTestId('crash-message')).toHaveCount(0);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      await page.screenshot({
        path: `out/screenshots/${entry.name}-${colorScheme}.png`,
      });
    }
  });
}
