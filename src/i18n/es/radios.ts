import type { radios as english } from '../en/radios';
import type { Translation } from '../Translation';

export const radios: Translation<typeof english> = {};
