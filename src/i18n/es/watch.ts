import type { watch as english } from '../en/watch';
import type { Translation } from '../Translation';

export const watch: Translation<typeof english> = {};
