import { useTranslation } from 'react-i18next';
import type { ScanResult } from '../domain/network/scanResult';
import { formatScanText } from '../i18n/formatScanText';
import { useHostLabelsStore } from '../store/hostLabelsStore';
import { useSavedScansStore } from '../store/savedScansStore';
import { useFormatter } from './useFormatter';
import { useSystemActions } from './useSystemActions';
import { useUndoSnackbar } from './useUndoSnackbar';

interface ScanActions {
  shareScan(scan: ScanResult): void;
  /** Deletes at once, and offers Undo in a snackbar. */
  deleteScanWithUndo(scan: ScanResult): void;
}

export function useScanActions(): ScanActions {
  const { t } = useTranslation('network');
  const formatter = useFormatter();
  const { shareText } = useSystemActions();
  const showUndoSnackbar = useUndoSnackbar();
  const labels = useHostLabelsStore(state => state.labels);
  const deleteScan = useSavedScansStore(state => state.deleteScan);
  const writeScan = useSavedScansStore(state => state.writeScan);

  return {
    shareScan(scan) {
      const text = formatScanText(scan, labels, t, formatter);
      shareText({ title: t('title'), text });
    },
    deleteScanWithUndo(scan) {
      deleteScan(scan.id);
      showUndoSnackbar(t('saved.deleted'), () => writeScan(scan));
    },
  };
}
