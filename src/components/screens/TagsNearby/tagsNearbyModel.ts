import {
  type Detection,
  isSeparatedAccessory,
} from '../../../domain/bluetooth/detections';
import type { TagScan } from '../../../domain/bluetooth/tagScan';
import {
  GROUP_BY_KIND,
  type TrackerGroup,
} from '../../../domain/bluetooth/trackerKinds';
import type { Tone } from '../../../theme';

interface ScanSummary {
  headline:
    | 'separatedTags'
    | 'separatedAccessories'
    | 'tags'
    | 'accessories'
    | 'noneYet'
    | 'none'
    | 'noResult';
  count: number;
  tone: Tone;
}

export function filterDetectionsByGroup(
  detections: readonly Detection[],
  group: TrackerGroup,
): Detection[] {
  return detections.filter(({ kind }) => GROUP_BY_KIND[kind] === group);
}

function summarizeEmptyScan({
  status,
  advertisementCount,
}: TagScan): ScanSummary {
  if (status === 'scanning')
    return { headline: 'noneYet', count: 0, tone: 'accent' };
  return status === 'completed' && advertisementCount > 0
    ? { headline: 'none', count: 0, tone: 'accent' }
    : { headline: 'noResult', count: 0, tone: 'unknown' };
}

/** Returns the most serious finding. `none` requires a complete, working scan. */
export function summarizeScan(scan: TagScan): ScanSummary {
  const tags = filterDetectionsByGroup(scan.detections, 'tag');
  const accessories = filterDetectionsByGroup(scan.detections, 'accessory');
  const findings: ScanSummary[] = [
    {
      headline: 'separatedTags',
      count: tags.filter(isSeparatedAccessory).length,
      tone: 'warn',
    },
    {
      headline: 'separatedAccessories',
      count: accessories.filter(isSeparatedAccessory).length,
      tone: 'warn',
    },
    { headline: 'tags', count: tags.length, tone: 'accent' },
    { headline: 'accessories', count: accessories.length, tone: 'accent' },
  ];
  return findings.find(({ count }) => count > 0) ?? summarizeEmptyScan(scan);
}
