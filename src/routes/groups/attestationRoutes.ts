import type { ScreenLoaders } from '../screenLoaders';

export type AttestationStackParams = { Attestation: undefined };

export const attestationStackScreens: ScreenLoaders<AttestationStackParams> = {
  Attestation: () => import('../../components/screens/Attestation'),
};
