import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatValue, sanitizeRowText } from '../../../categories/formatValue';
import type { CategoryBarRow } from '../../../categories/rows';
import { useLocalization } from '../../../hooks/useLocalization';
import { spacing } from '../../../theme';
import { BarGauge } from '../BarGauge';
import { Typography } from '../Typography';
import { WrapRow } from '../WrapRow';

const MIN_VALUE_WIDTH = 72;

export const BarLine = memo(function BarLine({
  row,
}: {
  row: CategoryBarRow;
}): ReactElement {
  const { fontScale } = useWindowDimensions();
  const label = sanitizeRowText(row.label);
  const value = formatValue(row.value, useLocalization());
  const valueColor = row.fraction === null ? 'secondaryText' : 'text';
  const gauge = (
    // An empty track stands for no reading, so it must not be spoken as 0%.
    <View style={styles.gauge} aria-hidden={row.fraction === null}>
      <BarGauge
        fraction={row.fraction ?? 0}
        spokenLabel={`${label}: ${value}`}
      />
    </View>
  );

  if (row.shortLabel === undefined) {
    return (
      <View style={styles.stack}>
        <WrapRow style={styles.labels}>
          <Typography color="secondaryText" style={styles.text}>
            {label}
          </Typography>
          <Typography
            variant="bodyStrong"
            color={valueColor}
            style={styles.text}
          >
            {value}
          </Typography>
        </WrapRow>
        {gauge}
      </View>
    );
  }
  return (
    <View style={styles.line}>
      <Typography
        variant="caption"
        color="secondaryText"
        style={{ minWidth: spacing.lg * fontScale }}
      >
        {row.shortLabel}
      </Typography>
      {gauge}
      <Typography
        variant="caption"
        color={valueColor}
        style={[styles.value, { minWidth: MIN_VALUE_WIDTH * fontScale }]}
      >
        {value}
      </Typography>
    </View>
  );
});

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  labels: { justifyContent: 'space-between' },
  text: { maxWidth: '100%' },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  gauge: { flexGrow: 1, minWidth: spacing.xxl },
  value: { flexShrink: 1, textAlign: 'right' },
});
