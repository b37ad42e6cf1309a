import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../routes/navigationHooks';
import { MessageCard } from '../MessageCard';

export function DamagedReportCard(): ReactElement {
  const { t } = useTranslation('history');
  const navigation = useStackNavigation();
  return (
    <MessageCard
      icon="file-circle-exclamation"
      tone="warn"
      title={t('damaged.title')}
      message={t('damaged.message')}
      action={{ label: t('damaged.action'), onPress: navigation.goBack }}
    />
  );
}
