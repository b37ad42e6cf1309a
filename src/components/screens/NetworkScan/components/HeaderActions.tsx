import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScanResult } from '../../../../domain/network/scanResult';
import { useScanActions } from '../../../../hooks/useScanActions';
import { useStackNavigation } from '../../../../routes/navigationHooks';
import { GlyphButton } from '../../../common/GlyphButton';

export function HeaderActions({
  scan,
}: {
  scan: ScanResult | null;
}): ReactElement {
  const { t } = useTranslation(['network', 'common']);
  const navigation = useStackNavigation();
  const { shareScan } = useScanActions();
  return (
    <>
      {scan !== null && scan.endReason !== null && (
        <GlyphButton
          icon="share-nodes"
          label={t('common:shareAsText')}
          onPress={() => shareScan(scan)}
        />
      )}
      <GlyphButton
        icon="clock-rotate-left"
        label={t('saved.title')}
        onPress={() => navigation.navigate('SavedScans')}
      />
    </>
  );
}
