import { z } from 'zod';
import { defineFact } from '../defineFact';
import { positiveFact, textFact } from './fields';

export const openGlSchema = z.object({
  renderer: textFact,
  vendor: textFact,
  version: textFact,
  shadingLanguageVersion: textFact,
  extensions: textFact,
  maxTextureSize: positiveFact,
});

export const graphicsFeaturesSchema = z.object({
  /** The major version in the upper 16 bits and the minor in the lower. */
  glEsVersion: positiveFact,
  vulkanFeatures: defineFact(
    z.array(z.object({ name: z.string(), version: z.int().nonnegative() })),
  ),
});

export type RawOpenGl = z.infer<typeof openGlSchema>;
export type RawGraphicsFeatures = z.infer<typeof graphicsFeaturesSchema>;
