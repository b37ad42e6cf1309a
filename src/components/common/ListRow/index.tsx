import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThrottledPress } from '../../../hooks/useThrottledPress';
import { sizes, spacing, type Tone } from '../../../theme';
import { Icon, type IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

const MIN_TEXT_WIDTH = 128;

interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  iconTone?: Tone;
  /** Replaces the chevron. It wraps below the text when the row is narrow. */
  trailing?: ReactNode;
  /** Set when `onPress` expands content below the row. */
  isExpanded?: boolean;
  onPress?(): void;
  testID?: string;
}

/** A row of a `ListCard`: an icon tile, a title and a description. */
export function ListRow({
  title,
  description,
  icon,
  iconTone,
  trailing,
  isExpanded,
  onPress,
  testID,
}: ListRowProps): ReactElement {
  const throttledPress = useThrottledPress(() => onPress?.());
  const content = (
    <>
      {icon !== undefined && <IconTile name={icon} tone={iconTone} />}
      <View style={styles.body}>
        <View style={styles.text}>
          <Typography variant="bodyStrong">{title}</Typography>
          {description !== undefined && (
            <Typography variant="caption" color="secondaryText">
              {description}
            </Typography>
          )}
        </View>
        {trailing}
      </View>
    </>
  );
  if (onPress === undefined) {
    return (
      <View style={styles.row} testID={testID}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      style={styles.row}
      onPress={isExpanded === undefined ? throttledPress : onPress}
      aria-expanded={isExpanded}
      testID={testID}
    >
      {content}
      {trailing === undefined && (
        <Icon name="chevron-right" size={sizes.iconSmall} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flexGrow: 1, flexBasis: MIN_TEXT_WIDTH, maxWidth: '100%' },
});
