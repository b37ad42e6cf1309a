import type { Fact } from '../../../src/domain/facts';
import type {
  BluetoothDeviceFacts,
  BluetoothFacts,
} from '../../../src/probe/schemas/radios/bluetooth';
import { createFact } from '../responses';
import type { SimulatedPhone } from '../simulatedPhone';
import { isPermissionGranted } from '../system/systemState';

function createUuidsFact(...shortUuids: string[]): Fact<string[]> {
  return createFact(
    shortUuids.map(uuid => `0000${uuid}-0000-1000-8000-00805f9b34fb`),
  );
}

const EARBUDS: BluetoothDeviceFacts = {
  address: '00:00:5E:00:53:10',
  name: createFact('Pixel Buds Pro'),
  type: createFact(3),
  majorClass: createFact(0x0400),
  serviceUuids: createUuidsFact('110b', '111e', 'fe2c'),
};

const WATCH: BluetoothDeviceFacts = {
  address: '00:00:5E:00:53:24',
  name: createFact('Samsung Galaxy Fit3'),
  type: createFact(2),
  majorClass: createFact(0x0700),
  serviceUuids: { missing: 'absent' },
};

const CAR_STEREO: BluetoothDeviceFacts = {
  address: '00:00:5E:00:53:3B',
  name: createFact('Car stereo'),
  type: createFact(1),
  majorClass: createFact(0x0400),
  serviceUuids: createUuidsFact('110b', '111e'),
};

const KEYBOARD: BluetoothDeviceFacts = {
  address: '00:00:5E:00:53:47',
  name: createFact('Travel keyboard'),
  type: createFact(1),
  majorClass: createFact(0x0500),
  serviceUuids: createUuidsFact('1124'),
};

const KEY_TAG: BluetoothDeviceFacts = {
  address: '00:00:5E:00:53:5C',
  name: createFact('Keys'),
  type: createFact(2),
  majorClass: createFact(0x1f00),
  serviceUuids: createUuidsFact('180f', 'fe33'),
};

const BONDED_DEVICES = [CAR_STEREO, EARBUDS, KEYBOARD, KEY_TAG, WATCH];

export function createBluetoothFacts(phone: SimulatedPhone): BluetoothFacts {
  const { isBluetoothEnabled, areEarbudsConnected } = phone.radios.getState();
  const audioDevices = areEarbudsConnected ? [EARBUDS] : [];

  function createDevicesFact(
    devices: BluetoothDeviceFacts[],
  ): Fact<BluetoothDeviceFacts[]> {
    return isPermissionGranted(phone, 'android.permission.BLUETOOTH_CONNECT')
      ? createFact(isBluetoothEnabled ? devices : [])
      : { missing: 'denied', detail: 'SecurityException' };
  }

  return {
    hasAdapter: createFact(true),
    hasLowEnergy: createFact(true),
    isEnabled: createFact(isBluetoothEnabled),
    bondedDevices: createDevicesFact(BONDED_DEVICES),
    gattDevices: createDevicesFact([WATCH]),
    a2dpDevices: createDevicesFact(audioDevices),
    headsetDevices: createDevicesFact(audioDevices),
    hearingAidDevices: createDevicesFact([]),
    leAudioDevices: createDevicesFact([]),
  };
}
