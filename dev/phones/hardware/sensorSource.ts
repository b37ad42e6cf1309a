import {
  interval,
  map,
  type Observable,
  startWith,
  Subject,
  type Subscription,
} from 'rxjs';
import type { HardwareSource } from '../../../src/probe/hardware/HardwareSource';
import type {
  RawSensor,
  RawSensorList,
  RawSensorReading,
} from '../../../src/probe/schemas/hardware/sensors';
import { createFact, respondWithValue } from '../responses';
import type { SimulatedPhone } from '../simulatedPhone';
import { createSourceEvent } from '../sourceEvent';
import { isPermissionGranted } from '../system/systemState';
import { REPORTING_MODE } from './models/sensorFacts';
import { createSensorValues } from './sensorValues';

type SensorSource = Pick<
  HardwareSource,
  Extract<keyof HardwareSource, `${string}Sensor${string}`>
>;

// Android delivers events at the highest rate that any app has requested.
const CONTINUOUS_PERIOD_MS = 5;
const SPORADIC_PERIOD_MS = 1500;
const ONE_SHOT_PERIOD_MS = 12_000;
const ACCURACY_HIGH = 3;

function createEventTimer({ reportingMode }: RawSensor): Observable<number> {
  switch (reportingMode) {
    case REPORTING_MODE.continuous:
      return interval(CONTINUOUS_PERIOD_MS);
    case REPORTING_MODE.onChange:
      return interval(SPORADIC_PERIOD_MS).pipe(startWith(0));
    case REPORTING_MODE.oneShot:
      return interval(ONE_SHOT_PERIOD_MS);
    default:
      return interval(SPORADIC_PERIOD_MS);
  }
}

function observeReadings(
  sensor: RawSensor,
  listenerId: number,
): Observable<RawSensorReading> {
  const startTimeMs = Date.now();
  const isOneShot = sensor.reportingMode === REPORTING_MODE.oneShot;
  return createEventTimer(sensor).pipe(
    map(() => ({
      listenerId,
      values: createSensorValues(sensor, (Date.now() - startTimeMs) / 1000),
      accuracy: isOneShot ? null : ACCURACY_HIGH,
    })),
  );
}

export function createSensorSource(phone: SimulatedPhone): SensorSource {
  const reading$ = new Subject<RawSensorReading>();
  const listeners = new Map<number, Subscription>();
  const listSensors = () => phone.hardware.getState().model.sensors;
  const hasActivityPermission = () =>
    isPermissionGranted(phone, 'android.permission.ACTIVITY_RECOGNITION');
  const publishListenerCount = () =>
    phone.hardware.setState({ sensorListenerCount: listeners.size });

  return {
    readSensors: () =>
      respondWithValue<RawSensorList>({
        sensors: listSensors(),
        hasActivityPermission: createFact(hasActivityPermission()),
      }),

    startSensorListener(listenerId, sensorIndex) {
      const sensor = listSensors()[sensorIndex];
      const isStepSensor = sensor?.stringType?.startsWith(
        'android.sensor.step',
      );
      if (sensor === undefined || (isStepSensor && !hasActivityPermission())) {
        return respondWithValue(false);
      }
      const subscription = observeReadings(sensor, listenerId).subscribe(
        reading => reading$.next(reading),
      );
      listeners.set(listenerId, subscription);
      publishListenerCount();
      return respondWithValue(true);
    },

    stopSensorListener(listenerId) {
      listeners.get(listenerId)?.unsubscribe();
      listeners.delete(listenerId);
      publishListenerCount();
      return respondWithValue(true);
    },

    onSensorReading: createSourceEvent(reading$),
  };
}
