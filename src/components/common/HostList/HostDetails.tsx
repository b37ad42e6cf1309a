import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { NetworkHost } from '../../../domain/network/networkHost';
import { ListCard } from '../ListCard';
import { ValueRow } from '../ValueRow';

export function HostDetails({ host }: { host: NetworkHost }): ReactElement {
  const { t } = useTranslation('network');
  const services = host.services.join('\n') || null;
  return (
    <ListCard>
      <ValueRow isCode label={t('fields.ip')} value={host.ip} />
      <ValueRow isCode label={t('fields.hostname')} value={host.hostname} />
      <ValueRow isCode label={t('fields.mac')} value={host.mac} />
      <ValueRow label={t('fields.model')} value={host.model} />
      <ValueRow isCode label={t('fields.services')} value={services} />
    </ListCard>
  );
}
