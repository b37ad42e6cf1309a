import type { ProbeContext } from '../ProbeContext';

export type HardwareProbe = object;

export const createHardwareProbe: (
  context: ProbeContext,
) => HardwareProbe = () => ({});
