import type { AuditSource } from '../../../src/probe/audit/AuditSource';
import type { SimulatedPhone } from '../simulatedPhone';

export const createAuditSource: (
  phone: SimulatedPhone,
) => AuditSource = () => ({});
