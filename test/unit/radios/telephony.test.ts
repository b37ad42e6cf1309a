import type { SimSetup } from '../../../dev/phones/radios/radiosState';
import {
  createTelephonyFacts,
  HOME_SUBSCRIPTION,
} from '../../../dev/phones/radios/telephonyFacts';
import { DENIED } from '../../../src/domain/facts';
import { deriveCellular } from '../../../src/domain/radios/cellular';
import { deriveSim } from '../../../src/domain/radios/sim';
import { deriveSubscription } from '../../../src/domain/radios/subscription';
import type {
  SubscriptionFacts,
  TelephonyFacts,
} from '../../../src/probe/schemas/radios/telephony';
import { createGrantedPhone } from '../../support/radios';

const WITHOUT_PERMISSION: Partial<TelephonyFacts> = {
  subscriptions: { missing: 'denied' },
};

function createFacts(
  simSetup: SimSetup,
  overrides: Partial<TelephonyFacts> = {},
) {
  return {
    ...createTelephonyFacts(createGrantedPhone({ simSetup })),
    ...overrides,
  };
}

describe('deriveSim', () => {
  test.each([
    ['single', 'hasSim'],
    ['noSim', 'noSim'],
    ['noModem', 'noModem'],
  ] as const)(
    'setup %s has status %s without any permission',
    (simSetup, expected) => {
      expect(deriveSim(createFacts(simSetup, WITHOUT_PERMISSION)).status).toBe(
        expected,
      );
    },
  );

  test('only an occupied slot reports the denied permission', () => {
    const { slots } = deriveSim(createFacts('single', WITHOUT_PERMISSION));
    expect(slots.map(slot => slot.subscription)).toEqual([DENIED, null]);
  });

  test('each subscription is assigned to its slot', () => {
    expect(deriveSim(createFacts('dualRoaming')).slots).toMatchObject([
      {
        subscription: {
          isEmbedded: false,
          isRoaming: false,
          isDefaultForData: true,
        },
      },
      {
        subscription: {
          isEmbedded: true,
          isRoaming: true,
          isDefaultForData: false,
        },
      },
    ]);
  });

  test('a PIN-locked SIM counts as present', () => {
    expect(
      deriveSim(createFacts('noSim', { simStates: { value: [2, 1] } })).status,
    ).toBe('hasSim');
  });

  test('an eSIM chip without a profile counts as no SIM', () => {
    expect(
      deriveSim(createFacts('noSim', { simStates: { value: [1, 6] } })).status,
    ).toBe('noSim');
  });

  test('an unknown slot state is no evidence that the slot is empty', () => {
    const facts = createFacts('noSim', {
      ...WITHOUT_PERMISSION,
      simStates: { value: [0, 1] },
    });
    expect(deriveSim(facts).status).toBeNull();
  });

  test('subscriptions are listed when the slot states are unreadable', () => {
    expect(
      deriveSim(
        createFacts('dualRoaming', { simStates: { missing: 'error' } }),
      ),
    ).toMatchObject({
      slotCount: null,
      slots: [{ slotIndex: 0 }, { slotIndex: 1 }],
    });
  });
});

test('deriveCellular omits empty slots', () => {
  expect(deriveCellular(createFacts('single')).slots).toMatchObject([
    { slotIndex: 0 },
  ]);
});

describe('deriveSubscription', () => {
  function deriveTestSubscription(overrides: Partial<SubscriptionFacts>) {
    return deriveSubscription(
      { ...HOME_SUBSCRIPTION, ...overrides },
      { value: 1 },
    );
  }

  test.each([
    [20, 13, '5G NR'],
    [0, 16, '2G GSM'],
    [18, 13, '4G LTE'],
    [18, 0, 'Wi-Fi (IWLAN)'],
    [0, 0, null],
    [99, 0, null],
  ])(
    'data type %i with voice type %i is %s',
    (dataType, voiceType, expected) => {
      const { networkType } = deriveTestSubscription({
        dataNetworkType: { value: dataType },
        voiceNetworkType: { value: voiceType },
      });
      expect(networkType).toBe(expected);
    },
  );

  test('a 5G icon over LTE does not change the network type', () => {
    expect(
      deriveTestSubscription({ overrideNetworkType: { value: 3 } }),
    ).toMatchObject({
      networkType: '4G LTE',
      has5gOverride: true,
    });
  });

  test('standalone 5G is not an override', () => {
    expect(
      deriveTestSubscription({
        dataNetworkType: { value: 20 },
        overrideNetworkType: { value: 5 },
      }).has5gOverride,
    ).toBe(false);
  });

  test.each([
    [[2 ** 31 - 1, -101], -101],
    [[2 ** 31 - 1], null],
    [[-1, 0], null],
    [[], null],
  ])('cell signals %j give %s', (cellSignalsDbm, expected) => {
    expect(
      deriveTestSubscription({ cellSignalsDbm: { value: cellSignalsDbm } })
        .signalDbm,
    ).toBe(expected);
  });

  test('the placeholders of an unregistered modem become null', () => {
    const { networkOperator } = deriveTestSubscription({
      networkOperatorName: { value: '' },
      networkOperator: { value: '00000' },
      networkCountryIso: { value: '' },
    });
    expect(networkOperator).toEqual({ name: null, code: null, country: null });
  });

  test('a three-digit MNC keeps its leading zero', () => {
    expect(
      deriveTestSubscription({ simOperator: { value: '999070' } }).simOperator
        .code,
    ).toBe('999-070');
  });
});
