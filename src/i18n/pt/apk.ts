import type { apk as english } from '../en/apk';
import type { Translation } from '../Translation';

export const apk: Translation<typeof english> = {};
