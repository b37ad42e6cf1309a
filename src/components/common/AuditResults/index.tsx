import type { ReactElement, ReactNode } from 'react';
import type { AuditDetails } from '../../../domain/audit/auditSummary';
import { CheckList } from '../CheckList';
import { FindingList } from '../FindingList';
import { FlaggedApps } from '../FlaggedApps';

interface AuditResultsProps {
  details: AuditDetails;
  changes?: ReactNode;
  tools?: ReactNode;
}

/** The results of an audit or a saved report, in the order of its headline. */
export function AuditResults({
  details,
  changes,
  tools,
}: AuditResultsProps): ReactElement {
  const { checks, findings, flaggedApps } = details;
  const areAppsFirst =
    flaggedApps.some(app => app.severity === 'fail') ||
    !checks.some(check => check.status === 'fail');
  const areFindingsFirst = findings.some(({ id }) => id === 'attestation');
  const findingList = findings.length > 0 && (
    <FindingList findings={findings} />
  );
  return (
    <>
      {areAppsFirst && <FlaggedApps apps={flaggedApps} />}
      {areFindingsFirst && findingList}
      {changes}
      <CheckList checks={checks}>
        {!areAppsFirst && <FlaggedApps apps={flaggedApps} />}
        {!areFindingsFirst && findingList}
        {tools}
      </CheckList>
    </>
  );
}
