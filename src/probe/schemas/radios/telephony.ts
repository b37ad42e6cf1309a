import { z } from 'zod';
import { defineFact } from '../defineFact';

const textFact = defineFact(z.string());
const integerFact = defineFact(z.int());
const booleanFact = defineFact(z.boolean());

/** One active SIM. Android reports unknown text as an empty string. */
const subscriptionSchema = z.object({
  subscriptionId: z.int(),
  slotIndex: z.int(),
  isEmbedded: booleanFact,
  /** `SubscriptionManager.DATA_ROAMING_*`: 1 if enabled. */
  dataRoaming: integerFact,
  simOperatorName: textFact,
  /** The MCC followed by the MNC. */
  simOperator: textFact,
  simCountryIso: textFact,
  networkOperatorName: textFact,
  networkOperator: textFact,
  networkCountryIso: textFact,
  /** `TelephonyManager.NETWORK_TYPE_*`. */
  dataNetworkType: integerFact,
  voiceNetworkType: integerFact,
  /** `TelephonyDisplayInfo.OVERRIDE_NETWORK_TYPE_*`, from API 31. */
  overrideNetworkType: integerFact,
  isRoaming: booleanFact,
  isDataEnabled: booleanFact,
  signalLevel: defineFact(z.literal([0, 1, 2, 3, 4])),
  cellSignalsDbm: defineFact(z.array(z.int())),
});

export const telephonyFactsSchema = z.object({
  hasModem: booleanFact,
  hasEuicc: booleanFact,
  airplaneMode: integerFact,
  /** `TelephonyManager.SIM_STATE_*`, by slot index. */
  simStates: defineFact(z.array(z.int())),
  dataSubscriptionId: integerFact,
  /** Denied without `READ_PHONE_STATE`. Absent or empty without a SIM. */
  subscriptions: defineFact(z.array(subscriptionSchema)),
});

export type SubscriptionFacts = z.infer<typeof subscriptionSchema>;
export type TelephonyFacts = z.infer<typeof telephonyFactsSchema>;
