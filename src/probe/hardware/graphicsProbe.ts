import { createDisplay, type Display } from '../../domain/hardware/display';
import { createGpu, type Gpu } from '../../domain/hardware/gpu';
import type { FactReader } from '../factReader';
import { displaySchema } from '../schemas/hardware/display';
import { graphicsFeaturesSchema, openGlSchema } from '../schemas/hardware/gpu';

export interface GraphicsProbe {
  /** Creates an OpenGL context. Too slow for each tick. */
  getGpu(): Promise<Gpu>;
  getDisplay(): Promise<Display>;
}

export function createGraphicsProbe(reader: FactReader): GraphicsProbe {
  return {
    async getGpu() {
      const [openGl, features] = await Promise.all([
        reader.readFields({ method: 'readOpenGl', schema: openGlSchema }),
        reader.readFields({
          method: 'readGraphicsFeatures',
          schema: graphicsFeaturesSchema,
        }),
      ]);
      return createGpu(openGl, features);
    },

    getDisplay: () =>
      reader
        .readFields({ method: 'readDisplay', schema: displaySchema })
        .then(createDisplay),
  };
}
