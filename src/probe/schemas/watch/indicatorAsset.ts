import { z } from 'zod';

/** The `ioc.yaml` in the APK's assets. */
export const indicatorAssetSchema = z.object({
  contentBase64: z.string(),
  /** Identifies the content, so that an unchanged asset is not parsed again. */
  sha256Base64: z.string(),
});

export type IndicatorAsset = z.infer<typeof indicatorAssetSchema>;
