import { fromHex } from '@exodus/bytes/hex.js';

const LEGACY_RECORD_LENGTH = 62;

/** Joins AD structures and pads them with zeros, as `ScanRecord.bytes` does. */
export function createScanRecord(...structuresHex: string[]): Uint8Array {
  return fromHex(structuresHex.join('').padEnd(LEGACY_RECORD_LENGTH * 2, '0'));
}

/** Each product's frame layout, with made-up keys and identifiers. */
export const SCAN_RECORDS = {
  separatedAirTag: createScanRecord(
    '1eff4c00121910ca978112ca1bbdcafac231b39a23dc4da786eff8147c0100',
  ),
  nearOwnerAirTag: createScanRecord('07ff4c0012021001'),
  separatedAirPods: createScanRecord(
    '1eff4c001219343e23e8160039594a33894f6564e1b1348bbd7a0088d40200',
  ),
  findMyAccessory: createScanRecord('07ff4c0012022403'),
  iPhoneFindMy: createScanRecord('07ff4c0012020002'),
  iPhoneNearbyInfo: createScanRecord(
    '02011a',
    '020a0c',
    '0bff4c0010063b1e2e7d2c03',
  ),
  nearOwnerSmartTag: createScanRecord(
    '020104',
    '03025afd',
    '17165afd1518ac3e7343f016890c510e93f935261169d9e3',
  ),
  galaxyPhone: createScanRecord('111669fd3f79bb7b435b05321651daefd374'),
  tile: createScanRecord('020106', '0303edfe', '0d16edfe0200252f10c83610ebca'),
  nearOwnerChipolo: createScanRecord(
    '020106',
    '030333fe',
    '0d1633fe0300cd0aa9856147b6c5',
  ),
  findHubHeadphones: createScanRecord(
    '020106',
    '1916aafe40aaa9402664f1a41f40ebbc52c9993eb66aeb366602',
  ),
  fastPairHeadphones: createScanRecord('0b162cfe0040de7d1b721118', '020af6'),
  eddystoneBeacon: createScanRecord(
    '020106',
    '0303aafe',
    '0e16aafe10eb036578616d706c6507',
  ),
};
