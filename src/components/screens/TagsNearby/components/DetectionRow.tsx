import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  type Detection,
  isSeparatedAccessory,
} from '../../../../domain/bluetooth/detections';
import { classifySignal } from '../../../../domain/bluetooth/signalStrength';
import {
  GROUP_BY_KIND,
  type TrackerGroup,
} from '../../../../domain/bluetooth/trackerKinds';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useStackNavigation } from '../../../../routes/navigationHooks';
import { sizes, spacing } from '../../../../theme';
import { Badge } from '../../../common/Badge';
import { Icon, type IconName } from '../../../common/Icon';
import { IconTile } from '../../../common/IconTile';
import { Touchable } from '../../../common/Touchable';
import { Typography } from '../../../common/Typography';
import { WrapRow } from '../../../common/WrapRow';

const ICON_BY_GROUP: Record<TrackerGroup, IconName> = {
  tag: 'tag',
  accessory: 'tower-broadcast',
  otherDevice: 'mobile-screen',
};

export function DetectionRow({
  detection,
}: {
  detection: Detection;
}): ReactElement {
  const { t } = useTranslation('radios');
  const { formatNumber } = useFormatter();
  const navigation = useStackNavigation();
  const { address, kind, isSeparated, signalDbm } = detection;
  const tone = isSeparatedAccessory(detection) ? 'warn' : undefined;

  return (
    <Touchable
      style={styles.row}
      onPress={() => navigation.navigate('TagFinder', { address, kind })}
      testID={`detection-${kind}`}
    >
      <IconTile
        name={
          kind === 'airPods' ? 'headphones' : ICON_BY_GROUP[GROUP_BY_KIND[kind]]
        }
        tone={tone}
      />
      <View style={styles.body}>
        <Typography variant="bodyStrong">{t(`tags.kinds.${kind}`)}</Typography>
        <Typography variant="caption" color="secondaryText">
          {signalDbm === null
            ? t('tags.signalUnavailable')
            : `${t(`tags.signals.${classifySignal(signalDbm)}`)} · ${formatNumber(signalDbm)} dBm`}
        </Typography>
        <Typography variant="code" color="secondaryText">
          {address}
        </Typography>
        {isSeparated !== null && (
          <WrapRow style={styles.badges}>
            <Badge
              label={t(isSeparated ? 'tags.separated' : 'tags.nearOwner')}
              icon={isSeparated ? 'user-slash' : 'user'}
              tone={tone}
            />
          </WrapRow>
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
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  body: { flex: 1 },
  badges: { marginTop: spacing.xs },
});
