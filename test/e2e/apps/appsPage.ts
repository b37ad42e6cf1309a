import { expect } from '@playwright/test';
import type { Preview } from '../support/Preview';

export function getAppRows(preview: Preview, text?: string) {
  return preview.app
    .getByTestId('app-row')
    .filter({ hasText: text, visible: true });
}

/** Opens the Apps tab and waits until every page has been read. */
export async function openAppList(preview: Preview) {
  await preview.openTab('Apps');
  await expect(getAppRows(preview).first()).toBeVisible();
  await expect(preview.app.getByTestId('apps-progress')).toHaveCount(0);
}

export async function searchApps(preview: Preview, text: string) {
  await preview.app
    .getByPlaceholder(preview.translate('apps:searchPlaceholder'))
    .fill(text);
}

export async function openAppDetail(preview: Preview, packageName: string) {
  await openAppList(preview);
  await searchApps(preview, packageName);
  await getAppRows(preview).getByText(packageName, { exact: true }).click();
  await expect(preview.app.getByTestId('app-hero')).toContainText(packageName);
}

/** FlashList recycles its rows, so document order is not display order. */
export function readRowTexts(preview: Preview) {
  return getAppRows(preview).evaluateAll(rows =>
    rows
      .sort(
        (left, right) =>
          left.getBoundingClientRect().y - right.getBoundingClientRect().y,
      )
      .map(row => (row as HTMLElement).innerText),
  );
}
