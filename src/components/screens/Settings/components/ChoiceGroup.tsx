import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../../theme';
import { Typography } from '../../../common/Typography';
import { WrapRow } from '../../../common/WrapRow';

interface ChoiceGroupProps {
  label: string;
  children: ReactNode;
}

export function ChoiceGroup({
  label,
  children,
}: ChoiceGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      <Typography variant="bodyStrong">{label}</Typography>
      <WrapRow role="radiogroup" aria-label={label} style={styles.options}>
        {children}
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs, paddingTop: spacing.md, paddingBottom: spacing.sm },
  options: { columnGap: spacing.sm, rowGap: 0 },
});
