/** 16-bit service UUIDs assigned by the Bluetooth SIG. */
export const SERVICE_UUIDS = {
  chipolo: 0xfe33,
  /** Detecting Unwanted Location Trackers, an IETF draft. */
  dult: 0xfcb2,
  /** Find Hub frames are Eddystone frame types. */
  eddystone: 0xfeaa,
  pebblebee: 0xfa25,
  samsungDevice: 0xfd69,
  smartTag: 0xfd5a,
  tile: 0xfeed,
} as const;
