import { createBluetoothFacts } from '../../../dev/phones/radios/bluetoothFacts';
import { deriveBluetooth } from '../../../src/domain/bluetooth/bluetooth';
import { isTagDevice } from '../../../src/domain/bluetooth/tagDevice';
import { DENIED } from '../../../src/domain/facts';
import type {
  BluetoothDeviceFacts,
  BluetoothFacts,
} from '../../../src/probe/schemas/radios/bluetooth';
import { createGrantedPhone } from '../../support/radios';

const TILE_UUID = '0000FEED-0000-1000-8000-00805F9B34FB';
const FAST_PAIR_UUID = '0000fe2c-0000-1000-8000-00805f9b34fb';
const AUDIO_CLASS = { value: 0x0400 };

function createDevice(
  overrides: Partial<BluetoothDeviceFacts>,
): BluetoothDeviceFacts {
  return {
    address: '00:00:5E:00:53:FF',
    name: { missing: 'absent' },
    type: { value: 2 },
    majorClass: { value: 0x1f00 },
    serviceUuids: { missing: 'absent' },
    ...overrides,
  };
}

function deriveTestBluetooth(overrides: Partial<BluetoothFacts>) {
  return deriveBluetooth({
    ...createBluetoothFacts(createGrantedPhone()),
    ...overrides,
  });
}

function listDevicesNamed(
  name: string,
  overrides: Partial<BluetoothFacts> = {},
) {
  const { devices } = deriveTestBluetooth(overrides);
  return Array.isArray(devices)
    ? devices.filter(device => device.name === name)
    : [];
}

describe('deriveBluetooth', () => {
  test('the empty list of a disabled adapter is not reported as no devices', () => {
    const phone = createGrantedPhone({ isBluetoothEnabled: false });
    expect(deriveBluetooth(createBluetoothFacts(phone))).toMatchObject({
      status: 'off',
      devices: null,
    });
  });

  test('a denied permission leaves the adapter status readable', () => {
    expect(
      deriveTestBluetooth({ bondedDevices: { missing: 'denied' } }),
    ).toMatchObject({
      status: 'on',
      devices: DENIED,
    });
  });

  test('a device without an adapter needs no permission', () => {
    expect(
      deriveTestBluetooth({
        hasAdapter: { value: false },
        bondedDevices: { missing: 'denied' },
      }),
    ).toMatchObject({
      status: 'noAdapter',
      devices: null,
    });
  });

  test('a device connected on two profiles is listed once', () => {
    expect(listDevicesNamed('Pixel Buds Pro')).toMatchObject([
      { connected: true, type: 'dual' },
    ]);
  });

  test('a connected device is listed even if it is not bonded', () => {
    const gattDevices = { value: [createDevice({ name: { value: 'Scale' } })] };
    expect(listDevicesNamed('Scale', { gattDevices })).toMatchObject([
      { connected: true },
    ]);
  });

  test('an audio device absent from the audio profiles is disconnected', () => {
    expect(listDevicesNamed('Car stereo')).toMatchObject([
      { connected: false },
    ]);
  });

  test('an unreadable profile makes the connection state unknown', () => {
    expect(
      listDevicesNamed('Car stereo', { a2dpDevices: { missing: 'error' } }),
    ).toMatchObject([{ connected: null }]);
  });

  test('the connection state of a keyboard is unknown', () => {
    expect(listDevicesNamed('Travel keyboard')).toMatchObject([
      { connected: null },
    ]);
  });
});

describe('isTagDevice', () => {
  test.each([
    'AirTag',
    'Galaxy SmartTag2',
    'Smart Tag',
    'Tile Mate',
    'Chipolo ONE Point',
    'moto tag',
  ])('the product name %s is a tag', name => {
    expect(isTagDevice(createDevice({ name: { value: name } }))).toBe(true);
  });

  test.each([
    'Apple',
    'Samsung Galaxy Fit3',
    'Tile',
    'Chipolo',
    'TAG Heuer Connected',
    'Reptile Pro lamp',
  ])('the name %s is not a tag', name => {
    expect(isTagDevice(createDevice({ name: { value: name } }))).toBe(false);
  });

  test('a tag service identifies a renamed tag', () => {
    expect(
      isTagDevice(
        createDevice({
          name: { value: 'Wallet' },
          serviceUuids: { value: [TILE_UUID] },
        }),
      ),
    ).toBe(true);
  });

  test('the Fast Pair service is not a tag service', () => {
    expect(
      isTagDevice(createDevice({ serviceUuids: { value: [FAST_PAIR_UUID] } })),
    ).toBe(false);
  });

  test('headphones with a built-in tag service are not a tag', () => {
    expect(
      isTagDevice(
        createDevice({
          majorClass: AUDIO_CLASS,
          serviceUuids: { value: [TILE_UUID] },
        }),
      ),
    ).toBe(false);
  });
});
