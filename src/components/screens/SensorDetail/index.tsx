import type { ReactElement } from 'react';
import {
  createSensorDetailRows,
  formatSensorTitle,
} from '../../../categories/hardware/sensorRows';
import { useLocalization } from '../../../hooks/useLocalization';
import { useProbeQuery } from '../../../hooks/useProbeQuery';
import { useRouteParams } from '../../../routes/navigationHooks';
import { CategoryRowsCard } from '../../common/CategoryRowsCard';
import { LoadingBlocks } from '../../common/LoadingBlocks';
import { MessageCard } from '../../common/MessageCard';
import { Notice } from '../../common/Notice';
import { PermissionNotice } from '../../common/PermissionNotice';
import { ScreenLayout } from '../../common/ScreenLayout';
import { Section } from '../../common/Section';
import { LiveReadings } from './components/LiveReadings';

const SKELETON_HEIGHTS = [320, 400];

export default function SensorDetailScreen(): ReactElement {
  const { sensorIndex } = useRouteParams<'SensorDetail'>();
  const localization = useLocalization();
  const { t } = localization;
  const query = useProbeQuery({
    queryKey: ['sensorDetail', sensorIndex],
    async readData(probe) {
      const sensors = await probe.getSensors();
      return sensors?.[sensorIndex] ?? null;
    },
  });
  const sensor = query.data;

  if (!sensor) {
    return (
      <ScreenLayout title={t('hardware:sensors.sensor')}>
        {query.isPending ? (
          <LoadingBlocks heights={SKELETON_HEIGHTS} />
        ) : (
          <MessageCard
            icon="triangle-exclamation"
            tone="warn"
            title={t('hardware:sensors.failedTitle')}
            message={t('hardware:sensors.notListed')}
            action={{ label: t('retry'), onPress: () => query.refetch() }}
          />
        )}
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout title={formatSensorTitle(sensor, localization)}>
      {sensor.missingPermission === null && <LiveReadings sensor={sensor} />}
      {sensor.missingPermission === 'activityRecognition' && (
        <PermissionNotice
          permissions={['android.permission.ACTIVITY_RECOGNITION']}
          message={t('hardware:sensors.activityPermission')}
        />
      )}
      {sensor.missingPermission === 'bodySensors' && (
        <Notice icon="key" message={t('hardware:sensors.bodyPermission')} />
      )}
      <Section label={t('hardware:details')} testID="sensor-details">
        <CategoryRowsCard rows={createSensorDetailRows(sensor, localization)} />
      </Section>
    </ScreenLayout>
  );
}
