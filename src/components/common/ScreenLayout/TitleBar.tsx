import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../../theme';
import { GlyphButton } from '../GlyphButton';
import { Typography } from '../Typography';

export interface TitleBarProps {
  title: string;
  /** A small line above the title. */
  caption?: string;
  actions?: ReactNode;
  onBack?(): void;
}

export function TitleBar({
  title,
  caption,
  actions,
  onBack,
}: TitleBarProps): ReactElement {
  const { t } = useTranslation();
  const isRoot = onBack === undefined;
  return (
    <View style={[styles.bar, isRoot ? styles.rootBar : styles.detailBar]}>
      {!isRoot && (
        <GlyphButton icon="arrow-left" label={t('back')} onPress={onBack} />
      )}
      <View style={[styles.title, !isRoot && styles.detailTitle]}>
        {caption !== undefined && (
          <Typography variant="caption" color="secondaryText">
            {caption}
          </Typography>
        )}
        <Typography
          role="heading"
          variant={isRoot ? 'title' : 'heading'}
          testID="screen-title"
        >
          {title}
        </Typography>
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  rootBar: {
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  detailBar: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  title: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  detailTitle: { flexBasis: 0, paddingHorizontal: spacing.xs },
});
