import type { CategoryDefinition, CategoryId } from './CategoryDefinition';
import { hardwareCategories } from './hardware';
import { radiosCategories } from './radios';

/** Every category, in display order. */
export const CATEGORIES: readonly CategoryDefinition[] = [
  ...hardwareCategories,
  ...radiosCategories,
];

export function getCategory(categoryId: CategoryId): CategoryDefinition {
  const category = CATEGORIES.find(({ id }) => id === categoryId);
  if (category === undefined) {
    throw new Error(`No category is registered for categoryId ${categoryId}.`);
  }
  return category;
}
