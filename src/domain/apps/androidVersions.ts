const RELEASE_BY_SDK_LEVEL: Partial<Record<number, string>> = {
  14: '4.0',
  15: '4.0.3',
  16: '4.1',
  17: '4.2',
  18: '4.3',
  19: '4.4',
  21: '5.0',
  22: '5.1',
  23: '6',
  24: '7.0',
  25: '7.1',
  26: '8.0',
  27: '8.1',
  28: '9',
  29: '10',
  30: '11',
  31: '12',
  32: '12L',
  33: '13',
  34: '14',
  35: '15',
  36: '16',
  37: '17',
};

/** For example "Android 15 (API 35)", or "API 99" for an unknown level. */
export function formatSdkLevel(sdkLevel: number): string {
  const release = RELEASE_BY_SDK_LEVEL[sdkLevel];
  return release === undefined
    ? `API ${sdkLevel}`
    : `Android ${release} (API ${sdkLevel})`;
}
