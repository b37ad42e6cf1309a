import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReportSummary } from '../../../../domain/audit/auditReport';
import { radii, sizes, spacing, useTheme } from '../../../../theme';
import { Card } from '../../../common/Card';
import { Icon } from '../../../common/Icon';
import { ReportOverview } from '../../../common/ReportOverview';
import { Touchable } from '../../../common/Touchable';

interface SelectableReportRowProps {
  summary: ReportSummary;
  isSelected: boolean;
  onPress(): void;
}

export function SelectableReportRow({
  summary,
  isSelected,
  onPress,
}: SelectableReportRowProps): ReactElement {
  const { colors, tones } = useTheme();
  const checkboxColors = isSelected
    ? { borderColor: tones.accent.fill, backgroundColor: tones.accent.fill }
    : { borderColor: colors.secondaryText };
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      style={styles.row}
      onPress={onPress}
    >
      <Card
        style={[styles.card, isSelected && { borderColor: tones.accent.fill }]}
      >
        <View style={styles.overview}>
          <ReportOverview summary={summary} />
        </View>
        <View style={[styles.checkbox, checkboxColors]}>
          {isSelected && (
            <Icon name="check" size={sizes.iconSmall} color="onAccent" />
          )}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
  card: { flexDirection: 'row', alignItems: 'center' },
  overview: { flex: 1 },
  checkbox: {
    width: spacing.xxl,
    height: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.small,
  },
});
