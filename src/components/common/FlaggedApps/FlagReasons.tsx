import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FlaggedApp } from '../../../domain/watch/flaggedApp';
import { formatFlagReasons } from '../../../i18n/watchText';
import { spacing } from '../../../theme';
import { StatusBadge } from '../StatusBadge';
import { Typography } from '../Typography';
import { WrapRow } from '../WrapRow';

export function FlagReasons({ app }: { app: FlaggedApp }): ReactElement {
  const { t } = useTranslation('watch');
  return (
    <View style={styles.reasons}>
      <WrapRow style={styles.severity}>
        <StatusBadge
          status={app.severity}
          label={t(`flagged.severity.${app.severity}`)}
        />
      </WrapRow>
      {formatFlagReasons(t, app).map(reason => (
        <View key={reason} style={styles.reason}>
          <Typography aria-hidden color={app.severity}>
            •
          </Typography>
          <Typography style={styles.text}>{reason}</Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  reasons: { gap: spacing.xs },
  severity: { marginBottom: spacing.xs },
  reason: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
