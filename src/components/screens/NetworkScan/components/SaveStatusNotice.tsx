import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useIsScreenActive } from '../../../../hooks/useIsScreenActive';
import { useNetworkScanStore } from '../../../../store/networkScanStore';
import {
  listScansToDrop,
  MAX_SCAN_COUNT,
  useSavedScansStore,
} from '../../../../store/savedScansStore';
import { ConfirmDialog } from '../../../common/ConfirmDialog';
import { Notice } from '../../../common/Notice';

/** Warns at the scan limit, and offers to save a scan that is not saved. */
export function SaveStatusNotice(): ReactElement | null {
  const { t } = useTranslation(['network', 'common']);
  const { formatDateTime } = useFormatter();
  const isScreenActive = useIsScreenActive();
  const savedScans = useSavedScansStore(state => state.scans);
  const saveStatus = useNetworkScanStore(state => state.saveStatus);
  const requestSave = useNetworkScanStore(state => state.requestSave);
  const confirmSave = useNetworkScanStore(state => state.confirmSave);
  const declineSave = useNetworkScanStore(state => state.declineSave);

  if (saveStatus === 'none' || saveStatus === 'saved') return null;
  if (saveStatus === 'confirming' && isScreenActive) {
    const dates = listScansToDrop(savedScans)
      .map(scan => formatDateTime(scan.startedAt))
      .join('; ');
    return (
      <ConfirmDialog
        title={t('saved.limitTitle')}
        message={t('saved.limitMessage', { maxCount: MAX_SCAN_COUNT, dates })}
        confirmLabel={t('saved.limitConfirm')}
        onConfirm={confirmSave}
        onCancel={declineSave}
      />
    );
  }
  const hasFailed = saveStatus === 'failed';
  return (
    <Notice
      icon="floppy-disk"
      tone={hasFailed ? 'fail' : 'unknown'}
      message={hasFailed ? t('common:saveFailed') : t('saved.notSaved')}
      action={{ label: t('saved.save'), onPress: requestSave }}
    />
  );
}
