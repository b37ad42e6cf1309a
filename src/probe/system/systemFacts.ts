import { z } from 'zod';
import type { Fact } from '../../domain/facts';
import {
  parseGetprop,
  type SystemProperties,
} from '../../domain/system/getprop';
import type { FactReader } from '../factReader';
import { type DeviceBasics, deviceBasicsSchema } from '../schemas/deviceBasics';

const systemPropertiesSchema = z
  .string()
  .transform(text => parseGetprop(text))
  .refine(properties => properties.size > 0);

export function readDeviceBasics(reader: FactReader): Promise<DeviceBasics> {
  return reader.readFields({
    method: 'readDeviceBasics',
    schema: deviceBasicsSchema,
  });
}

export function readSystemProperties(
  reader: FactReader,
): Promise<Fact<SystemProperties>> {
  return reader.readFact({
    method: 'readSystemProperties',
    schema: systemPropertiesSchema,
  });
}
