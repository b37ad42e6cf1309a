import type { audit as english } from '../en/audit';
import type { Translation } from '../Translation';

export const audit: Translation<typeof english> = {};
