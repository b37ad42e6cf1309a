import type { Sensor } from '../../../../domain/hardware/sensors/sensor';
import type { TileDefinition } from './TileDefinition';

export const sensorsTile: TileDefinition<Pick<Sensor, 'isWakeUp'>[] | null> = {
  id: 'sensors',
  isLive: false,
  readData: probe => probe.getSensors(),
  describeData(sensors, { t, formatter }) {
    if (sensors === null) return { figure: null };
    const wakeUpCount = sensors.filter(sensor => sensor.isWakeUp).length;
    return {
      figure: formatter.formatNumber(sensors.length),
      caption:
        wakeUpCount === 0
          ? undefined
          : t('dashboard:wakeUpSensors', { count: wakeUpCount }),
    };
  },
};
