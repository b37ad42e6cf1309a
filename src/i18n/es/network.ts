import type { network as english } from '../en/network';
import type { Translation } from '../Translation';

export const network: Translation<typeof english> = {};
