import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Apk } from '../../../../domain/apk/readApk';
import { sanitizeText } from '../../../../domain/text/sanitizeText';
import { spacing } from '../../../../theme';
import { Card } from '../../../common/Card';
import { IconTile } from '../../../common/IconTile';
import { Typography } from '../../../common/Typography';

export function IdentityCard({ apk }: { apk: Apk }): ReactElement {
  const { label, packageName, versionName } = apk;
  const captionParts = versionName ? [packageName, versionName] : [packageName];
  return (
    <Card style={styles.card}>
      <IconTile name="cube" />
      <View style={styles.text}>
        <Typography variant="figure">
          {sanitizeText(label?.trim() || packageName)}
        </Typography>
        <Typography variant="caption" color="secondaryText">
          {captionParts.map(part => sanitizeText(part)).join(' · ')}
        </Typography>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
