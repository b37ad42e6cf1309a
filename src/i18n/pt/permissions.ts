import type { permissions as english } from '../en/permissions';
import type { Translation } from '../Translation';

export const permissions: Translation<typeof english> = {};
