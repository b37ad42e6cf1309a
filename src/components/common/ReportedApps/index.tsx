import type { ReactElement } from 'react';
import type { ReportedApp } from '../../../domain/audit/securityCheck';
import { PagedItems } from '../PagedItems';
import { ReportedAppRow } from './ReportedAppRow';

const INITIAL_APP_COUNT = 5;

/** The apps that a check names. Each opens App detail. */
export function ReportedApps({
  apps,
}: {
  apps: readonly ReportedApp[];
}): ReactElement {
  return (
    <PagedItems
      items={apps}
      initialCount={INITIAL_APP_COUNT}
      renderItem={app => <ReportedAppRow key={app.packageName} app={app} />}
    />
  );
}
