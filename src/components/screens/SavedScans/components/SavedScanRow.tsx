import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ScanResult } from '../../../../domain/network/scanResult';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useScanActions } from '../../../../hooks/useScanActions';
import { formatRange, formatScanBadges } from '../../../../i18n/networkText';
import { useStackNavigation } from '../../../../routes/navigationHooks';
import { spacing } from '../../../../theme';
import { Badge } from '../../../common/Badge';
import { Card } from '../../../common/Card';
import { ScanMenu } from '../../../common/ScanMenu';
import { SwipeToDelete } from '../../../common/SwipeToDelete';
import { Touchable } from '../../../common/Touchable';
import { Typography } from '../../../common/Typography';
import { WrapRow } from '../../../common/WrapRow';

export function SavedScanRow({ scan }: { scan: ScanResult }): ReactElement {
  const { t } = useTranslation('network');
  const { formatDateTime } = useFormatter();
  const navigation = useStackNavigation();
  const { deleteScanWithUndo } = useScanActions();
  const openScan = () => navigation.navigate('SavedScan', { scanId: scan.id });
  return (
    <SwipeToDelete itemId={scan.id} onDelete={() => deleteScanWithUndo(scan)}>
      <Card style={styles.card} testID="saved-scan-row">
        <Touchable style={styles.summary} onPress={openScan}>
          <Typography variant="bodyStrong">
            {formatDateTime(scan.startedAt)}
          </Typography>
          <Typography variant="code" color="secondaryText">
            {formatRange(scan.range)}
          </Typography>
          <WrapRow style={styles.badges}>
            <Badge
              tone="accent"
              label={t('deviceCount', { count: scan.hosts.length })}
            />
            {formatScanBadges(scan, t).map(badge => (
              <Badge key={badge} label={badge} />
            ))}
          </WrapRow>
        </Touchable>
        <ScanMenu scan={scan} />
      </Card>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, gap: 0 },
  summary: { flex: 1, padding: spacing.lg, paddingRight: 0 },
  badges: { gap: spacing.xs, marginTop: spacing.sm },
});
