import type {
  SubscriptionFacts,
  TelephonyFacts,
} from '../../../src/probe/schemas/radios/telephony';
import { createFact } from '../responses';
import type { SimulatedPhone } from '../simulatedPhone';
import { isPermissionGranted } from '../system/systemState';
import type { SimSetup } from './radiosState';

const SIM_STATE_ABSENT = 1;
const SIM_STATE_READY = 5;
const INVALID_SUBSCRIPTION_ID = -1;
const CELL_INFO_UNAVAILABLE = 2 ** 31 - 1;

/** On non-standalone 5G, which Android reports as LTE with an override. */
export const HOME_SUBSCRIPTION: SubscriptionFacts = {
  subscriptionId: 1,
  slotIndex: 0,
  isEmbedded: createFact(false),
  dataRoaming: createFact(0),
  simOperatorName: createFact('Example Mobile'),
  simOperator: createFact('00101'),
  simCountryIso: createFact('gb'),
  networkOperatorName: createFact('Example Mobile'),
  networkOperator: createFact('00101'),
  networkCountryIso: createFact('gb'),
  dataNetworkType: createFact(13),
  voiceNetworkType: createFact(13),
  overrideNetworkType: createFact(3),
  isRoaming: createFact(false),
  isDataEnabled: createFact(true),
  signalLevel: createFact(3),
  cellSignalsDbm: createFact([-96, CELL_INFO_UNAVAILABLE]),
};

const ROAMING_ESIM_SUBSCRIPTION: SubscriptionFacts = {
  ...HOME_SUBSCRIPTION,
  subscriptionId: 4,
  slotIndex: 1,
  isEmbedded: createFact(true),
  dataRoaming: createFact(1),
  simOperatorName: createFact('Example Business'),
  simOperator: createFact('999070'),
  simCountryIso: createFact('pt'),
  dataNetworkType: createFact(0),
  overrideNetworkType: createFact(0),
  isRoaming: createFact(true),
  isDataEnabled: createFact(false),
  signalLevel: createFact(2),
  cellSignalsDbm: createFact([-108]),
};

const SUBSCRIPTIONS_BY_SETUP: Record<SimSetup, SubscriptionFacts[]> = {
  single: [HOME_SUBSCRIPTION],
  dualRoaming: [HOME_SUBSCRIPTION, ROAMING_ESIM_SUBSCRIPTION],
  noSim: [],
  noModem: [],
};

const SIM_STATES_BY_SETUP: Record<SimSetup, number[]> = {
  single: [SIM_STATE_READY, SIM_STATE_ABSENT],
  dualRoaming: [SIM_STATE_READY, SIM_STATE_READY],
  noSim: [SIM_STATE_ABSENT, SIM_STATE_ABSENT],
  noModem: [],
};

function createSubscriptionsFact(
  phone: SimulatedPhone,
): TelephonyFacts['subscriptions'] {
  const { simSetup } = phone.radios.getState();
  if (!isPermissionGranted(phone, 'android.permission.READ_PHONE_STATE')) {
    return { missing: 'denied', detail: 'SecurityException' };
  }
  return simSetup === 'noModem'
    ? { missing: 'error', detail: 'UnsupportedOperationException' }
    : createFact(SUBSCRIPTIONS_BY_SETUP[simSetup]);
}

export function createTelephonyFacts(phone: SimulatedPhone): TelephonyFacts {
  const { simSetup } = phone.radios.getState();
  const hasModem = simSetup !== 'noModem';
  const [dataSubscription] = SUBSCRIPTIONS_BY_SETUP[simSetup];
  return {
    hasModem: createFact(hasModem),
    hasEuicc: createFact(hasModem && phone.profile !== 'rooted'),
    airplaneMode: createFact(0),
    simStates: createFact(SIM_STATES_BY_SETUP[simSetup]),
    dataSubscriptionId: createFact(
      dataSubscription?.subscriptionId ?? INVALID_SUBSCRIPTION_ID,
    ),
    subscriptions: createSubscriptionsFact(phone),
  };
}
