import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../routes/navigationHooks';
import { useReportsStore } from '../../../store/reportsStore';
import { MessageCard } from '../../common/MessageCard';
import { LIST_PROPS, ScreenLayout } from '../../common/ScreenLayout';
import { CompareFooter } from './components/CompareFooter';
import { HistoryHeader } from './components/HistoryHeader';
import { ReportRow } from './components/ReportRow';
import { SelectableReportRow } from './components/SelectableReportRow';
import { toggleSelection } from './historyModel';

export default function HistoryScreen(): ReactElement {
  const { t } = useTranslation('history');
  const navigation = useStackNavigation();
  const reports = useReportsStore(state => state.reports);
  // `null` unless the user is choosing reports to compare.
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);

  return (
    <ScreenLayout
      title={t('title')}
      isScrollable={false}
      footer={
        reports.length < 2 ? undefined : (
          <CompareFooter
            reports={reports}
            selectedIds={selectedIds}
            onSelectionChange={setSelectedIds}
          />
        )
      }
    >
      <FlashList
        {...LIST_PROPS}
        data={reports}
        extraData={selectedIds}
        keyExtractor={report => report.id}
        ListHeaderComponent={HistoryHeader}
        ListEmptyComponent={
          <MessageCard
            icon="clock-rotate-left"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('empty.action'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Security' }),
            }}
          />
        }
        renderItem={({ item: summary }) =>
          selectedIds === null ? (
            <ReportRow summary={summary} />
          ) : (
            <SelectableReportRow
              summary={summary}
              isSelected={selectedIds.includes(summary.id)}
              onPress={() =>
                setSelectedIds(toggleSelection(selectedIds, summary.id))
              }
            />
          )
        }
      />
    </ScreenLayout>
  );
}
