import { z } from 'zod';
import { defineFact } from '../defineFact';
import { positiveFact, textFact } from './fields';

// 100 years.
const MAX_UPTIME_MS = 3_155_760_000_000;

export const osBuildSchema = z.object({
  device: textFact,
  board: textFact,
  displayId: textFact,
  buildType: textFact,
  buildTimeMs: positiveFact,
  bootloader: textFact,
  radioVersion: textFact,
  kernelRelease: textFact,
  kernelMachine: textFact,
  vmVersion: textFact,
  webViewVersion: textFact,
  timeZone: textFact,
});

export const uptimeSchema = z.object({
  /** Includes deep sleep. */
  elapsedRealtimeMs: defineFact(z.number().positive().max(MAX_UPTIME_MS)),
  awakeTimeMs: positiveFact,
});

export const widevineLevelSchema = z.string().regex(/^L[1-3]$/);

export type RawOsBuild = z.infer<typeof osBuildSchema>;
export type RawUptime = z.infer<typeof uptimeSchema>;
