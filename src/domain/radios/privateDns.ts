import type { WifiFacts } from '../../probe/schemas/radios/wifi';
import { getValueOrNull, isKnown } from '../facts';

/** `offOrAutomatic`: the setting is unreadable and lookups are unencrypted. */
type PrivateDnsMode =
  'unsupported' | 'off' | 'automatic' | 'offOrAutomatic' | 'hostname';

export interface PrivateDns {
  mode: PrivateDnsMode | null;
  hostname: string | null;
  /** Whether the default network uses private DNS now. */
  isActive: boolean | null;
}

const PRIVATE_DNS_MIN_SDK = 28;

export function derivePrivateDns(facts: WifiFacts): PrivateDns {
  const link = getValueOrNull(facts.defaultLink);
  const linkDns = link === null ? null : getValueOrNull(link.privateDns);
  const isActive = linkDns?.isActive ?? null;
  const setting = getValueOrNull(facts.privateDnsMode);

  // The specifier stays set after the user selects another mode.
  if (linkDns?.serverName || setting === 'hostname') {
    const specifier = getValueOrNull(facts.privateDnsSpecifier);
    const hostname = linkDns?.serverName || specifier || null;
    return { mode: 'hostname', hostname, isActive };
  }
  const isUnsupported =
    isKnown(facts.sdk) && facts.sdk.value < PRIVATE_DNS_MIN_SDK;
  const mode = isUnsupported ? 'unsupported' : inferMode(setting, isActive);
  return { mode, hostname: null, isActive };
}

function inferMode(
  setting: string | null,
  isActive: boolean | null,
): PrivateDnsMode | null {
  if (setting === 'opportunistic' || isActive) return 'automatic';
  if (setting === 'off') return 'off';
  return isActive === false ? 'offOrAutomatic' : null;
}
