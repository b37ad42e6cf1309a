import type { ProbeContext } from '../ProbeContext';

export type AppsProbe = object;

export const createAppsProbe: (context: ProbeContext) => AppsProbe = () => ({});
