import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { Badge } from '../Badge';
import { Typography } from '../Typography';
import { WrapRow } from '../WrapRow';

const MIN_TEXT_WIDTH = 160;

interface HeroSummaryProps {
  label: string;
  headline: string;
  caption?: string;
  badges?: readonly string[];
  /** A gauge or an icon before the text. */
  leading?: ReactNode;
}

/** The usual content of a `HeroCard`. */
export function HeroSummary({
  label,
  headline,
  caption,
  badges = [],
  leading,
}: HeroSummaryProps): ReactElement {
  return (
    <WrapRow style={styles.summary}>
      {leading}
      <View style={styles.text}>
        <Typography variant="label" color="onHero">
          {label}
        </Typography>
        <Typography
          variant={leading === undefined ? 'title' : 'heading'}
          color="onHero"
        >
          {headline}
        </Typography>
        {caption !== undefined && (
          <Typography variant="caption" color="onHero">
            {caption}
          </Typography>
        )}
        {badges.length > 0 && (
          <WrapRow style={styles.badges}>
            {badges.map(badge => (
              <Badge key={badge} label={badge} tone="onHero" />
            ))}
          </WrapRow>
        )}
      </View>
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.lg },
  text: { flexGrow: 1, flexBasis: MIN_TEXT_WIDTH, maxWidth: '100%' },
  badges: { marginTop: spacing.sm },
});
