import type { ReactElement } from 'react';
import type { Detection } from '../../../../domain/bluetooth/detections';
import type { TrackerGroup } from '../../../../domain/bluetooth/trackerKinds';
import { useLocalization } from '../../../../hooks/useLocalization';
import { CategoryRowsCard } from '../../../common/CategoryRowsCard';
import { Section } from '../../../common/Section';
import { Typography } from '../../../common/Typography';
import { createDetectionRow } from '../detectionRow';

interface DetectionSectionProps {
  group: TrackerGroup;
  detections: readonly Detection[];
}

export function DetectionSection({
  group,
  detections,
}: DetectionSectionProps): ReactElement | null {
  const localization = useLocalization();
  const { t } = localization;
  if (detections.length === 0) return null;
  return (
    <Section
      label={t(`radios:tags.groups.${group}.title`)}
      testID={`tag-group-${group}`}
    >
      <Typography variant="caption" color="secondaryText">
        {t(`radios:tags.groups.${group}.note`)}
      </Typography>
      <CategoryRowsCard
        rows={detections.map(detection =>
          createDetectionRow(detection, localization),
        )}
      />
    </Section>
  );
}
