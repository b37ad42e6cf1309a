import { z } from 'zod';
import { defineFact } from '../defineFact';
import { booleanFact, integerFact, positiveFact } from './fields';

const sizeSchema = z.object({
  widthPx: z.int().positive(),
  heightPx: z.int().positive(),
});

const MAX_FONT_SCALE = 10;

const modeSchema = sizeSchema.extend({ refreshHz: z.number().positive() });

export const displaySchema = z.object({
  mode: defineFact(modeSchema),
  supportedModes: defineFact(z.array(modeSchema).min(1)),
  /** The size that Android renders, in the current rotation. */
  logicalSize: defineFact(sizeSchema),
  densityDpi: positiveFact,
  defaultDensityDpi: positiveFact,
  xDpi: positiveFact,
  yDpi: positiveFact,
  hdrTypes: defineFact(z.array(z.int())),
  maxLuminanceNits: positiveFact,
  isWideColorGamut: booleanFact,
  fontScale: defineFact(z.number().positive().max(MAX_FONT_SCALE)),
  brightnessMode: integerFact,
  screenTimeoutMs: positiveFact,
});

export type RawDisplayMode = z.infer<typeof modeSchema>;
export type RawDisplay = z.infer<typeof displaySchema>;
