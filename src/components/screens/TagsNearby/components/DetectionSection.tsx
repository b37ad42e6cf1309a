import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Detection } from '../../../../domain/bluetooth/detections';
import type { TrackerGroup } from '../../../../domain/bluetooth/trackerKinds';
import { ListCard } from '../../../common/ListCard';
import { Section } from '../../../common/Section';
import { Typography } from '../../../common/Typography';
import { DetectionRow } from './DetectionRow';

interface DetectionSectionProps {
  group: TrackerGroup;
  detections: readonly Detection[];
}

export function DetectionSection({
  group,
  detections,
}: DetectionSectionProps): ReactElement | null {
  const { t } = useTranslation('radios');
  if (detections.length === 0) return null;
  return (
    <Section
      label={t(`tags.groups.${group}.title`)}
      testID={`tag-group-${group}`}
    >
      <Typography variant="caption" color="secondaryText">
        {t(`tags.groups.${group}.note`)}
      </Typography>
      <ListCard>
        {detections.map(detection => (
          <DetectionRow key={detection.address} detection={detection} />
        ))}
      </ListCard>
    </Section>
  );
}
