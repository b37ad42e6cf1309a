import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listHostEntries } from '../../../domain/network/hostEntries';
import type { ScanResult } from '../../../domain/network/scanResult';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatComparison } from '../../../i18n/networkText';
import { useHostLabelsStore } from '../../../store/hostLabelsStore';
import { spacing } from '../../../theme';
import { FilterBar } from '../FilterBar';
import { FilterChip } from '../FilterChip';
import { LIST_PROPS } from '../ScreenLayout';
import { Section } from '../Section';
import { Typography } from '../Typography';
import { EmptyFilterCard } from './EmptyFilterCard';
import { HostDialog } from './HostDialog';
import {
  countHosts,
  createListItems,
  getEntryKey,
  HOST_FILTERS,
  type HostFilter,
  type HostListItem,
} from './hostListModel';
import { HostRow } from './HostRow';

interface HostListProps {
  scan: ScanResult;
  /** Scrolls with the list, above the filters. */
  children: ReactNode;
}

/** The hosts of a running or saved scan, with filters and the label dialog. */
export function HostList({ scan, children }: HostListProps): ReactElement {
  const { t } = useTranslation('network');
  const formatter = useFormatter();
  const labels = useHostLabelsStore(state => state.labels);
  const [filter, setFilter] = useState<HostFilter>('all');
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const entries = useMemo(() => listHostEntries(scan, labels), [scan, labels]);
  const items = useMemo(
    () => createListItems(entries, filter),
    [entries, filter],
  );
  const selectedEntry = entries.find(
    entry => getEntryKey(entry) === selectedKey,
  );

  function renderItem({ item }: { item: HostListItem }): ReactElement {
    return item.type === 'host' ? (
      <HostRow {...item.entry} onSelect={setSelectedKey} />
    ) : (
      <View style={styles.block}>
        <Section label={t('goneHeading')} />
      </View>
    );
  }

  const header = (
    <View style={styles.header}>
      {children}
      <FilterBar>
        {HOST_FILTERS.map(option => (
          <FilterChip
            key={option}
            label={t(`filters.${option}`)}
            count={countHosts(entries, option)}
            isSelected={option === filter}
            onPress={() => setFilter(option)}
          />
        ))}
      </FilterBar>
    </View>
  );
  const footer = (
    <Typography variant="caption" color="secondaryText" style={styles.block}>
      {formatComparison(scan.comparison, t, formatter)} {t('limits')}
    </Typography>
  );

  return (
    <>
      <FlashList
        {...LIST_PROPS}
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListFooterComponent={items.length === 0 ? null : footer}
        ListEmptyComponent={
          <EmptyFilterCard filter={filter} comparison={scan.comparison} />
        }
      />
      {selectedEntry !== undefined && (
        <HostDialog
          // A hostname that arrives during the scan can reveal a saved label.
          key={selectedEntry.record?.updatedAt}
          entry={selectedEntry}
          ssidHash={scan.ssidHash}
          onClose={() => setSelectedKey(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  block: { paddingVertical: spacing.sm },
});
