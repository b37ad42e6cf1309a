import { type Denied, isDenied } from '../../domain/facts';
import type { SimSlot, TelephonyStatus } from '../../domain/radios/sim';
import type { Subscription } from '../../domain/radios/subscription';
import type { CategoryNotice, Localization } from '../CategoryDefinition';
import { type CategoryRow, createRow } from '../rows';
import {
  createBooleanValue,
  createCodeValue,
  createTextValue,
} from '../values';

export type SubscriptionResult = SimSlot['subscription'];

/** Selects a field of `subscription`, passing `null` and `Denied` through. */
export function selectField<Value>(
  subscription: SubscriptionResult,
  selector: (subscription: Subscription) => Value,
): Value | Denied | null {
  return subscription === null || isDenied(subscription)
    ? subscription
    : selector(subscription);
}

export function listSubscriptions(slots: readonly SimSlot[]): Subscription[] {
  return slots.flatMap(({ subscription }) =>
    subscription === null || isDenied(subscription) ? [] : [subscription],
  );
}

export function createOperatorRows(
  subscription: SubscriptionResult,
  operatorKey: 'simOperator' | 'networkOperator',
  { t }: Localization,
): CategoryRow[] {
  const name = selectField(subscription, sim => sim[operatorKey].name);
  const country = selectField(subscription, sim => sim[operatorKey].country);
  const code = selectField(subscription, sim => sim[operatorKey].code);
  return [
    createRow(t('radios:telephony.operator'), createTextValue(name), {
      keywords: 'carrier',
    }),
    createRow(t('radios:telephony.country'), createTextValue(country)),
    createRow(t('radios:telephony.operatorCode'), createCodeValue(code), {
      keywords: 'plmn',
    }),
  ].map(row => ({ ...row, isSensitive: true }));
}

export function createConnectionRows(
  subscription: SubscriptionResult,
  { t }: Localization,
): CategoryRow[] {
  const networkType = selectField(subscription, sim => sim.networkType);
  const has5gOverride = selectField(subscription, sim => sim.has5gOverride);
  const isRoaming = selectField(subscription, sim => sim.isRoaming);
  return [
    createRow(t('radios:telephony.networkType'), createTextValue(networkType), {
      keywords: '4g 5g lte',
      note:
        has5gOverride === true ? t('radios:telephony.override5g') : undefined,
    }),
    createRow(t('radios:telephony.roaming'), createBooleanValue(isRoaming), {
      keywords: 'roaming',
    }),
  ];
}

export function listTelephonyNotices(
  status: TelephonyStatus | null,
  slots: readonly SimSlot[],
  { t }: Localization,
): CategoryNotice[] {
  if (status === 'noModem' || status === 'noSim') {
    return [{ kind: 'info', message: t(`radios:telephony.${status}.message`) }];
  }
  if (!slots.some(slot => isDenied(slot.subscription))) return [];
  return [
    {
      kind: 'permission',
      message: t('radios:telephony.permission'),
      permissions: ['android.permission.READ_PHONE_STATE'],
    },
  ];
}
