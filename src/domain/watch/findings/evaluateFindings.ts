import type { ProtectionSettings } from '../../../probe/schemas/watch/protectionSettings';
import { type Fact, getValueOrNull } from '../../facts';
import type { AppSurvey } from '../appSurvey';
import type { IndicatorList } from '../indicators/indicatorList';
import type { Finding } from './finding';
import { checkProxy } from './proxy';
import { checkScreenLock } from './screenLock';
import { checkSecurityPatch } from './securityPatch';
import { checkStalkerware } from './stalkerware';
import { checkUserCertificates } from './userCertificates';
import { checkVpn } from './vpn';
import { checkWatchers } from './watchers';

export interface ProtectionFacts extends ProtectionSettings {
  securityPatch: Fact<string>;
}

export function evaluateFindings(
  survey: AppSurvey,
  stalkerwareList: IndicatorList | null,
  protection: ProtectionFacts,
  auditTime: string,
): Finding[] {
  const isOffline = getValueOrNull(protection.vpnTransportFlags)?.length === 0;
  return [
    checkWatchers(survey),
    checkStalkerware(survey, stalkerwareList),
    checkScreenLock(protection.isDeviceSecure),
    checkSecurityPatch(protection.securityPatch, auditTime),
    checkUserCertificates(protection.userCertificates),
    checkProxy(protection.defaultProxies, isOffline),
    checkVpn(protection.vpnTransportFlags),
  ];
}
