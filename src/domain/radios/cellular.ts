import type { TelephonyFacts } from '../../probe/schemas/radios/telephony';
import { getValueOrNull, mapFact } from '../facts';
import { deriveSim, type SimSlot, type TelephonyStatus } from './sim';

export interface Cellular {
  status: TelephonyStatus | null;
  isAirplaneModeOn: boolean | null;
  /** The slots that are not known to be empty. */
  slots: SimSlot[];
}

export function deriveCellular(facts: TelephonyFacts): Cellular {
  const { status, slots } = deriveSim(facts);
  return {
    status,
    isAirplaneModeOn: getValueOrNull(
      mapFact(facts.airplaneMode, setting => setting !== 0),
    ),
    slots: slots.filter(slot => slot.hasSim !== false),
  };
}
