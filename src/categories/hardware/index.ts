import type { CategoryDefinition } from '../CategoryDefinition';

export const hardwareCategories: readonly CategoryDefinition[] = [];
