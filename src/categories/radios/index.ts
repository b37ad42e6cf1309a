import type { CategoryDefinition } from '../CategoryDefinition';

export const radiosCategories: readonly CategoryDefinition[] = [];
