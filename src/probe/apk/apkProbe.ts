import type { ProbeContext } from '../ProbeContext';

export type ApkProbe = object;

export const createApkProbe: (context: ProbeContext) => ApkProbe = () => ({});
