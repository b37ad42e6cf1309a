import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  APP_CHANGE_KINDS,
  type InventoryComparison,
} from '../../../domain/watch/inventory/compareInventories';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Typography } from '../Typography';
import { AppChangeGroup } from './AppChangeGroup';

interface AppChangesProps {
  comparison: InventoryComparison;
  description?: string;
}

/** The differences between two inventories, grouped by kind. */
export function AppChanges({
  comparison,
  description,
}: AppChangesProps): ReactElement {
  const { t } = useTranslation('watch');
  const { changes, isComplete } = comparison;
  const kinds = APP_CHANGE_KINDS.filter(kind =>
    changes.some(change => change.kind === kind),
  );
  return (
    <>
      <ListCard testID="app-changes">
        <ListRow
          icon={changes.length === 0 ? 'equals' : 'code-compare'}
          title={
            changes.length === 0
              ? t('changes.none')
              : t('changes.count', { count: changes.length })
          }
          description={description}
        />
        {kinds.map(kind => (
          <AppChangeGroup
            key={kind}
            kind={kind}
            changes={changes.filter(change => change.kind === kind)}
          />
        ))}
      </ListCard>
      {!isComplete && (
        <Typography variant="caption" color="secondaryText">
          {t('changes.incomplete')}
        </Typography>
      )}
    </>
  );
}
