import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../../hooks/useLocalization';
import { useProbeQuery } from '../../../hooks/useProbeQuery';
import { useStackNavigation } from '../../../routes/navigationHooks';
import { useSetting } from '../../../store/settingsStore';
import { spacing } from '../../../theme';
import { MessageCard } from '../../common/MessageCard';
import { ScreenLayout } from '../../common/ScreenLayout';
import { DashboardCard } from './components/DashboardCard';
import { describeHeader } from './dashboardModel';

export default function DashboardScreen(): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useStackNavigation();
  const cardIds = useSetting('dashboardCards');
  const { data: osSummary } = useProbeQuery({
    queryKey: ['osSummary'],
    readData: probe => probe.getOsSummary(),
  });

  return (
    <ScreenLayout {...describeHeader(osSummary, localization)}>
      {cardIds.length === 0 ? (
        <MessageCard
          icon="eye-slash"
          title={t('dashboard:empty.title')}
          message={t('dashboard:empty.message')}
          action={{
            label: t('dashboard:empty.action'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Settings' }),
          }}
        />
      ) : (
        <View style={styles.grid} testID="dashboard">
          {cardIds.map(cardId => (
            <DashboardCard key={cardId} cardId={cardId} />
          ))}
        </View>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
