import { createSimulatedPhone } from '../../../../dev/phones/simulatedPhone';
import { createSimulatedSource } from '../../../../dev/phones/simulatedSource';
import type { SecurityCheck } from '../../../../src/domain/audit/securityCheck';
import { createPackageReader } from '../../../../src/probe/apps/packageReader';
import { readAuditFacts } from '../../../../src/probe/audit/readAuditFacts';
import { FactReader } from '../../../../src/probe/factReader';

export const DENIED_FACT = { missing: 'denied' } as const;
export const ABSENT_FACT = { missing: 'absent' } as const;

export function readPhoneFacts(phone = createSimulatedPhone('stock')) {
  const reader = new FactReader(createSimulatedSource(phone));
  return readAuditFacts({ reader, packageReader: createPackageReader(reader) });
}

export function createPropertiesFact(values: Record<string, string>) {
  return { value: new Map(Object.entries(values)) };
}

export function formatVerdict({ status, detail }: SecurityCheck) {
  return `${status} ${detail}`;
}
