import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import type { Attribute } from '../networkHost';
import { normalizeMacAddress } from './macAddress';

/** Describes the device and offers no service. */
export const DEVICE_INFO_TYPE = '_device-info._tcp';

const INSTANCE_NAME = /^(.+)\.(_[a-z0-9_-]{1,62}\._(?:tcp|udp))\.local$/is;
const RAOP_LABEL = /^([0-9a-f]{12})@(.+)$/is;
const WORKSTATION_MAC = /\[([0-9a-f:]{17})\]$/i;
const TXT_ENTRY = /^([^=]+)=(.+)$/s;
const SONOS_ROOM = /^RINCON_\w+@(.+)$/s;
/** CUPS names a printer that a computer shares `printer @ computer`. */
const SHARED_PRINTER_INSTANCE = / @ .+\._(ipps?|printer)\._tcp\.local$/is;
const CAST_GROUP_MODEL = 'Google Cast Group';
/** File servers announce these only to select their icon in macOS. */
const ICON_MODEL = /^(Xserve|RackMac|MacSamba|TimeCapsule)|@ECOLOR=/;

/** Other types label their instances with serial numbers or random ids. */
const TYPES_WITH_READABLE_LABEL = [
  '_airplay._tcp',
  '_axis-video._tcp',
  '_companion-link._tcp',
  DEVICE_INFO_TYPE,
  '_androidtvremote2._tcp',
  '_hap._tcp',
  '_http._tcp',
  '_ipp._tcp',
  '_ipps._tcp',
  '_pdl-datastream._tcp',
  '_printer._tcp',
  '_rtsp._tcp',
  '_smb._tcp',
  '_ssh._tcp',
];

/** In ascending priority. */
const MODEL_KEYS = ['usb_mdl', 'rpmd', 'am', 'md', 'model', 'ty'];
const NAME_KEYS = ['fn', 'friendly_name'];
const MAC_KEYS = ['deviceid', 'mac', 'macaddress'];

function readMacAddress(text: string = ''): Attribute[] {
  const value = normalizeMacAddress(text);
  return value === null ? [] : [{ field: 'mac', value, priority: 0 }];
}

function readLabel(type: string, label: string): Attribute[] {
  if (type === '_workstation._tcp') {
    return readMacAddress(WORKSTATION_MAC.exec(label)?.[1]);
  }
  if (type === '_raop._tcp') {
    const [, mac, value = label] = RAOP_LABEL.exec(label) ?? [];
    return [{ field: 'name', value, priority: 1 }, ...readMacAddress(mac)];
  }
  if (type === '_sonos._tcp') {
    const value = SONOS_ROOM.exec(label)?.[1];
    return value === undefined ? [] : [{ field: 'name', value, priority: 1 }];
  }
  if (!TYPES_WITH_READABLE_LABEL.includes(type)) return [];
  // An HTTP instance may name a page instead of the device.
  const priority = type === '_http._tcp' ? 0 : 1;
  return [{ field: 'name', value: label, priority }];
}

function readTxtEntry(type: string, entry: Uint8Array): Attribute[] {
  const [, rawKey, value] = TXT_ENTRY.exec(utf8toStringLoose(entry)) ?? [];
  if (rawKey === undefined || value === undefined) return [];
  const key = rawKey.toLowerCase();
  if (NAME_KEYS.includes(key)) return [{ field: 'name', value, priority: 2 }];
  if (MAC_KEYS.includes(key)) return readMacAddress(value);
  // In RAOP, `md` lists metadata types.
  if (key === 'md' && type === '_raop._tcp') return [];
  if (type === DEVICE_INFO_TYPE && ICON_MODEL.test(value)) return [];
  const priority = MODEL_KEYS.indexOf(key);
  return priority < 0 ? [] : [{ field: 'model', value, priority }];
}

/** Interprets a DNS-SD instance, such as `Office._ipp._tcp.local`. */
export function readServiceInstance(
  instanceName: string,
  txtEntries: readonly Uint8Array[] = [],
): Attribute[] {
  const [, label, rawType] = INSTANCE_NAME.exec(instanceName) ?? [];
  if (label === undefined || rawType === undefined) return [];
  const type = rawType.toLowerCase();
  const attributes = [
    ...readLabel(type, label),
    ...txtEntries.flatMap(entry => readTxtEntry(type, entry)),
  ];
  if (type === DEVICE_INFO_TYPE) return attributes;
  const service: Attribute = { field: 'service', value: type, priority: 0 };
  const describesOtherDevice =
    SHARED_PRINTER_INSTANCE.test(instanceName) ||
    attributes.some(({ value }) => value === CAST_GROUP_MODEL);
  return describesOtherDevice ? [service] : [service, ...attributes];
}
