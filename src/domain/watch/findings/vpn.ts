import { createListEvidence } from '../../audit/checkBuilders';
import { type Fact, isKnown } from '../../facts';
import type { Finding, FindingVerdict } from './finding';

function decideVerdict(vpnFlags: Fact<boolean[]>): FindingVerdict {
  if (!isKnown(vpnFlags))
    return { status: 'unknown', detail: vpnFlags.missing };
  if (vpnFlags.value.includes(true)) {
    return { status: 'warn', detail: 'vpnActive' };
  }
  return vpnFlags.value.length === 0
    ? { status: 'unknown', detail: 'noNetwork' }
    : { status: 'pass', detail: 'noVpn' };
}

/** `vpnFlags` has one element for each connected network. */
export function checkVpn(vpnFlags: Fact<boolean[]>): Finding {
  return {
    id: 'vpn',
    ...decideVerdict(vpnFlags),
    evidence: createListEvidence('hasTransport(TRANSPORT_VPN)', vpnFlags),
  };
}
