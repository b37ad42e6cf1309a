import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../Notice';

/** Precedes every control that can lead to removing a flagged app. */
export function RemovalNotice(): ReactElement {
  const { t } = useTranslation('watch');
  return (
    <Notice
      icon="hand"
      tone="warn"
      title={t('removal.title')}
      message={t('removal.message')}
    />
  );
}
