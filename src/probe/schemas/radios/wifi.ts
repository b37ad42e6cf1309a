import { z } from 'zod';
import { defineFact } from '../defineFact';
import { locationAccessSchema } from './locationAccess';

/** `WifiInfo`, with Android's sentinels unchanged. */
const wifiInfoSchema = z.object({
  ssid: z.string().nullable(),
  bssid: z.string().nullable(),
  frequencyMHz: z.int(),
  rssiDbm: z.int(),
  linkSpeedMbps: z.int(),
  /** `ScanResult.WIFI_STANDARD_*`, from API 30. */
  standard: defineFact(z.int()),
});

const linkAddressSchema = z.object({
  address: z.string(),
  prefixLength: z.int().min(0).max(128),
});

/** `LinkProperties`. Each list mixes IPv4 and IPv6. */
const linkSchema = z.object({
  addresses: z.array(linkAddressSchema),
  gateways: z.array(z.string()),
  dnsServers: z.array(z.string()),
  /** From API 28. */
  privateDns: defineFact(
    z.object({ isActive: z.boolean(), serverName: z.string().nullable() }),
  ),
});

export const wifiFactsSchema = z.object({
  sdk: defineFact(z.int().positive()),
  isEnabled: defineFact(z.boolean()),
  /** Whether a Wi-Fi network that is not a VPN exists. */
  isConnected: defineFact(z.boolean()),
  isVpnActive: defineFact(z.boolean()),
  wifiInfo: defineFact(wifiInfoSchema),
  wifiLink: defineFact(linkSchema),
  /** The default network's link, which may be a VPN or mobile data. */
  defaultLink: defineFact(linkSchema),
  locationAccess: defineFact(locationAccessSchema),
  /** The undocumented `Settings.Global` keys; absent until the user sets them. */
  privateDnsMode: defineFact(z.string()),
  privateDnsSpecifier: defineFact(z.string()),
});

export type WifiInfo = z.infer<typeof wifiInfoSchema>;
export type LinkAddress = z.infer<typeof linkAddressSchema>;
export type Link = z.infer<typeof linkSchema>;
export type WifiFacts = z.infer<typeof wifiFactsSchema>;
