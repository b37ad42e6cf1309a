import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { VerificationState } from '../../../../hooks/useApkFile';
import { spacing } from '../../../../theme';
import { StatusBadge } from '../../../common/StatusBadge';
import { Typography } from '../../../common/Typography';
import { WrapRow } from '../../../common/WrapRow';

const STATUS_BY_VERIFICATION = {
  pending: 'unknown',
  notChecked: 'unknown',
  verified: 'pass',
  failed: 'fail',
} as const;

export function VerificationRow({
  verification,
}: {
  verification: VerificationState;
}): ReactElement {
  const { t } = useTranslation('apk');
  return (
    <View accessible aria-live="polite" style={styles.row}>
      <WrapRow style={styles.heading}>
        <Typography variant="bodyStrong">{t('signature.check')}</Typography>
        <StatusBadge
          status={STATUS_BY_VERIFICATION[verification]}
          label={t(`signature.status.${verification}`)}
        />
      </WrapRow>
      <Typography variant="caption" color="secondaryText">
        {t(`signature.explanation.${verification}`)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.md },
  heading: { justifyContent: 'space-between' },
});
