import { z } from 'zod';
import { booleanFact } from './fields';

// Vendors report an unknown figure as 0 and an unknown name as "".
const optionalText = z.string().trim().min(1).nullable().catch(null);
const optionalPositive = z.number().positive().nullable().catch(null);

const sensorSchema = z.object({
  type: z.int(),
  stringType: optionalText,
  name: optionalText,
  vendor: optionalText,
  version: optionalPositive,
  maximumRange: optionalPositive,
  resolution: optionalPositive,
  powerMa: optionalPositive,
  minDelayUs: optionalPositive,
  reportingMode: z.int().nullable().catch(null),
  isWakeUp: z.boolean().nullable().catch(null),
});

export const sensorListSchema = z.object({
  sensors: z.array(sensorSchema),
  /** Absent below API 29, where step sensors need no permission. */
  hasActivityPermission: booleanFact,
});

/** Whether `SensorManager` accepted the listener. */
export const sensorRegistrationSchema = z.boolean();

export const sensorReadingSchema = z.object({
  listenerId: z.number(),
  /** A value is null where the driver reported NaN or an infinity. */
  values: z.array(z.number().nullable()),
  /** Null for a trigger event. */
  accuracy: z.number().nullable(),
});

export type RawSensor = z.infer<typeof sensorSchema>;
export type RawSensorList = z.infer<typeof sensorListSchema>;
export type RawSensorReading = z.infer<typeof sensorReadingSchema>;
