import {
  createBatteryBroadcast,
  createBatteryProperties,
} from '../../../dev/phones/hardware/batteryFacts';
import { createHardwareState } from '../../../dev/phones/hardware/hardwareState';
import { createFact, respondWithValue } from '../../../dev/phones/responses';
import { createBattery } from '../../../src/domain/hardware/battery';
import {
  detectCurrentUnit,
  normalizeCurrent,
} from '../../../src/domain/hardware/batteryCurrent';
import { createBatteryDetails } from '../../../src/domain/hardware/batteryDetails';
import { createTestPhone } from './testPhone';

const INTEGER_MIN_VALUE = -(2 ** 31);
const STATE = createHardwareState('stock');
const BROADCAST = createBatteryBroadcast(STATE);
const PROPERTIES = createBatteryProperties(STATE);

describe('the broadcast', () => {
  test.each([
    [128, 255, 50],
    [0, 100, 0],
    [-1, 100, null],
    [50, 0, null],
  ])('level %d of %d is %j percent', (level, scale, expectedPct) => {
    const battery = createBattery({
      ...BROADCAST,
      level: createFact(level),
      scale: createFact(scale),
    });

    expect(battery.levelPct).toBe(expectedPct);
  });

  test.each([
    [4123, 4.123],
    [4, 4],
    [4_123_000, 4.123],
    [0, null],
  ])('voltage %d is %j V', (voltage, expectedV) => {
    expect(
      createBattery({ ...BROADCAST, voltage: createFact(voltage) }).voltageV,
    ).toBe(expectedV);
  });

  test('placeholder extras are not values', () => {
    const battery = createBattery({
      ...BROADCAST,
      status: createFact(1),
      health: createFact(1),
      cycleCount: createFact(0),
      temperature: createFact(-2730),
      technology: createFact('Unknown'),
    });

    expect(battery).toMatchObject({
      status: null,
      health: null,
      cycleCount: null,
      tempC: null,
      technology: null,
    });
  });

  test('a device without a battery has no level', () => {
    expect(
      createBattery({ ...BROADCAST, isPresent: createFact(false) }).levelPct,
    ).toBeNull();
  });

  test('the device basics supply the level when the broadcast fails', async () => {
    const { phone, source, probe } = createTestPhone();
    phone.system.setState({ faults: { readBatteryBroadcast: 'throw' } });
    source.readDeviceBasics = () =>
      respondWithValue({ batteryLevel: createFact(0.57) });

    expect((await probe.getBattery()).levelPct).toBe(57);
  });
});

describe('the current', () => {
  test.each([
    [-450_000, 'discharging', -450],
    [450_000, 'discharging', -450],
    [-450, 'discharging', -450],
    [-1_800_000, 'charging', 1800],
    [1800, 'charging', 1800],
    [3000, 'full', undefined],
    [0, 'discharging', undefined],
    [INTEGER_MIN_VALUE, 'charging', undefined],
  ] as const)(
    'a first reading of %d while %s is %j mA',
    (rawCurrent, status, expectedMa) => {
      const unit = detectCurrentUnit(createFact(rawCurrent), status, null);

      expect(
        normalizeCurrent(createFact(rawCurrent), status, unit)?.currentMa,
      ).toBe(expectedMa);
    },
  );

  test.each([
    ['microampere', 4000, 4],
    ['milliampere', 12_000, 12_000],
  ] as const)(
    'a phone known to use the %s keeps it for a reading of %d',
    (knownUnit, rawCurrent, expectedMa) => {
      const unit = detectCurrentUnit(
        createFact(rawCurrent),
        'charging',
        knownUnit,
      );

      expect(
        normalizeCurrent(createFact(rawCurrent), 'charging', unit)?.currentMa,
      ).toBe(expectedMa);
    },
  );

  test('mA is only assumed until the phone has been seen discharging', async () => {
    const { phone, probe } = createTestPhone('managed');
    const assumptions = [];

    for (const isCharging of [true, false, true]) {
      phone.hardware.setState({ isCharging });
      assumptions.push(
        (await probe.getBatteryDetails()).current?.isUnitAssumed,
      );
    }

    expect(assumptions).toEqual([true, false, false]);
  });

  test('power is the signed current times the voltage', () => {
    const details = createBatteryDetails(
      { ...createBattery(BROADCAST), voltageV: 4 },
      { ...PROPERTIES, currentNow: createFact(-500_000) },
      'microampere',
    );

    expect(details.powerW).toBe(-2);
  });
});

test.each([
  [2_000_000, 50, 2000, 4000],
  [2000, 50, 2000, 4000],
  [200_000, 5, 200, null],
  [0, 0, null, null],
  [INTEGER_MIN_VALUE, 50, null, null],
])(
  'a charge counter of %d at %d percent is %j of %j mAh',
  (chargeCounter, levelPct, remainingChargeMah, estimatedCapacityMah) => {
    const details = createBatteryDetails(
      { ...createBattery(BROADCAST), levelPct },
      { ...PROPERTIES, chargeCounter: createFact(chargeCounter) },
      null,
    );

    expect(details).toMatchObject({ remainingChargeMah, estimatedCapacityMah });
  },
);
