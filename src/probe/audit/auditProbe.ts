import { type Audit, createAudit } from '../../domain/audit/auditSummary';
import { evaluateChecks } from '../../domain/audit/evaluateChecks';
import type { SecurityCheck } from '../../domain/audit/securityCheck';
import { getValueOrNull } from '../../domain/facts';
import type { ProbeContext } from '../ProbeContext';
import { readAuditFacts } from './readAuditFacts';

export interface AuditProbe {
  /** The nine checks, in the order of `CHECK_IDS`. */
  runChecks(): Promise<SecurityCheck[]>;
  /** The same checks with their score, time and device, from one read. */
  runAudit(): Promise<Audit>;
}

export function createAuditProbe(context: ProbeContext): AuditProbe {
  return {
    runChecks: async () => evaluateChecks(await readAuditFacts(context)),
    async runAudit() {
      const facts = await readAuditFacts(context);
      const device = {
        deviceModel: getValueOrNull(facts.model),
        osSdk: getValueOrNull(facts.sdk),
      };
      return createAudit(
        evaluateChecks(facts),
        device,
        new Date().toISOString(),
      );
    },
  };
}
