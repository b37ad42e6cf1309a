import { type Fact, isKnown, mapFact } from '../facts';
import type {
  CheckId,
  Evidence,
  ReportedApp,
  SecurityCheck,
  Verdict,
} from './securityCheck';

export function createCheck(
  id: CheckId,
  verdict: Verdict,
  evidence: Evidence[],
  apps: ReportedApp[] = [],
): SecurityCheck {
  const findingApps = apps.filter(app => app.note !== 'system');
  const systemApps = apps.filter(app => app.note === 'system');
  return {
    id,
    ...verdict,
    items: findingApps.map(app => app.packageName),
    apps: [...findingApps, ...systemApps],
    evidence,
  };
}

/** The reason is that of the first missing fact in `facts`, if there is one. */
export function createUnknownVerdict(...facts: Fact<unknown>[]): Verdict {
  for (const fact of facts) {
    if (!isKnown(fact)) return { status: 'unknown', detail: fact.missing };
  }
  return { status: 'unknown', detail: 'unrecognizedValue' };
}

export function createEvidence<Value>(
  source: string,
  fact: Fact<Value>,
  formatValue: (value: Value) => string = String,
): Evidence {
  return { source, fact: mapFact(fact, formatValue) };
}

/** One entry per element of `fact`, or a single entry if it is missing or empty. */
export function createListEvidence<Element>(
  source: string,
  fact: Fact<readonly Element[]>,
  formatElement: (element: Element) => string = String,
): Evidence[] {
  if (!isKnown(fact) || fact.value.length === 0) {
    return [createEvidence(source, fact, () => '[]')];
  }
  return fact.value.map(value =>
    createEvidence(source, { value }, formatElement),
  );
}
