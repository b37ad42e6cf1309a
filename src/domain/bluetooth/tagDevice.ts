import type { BluetoothDeviceFacts } from '../../probe/schemas/radios/bluetooth';
import { getValueOrNull } from '../facts';
import { type DeviceClass, getDeviceClass } from './deviceClass';
import { SERVICE_UUIDS } from './serviceUuids';

const TAG_SERVICE_UUIDS = [
  SERVICE_UUIDS.chipolo,
  SERVICE_UUIDS.pebblebee,
  SERVICE_UUIDS.smartTag,
  SERVICE_UUIDS.tile,
].map(uuid => `0000${uuid.toString(16)}-0000-1000-8000-00805f9b34fb`);

const TAG_PRODUCT_NAMES = [
  /\bair ?tag\b/i,
  /\bsmart ?tag\d?\b/i,
  /\bmoto tag\b/i,
  /\btile (mate|pro|slim|sticker)\b/i,
  /\bchipolo (one|card|pop|loop)\b/i,
  /\bpebblebee (clip|card|tag)\b/i,
  /\bsmarttrack (link|card)\b/i,
];

// Some headphones and laptops embed a tag manufacturer's service.
const NON_TAG_CLASSES: DeviceClass[] = ['audio', 'computer', 'phone'];

/** Whether a bonded or connected device is a tracking tag. */
export function isTagDevice(device: BluetoothDeviceFacts): boolean {
  if (NON_TAG_CLASSES.includes(getDeviceClass(device))) return false;
  const serviceUuids = getValueOrNull(device.serviceUuids) ?? [];
  const name = getValueOrNull(device.name) ?? '';
  return (
    serviceUuids.some(uuid => TAG_SERVICE_UUIDS.includes(uuid.toLowerCase())) ||
    TAG_PRODUCT_NAMES.some(pattern => pattern.test(name))
  );
}
