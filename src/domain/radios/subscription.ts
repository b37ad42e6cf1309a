import type { SubscriptionFacts } from '../../probe/schemas/radios/telephony';
import { type Fact, getValueOrNull, mapFact } from '../facts';
import { getNetworkTypeName, has5gOverride } from './networkType';

interface Operator {
  name: string | null;
  /** MCC and MNC, such as `001-01`. */
  code: string | null;
  /** ISO 3166-1 alpha-2. */
  country: string | null;
}

type SignalLevel = 0 | 1 | 2 | 3 | 4;

export interface Subscription {
  /** The operator that issued the SIM. */
  simOperator: Operator;
  /** The operator that the phone is registered with. */
  networkOperator: Operator;
  isEmbedded: boolean | null;
  networkType: string | null;
  has5gOverride: boolean;
  isRoaming: boolean | null;
  isDefaultForData: boolean | null;
  isDataEnabled: boolean | null;
  isDataRoamingEnabled: boolean | null;
  signalLevel: SignalLevel | null;
  signalDbm: number | null;
}

const MIN_SIGNAL_DBM = -156;
const MAX_SIGNAL_DBM = -20;
const DATA_ROAMING_ENABLED = 1;

function parseText(fact: Fact<string>): string | null {
  return getValueOrNull(fact)?.trim() || null;
}

// An unregistered modem can report the code 00000.
function parseOperatorCode(fact: Fact<string>): string | null {
  const match = /^(?!000)(\d{3})(\d{2,3})$/.exec(parseText(fact) ?? '');
  return match === null ? null : `${match[1]}-${match[2]}`;
}

function parseOperator(
  name: Fact<string>,
  code: Fact<string>,
  countryIso: Fact<string>,
): Operator {
  return {
    name: parseText(name),
    code: parseOperatorCode(code),
    country: parseText(countryIso)?.toUpperCase() ?? null,
  };
}

function findSignalDbm({ cellSignalsDbm }: SubscriptionFacts): number | null {
  const signalDbm = getValueOrNull(cellSignalsDbm)?.find(
    dbm => dbm >= MIN_SIGNAL_DBM && dbm <= MAX_SIGNAL_DBM,
  );
  return signalDbm ?? null;
}

export function deriveSubscription(
  facts: SubscriptionFacts,
  dataSubscriptionId: Fact<number>,
): Subscription {
  return {
    simOperator: parseOperator(
      facts.simOperatorName,
      facts.simOperator,
      facts.simCountryIso,
    ),
    networkOperator: parseOperator(
      facts.networkOperatorName,
      facts.networkOperator,
      facts.networkCountryIso,
    ),
    isEmbedded: getValueOrNull(facts.isEmbedded),
    networkType: getNetworkTypeName(facts),
    has5gOverride: has5gOverride(facts),
    isRoaming: getValueOrNull(facts.isRoaming),
    isDefaultForData: getValueOrNull(
      mapFact(dataSubscriptionId, id => id === facts.subscriptionId),
    ),
    isDataEnabled: getValueOrNull(facts.isDataEnabled),
    isDataRoamingEnabled: getValueOrNull(
      mapFact(facts.dataRoaming, setting => setting === DATA_ROAMING_ENABLED),
    ),
    signalLevel: getValueOrNull(facts.signalLevel),
    signalDbm: findSignalDbm(facts),
  };
}
