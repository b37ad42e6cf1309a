import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { UnavailableReason } from '../../../../domain/network/scanTarget';
import { useSystemActions } from '../../../../hooks/useSystemActions';
import { MessageCard } from '../../../common/MessageCard';
import { Notice } from '../../../common/Notice';

interface UnavailableMessageProps {
  reason: UnavailableReason;
  /** Set when an earlier result shares the screen. */
  isCompact: boolean;
  onRetry(): void;
}

export function UnavailableMessage({
  reason,
  isCompact,
  onRetry,
}: UnavailableMessageProps): ReactElement {
  const { t } = useTranslation(['network', 'common']);
  const { openSettings } = useSystemActions();
  const Message = isCompact ? Notice : MessageCard;
  const retryAction = { label: t('common:retry'), onPress: onRetry };
  const settingsAction = {
    label: t('common:openSettings'),
    onPress: () => openSettings('wifi'),
  };
  return (
    <Message
      icon="wifi"
      tone="unknown"
      title={t(`unavailable.${reason}.title`)}
      message={t(`unavailable.${reason}.message`)}
      action={reason === 'unreadable' ? retryAction : settingsAction}
    />
  );
}
