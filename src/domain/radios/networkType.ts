import type { SubscriptionFacts } from '../../probe/schemas/radios/telephony';
import { getValueOrNull } from '../facts';

const NETWORK_TYPE_UNKNOWN = 0;
const NETWORK_TYPE_IWLAN = 18;
const NETWORK_TYPE_NR = 20;

/** NR_NSA, NR_NSA_MMWAVE and NR_ADVANCED. */
const NR_OVERRIDE_TYPES = [3, 4, 5];

/** By `TelephonyManager.NETWORK_TYPE_*`. */
const NETWORK_TYPE_NAMES: Partial<Record<number, string>> = {
  1: '2G GPRS',
  2: '2G EDGE',
  3: '3G UMTS',
  4: '2G CDMA',
  5: '3G EV-DO',
  6: '3G EV-DO Rev. A',
  7: '2G 1xRTT',
  8: '3G HSDPA',
  9: '3G HSUPA',
  10: '3G HSPA',
  11: '2G iDEN',
  12: '3G EV-DO Rev. B',
  13: '4G LTE',
  14: '3G eHRPD',
  15: '3G HSPA+',
  16: '2G GSM',
  17: '3G TD-SCDMA',
  18: 'Wi-Fi (IWLAN)',
  19: '4G LTE-A',
  20: '5G NR',
};

// A SIM that is not used for data, or is on Wi-Fi calling, reports its cellular
// technology only as the voice network type.
function selectNetworkType(subscription: SubscriptionFacts): number {
  const dataType =
    getValueOrNull(subscription.dataNetworkType) ?? NETWORK_TYPE_UNKNOWN;
  const voiceType =
    getValueOrNull(subscription.voiceNetworkType) ?? NETWORK_TYPE_UNKNOWN;
  const isCellularData =
    dataType !== NETWORK_TYPE_UNKNOWN && dataType !== NETWORK_TYPE_IWLAN;
  return isCellularData || voiceType === NETWORK_TYPE_UNKNOWN
    ? dataType
    : voiceType;
}

export function getNetworkTypeName(
  subscription: SubscriptionFacts,
): string | null {
  return NETWORK_TYPE_NAMES[selectNetworkType(subscription)] ?? null;
}

/** Whether the status bar shows 5G although the reported technology is not NR. */
export function has5gOverride(subscription: SubscriptionFacts): boolean {
  const overrideType = getValueOrNull(subscription.overrideNetworkType);
  return (
    overrideType !== null &&
    NR_OVERRIDE_TYPES.includes(overrideType) &&
    selectNetworkType(subscription) !== NETWORK_TYPE_NR
  );
}
