import {
  bufferTime,
  combineLatest,
  defer,
  filter,
  finalize,
  map,
  type Observable,
  scan,
  takeWhile,
} from 'rxjs';
import { getValueOrNull, isKnown } from '../../domain/facts';
import {
  createSensors,
  type Sensor,
} from '../../domain/hardware/sensors/sensor';
import {
  appendFrame,
  EMPTY_TRACE,
  getTraceTiming,
  type SensorTrace,
} from '../../domain/hardware/sensors/sensorTrace';
import type { FactReader } from '../factReader';
import {
  sensorListSchema,
  sensorReadingSchema,
  sensorRegistrationSchema,
} from '../schemas/hardware/sensors';

export interface SensorProbe {
  getSensors(): Promise<Sensor[] | null>;
  /**
   * Holds an Android listener while subscribed and emits once per frame, whatever
   * the sensor's rate. Emits null and completes if Android refuses the listener.
   */
  observeSensor(sensor: Sensor): Observable<SensorTrace | null>;
}

function observeTrace(
  reader: FactReader,
  sensor: Sensor,
  listenerId: number,
): Observable<SensorTrace | null> {
  const trace$ = reader
    .observeEvent('onSensorReading', sensorReadingSchema)
    .pipe(
      filter(reading => reading.listenerId === listenerId),
      bufferTime(getTraceTiming(sensor).frameIntervalMs),
      scan(
        (trace, readings) => appendFrame(sensor, trace, readings, Date.now()),
        EMPTY_TRACE,
      ),
    );
  const registration$ = defer(() =>
    reader.runCommand({
      method: 'startSensorListener',
      args: [listenerId, sensor.index],
      schema: sensorRegistrationSchema,
    }),
  );
  const stopListener = () =>
    reader.runCommand({
      method: 'stopSensorListener',
      args: [listenerId],
      schema: sensorRegistrationSchema,
    });

  // trace$ is subscribed first: an on-change sensor can send its only reading
  // before the registration resolves.
  return combineLatest([trace$, registration$]).pipe(
    map(([trace, registration]) =>
      getValueOrNull(registration) ? trace : null,
    ),
    takeWhile(trace => trace !== null, true),
    finalize(stopListener),
  );
}

export function createSensorProbe(reader: FactReader): SensorProbe {
  let lastListenerId = 0;
  return {
    async getSensors() {
      const list = await reader.readFact({
        method: 'readSensors',
        schema: sensorListSchema,
      });
      return isKnown(list) ? createSensors(list.value) : null;
    },

    observeSensor: sensor =>
      defer(() => {
        lastListenerId += 1;
        return observeTrace(reader, sensor, lastListenerId);
      }),
  };
}
