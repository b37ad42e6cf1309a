import type { TelephonyFacts } from '../../probe/schemas/radios/telephony';
import { DENIED, type Denied, getValueOrNull, isKnown } from '../facts';
import { deriveSubscription, type Subscription } from './subscription';

type SimState =
  | 'absent'
  | 'pinRequired'
  | 'pukRequired'
  | 'networkLocked'
  | 'ready'
  | 'notReady'
  | 'disabled'
  | 'faulty'
  | 'restricted';

export interface SimSlot {
  slotIndex: number;
  state: SimState | null;
  hasSim: boolean | null;
  subscription: Subscription | Denied | null;
}

export type TelephonyStatus = 'noModem' | 'noSim' | 'hasSim';

export interface Sim {
  status: TelephonyStatus | null;
  slotCount: number | null;
  supportsEsim: boolean | null;
  /** Empty if there is no modem or no slot could be read. */
  slots: SimSlot[];
}

/** By `TelephonyManager.SIM_STATE_*`. */
const SIM_STATES: Partial<Record<number, SimState>> = {
  1: 'absent',
  2: 'pinRequired',
  3: 'pukRequired',
  4: 'networkLocked',
  5: 'ready',
  6: 'notReady',
  7: 'disabled',
  8: 'faulty',
  9: 'restricted',
};

// An eSIM chip without an enabled profile reports `notReady`.
const EMPTY_SLOT_STATES: SimState[] = ['absent', 'notReady'];

function listSlotIndexes({
  simStates,
  subscriptions,
}: TelephonyFacts): number[] {
  if (isKnown(simStates)) return simStates.value.map((_, index) => index);
  const indexes = getValueOrNull(subscriptions)?.map(
    ({ slotIndex }) => slotIndex,
  );
  return indexes?.filter(slotIndex => slotIndex >= 0) ?? [];
}

/** For a slot that has no readable subscription. */
function inferSimPresence(
  state: SimState | null,
  areSubscriptionsKnown: boolean,
): boolean | null {
  if (state !== null) return !EMPTY_SLOT_STATES.includes(state);
  return areSubscriptionsKnown ? false : null;
}

function deriveSlot(facts: TelephonyFacts, slotIndex: number): SimSlot {
  const { simStates, subscriptions, dataSubscriptionId } = facts;
  const stateCode = getValueOrNull(simStates)?.[slotIndex];
  const state =
    stateCode === undefined ? null : (SIM_STATES[stateCode] ?? null);
  const subscriptionFacts = getValueOrNull(subscriptions)?.find(
    candidate => candidate.slotIndex === slotIndex,
  );
  if (subscriptionFacts !== undefined) {
    const subscription = deriveSubscription(
      subscriptionFacts,
      dataSubscriptionId,
    );
    return { slotIndex, state, hasSim: true, subscription };
  }
  const hasSim = inferSimPresence(state, isKnown(subscriptions));
  const isPermissionMissing =
    !isKnown(subscriptions) && subscriptions.missing === 'denied';
  const subscription = isPermissionMissing && hasSim !== false ? DENIED : null;
  return { slotIndex, state, hasSim, subscription };
}

function deriveStatus(slots: SimSlot[]): TelephonyStatus | null {
  if (slots.some(slot => slot.hasSim)) return 'hasSim';
  const areAllEmpty = slots.every(slot => slot.hasSim === false);
  return slots.length > 0 && areAllEmpty ? 'noSim' : null;
}

export function deriveSim(facts: TelephonyFacts): Sim {
  const supportsEsim = getValueOrNull(facts.hasEuicc);
  if (getValueOrNull(facts.hasModem) === false) {
    return { status: 'noModem', slotCount: 0, supportsEsim, slots: [] };
  }
  const slots = listSlotIndexes(facts).map(index => deriveSlot(facts, index));
  return {
    status: deriveStatus(slots),
    slotCount: getValueOrNull(facts.simStates)?.length ?? null,
    supportsEsim,
    slots,
  };
}
