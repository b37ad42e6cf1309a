import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sanitizeText } from '../../../domain/text/sanitizeText';
import { sizes, spacing } from '../../../theme';
import { AppIcon } from '../AppIcon';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

interface AppIdentityProps {
  packageName: string;
  label: string;
  /** Shown below the package name. */
  children?: ReactNode;
  onPress?(): void;
}

/** A row with an app's icon, label and package name. */
export function AppIdentity({
  packageName,
  label,
  children,
  onPress,
}: AppIdentityProps): ReactElement {
  const Container = onPress === undefined ? View : Touchable;
  return (
    <Container style={styles.row} onPress={onPress}>
      <AppIcon packageName={packageName} />
      <View style={styles.body}>
        <View>
          <Typography variant="bodyStrong">{sanitizeText(label)}</Typography>
          <Typography variant="caption" color="secondaryText">
            {sanitizeText(packageName)}
          </Typography>
        </View>
        {children}
      </View>
      {onPress !== undefined && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={sizes.iconSmall} />
        </View>
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  body: { flex: 1, gap: spacing.xs },
  chevron: { height: sizes.iconTile, justifyContent: 'center' },
});
