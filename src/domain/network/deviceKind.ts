import { getShortHostname } from './hostIdentity';
import type { DeviceKind, NetworkHost } from './networkHost';

type KindRule = [kind: DeviceKind, pattern: RegExp];

/** Matches any of `terms` where no letter precedes or follows it. */
function createTermPattern(terms: string): RegExp {
  return new RegExp(`(?:^|[^a-z])(?:${terms})(?![a-z])`, 'i');
}

const TERM_RULES: KindRule[] = [
  [
    'printer',
    createTermPattern(
      'printer|impress?ora|(?:laser|office|desk|ink)jet|(?:br[nw]|npi|epson)[0-9a-f]{6,12}',
    ),
  ],
  ['camera', createTermPattern('c[aáâ]m[ae]ra|(?:ip|web)?cam|doorbell')],
  [
    'speaker',
    createTermPattern(
      'speaker|altavoz|soundbar|echo.(?:dot|show|studio)|sonos|homepod|audioaccessory|google.home|nest.(?:mini|audio|hub)|chromecast.audio',
    ),
  ],
  [
    'tv',
    createTermPattern(
      '(?:android|apple|fire|google|smart|(?:lg)?webos)?tv|bravia|roku|chromecast',
    ),
  ],
  [
    'phone',
    createTermPattern(
      'i?phone|ipad|pixel|galaxy(?!.?book)|oneplus|redmi|poco|xperia|realme|oppo|moto.[eg]|sm-[afgmnstx]\\d{3}[a-z]?',
    ),
  ],
  [
    'computer',
    createTermPattern(
      'i?mac|macbook(?:air|pro)?|mac(?:mini|pro)|mbp|desktop|laptop|notebook|chromebook|galaxy.?book|pc|thinkpad|raspberrypi',
    ),
  ],
  ['router', createTermPattern('router|repeater|openwrt')],
];

// Cast and AirPlay are absent: televisions, speakers and computers all offer them.
const SERVICE_RULES: KindRule[] = [
  ['router', /^upnp:InternetGatewayDevice$/],
  ['computer', /^_(workstation|rfb|rdp)\./],
  ['printer', /^(_(ipps?|printer|pdl-datastream)\.|upnp:Printer$)/],
  ['camera', /^(_axis-video\.|upnp:DigitalSecurityCamera$)/],
  [
    'tv',
    /^(_(androidtvremote2?|amzn-wplay)\.|upnp:(RemoteControlReceiver|Roku)$)/,
  ],
  ['speaker', /^(_(sonos|soundtouch)\.|upnp:ZonePlayer$)/],
];

function matchRules(
  rules: readonly KindRule[],
  texts: readonly (string | null)[],
): DeviceKind | undefined {
  return rules.find(([, pattern]) =>
    texts.some(text => text !== null && pattern.test(text)),
  )?.[0];
}

/** Infers the kind from the most specific evidence: model, services, then names. */
export function inferDeviceKind(host: Omit<NetworkHost, 'kind'>): DeviceKind {
  if (host.isThisPhone) return 'phone';
  if (host.isGateway) return 'router';
  return (
    matchRules(TERM_RULES, [host.model]) ??
    matchRules(SERVICE_RULES, host.services) ??
    matchRules(TERM_RULES, [host.name, getShortHostname(host)]) ??
    'unknown'
  );
}
