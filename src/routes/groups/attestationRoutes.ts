import type { ScreenLoaders } from '../screenLoaders';

export type AttestationStackParams = Record<never, never>;

export const attestationStackScreens: ScreenLoaders<AttestationStackParams> =
  {};
