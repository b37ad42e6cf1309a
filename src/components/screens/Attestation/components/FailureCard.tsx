import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AttestationFailure } from '../../../../domain/attestation/judgeAttestation';
import { sanitizeText } from '../../../../domain/text/sanitizeText';
import { MessageCard } from '../../../common/MessageCard';
import { Typography } from '../../../common/Typography';

interface FailureCardProps {
  failure: AttestationFailure;
  onRetry(): void;
}

export function FailureCard({
  failure,
  onRetry,
}: FailureCardProps): ReactElement {
  const { t } = useTranslation(['attestation', 'common']);
  return (
    <MessageCard
      icon="question"
      tone="unknown"
      title={t('failure.title')}
      message={`${t(`failure.reasons.${failure.reason}`)} ${t('failure.meaning')}`}
      action={{ label: t('common:retry'), onPress: onRetry }}
    >
      {failure.detail !== undefined && (
        <Typography variant="code" color="secondaryText" style={styles.detail}>
          {sanitizeText(failure.detail)}
        </Typography>
      )}
    </MessageCard>
  );
}

const styles = StyleSheet.create({
  detail: { alignSelf: 'stretch', textAlign: 'center' },
});
