import { type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { RetryCacheDeletionContext } from '../../../../hooks/useDeleteAllData';
import { Notice } from '../../../common/Notice';

export function CacheDeletionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const retryDeletion = useContext(RetryCacheDeletionContext);
  if (retryDeletion === null) return null;
  return (
    <Notice
      icon="triangle-exclamation"
      tone="warn"
      message={t('cacheDeletionFailed')}
      action={{ label: t('retry'), onPress: retryDeletion }}
    />
  );
}
