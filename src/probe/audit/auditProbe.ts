import type { ProbeContext } from '../ProbeContext';

export type AuditProbe = object;

export const createAuditProbe: (
  context: ProbeContext,
) => AuditProbe = () => ({});
