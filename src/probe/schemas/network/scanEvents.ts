import { z } from 'zod';

export const scanOutcomeSchema = z.enum(['completed', 'cancelled', 'timedOut']);

/** The counts are addresses during a pass, and milliseconds while listening. */
export const scanProgressEventSchema = z.object({
  scanId: z.int(),
  phase: z.enum(['firstPass', 'secondPass', 'listening']),
  completedCount: z.int().nonnegative(),
  totalCount: z.int().positive(),
});

export const scanHostEventSchema = z.object({
  scanId: z.int(),
  addresses: z.array(z.string()),
});

const encodedDatagramSchema = z.object({
  address: z.string(),
  port: z.int(),
  payload: z.base64(),
});

export const scanDatagramEventSchema = z.object({
  scanId: z.int(),
  datagrams: z.array(encodedDatagramSchema),
});

export const connectivityEventSchema = z.object({ isAvailable: z.boolean() });

export type ScanOutcome = z.infer<typeof scanOutcomeSchema>;
export type ScanProgressEvent = z.infer<typeof scanProgressEventSchema>;
export type ScanHostEvent = z.infer<typeof scanHostEventSchema>;
export type EncodedDatagram = z.infer<typeof encodedDatagramSchema>;
export type ScanDatagramEvent = z.infer<typeof scanDatagramEventSchema>;
export type ConnectivityEvent = z.infer<typeof connectivityEventSchema>;
