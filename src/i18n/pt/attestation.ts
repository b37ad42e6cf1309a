import type { attestation as english } from '../en/attestation';
import type { Translation } from '../Translation';

export const attestation: Translation<typeof english> = {};
