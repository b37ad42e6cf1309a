import { getValueOrNull } from '../../facts';
import {
  createCheck,
  createEvidence,
  createUnknownVerdict,
} from '../checkBuilders';
import {
  ADBD_PROPERTY,
  type DebuggingFacts,
  resolveDebuggingState,
} from '../debuggingState';
import { getPropertyFact } from '../getPropertyFact';
import type { SecurityCheck, Verdict } from '../securityCheck';

function decideVerdict(facts: DebuggingFacts): Verdict {
  const { isUsbEnabled, isWirelessEnabled, areDeveloperOptionsEnabled } =
    resolveDebuggingState(facts);
  if (isUsbEnabled) {
    const detail = isWirelessEnabled
      ? 'usbAndWirelessDebuggingOn'
      : 'usbDebuggingOn';
    return { status: 'warn', detail };
  }
  if (isWirelessEnabled)
    return { status: 'warn', detail: 'wirelessDebuggingOn' };
  if (isUsbEnabled === false) {
    const detail = areDeveloperOptionsEnabled
      ? 'developerOptionsOnly'
      : 'debuggingOff';
    return { status: 'pass', detail };
  }

  const adbdState = getPropertyFact(facts.properties, ADBD_PROPERTY);
  if (getValueOrNull(adbdState) === 'running') {
    return { status: 'unknown', detail: 'debuggingServiceRunning' };
  }
  const { adbEnabled } = facts.debugSettings;
  return getValueOrNull(adbEnabled) === '0'
    ? { status: 'unknown', detail: 'debuggingMasked' }
    : createUnknownVerdict(adbEnabled);
}

export function checkUsbDebugging(facts: DebuggingFacts): SecurityCheck {
  const { debugSettings, properties, sdk } = facts;
  return createCheck('usbDebug', decideVerdict(facts), [
    createEvidence('adb_enabled', debugSettings.adbEnabled),
    createEvidence('adb_wifi_enabled', debugSettings.adbWifiEnabled),
    createEvidence(
      'development_settings_enabled',
      debugSettings.developmentSettingsEnabled,
    ),
    createEvidence(ADBD_PROPERTY, getPropertyFact(properties, ADBD_PROPERTY)),
    createEvidence('SDK_INT', sdk),
  ]);
}
