import type { WifiFacts } from '../../probe/schemas/radios/wifi';
import { getValueOrNull } from '../facts';

const SSID_SENTINELS = ['<unknown ssid>', '0x'];

/**
 * Returns the unsanitized SSID, or `null` if Android withholds it. Android
 * quotes a UTF-8 SSID and reports any other as unquoted hexadecimal digits.
 */
export function parseSsid({ wifiInfo }: WifiFacts): string | null {
  const rawSsid = getValueOrNull(wifiInfo)?.ssid ?? null;
  if (rawSsid === null || SSID_SENTINELS.includes(rawSsid)) return null;
  const isQuoted = rawSsid.startsWith('"') && rawSsid.endsWith('"');
  return (isQuoted ? rawSsid.slice(1, -1) : rawSsid) || null;
}
