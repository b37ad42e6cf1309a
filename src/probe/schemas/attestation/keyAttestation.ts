import { z } from 'zod';
import { defineFact } from '../defineFact';

export const keyAttestationSchema = z.object({
  /** Base64 of each encoded certificate, leaf first. */
  certificates: z.array(z.string()),
  /** Entry N is whether certificate N is signed by the key of N + 1. */
  linkSignatures: z.array(defineFact(z.boolean())),
});

export type KeyAttestation = z.infer<typeof keyAttestationSchema>;
