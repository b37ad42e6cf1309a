import { evaluateChecks } from '../../domain/audit/evaluateChecks';
import { type AuditRun, judgeAudit } from '../../domain/audit/judgeAudit';
import type { SecurityCheck } from '../../domain/audit/securityCheck';
import {
  createIndicatorIndex,
  type IndicatorIndex,
} from '../../domain/watch/indicators/matchIndicators';
import type { ProbeContext } from '../ProbeContext';
import { readAuditFacts } from './readAuditFacts';

export interface AuditProbe {
  /** The nine checks, in the order of `CHECK_IDS`. */
  runChecks(): Promise<SecurityCheck[]>;
  /** The same checks with their score, the further findings and the inventory. */
  runAudit(indicatorIndex?: IndicatorIndex): Promise<AuditRun>;
}

export function createAuditProbe(context: ProbeContext): AuditProbe {
  return {
    runChecks: async () => evaluateChecks(await readAuditFacts(context)),
    async runAudit(indicatorIndex = createIndicatorIndex([])) {
      const facts = await readAuditFacts(context);
      return judgeAudit(facts, indicatorIndex, new Date().toISOString());
    },
  };
}
