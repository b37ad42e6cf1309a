import { getShortHostname } from './hostIdentity';
import type { DeviceKind, NetworkHost } from './networkHost';

type KindRule = [kind: DeviceKind, pattern: RegExp];

/** Matches any of `terms` where no letter precedes or follows it. */
function createTermPattern(terms: string): RegExp {
  return new RegExp(`(?:^|[^a-z])(?:${terms})(?![a-z])`, 'i');
}

const TERM_RULES: KindRule[] = [
  ['printer', createTermPattern('printer|(?:laser|office|desk|ink)jet')],
  ['camera', createTermPattern('camera|(?:ip|web)?cam|doorbell')],
  [
    'speaker',
    createTermPattern(
      'speaker|soundbar|sonos|homepod|audioaccessory|google.home|nest.(?:mini|audio|hub)|chromecast.audio',
    ),
  ],
  [
    'tv',
    createTermPattern('(?:apple|fire|smart|webos)?tv|bravia|roku|chromecast'),
  ],
  ['phone', createTermPattern('i?phone|ipad|pixel|galaxy(?!.?book)|oneplus')],
  [
    'computer',
    createTermPattern(
      'i?mac|macbook(?:air|pro)?|mac(?:mini|pro)|desktop|laptop|pc|thinkpad|raspberrypi',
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
  ['tv', /^(_(androidtvremote2?|amzn-wplay)\.|upnp:RemoteControlReceiver$)/],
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
