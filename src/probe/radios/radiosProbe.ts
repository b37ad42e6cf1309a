import type { ProbeContext } from '../ProbeContext';

export type RadiosProbe = object;

export const createRadiosProbe: (
  context: ProbeContext,
) => RadiosProbe = () => ({});
