import { expect, test } from '../support/fixtures';
import type { Preview } from '../support/Preview';

const LONG_PRESS_DURATION_MS = 800;
const IPV4_ADDRESS = /192\.168\.\d+\.\d+/;

function searchCategories(preview: Preview, query: string) {
  return preview.app.getByPlaceholder('Search every category').fill(query);
}

test.beforeEach(async ({ preview }) => {
  await preview.open();
  await preview.openTab('Device');
});

test('the list has the sixteen rows', async ({ preview }) => {
  await expect(preview.app.getByTestId(/^category-/)).toContainText([
    'CPU',
    'GPU',
    'RAM',
    'OS',
    'Storage',
    'Sensors',
    'Battery',
    'Display',
    'Cellular',
    'Wi-Fi',
    'Bluetooth',
    'SIM',
    'Network scan',
    'Apps',
    'Security',
    'File explorer',
  ]);
});

test('a search for "kernel" shows the row and opens its category', async ({
  preview,
}) => {
  await searchCategories(preview, 'kernel');
  await expect(preview.getButton(/^Kernel \d+\.\d+/)).toBeVisible();
  await expect(preview.app.getByTestId('category-battery')).toBeHidden();

  await preview.app.getByTestId('category-os').click();
  await expect(preview.screenTitle).toHaveText(['OS']);
});

test('a search for the name of a check finds the Security row', async ({
  preview,
}) => {
  await searchCategories(preview, 'root');
  await expect(preview.app.getByTestId('category-battery')).toBeHidden();
  await expect(preview.app.getByTestId('category-security')).toBeVisible();
});

test('a search for "dns" finds the Wi-Fi rows', async ({ preview }) => {
  await searchCategories(preview, 'dns');
  await expect(preview.getButton(/^DNS servers/)).toBeVisible();
});

test('a search without a match shows the empty state', async ({ preview }) => {
  await searchCategories(preview, 'zzz');
  await expect(preview.getText('Nothing matches “zzz”')).toBeVisible();
});

test('a long press copies a value', async ({ preview }) => {
  await preview.app.getByTestId('category-os').click();
  await preview
    .getButton('Model Pixel 8')
    .click({ delay: LONG_PRESS_DURATION_MS });
  await expect(preview.lastActivity).toContainText('Pixel 8');
});

test('"Share as text" shares the rows of one category', async ({ preview }) => {
  await preview.app.getByTestId('category-os').click();
  await preview.getButton('Share as text').click();
  await expect(preview.lastActivity).toContainText('- Model: Pixel 8');
  await expect(preview.lastActivity).not.toContainText('# CPU');
});

test('"Share all" leaves addresses out by default', async ({ preview }) => {
  await preview.getButton('Share all').click();
  await preview.getButton('Share').click();
  await expect(preview.lastActivity).toContainText(/# CPU.*# Wi-Fi.*left out/s);
  await expect(preview.lastActivity).not.toContainText(IPV4_ADDRESS);
});

test('"Share all" includes addresses on request', async ({ preview }) => {
  await preview.getButton('Share all').click();
  await preview.getText('Include identifying details').click();
  await preview.getButton('Share').click();
  await expect(preview.lastActivity).toContainText(IPV4_ADDRESS);
});
