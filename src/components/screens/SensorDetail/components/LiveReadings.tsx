import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Sensor } from '../../../../domain/hardware/sensors/sensor';
import { useLocalization } from '../../../../hooks/useLocalization';
import { useSensorTrace } from '../../../../hooks/useSensorTrace';
import { Card } from '../../../common/Card';
import { MessageCard } from '../../../common/MessageCard';
import { Notice } from '../../../common/Notice';
import { SectionLabel } from '../../../common/SectionLabel';
import { Typography } from '../../../common/Typography';
import { WrapRow } from '../../../common/WrapRow';
import { createChartModel, listSensorNotes } from '../sensorDetailModel';
import { AxisValues } from './AxisValues';
import { SensorChart } from './SensorChart';

/** Owns the trace, so that a frame renders nothing else on the screen. */
export function LiveReadings({ sensor }: { sensor: Sensor }): ReactElement {
  const { t } = useLocalization();
  const { trace, restartListener } = useSensorTrace(sensor);
  if (trace === null) {
    return (
      <MessageCard
        icon="triangle-exclamation"
        tone="warn"
        title={t('hardware:sensors.failedTitle')}
        message={t('hardware:sensors.refused')}
        action={{ label: t('retry'), onPress: restartListener }}
      />
    );
  }

  const model = createChartModel(sensor, trace);
  const hasReadings = model.valueRange !== null;
  const notes = listSensorNotes(sensor).map(note =>
    t(`hardware:sensors.note.${note}`),
  );
  return (
    <>
      <Card testID="sensor-readings">
        <WrapRow style={styles.header}>
          <SectionLabel
            label={t(hasReadings ? 'live' : 'hardware:sensors.waiting')}
            isLive={hasReadings}
          />
          {trace.accuracy !== null && (
            <Typography variant="caption" color="secondaryText">
              {t(`hardware:sensors.accuracy.${trace.accuracy}`)}
            </Typography>
          )}
        </WrapRow>
        <SensorChart model={model} unit={sensor.unit} />
        {hasReadings && <AxisValues series={model.series} unit={sensor.unit} />}
      </Card>
      {notes.length > 0 && <Notice message={notes.join(' ')} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
});
