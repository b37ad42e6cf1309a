import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProbeQuery } from '../../../../hooks/useProbeQuery';
import { useSystemActions } from '../../../../hooks/useSystemActions';
import { ListRow } from '../../../common/ListRow';
import { StatusBadge } from '../../../common/StatusBadge';

export function UsageAccessRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { openSettings } = useSystemActions();
  const { data: hasUsageAccess } = useProbeQuery({
    queryKey: ['usageAccess'],
    readData: probe => probe.getUsageAccess(),
  });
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
