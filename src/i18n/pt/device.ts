import type { device as english } from '../en/device';
import type { Translation } from '../Translation';

export const device: Translation<typeof english> = {};
