import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../routes/navigationHooks';
import {
  MAX_SCAN_COUNT,
  useSavedScansStore,
} from '../../../store/savedScansStore';
import { MessageCard } from '../../common/MessageCard';
import { ScreenLayout } from '../../common/ScreenLayout';
import { Section } from '../../common/Section';
import { UnreadableRecordsNotice } from '../../common/UnreadableRecordsNotice';
import { SavedScanRow } from './components/SavedScanRow';

export default function SavedScansScreen(): ReactElement {
  const { t } = useTranslation('network');
  const navigation = useStackNavigation();
  const scans = useSavedScansStore(state => state.scans);
  const unreadableIds = useSavedScansStore(state => state.unreadableIds);
  const deleteScan = useSavedScansStore(state => state.deleteScan);
  const usage = { scanCount: scans.length, maxCount: MAX_SCAN_COUNT };
  return (
    <ScreenLayout title={t('saved.title')}>
      <UnreadableRecordsNotice
        namespace="network"
        recordIds={unreadableIds}
        onDelete={deleteScan}
      />
      {scans.length === 0 ? (
        <MessageCard
          icon="clock-rotate-left"
          title={t('saved.emptyTitle')}
          message={t('saved.emptyMessage')}
          action={{ label: t('saved.emptyAction'), onPress: navigation.goBack }}
        />
      ) : (
        <Section label={t('saved.usage', usage)}>
          {scans.map(scan => (
            <SavedScanRow key={scan.id} scan={scan} />
          ))}
        </Section>
      )}
    </ScreenLayout>
  );
}
