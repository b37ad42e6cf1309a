export interface WifiChannel {
  bandGHz: number;
  number: number;
}

// The channel number is (frequency - baseMHz) / spacingMHz, as in IEEE 802.11.
const CHANNEL_RANGES = [
  { bandGHz: 2.4, minMHz: 2412, maxMHz: 2472, baseMHz: 2407, spacingMHz: 5 },
  { bandGHz: 2.4, minMHz: 2484, maxMHz: 2484, baseMHz: 2414, spacingMHz: 5 },
  { bandGHz: 5, minMHz: 5160, maxMHz: 5885, baseMHz: 5000, spacingMHz: 5 },
  { bandGHz: 6, minMHz: 5935, maxMHz: 5935, baseMHz: 5925, spacingMHz: 5 },
  { bandGHz: 6, minMHz: 5955, maxMHz: 7115, baseMHz: 5950, spacingMHz: 5 },
  {
    bandGHz: 60,
    minMHz: 58320,
    maxMHz: 69120,
    baseMHz: 56160,
    spacingMHz: 2160,
  },
];

export function findWifiChannel(frequencyMHz: number): WifiChannel | null {
  const range = CHANNEL_RANGES.find(
    ({ minMHz, maxMHz }) => frequencyMHz >= minMHz && frequencyMHz <= maxMHz,
  );
  if (range === undefined) return null;
  const number = (frequencyMHz - range.baseMHz) / range.spacingMHz;
  return Number.isInteger(number) ? { bandGHz: range.bandGHz, number } : null;
}
