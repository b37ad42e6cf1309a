import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import {
  useRouteParams,
  useStackNavigation,
} from '../../../routes/navigationHooks';
import { useSavedScansStore } from '../../../store/savedScansStore';
import { HostList } from '../../common/HostList';
import { Notice } from '../../common/Notice';
import { ScanMenu } from '../../common/ScanMenu';
import { ScanNotices } from '../../common/ScanNotices';
import { ScanSummaryCard } from '../../common/ScanSummaryCard';
import { ScreenLayout } from '../../common/ScreenLayout';

export default function SavedScanScreen(): ReactElement {
  const { t } = useTranslation('network');
  const { formatDateTime } = useFormatter();
  const navigation = useStackNavigation();
  const { scanId } = useRouteParams<'SavedScan'>();
  const scans = useSavedScansStore(state => state.scans);
  // Read once, so that the content stays during the transition after a deletion.
  const [scan] = useState(() => scans.find(({ id }) => id === scanId));

  if (scan === undefined) {
    return (
      <ScreenLayout title={t('saved.scanTitle')}>
        <Notice icon="trash" message={t('saved.deleted')} />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      title={t('saved.scanTitle')}
      actions={<ScanMenu scan={scan} onDeleted={navigation.goBack} />}
      isScrollable={false}
    >
      <HostList scan={scan}>
        <ScanSummaryCard label={formatDateTime(scan.startedAt)} scan={scan} />
        <ScanNotices range={scan.range} scan={scan} />
      </HostList>
    </ScreenLayout>
  );
}
