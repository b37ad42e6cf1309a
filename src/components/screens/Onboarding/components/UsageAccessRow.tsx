import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSystemActions } from '../../../../hooks/useSystemActions';
import { ListRow } from '../../../common/ListRow';

export function UsageAccessRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { openSettings } = useSystemActions();
  return (
    <ListRow
      icon="chart-pie"
      title={t('onboarding.usageGrant')}
      description={t('onboarding.usageMessage')}
      onPress={() => openSettings('usageAccess')}
    />
  );
}
