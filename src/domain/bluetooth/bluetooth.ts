import type {
  BluetoothDeviceFacts,
  BluetoothFacts,
} from '../../probe/schemas/radios/bluetooth';
import { DENIED, type Denied, getValueOrNull, isKnown } from '../facts';
import { type DeviceClass, getDeviceClass } from './deviceClass';
import { isTagDevice } from './tagDevice';

type DeviceType = 'classic' | 'le' | 'dual';

export interface BtDevice {
  address: string;
  name: string | null;
  type: DeviceType | null;
  deviceClass: DeviceClass;
  /** `null` if the device may use a profile that apps cannot query. */
  connected: boolean | null;
  isTag: boolean;
}

export interface Bluetooth {
  status: 'noAdapter' | 'off' | 'on' | null;
  hasLowEnergy: boolean | null;
  /** Bonded and connected devices, sorted by name. */
  devices: BtDevice[] | Denied | null;
}

/** By `BluetoothDevice.DEVICE_TYPE_*`. */
const DEVICE_TYPES: Partial<Record<number, DeviceType>> = {
  1: 'classic',
  2: 'le',
  3: 'dual',
};

function getDeviceType({ type }: BluetoothDeviceFacts): DeviceType | null {
  return isKnown(type) ? (DEVICE_TYPES[type.value] ?? null) : null;
}

function listConnectedDevices(facts: BluetoothFacts): BluetoothDeviceFacts[] {
  return [
    facts.gattDevices,
    facts.a2dpDevices,
    facts.headsetDevices,
    facts.hearingAidDevices,
    facts.leAudioDevices,
  ].flatMap(devices => getValueOrNull(devices) ?? []);
}

/** Whether a connection to `device` would appear in the profiles that were read. */
function isConnectionObservable(
  device: BluetoothDeviceFacts,
  facts: BluetoothFacts,
): boolean {
  const deviceClass = getDeviceClass(device);
  const type = getDeviceType(device);
  if (deviceClass === 'peripheral') return false;
  if (deviceClass !== 'audio')
    return type === 'le' && isKnown(facts.gattDevices);
  const { a2dpDevices, headsetDevices, leAudioDevices } = facts;
  const isLeAudioUnread =
    !isKnown(leAudioDevices) && leAudioDevices.missing !== 'absent';
  if (isLeAudioUnread && type !== 'classic') return false;
  return isKnown(a2dpDevices) && isKnown(headsetDevices);
}

function deriveDevice(
  device: BluetoothDeviceFacts,
  connected: boolean | null,
): BtDevice {
  return {
    address: device.address,
    name: getValueOrNull(device.name)?.trim() || null,
    type: getDeviceType(device),
    deviceClass: getDeviceClass(device),
    connected,
    isTag: isTagDevice(device),
  };
}

function compareDevices(left: BtDevice, right: BtDevice): number {
  const leftKey = `${left.name ?? '~'} ${left.address}`.toLowerCase();
  const rightKey = `${right.name ?? '~'} ${right.address}`.toLowerCase();
  return leftKey < rightKey ? -1 : 1;
}

function listDevices(facts: BluetoothFacts): Bluetooth['devices'] {
  const { bondedDevices, isEnabled } = facts;
  if (!isKnown(bondedDevices)) {
    return bondedDevices.missing === 'denied' ? DENIED : null;
  }
  // Android reports an empty list while Bluetooth is disabled.
  if (getValueOrNull(isEnabled) !== true && bondedDevices.value.length === 0) {
    return null;
  }
  const devicesByAddress = new Map<string, BtDevice>();
  for (const device of bondedDevices.value) {
    const connected = isConnectionObservable(device, facts) ? false : null;
    devicesByAddress.set(device.address, deriveDevice(device, connected));
  }
  for (const device of listConnectedDevices(facts)) {
    devicesByAddress.set(device.address, deriveDevice(device, true));
  }
  return [...devicesByAddress.values()].sort(compareDevices);
}

export function deriveBluetooth(facts: BluetoothFacts): Bluetooth {
  const hasLowEnergy = getValueOrNull(facts.hasLowEnergy);
  if (getValueOrNull(facts.hasAdapter) === false) {
    return { status: 'noAdapter', hasLowEnergy, devices: null };
  }
  const devices = listDevices(facts);
  if (!isKnown(facts.isEnabled)) return { status: null, hasLowEnergy, devices };
  return {
    status: facts.isEnabled.value ? 'on' : 'off',
    hasLowEnergy,
    devices,
  };
}
