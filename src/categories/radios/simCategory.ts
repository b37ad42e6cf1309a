import type { Sim, SimSlot } from '../../domain/radios/sim';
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

function createSubscriptionRows(
  subscription: SubscriptionResult,
  localization: Localization,
): CategoryRow[] {
  const { t } = localization;
  const simType = selectField(subscription, ({ isEmbedded }) =>
    isEmbedded === null
      ? null
      : t(isEmbedded ? 'radios:sim.embedded' : 'radios:sim.physical'),
  );
  return [
    createRow(t('radios:sim.type'), createTextValue(simType)),
    ...createOperatorRows(subscription, 'simOperator', localization),
    ...createConnectionRows(subscription, localization),
  ];
}

function createSlotSection(
  { slotIndex, state, hasSim, subscription }: SimSlot,
  localization: Localization,
): CategorySection {
  const { t } = localization;
  return {
    title: t('radios:sim.slot', { slotNumber: slotIndex + 1 }),
    rows: [
      createRow(
        t('radios:status'),
        createTextValue(state && t(`radios:sim.states.${state}`)),
      ),
      ...(hasSim === false
        ? []
        : createSubscriptionRows(subscription, localization)),
    ],
  };
}

function createSlotSections(
  { status, slots }: Sim,
  localization: Localization,
): CategorySection[] {
  if (status === null && slots.length === 0) {
    return [
      {
        title: localization.t('radios:sim.cards'),
        rows: createSubscriptionRows(null, localization),
      },
    ];
  }
  return slots.map(slot => createSlotSection(slot, localization));
}

function formatHeadline(
  { status, slots }: Sim,
  { t }: Localization,
): string | null {
  if (status !== 'hasSim')
    return status && t(`radios:telephony.${status}.title`);
  return t('radios:sim.simCount', {
    count: slots.filter(slot => slot.hasSim).length,
  });
}

export const simCategory: CategoryDefinition<Sim> = {
  id: 'sim',
  icon: 'sim-card',
  titleKey: 'radios:sim.title',
  isLive: false,
  readData: probe => probe.getSim(),
  describeData(sim, localization) {
    const { t } = localization;
    const headline = formatHeadline(sim, localization);
    const operatorNames = new Set(
      listSubscriptions(sim.slots).flatMap(
        ({ simOperator }) => simOperator.name ?? [],
      ),
    );
    return {
      summary: headline && [headline, ...operatorNames].join(' · '),
      hero: {
        label: t('radios:sim.cards'),
        headline,
        badges: [...operatorNames],
      },
      notices: listTelephonyNotices(sim.status, sim.slots, localization),
      sections: [
        {
          title: t('radios:sim.slots'),
          rows: [
            createRow(
              t('radios:sim.slotCount'),
              createNumberValue(sim.slotCount),
              {
                note: t('radios:sim.slotCountNote'),
              },
            ),
            createRow(
              t('radios:sim.supportsEsim'),
              createBooleanValue(sim.supportsEsim),
            ),
          ],
        },
        ...createSlotSections(sim, localization),
      ],
    };
  },
};
