import type { Finding } from './finding';

interface FindingChange {
  before: Finding;
  after: Finding;
}

function serializeItems({ items = [] }: Finding): string {
  return JSON.stringify([...items].sort());
}

/** Lists each finding that both audits read, and whose status or items differ. */
export function compareFindings(
  olderFindings: readonly Finding[],
  newerFindings: readonly Finding[],
): FindingChange[] {
  return newerFindings.flatMap(after => {
    const before = olderFindings.find(finding => finding.id === after.id);
    if (before === undefined) return [];
    if (before.status === 'unknown' || after.status === 'unknown') return [];
    const isUnchanged =
      before.status === after.status &&
      serializeItems(before) === serializeItems(after);
    return isUnchanged ? [] : [{ before, after }];
  });
}
