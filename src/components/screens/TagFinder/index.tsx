import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GROUP_BY_KIND } from '../../../domain/bluetooth/trackerKinds';
import { useTagScan } from '../../../hooks/useTagScan';
import { useRouteParams } from '../../../routes/navigationHooks';
import { ListCard } from '../../common/ListCard';
import { Notice } from '../../common/Notice';
import { ScreenLayout } from '../../common/ScreenLayout';
import { Section } from '../../common/Section';
import { TagScanButton } from '../../common/TagScanButton';
import { TagScanNotice } from '../../common/TagScanNotice';
import { ValueRow } from '../../common/ValueRow';
import { SignalChartSection } from './components/SignalChartSection';
import { SignalHeroCard } from './components/SignalHeroCard';

const SCAN_DURATION_MS = 120_000;

export default function TagFinderScreen(): ReactElement {
  const { t } = useTranslation('radios');
  const { address, kind } = useRouteParams<'TagFinder'>();
  const controller = useTagScan({ durationMs: SCAN_DURATION_MS, address });
  const isSeparated = controller.scan.detections[0]?.isSeparated ?? null;
  const ownerText = t(isSeparated ? 'tags.separated' : 'tags.nearOwner');

  return (
    <ScreenLayout
      title={t(`tags.kinds.${kind}`)}
      footer={<TagScanButton {...controller} />}
    >
      <SignalHeroCard scan={controller.scan} />
      <TagScanNotice {...controller} />
      <SignalChartSection scan={controller.scan} />
      {GROUP_BY_KIND[kind] !== 'otherDevice' && (
        <Notice title={t('finder.adviceTitle')} message={t('finder.advice')} />
      )}
      <Section label={t('details')}>
        <ListCard>
          <ValueRow
            label={t('finder.reportedState')}
            value={isSeparated === null ? null : ownerText}
          />
          <ValueRow
            isCode
            label={t('finder.address')}
            value={address}
            note={t('finder.addressNote')}
          />
        </ListCard>
      </Section>
    </ScreenLayout>
  );
}
