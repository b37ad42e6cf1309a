import { z } from 'zod';
import { positiveFact, textFact } from './fields';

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
  elapsedRealtimeMs: positiveFact,
  awakeTimeMs: positiveFact,
});

export const widevineLevelSchema = z.string().regex(/^L[1-3]$/);

export type RawOsBuild = z.infer<typeof osBuildSchema>;
export type RawUptime = z.infer<typeof uptimeSchema>;
