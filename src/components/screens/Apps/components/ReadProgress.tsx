import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../../hooks/useFormatter';
import { spacing } from '../../../../theme';
import { BarGauge } from '../../../common/BarGauge';
import { Typography } from '../../../common/Typography';

export function ReadProgress({ progress }: { progress: number }): ReactElement {
  const { t } = useTranslation('apps');
  const { formatPercent } = useFormatter();
  const label = t('progress', {
    percent: formatPercent(Math.floor(progress * 100)),
  });
  return (
    <View style={styles.progress} testID="apps-progress">
      <Typography aria-hidden variant="caption" color="secondaryText">
        {label}
      </Typography>
      <BarGauge fraction={progress} spokenLabel={label} />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: spacing.xs } });
