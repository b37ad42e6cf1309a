import type { Advertisement } from './advertisement';
import { SERVICE_UUIDS } from './serviceUuids';
import type { Tracker, TrackerKind } from './trackerKinds';

const APPLE_COMPANY_ID = 0x004c;
const FIND_MY_FRAME_TYPE = 0x12;
const FIND_MY_SEPARATED_LENGTH = 0x19;
const FIND_HUB_FRAME_TYPE = 0x40;
const FIND_HUB_SEPARATED_FRAME_TYPE = 0x41;

/** By bits 4 and 5 of the Find My status byte. */
const FIND_MY_KINDS: TrackerKind[] = [
  'appleDevice',
  'airTag',
  'findMyAccessory',
  'airPods',
];

function matchFindMy({ manufacturerData }: Advertisement): Tracker | null {
  const [frameType, length, status] =
    manufacturerData.get(APPLE_COMPANY_ID) ?? [];
  if (frameType !== FIND_MY_FRAME_TYPE || status === undefined) return null;
  const kind = FIND_MY_KINDS[(status >> 4) & 0b11] ?? 'appleDevice';
  return { kind, isSeparated: length === FIND_MY_SEPARATED_LENGTH };
}

function matchSmartTag({ serviceData }: Advertisement): Tracker | null {
  const [header] = serviceData.get(SERVICE_UUIDS.smartTag) ?? [];
  if (header === undefined || (header & 0xf8) !== 0x10) return null;
  // States 1 to 3 are offline and 4 to 6 connected; 0 and 7 are undefined.
  const state = header & 0b111;
  const isDefinedState = state >= 1 && state <= 6;
  return { kind: 'smartTag', isSeparated: isDefinedState ? state <= 3 : null };
}

function matchTile({ serviceData }: Advertisement): Tracker | null {
  const data = serviceData.get(SERVICE_UUIDS.tile);
  const isTile = data?.[0] === 0x02 && data[1] === 0x00;
  return isTile ? { kind: 'tile', isSeparated: null } : null;
}

function hasService(advertisement: Advertisement, uuid: number): boolean {
  return (
    advertisement.serviceUuids.has(uuid) || advertisement.serviceData.has(uuid)
  );
}

function matchChipolo(advertisement: Advertisement): Tracker | null {
  if (!hasService(advertisement, SERVICE_UUIDS.chipolo)) return null;
  const flags = advertisement.serviceData.get(SERVICE_UUIDS.chipolo)?.[1];
  const isSeparated = flags === undefined ? null : (flags & 1) === 1;
  return { kind: 'chipolo', isSeparated };
}

function matchPebblebee(advertisement: Advertisement): Tracker | null {
  return hasService(advertisement, SERVICE_UUIDS.pebblebee)
    ? { kind: 'pebblebee', isSeparated: null }
    : null;
}

function matchFindHub({ serviceData }: Advertisement): Tracker | null {
  switch (serviceData.get(SERVICE_UUIDS.eddystone)?.[0]) {
    case FIND_HUB_SEPARATED_FRAME_TYPE:
      return { kind: 'findHubAccessory', isSeparated: true };
    // The frame type changes only after a delay, so 0x40 proves no owner nearby.
    case FIND_HUB_FRAME_TYPE:
      return { kind: 'findHubAccessory', isSeparated: null };
    default:
      return null;
  }
}

function matchDult({ serviceData }: Advertisement): Tracker | null {
  const flags = serviceData.get(SERVICE_UUIDS.dult)?.[1];
  if (flags === undefined) return null;
  return { kind: 'dultAccessory', isSeparated: (flags & 1) === 0 };
}

function matchSamsungDevice({ serviceData }: Advertisement): Tracker | null {
  return serviceData.has(SERVICE_UUIDS.samsungDevice)
    ? { kind: 'samsungDevice', isSeparated: null }
    : null;
}

/** Returns `null` for an advertisement of no known location network. */
export function identifyTracker(advertisement: Advertisement): Tracker | null {
  return (
    matchFindMy(advertisement) ??
    matchSmartTag(advertisement) ??
    matchTile(advertisement) ??
    matchChipolo(advertisement) ??
    matchPebblebee(advertisement) ??
    matchFindHub(advertisement) ??
    matchSamsungDevice(advertisement) ??
    matchDult(advertisement)
  );
}
