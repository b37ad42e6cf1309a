import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHardwareAttestation } from '../../../hooks/useHardwareAttestation';
import { CapsuleButton } from '../../common/CapsuleButton';
import { ListCard } from '../../common/ListCard';
import { ListRow } from '../../common/ListRow';
import { LoadingBlocks } from '../../common/LoadingBlocks';
import { ScreenLayout } from '../../common/ScreenLayout';
import { Section } from '../../common/Section';
import { Typography } from '../../common/Typography';
import { ConsentView } from './components/ConsentView';
import { FailureCard } from './components/FailureCard';
import { JudgementView } from './components/JudgementView';

const SKELETON_HEIGHTS = [160, 320];

export default function AttestationScreen(): ReactElement {
  const { t } = useTranslation('attestation');
  const { isPending, result, requestAttestation } = useHardwareAttestation();
  return (
    <ScreenLayout title={t('title')}>
      {!isPending && result === undefined && (
        <ConsentView onConsent={requestAttestation} />
      )}
      {isPending && (
        <>
          <Typography color="secondaryText">{t('pending')}</Typography>
          <LoadingBlocks heights={SKELETON_HEIGHTS} />
        </>
      )}
      {result?.kind === 'failed' && (
        <FailureCard failure={result} onRetry={requestAttestation} />
      )}
      {result?.kind === 'judged' && (
        <>
          <JudgementView judgement={result} />
          <Section label={t('limits.title')}>
            <ListCard>
              <ListRow
                icon="key"
                title={t('limits.revocationTitle')}
                description={t('limits.revocationMessage')}
              />
              <ListRow
                icon="eye-slash"
                title={t('limits.tamperingTitle')}
                description={t('limits.tamperingMessage')}
              />
            </ListCard>
          </Section>
          <CapsuleButton
            variant="outlined"
            icon="rotate"
            label={t('askAgain')}
            onPress={requestAttestation}
          />
        </>
      )}
    </ScreenLayout>
  );
}
