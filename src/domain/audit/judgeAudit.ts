import { getValueOrNull } from '../facts';
import { createAppSurvey } from '../watch/appSurvey';
import { evaluateFindings } from '../watch/findings/evaluateFindings';
import type { IndicatorIndex } from '../watch/indicators/matchIndicators';
import { createInventory, type Inventory } from '../watch/inventory/inventory';
import type { AuditFacts } from './auditFacts';
import { type Audit, createAudit } from './auditSummary';
import { evaluateChecks } from './evaluateChecks';

/** An audit with its inventory, which is stored apart and never shared. */
export interface AuditRun extends Audit {
  inventory: Inventory | null;
}

export function judgeAudit(
  facts: AuditFacts,
  indicatorIndex: IndicatorIndex,
  createdAt: string,
): AuditRun {
  const survey = createAppSurvey(facts, indicatorIndex);
  const details = {
    checks: evaluateChecks(facts),
    findings: evaluateFindings(
      survey,
      indicatorIndex.stalkerwareList,
      facts.protection,
      createdAt,
    ),
    flaggedApps: survey.flaggedApps,
  };
  const device = {
    deviceModel: getValueOrNull(facts.model),
    osSdk: getValueOrNull(facts.sdk),
  };
  return {
    ...createAudit(details, device, createdAt),
    inventory: createInventory(survey, createdAt),
  };
}
