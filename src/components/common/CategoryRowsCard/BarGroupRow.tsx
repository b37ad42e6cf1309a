import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sanitizeRowText } from '../../../categories/formatValue';
import { formatRowLine } from '../../../categories/report';
import { useCopyGestures } from '../../../hooks/useCopyGestures';
import { useLocalization } from '../../../hooks/useLocalization';
import { spacing } from '../../../theme';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';
import { BarLine } from './BarLine';
import type { BarGroup } from './rowGroups';

export function BarGroupRow({ group }: { group: BarGroup }): ReactElement {
  const localization = useLocalization();
  const copyGestures = useCopyGestures(
    sanitizeRowText(group.label),
    group.rows.map(row => formatRowLine(row, localization)).join('\n'),
  );
  return (
    <Touchable style={styles.group} {...copyGestures}>
      {group.rows.map((row, rowIndex) => (
        <Fragment key={rowIndex}>
          {row.kind === 'bar' ? (
            <BarLine row={row} />
          ) : (
            <Typography variant="bodyStrong">
              {sanitizeRowText(row.label)}
            </Typography>
          )}
          {row.note !== undefined && (
            <Typography variant="caption" color="secondaryText">
              {sanitizeRowText(row.note)}
            </Typography>
          )}
        </Fragment>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: {
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
});
