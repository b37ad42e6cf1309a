import type { SimulatedPhone } from '../simulatedPhone';
import { SCAN_RECORDS } from './scanRecords';

interface Advertiser {
  address: string;
  rssiDbm: number;
  record: Uint8Array;
}

const EXTRA_ADVERTISER_COUNT = 150;

const HOUSEHOLD_ADVERTISERS: Advertiser[] = [
  {
    address: '5A:1C:9E:40:7B:D2',
    rssiDbm: -52,
    record: SCAN_RECORDS.nearOwnerChipolo,
  },
  {
    address: '6E:83:0F:B5:21:9C',
    rssiDbm: -84,
    record: SCAN_RECORDS.nearOwnerSmartTag,
  },
  {
    address: '27:D4:6A:18:C3:05',
    rssiDbm: -58,
    record: SCAN_RECORDS.findHubHeadphones,
  },
  {
    address: '4B:70:E2:9D:56:AF',
    rssiDbm: -57,
    record: SCAN_RECORDS.fastPairHeadphones,
  },
  {
    address: 'F1:38:A7:5C:0E:64',
    rssiDbm: -87,
    record: SCAN_RECORDS.separatedAirPods,
  },
  {
    address: 'C9:52:1B:E6:8F:30',
    rssiDbm: -72,
    record: SCAN_RECORDS.iPhoneFindMy,
  },
  {
    address: '73:AE:44:02:D9:1B',
    rssiDbm: -71,
    record: SCAN_RECORDS.iPhoneNearbyInfo,
  },
  {
    address: '58:0D:C1:77:3A:E8',
    rssiDbm: -82,
    record: SCAN_RECORDS.galaxyPhone,
  },
  {
    address: 'D6:29:85:F3:6C:4E',
    rssiDbm: -91,
    record: SCAN_RECORDS.eddystoneBeacon,
  },
];

function createExtraAdvertisers(): Advertiser[] {
  const records = Object.values(SCAN_RECORDS);
  return Array.from({ length: EXTRA_ADVERTISER_COUNT }, (_, index) => ({
    address: `C2:7F:31:A8:5D:${index.toString(16).padStart(2, '0').toUpperCase()}`,
    rssiDbm: -60 - (index % 35),
    record: records[index % records.length] ?? new Uint8Array(),
  }));
}

/** Lists the Bluetooth Low Energy devices in range of `phone`. */
export function listAdvertisers(phone: SimulatedPhone): Advertiser[] {
  const { hasSeparatedTag, separatedTagProximity } = phone.radios.getState();
  const separatedTag = {
    address: 'E4:5B:92:0A:C7:31',
    rssiDbm: Math.round(-98 + 0.6 * separatedTagProximity),
    record: SCAN_RECORDS.separatedAirTag,
  };
  return [
    ...HOUSEHOLD_ADVERTISERS,
    ...(hasSeparatedTag ? [separatedTag] : []),
    ...(phone.profile === 'crowded' ? createExtraAdvertisers() : []),
  ];
}
