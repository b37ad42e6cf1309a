import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ReportedApp } from '../../../domain/audit/securityCheck';
import { sanitizeText } from '../../../domain/text/sanitizeText';
import { useStackNavigation } from '../../../routes/navigationHooks';
import { radii, sizes, spacing, useTheme } from '../../../theme';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

export function ReportedAppRow({ app }: { app: ReportedApp }): ReactElement {
  const { t } = useTranslation('audit');
  const { colors } = useTheme();
  const navigation = useStackNavigation();
  const { packageName, label, note, isSideloaded } = app;
  return (
    <Touchable
      style={[styles.row, { backgroundColor: colors.muted }]}
      onPress={() => navigation.navigate('AppDetail', { packageName })}
    >
      <View style={styles.text}>
        {label !== null && (
          <Typography variant="bodyStrong">{sanitizeText(label)}</Typography>
        )}
        <Typography variant="caption" color="secondaryText">
          {sanitizeText(packageName)}
          {isSideloaded && ` · ${t('sideloaded')}`}
        </Typography>
        {note !== null && (
          <Typography variant="caption">{t(`appNotes.${note}`)}</Typography>
        )}
      </View>
      <Icon name="chevron-right" size={sizes.iconSmall} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.medium,
  },
  text: { flex: 1 },
});
