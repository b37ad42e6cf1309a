import { CommonActions, useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sanitizeRowText } from '../../../categories/formatValue';
import { formatRowLine } from '../../../categories/report';
import type { CategoryItemRow } from '../../../categories/rows';
import { sanitizeText } from '../../../domain/text/sanitizeText';
import { useCopyGestures } from '../../../hooks/useCopyGestures';
import { useLocalization } from '../../../hooks/useLocalization';
import { sizes, spacing } from '../../../theme';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';
import { WrapRow } from '../WrapRow';

export const ItemRow = memo(function ItemRow({
  row,
}: {
  row: CategoryItemRow;
}): ReactElement {
  const navigation = useNavigation();
  const { icon, link, badges = [] } = row;
  const label = sanitizeText(row.label);
  const captions = [row.description, row.note].filter(
    caption => caption !== undefined,
  );
  const copyGestures = useCopyGestures(
    label,
    formatRowLine(row, useLocalization()),
  );

  function handlePress(): void {
    if (link === undefined) copyGestures.onPress();
    else navigation.dispatch(CommonActions.navigate(link.route, link.params));
  }

  return (
    <Touchable
      style={styles.row}
      onPress={handlePress}
      onLongPress={row.isAction ? undefined : copyGestures.onLongPress}
      testID="category-item"
    >
      {icon !== undefined && (
        <IconTile name={icon} tone={row.isAction ? 'accent' : undefined} />
      )}
      <View style={styles.body}>
        <Typography variant="bodyStrong">{label}</Typography>
        {captions.map((caption, captionIndex) => (
          <Typography
            key={captionIndex}
            variant="caption"
            color="secondaryText"
          >
            {sanitizeRowText(caption)}
          </Typography>
        ))}
        {row.code !== undefined && (
          <Typography variant="code" color="secondaryText">
            {sanitizeText(row.code)}
          </Typography>
        )}
        {badges.length > 0 && (
          <WrapRow style={styles.badges}>
            {badges.map(badge => (
              <Badge key={badge.label} {...badge} />
            ))}
          </WrapRow>
        )}
      </View>
      {link !== undefined && (
        <Icon name="chevron-right" size={sizes.iconSmall} />
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  body: { flex: 1 },
  badges: { gap: spacing.xs, marginTop: spacing.xs },
});
