import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  isSeparatedAccessory,
  MAX_DETECTIONS,
} from '../../../domain/bluetooth/detections';
import { TRACKER_GROUPS } from '../../../domain/bluetooth/trackerKinds';
import { useTagScan } from '../../../hooks/useTagScan';
import { LoadingBlocks } from '../../common/LoadingBlocks';
import { Notice } from '../../common/Notice';
import { ScreenLayout } from '../../common/ScreenLayout';
import { TagScanButton } from '../../common/TagScanButton';
import { TagScanNotice } from '../../common/TagScanNotice';
import { DetectionSection } from './components/DetectionSection';
import { LimitsSection } from './components/LimitsSection';
import { ScanHeroCard } from './components/ScanHeroCard';
import { filterDetectionsByGroup } from './tagsNearbyModel';

const SCAN_DURATION_MS = 15_000;
const SKELETON_HEIGHTS = [140, 220];

export default function TagsNearbyScreen(): ReactElement {
  const { t } = useTranslation('radios');
  const controller = useTagScan({ durationMs: SCAN_DURATION_MS });
  const { scan, restriction } = controller;

  if (restriction === undefined) {
    return (
      <ScreenLayout title={t('tags.title')}>
        <LoadingBlocks heights={SKELETON_HEIGHTS} />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      title={t('tags.title')}
      footer={<TagScanButton {...controller} />}
    >
      <ScanHeroCard scan={scan} durationMs={SCAN_DURATION_MS} />
      <TagScanNotice {...controller} />
      {scan.detections.some(isSeparatedAccessory) && (
        <Notice message={t('tags.separatedAdvice')} />
      )}
      {scan.detections.length === MAX_DETECTIONS && (
        <Notice message={t('tags.listFull', { limit: MAX_DETECTIONS })} />
      )}
      {TRACKER_GROUPS.map(group => (
        <DetectionSection
          key={group}
          group={group}
          detections={filterDetectionsByGroup(scan.detections, group)}
        />
      ))}
      <LimitsSection />
    </ScreenLayout>
  );
}
