import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScanComparison } from '../../../domain/network/scanResult';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatComparison } from '../../../i18n/networkText';
import { MessageCard } from '../MessageCard';
import type { HostFilter } from './hostListModel';

interface EmptyFilterCardProps {
  filter: HostFilter;
  comparison: ScanComparison | null;
}

export function EmptyFilterCard({
  filter,
  comparison,
}: EmptyFilterCardProps): ReactElement | null {
  const { t } = useTranslation('network');
  const formatter = useFormatter();
  switch (filter) {
    case 'new':
      return (
        <MessageCard
          icon="circle-plus"
          title={t('noNewDevices')}
          message={formatComparison(comparison, t, formatter)}
        />
      );
    case 'trusted':
      return (
        <MessageCard
          icon="circle-check"
          title={t('noTrustedDevices.title')}
          message={t('noTrustedDevices.message')}
        />
      );
    case 'all':
      // Empty only until the scan's first event, which lists this phone.
      return null;
  }
}
