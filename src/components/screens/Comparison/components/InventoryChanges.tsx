import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { compareInventories } from '../../../../domain/watch/inventory/compareInventories';
import { useServices } from '../../../../services/ServicesContext';
import { readReportInventory } from '../../../../store/reportRecords';
import { AppChanges } from '../../../common/AppChanges';
import { Notice } from '../../../common/Notice';
import { Section } from '../../../common/Section';

interface InventoryChangesProps {
  olderId: string;
  newerId: string;
}

export function InventoryChanges({
  olderId,
  newerId,
}: InventoryChangesProps): ReactElement {
  const { t } = useTranslation('watch');
  const { storage } = useServices();
  const comparison = useMemo(() => {
    const older = readReportInventory(storage, olderId);
    const newer = readReportInventory(storage, newerId);
    return older && newer && compareInventories(older, newer);
  }, [storage, olderId, newerId]);
  return (
    <Section label={t('changes.appsLabel')}>
      {comparison === null ? (
        <Notice message={t('changes.noInventory')} />
      ) : (
        <AppChanges comparison={comparison} />
      )}
    </Section>
  );
}
