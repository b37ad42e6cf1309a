import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sanitizeText } from '../../../../domain/text/sanitizeText';
import { useApkSummary } from '../../../../hooks/useApkSummary';
import { useFormatter } from '../../../../hooks/useFormatter';
import type { ApkDocument } from '../../../../probe/apk/ApkListing';
import { useStackNavigation } from '../../../../routes/navigationHooks';
import { spacing } from '../../../../theme';
import { Card } from '../../../common/Card';
import { IconTile } from '../../../common/IconTile';
import { Typography } from '../../../common/Typography';
import { SummaryText } from './SummaryText';

export const DocumentRow = memo(function DocumentRow({
  document,
}: {
  document: ApkDocument;
}): ReactElement {
  const { t } = useTranslation('apk');
  const { formatBytes } = useFormatter();
  const navigation = useStackNavigation();
  const summary = useApkSummary(document);
  const { uri, name, sizeBytes, parentNames = [] } = document;
  const hasFailed = summary !== undefined && summary.status !== 'read';
  const locationText = [
    sizeBytes !== null && formatBytes(sizeBytes),
    sanitizeText(parentNames.join('/')),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card
      style={styles.card}
      testID="apk-row"
      onPress={() => navigation.navigate('ApkDetail', { uri, name })}
    >
      <IconTile
        name={hasFailed ? 'file-circle-exclamation' : 'cube'}
        tone={hasFailed ? 'warn' : undefined}
      />
      <View style={styles.text}>
        <Typography variant="bodyStrong">
          {name ? sanitizeText(name) : t('unnamedFile')}
        </Typography>
        <SummaryText summary={summary} />
        {locationText !== '' && (
          <Typography variant="caption" color="secondaryText">
            {locationText}
          </Typography>
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: { flex: 1 },
});
