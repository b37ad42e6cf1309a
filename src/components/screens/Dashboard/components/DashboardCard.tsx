import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStackNavigation } from '../../../../routes/navigationHooks';
import { useAuditStore } from '../../../../store/auditStore';
import type { DashboardCardId } from '../../../../store/settingsStore';
import { ScoreCard } from '../../../common/ScoreCard';
import { TILE_BY_CARD_ID } from '../tiles';
import { CpuCard } from './CpuCard';
import { TileCard } from './TileCard';

function SecurityCard({ onPress }: { onPress(): void }): ReactElement {
  const summary = useAuditStore(state => state.summary);
  return (
    <ScoreCard
      summary={summary}
      onPress={onPress}
      style={styles.security}
      testID="dashboard-security"
    />
  );
}

export const DashboardCard = memo(function DashboardCard({
  cardId,
}: {
  cardId: DashboardCardId;
}): ReactElement {
  const navigation = useStackNavigation();

  function openDetail(): void {
    if (cardId === 'security')
      navigation.navigate('Tabs', { screen: 'Security' });
    else if (cardId === 'apps') navigation.navigate('Tabs', { screen: 'Apps' });
    else navigation.navigate('CategoryDetail', { categoryId: cardId });
  }

  if (cardId === 'security') return <SecurityCard onPress={openDetail} />;
  if (cardId === 'cpu') return <CpuCard onPress={openDetail} />;
  return <TileCard tile={TILE_BY_CARD_ID[cardId]} onPress={openDetail} />;
});

const styles = StyleSheet.create({ security: { width: '100%' } });
