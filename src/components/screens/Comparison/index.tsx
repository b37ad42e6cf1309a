import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedReport } from '../../../hooks/useSavedReport';
import { useRouteParams } from '../../../routes/navigationHooks';
import { DamagedReportCard } from '../../common/DamagedReportCard';
import { ListCard } from '../../common/ListCard';
import { ScreenLayout } from '../../common/ScreenLayout';
import { CheckChanges } from './components/CheckChanges';
import { ComparedReport } from './components/ComparedReport';
import { FindingChanges } from './components/FindingChanges';
import { InventoryChanges } from './components/InventoryChanges';

export default function ComparisonScreen(): ReactElement {
  const { t } = useTranslation('history');
  const { olderId, newerId } = useRouteParams<'Comparison'>();
  const older = useSavedReport(olderId);
  const newer = useSavedReport(newerId);
  return (
    <ScreenLayout title={t('compare.title')}>
      {older.summary && newer.summary && (
        <ListCard>
          <ComparedReport
            label={t('compare.earlier')}
            summary={older.summary}
          />
          <ComparedReport label={t('compare.later')} summary={newer.summary} />
        </ListCard>
      )}
      {older.details && newer.details ? (
        <>
          <InventoryChanges olderId={olderId} newerId={newerId} />
          <FindingChanges
            olderFindings={older.details.findings}
            newerFindings={newer.details.findings}
          />
          <CheckChanges
            olderChecks={older.details.checks}
            newerChecks={newer.details.checks}
          />
        </>
      ) : (
        <DamagedReportCard />
      )}
    </ScreenLayout>
  );
}
