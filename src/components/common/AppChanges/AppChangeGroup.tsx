import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  AppChange,
  AppChangeKind,
} from '../../../domain/watch/inventory/compareInventories';
import { useStackNavigation } from '../../../routes/navigationHooks';
import { spacing } from '../../../theme';
import { AppIdentity } from '../AppIdentity';
import { PagedItems } from '../PagedItems';
import { PowerBadges } from '../PowerBadges';
import { Typography } from '../Typography';

const INITIAL_ROW_COUNT = 5;

interface AppChangeGroupProps {
  kind: AppChangeKind;
  changes: readonly AppChange[];
}

export function AppChangeGroup({
  kind,
  changes,
}: AppChangeGroupProps): ReactElement {
  const { t } = useTranslation('watch');
  const navigation = useStackNavigation();
  const needsReview = kind === 'signerChanged' || kind === 'powersGained';
  return (
    <View style={styles.group} testID={`changes-${kind}`}>
      <Typography
        role="heading"
        variant="captionStrong"
        color={needsReview ? 'warn' : 'secondaryText'}
      >
        {t(`changes.kinds.${kind}`)}
      </Typography>
      <PagedItems
        items={changes}
        initialCount={INITIAL_ROW_COUNT}
        renderItem={({ packageName, label, powers }) => (
          <AppIdentity
            key={packageName}
            packageName={packageName}
            label={label}
            onPress={
              kind === 'removed'
                ? undefined
                : () => navigation.navigate('AppAccess', { packageName })
            }
          >
            {powers.length > 0 && <PowerBadges powers={powers} />}
          </AppIdentity>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({ group: { paddingTop: spacing.md } });
