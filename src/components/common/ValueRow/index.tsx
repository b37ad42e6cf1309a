import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCopyGestures } from '../../../hooks/useCopyGestures';
import { spacing } from '../../../theme';
import { Touchable } from '../Touchable';
import { type TextColor, Typography } from '../Typography';

export interface ValueRowProps {
  label: string;
  /** `null` is shown as "Not available". */
  value: string | null;
  /** A full-width explanation below the value. */
  note?: string;
  /** Uses the monospace font: for hashes, addresses and package names. */
  isCode?: boolean;
  valueColor?: TextColor;
}

/** A label and its value. A long press copies the value; a tap offers to. */
export const ValueRow = memo(function ValueRow({
  label,
  value,
  note,
  isCode = false,
  valueColor = 'text',
}: ValueRowProps): ReactElement {
  const { t } = useTranslation();
  const valueText = value || t('notAvailable');
  const copyGestures = useCopyGestures(label, valueText);

  return (
    <Touchable style={styles.row} {...copyGestures}>
      <Typography color="secondaryText">{label}</Typography>
      <Typography
        variant={isCode && value ? 'code' : 'bodyStrong'}
        color={value ? valueColor : 'secondaryText'}
      >
        {valueText}
      </Typography>
      {note !== undefined && (
        <Typography variant="caption" color="secondaryText" style={styles.note}>
          {note}
        </Typography>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  // A value that does not fit beside its label wraps to the next line.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
    paddingVertical: spacing.md,
  },
  note: { width: '100%' },
});
