import { z } from 'zod';
import {
  BOOT_VERDICTS,
  type BootAttestation,
} from '../domain/watch/findings/attestation';
import type { KeyValueStore } from '../services/types';
import { readRecord, type RecordFormat, writeRecord } from './records';

const ATTESTATION_KEY = 'lastAttestation';

const ATTESTATION_FORMAT: RecordFormat<BootAttestation> = {
  version: 1,
  schema: z.object({
    verdict: z.enum(BOOT_VERDICTS),
    attestedAt: z.iso.datetime(),
  }),
};

export function readBootAttestation(
  storage: KeyValueStore,
): BootAttestation | null {
  return readRecord(storage, ATTESTATION_KEY, ATTESTATION_FORMAT);
}

/** Returns whether the write succeeded. */
export function writeBootAttestation(
  storage: KeyValueStore,
  attestation: BootAttestation,
): boolean {
  return writeRecord(storage, ATTESTATION_KEY, ATTESTATION_FORMAT, attestation);
}
