import { isDenied } from '../../domain/facts';
import type { Cellular } from '../../domain/radios/cellular';
import type { Subscription } from '../../domain/radios/subscription';
import type {
  CategoryDefinition,
  CategorySection,
  Localization,
} from '../CategoryDefinition';
import { type CategoryRow, createRow } from '../rows';
import {
  createBooleanValue,
  createNumberValue,
  createTextValue,
} from '../values';
import {
  createConnectionRows,
  createOperatorRows,
  listSubscriptions,
  listTelephonyNotices,
  selectField,
  type SubscriptionResult,
} from './telephonyContent';

function formatSignalLevel(
  { signalLevel }: Subscription,
  { t }: Localization,
): string | null {
  return signalLevel === null
    ? null
    : t(`radios:cellular.signalLevels.${signalLevel}`);
}

function createNetworkRows(
  subscription: SubscriptionResult,
  localization: Localization,
): CategoryRow[] {
  const { t } = localization;
  const signalLevel = selectField(subscription, sim =>
    formatSignalLevel(sim, localization),
  );
  const signalDbm = selectField(subscription, sim => sim.signalDbm);
  const dataSettings = [
    'isDefaultForData',
    'isDataEnabled',
    'isDataRoamingEnabled',
  ] as const;
  return [
    ...createOperatorRows(subscription, 'networkOperator', localization),
    createRow(t('radios:cellular.reception'), createTextValue(signalLevel)),
    createRow(t('radios:signalStrength'), createNumberValue(signalDbm, 'dBm')),
    ...createConnectionRows(subscription, localization),
    ...dataSettings.map(setting =>
      createRow(
        t(`radios:cellular.dataSettings.${setting}`),
        createBooleanValue(selectField(subscription, sim => sim[setting])),
      ),
    ),
  ];
}

function createNetworkSections(
  { status, slots }: Cellular,
  localization: Localization,
): CategorySection[] {
  const { t } = localization;
  if (status === null && slots.length === 0) {
    return [
      {
        title: t('radios:cellular.network'),
        rows: createNetworkRows(null, localization),
      },
    ];
  }
  return slots.map(({ slotIndex, subscription }) => ({
    title: t('radios:cellular.slotNetwork', { slotNumber: slotIndex + 1 }),
    isLive: subscription !== null && !isDenied(subscription),
    rows: createNetworkRows(subscription, localization),
  }));
}

function createModemSection(
  { status, isAirplaneModeOn }: Cellular,
  { t }: Localization,
): CategorySection {
  return {
    title: t('radios:cellular.modem'),
    rows: [
      createRow(
        t('radios:status'),
        createTextValue(status && t(`radios:telephony.${status}.title`)),
      ),
      createRow(
        t('radios:cellular.airplaneMode'),
        createBooleanValue(isAirplaneModeOn),
        { keywords: 'airplane flight' },
      ),
    ],
  };
}

function formatStatus(
  { status, slots, isAirplaneModeOn }: Cellular,
  { t }: Localization,
): string | null {
  if (slots.some(slot => isDenied(slot.subscription)))
    return t('permissionNeeded');
  if (status === 'hasSim' && isAirplaneModeOn)
    return t('radios:cellular.airplaneMode');
  return status && t(`radios:telephony.${status}.title`);
}

function listBadges(
  subscription: Subscription,
  localization: Localization,
): string[] {
  return [
    subscription.networkType,
    formatSignalLevel(subscription, localization),
    subscription.isRoaming ? localization.t('radios:telephony.roaming') : null,
  ].filter(badge => badge !== null);
}

export const cellularCategory: CategoryDefinition<Cellular> = {
  id: 'cellular',
  icon: 'signal',
  titleKey: 'radios:cellular.title',
  isLive: true,
  readData: probe => probe.getCellular(),
  describeData(cellular, localization) {
    const subscriptions = listSubscriptions(cellular.slots);
    const primary =
      subscriptions.find(sim => sim.isDefaultForData) ?? subscriptions[0];
    const headline =
      primary?.networkOperator.name ?? formatStatus(cellular, localization);
    const badges =
      primary === undefined ? [] : listBadges(primary, localization);
    return {
      summary: headline && [headline, ...badges.slice(0, 1)].join(' · '),
      hero: {
        label: localization.t('radios:cellular.network'),
        headline,
        badges,
      },
      notices: listTelephonyNotices(
        cellular.status,
        cellular.slots,
        localization,
      ),
      sections: [
        ...createNetworkSections(cellular, localization),
        createModemSection(cellular, localization),
      ],
    };
  },
};
