import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CapsuleButton } from '../../../common/CapsuleButton';
import { MessageCard } from '../../../common/MessageCard';
import { Notice } from '../../../common/Notice';

export function ConsentView({
  onConsent,
}: {
  onConsent(): void;
}): ReactElement {
  const { t } = useTranslation('attestation');
  return (
    <>
      <MessageCard
        icon="microchip"
        title={t('consent.title')}
        message={t('consent.message')}
      />
      <Notice
        icon="globe"
        title={t('consent.googleTitle')}
        message={t('consent.googleMessage')}
      />
      <CapsuleButton label={t('consent.action')} onPress={onConsent} />
    </>
  );
}
