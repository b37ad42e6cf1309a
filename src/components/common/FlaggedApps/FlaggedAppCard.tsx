import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FlaggedApp } from '../../../domain/watch/flaggedApp';
import { listPowers } from '../../../domain/watch/powers';
import { useStackNavigation } from '../../../routes/navigationHooks';
import { sizes, spacing } from '../../../theme';
import { AppIdentity } from '../AppIdentity';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { PowerBadges } from '../PowerBadges';
import { Typography } from '../Typography';
import { WrapRow } from '../WrapRow';
import { FlagReasons } from './FlagReasons';

export function FlaggedAppCard({ app }: { app: FlaggedApp }): ReactElement {
  const { t } = useTranslation('watch');
  const navigation = useStackNavigation();
  const { packageName, label } = app;
  const powers = listPowers(app.grants);
  return (
    <Card
      style={styles.card}
      testID={`flagged-${packageName}`}
      onPress={() => navigation.navigate('AppAccess', { packageName })}
    >
      <AppIdentity packageName={packageName} label={label} />
      <FlagReasons app={app} />
      {powers.length > 0 && (
        <View style={styles.powers}>
          <Typography variant="captionStrong">
            {t('flagged.powersLabel')}
          </Typography>
          <PowerBadges powers={powers} />
        </View>
      )}
      <WrapRow style={styles.action}>
        <Typography variant="button" color="accent" style={styles.actionLabel}>
          {t('flagged.review')}
        </Typography>
        <Icon name="chevron-right" size={sizes.iconSmall} color="accent" />
      </WrapRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  powers: { gap: spacing.xs, marginTop: spacing.md },
  action: { marginTop: spacing.lg },
  actionLabel: { flexShrink: 1 },
});
