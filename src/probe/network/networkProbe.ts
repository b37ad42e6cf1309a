import type { ProbeContext } from '../ProbeContext';

export type NetworkProbe = object;

export const createNetworkProbe: (
  context: ProbeContext,
) => NetworkProbe = () => ({});
