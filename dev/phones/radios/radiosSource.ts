import type { RadiosSource } from '../../../src/probe/radios/RadiosSource';
import { respondWithValue } from '../responses';
import type { SimulatedPhone } from '../simulatedPhone';
import { createWifiFacts } from './wifiFacts';

export function createRadiosSource(phone: SimulatedPhone): RadiosSource {
  return {
    readWifi: () => respondWithValue(createWifiFacts(phone)),
  };
}
