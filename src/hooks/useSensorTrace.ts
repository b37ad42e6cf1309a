import { useEffect, useState } from 'react';
import type { Sensor } from '../domain/hardware/sensors/sensor';
import {
  EMPTY_TRACE,
  type SensorTrace,
} from '../domain/hardware/sensors/sensorTrace';
import { useServices } from '../services/ServicesContext';
import { useIsScreenActive } from './useIsScreenActive';

interface SensorTraceResult {
  /** Null if Android refused the listener. */
  trace: SensorTrace | null;
  restartListener(): void;
}

/** Listens to `sensor` only while the screen is active. */
export function useSensorTrace(sensor: Sensor): SensorTraceResult {
  const { probe } = useServices();
  const isScreenActive = useIsScreenActive();
  const [trace, setTrace] = useState<SensorTrace | null>(EMPTY_TRACE);
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    if (!isScreenActive) return;
    const subscription = probe.observeSensor(sensor).subscribe(setTrace);
    return () => subscription.unsubscribe();
  }, [probe, sensor, isScreenActive, restartCount]);

  return {
    trace,
    restartListener() {
      setTrace(EMPTY_TRACE);
      setRestartCount(count => count + 1);
    },
  };
}
