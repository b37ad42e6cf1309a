import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ApkComponent } from '../../../../domain/apk/manifest/components';
import { sanitizeText } from '../../../../domain/text/sanitizeText';
import { spacing } from '../../../../theme';
import { Badge } from '../../../common/Badge';
import { Typography } from '../../../common/Typography';

const MAX_CLASS_NAME_LENGTH = 255;

export function ComponentRow({
  component,
}: {
  component: ApkComponent;
}): ReactElement {
  const { t } = useTranslation('apk');
  const { className, isExported, permission } = component;
  return (
    <View accessible style={styles.row}>
      <Typography variant="code">
        {sanitizeText(className, MAX_CLASS_NAME_LENGTH)}
      </Typography>
      {permission !== null && (
        <Typography variant="caption" color="secondaryText">
          {t('components.requires', { permission: sanitizeText(permission) })}
        </Typography>
      )}
      {isExported === true && (
        <Badge
          icon="arrow-up-right-from-square"
          label={t('components.exported')}
        />
      )}
      {isExported === null && (
        <Badge icon="question" label={t('components.exportUnknown')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'flex-start',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
});
