import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScanResult } from '../../../domain/network/scanResult';
import { useScanActions } from '../../../hooks/useScanActions';
import { ActionMenu } from '../ActionMenu';

interface ScanMenuProps {
  scan: ScanResult;
  onDeleted?(): void;
}

export function ScanMenu({ scan, onDeleted }: ScanMenuProps): ReactElement {
  const { t } = useTranslation();
  const { shareScan, deleteScanWithUndo } = useScanActions();
  return (
    <ActionMenu
      icon="ellipsis-vertical"
      label={t('moreActions')}
      actions={[
        {
          icon: 'share-nodes',
          label: t('shareAsText'),
          onPress: () => shareScan(scan),
        },
        {
          icon: 'trash',
          label: t('delete'),
          onPress() {
            deleteScanWithUndo(scan);
            onDeleted?.();
          },
        },
      ]}
    />
  );
}
