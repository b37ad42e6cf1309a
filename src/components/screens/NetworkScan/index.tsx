import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasEndedEmpty } from '../../../domain/network/scanResult';
import { useScanAvailability } from '../../../hooks/useScanAvailability';
import { useNetworkScanStore } from '../../../store/networkScanStore';
import { HostList } from '../../common/HostList';
import { LoadingBlocks } from '../../common/LoadingBlocks';
import { MessageCard } from '../../common/MessageCard';
import { ScanNotices } from '../../common/ScanNotices';
import { ScreenLayout } from '../../common/ScreenLayout';
import { HeaderActions } from './components/HeaderActions';
import { SaveStatusNotice } from './components/SaveStatusNotice';
import { ScanButton } from './components/ScanButton';
import { ScanHero } from './components/ScanHero';
import { UnavailableMessage } from './components/UnavailableMessage';
import { selectScanView } from './networkScanModel';

const SKELETON_HEIGHTS = [140, 200];

export default function NetworkScanScreen(): ReactElement {
  const { t } = useTranslation('network');
  const { availability, retryRead } = useScanAvailability();
  const lastScan = useNetworkScanStore(state => state.scan);
  const lastTarget = useNetworkScanStore(state => state.target);
  const { scan, target } = selectScanView(
    { scan: lastScan, target: lastTarget },
    availability,
  );
  const listedScan = scan === null || hasEndedEmpty(scan) ? null : scan;

  const summary = (
    <>
      {target !== null && <ScanHero target={target} scan={scan} />}
      {availability !== null && availability.status !== 'ready' && (
        <UnavailableMessage
          reason={availability.status}
          isCompact={listedScan !== null}
          onRetry={retryRead}
        />
      )}
      {target !== null && <ScanNotices range={target.range} scan={scan} />}
    </>
  );

  return (
    <ScreenLayout
      title={t('title')}
      actions={<HeaderActions scan={listedScan} />}
      footer={<ScanButton availability={availability} />}
      isScrollable={listedScan === null}
    >
      {listedScan === null ? (
        <>
          {summary}
          {availability === null && (
            <LoadingBlocks heights={SKELETON_HEIGHTS} />
          )}
          {target !== null && scan === null && (
            <MessageCard
              icon="network-wired"
              title={t('intro.title')}
              message={t('intro.message')}
            />
          )}
        </>
      ) : (
        <HostList key={listedScan.id} scan={listedScan}>
          {summary}
          <SaveStatusNotice />
        </HostList>
      )}
    </ScreenLayout>
  );
}
