import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSystemActions } from '../../../../hooks/useSystemActions';
import { useUsageAccess } from '../../../../hooks/useUsageAccess';
import { ListRow } from '../../../common/ListRow';
import { StatusBadge } from '../../../common/StatusBadge';

export function UsageAccessRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { openSettings } = useSystemActions();
  const hasUsageAccess = useUsageAccess();
  const description = t('onboarding.usageMessage');

  if (hasUsageAccess === true) {
    return (
      <ListRow
        icon="chart-pie"
        title={t('onboarding.usageTitle')}
        description={description}
        trailing={
          <StatusBadge status="pass" label={t('onboarding.usageGranted')} />
        }
      />
    );
  }
  return (
    <ListRow
      icon="chart-pie"
      title={t('onboarding.usageGrant')}
      description={description}
      onPress={() => openSettings('usageAccess')}
    />
  );
}
