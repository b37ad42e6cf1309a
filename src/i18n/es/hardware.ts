import type { hardware as english } from '../en/hardware';
import type { Translation } from '../Translation';

export const hardware: Translation<typeof english> = {};
