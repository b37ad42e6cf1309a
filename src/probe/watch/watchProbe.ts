import type { ProbeContext } from '../ProbeContext';

export type WatchProbe = object;

export const createWatchProbe: (
  context: ProbeContext,
) => WatchProbe = () => ({});
