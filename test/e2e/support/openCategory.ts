import { expect } from '@playwright/test';
import type { CategoryId } from '../../../src/categories/CategoryDefinition';
import type { Preview } from './Preview';

export async function openCategory(preview: Preview, categoryId: CategoryId) {
  await preview.openTab('Device');
  await preview.app.getByTestId(`category-${categoryId}`).click();
  await expect(preview.app.getByTestId('category-hero')).toBeVisible();
}
