import type { DefaultProxy } from '../../../probe/schemas/watch/protectionSettings';
import { createListEvidence } from '../../audit/checkBuilders';
import { type Fact, isKnown } from '../../facts';
import type { Finding, FindingVerdict } from './finding';

// With a PAC script, `host` is Android's own local proxy.
function formatProxy({ host, port, pacUrl }: DefaultProxy): string {
  return pacUrl || `${host}:${port}`;
}

function decideVerdict(
  proxies: Fact<DefaultProxy[]>,
  isOffline: boolean,
): FindingVerdict {
  if (!isKnown(proxies)) return { status: 'unknown', detail: proxies.missing };
  // Android reports a cleared proxy as one with an empty host.
  const items = proxies.value
    .filter(({ host, pacUrl }) => host || pacUrl)
    .map(formatProxy);
  if (items.length > 0) return { status: 'warn', detail: 'proxySet', items };
  return isOffline
    ? { status: 'unknown', detail: 'noNetwork' }
    : { status: 'pass', detail: 'noProxy' };
}

/** A Wi-Fi network's proxy is visible only while that network is connected. */
export function checkProxy(
  proxies: Fact<DefaultProxy[]>,
  isOffline: boolean,
): Finding {
  return {
    id: 'proxy',
    ...decideVerdict(proxies, isOffline),
    evidence: createListEvidence('getDefaultProxy()', proxies, formatProxy),
  };
}
