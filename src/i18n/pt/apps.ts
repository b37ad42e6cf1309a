import type { apps as english } from '../en/apps';
import type { Translation } from '../Translation';

export const apps: Translation<typeof english> = {};
