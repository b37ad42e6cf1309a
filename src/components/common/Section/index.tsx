import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { SectionLabel } from '../SectionLabel';

interface SectionProps {
  label: string;
  isLive?: boolean;
  children?: ReactNode;
  testID?: string;
}

/** A group of cards under a small uppercase heading. */
export function Section({
  label,
  isLive,
  children,
  testID,
}: SectionProps): ReactElement {
  return (
    <View style={styles.section} testID={testID}>
      <View accessible role="heading">
        <SectionLabel label={label} isLive={isLive} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
});
