import type { DebugSettings } from '../../probe/schemas/audit/securityFacts';
import { type Fact, getValueOrNull, isKnown } from '../facts';
import type { SystemProperties } from '../system/getprop';
import { getPropertyFact } from './getPropertyFact';

export const ADBD_PROPERTY = 'init.svc.adbd';

// Android reports `adb_enabled` and `development_settings_enabled` to apps as 0
// on some builds of API 36, and by design on later ones.
const FIRST_SDK_THAT_MAY_MASK = 36;
const FIRST_SDK_THAT_MASKS = 37;

export interface DebuggingFacts {
  debugSettings: DebugSettings;
  properties: Fact<SystemProperties>;
  sdk: Fact<number>;
}

/** A field is `null` when the facts prove neither state. */
export interface DebuggingState {
  isUsbEnabled: boolean | null;
  isWirelessEnabled: boolean | null;
  areDeveloperOptionsEnabled: boolean | null;
}

function resolveSwitch(
  isProvenOn: boolean,
  isProvenOff: boolean,
): boolean | null {
  if (isProvenOn) return true;
  return isProvenOff ? false : null;
}

export function resolveDebuggingState({
  debugSettings,
  properties,
  sdk,
}: DebuggingFacts): DebuggingState {
  const usbSetting = getValueOrNull(debugSettings.adbEnabled);
  const wirelessSetting = getValueOrNull(debugSettings.adbWifiEnabled);
  const developerSetting = getValueOrNull(
    debugSettings.developmentSettingsEnabled,
  );
  const adbdState = getValueOrNull(getPropertyFact(properties, ADBD_PROPERTY));
  const isUnmasked = isKnown(sdk) && sdk.value < FIRST_SDK_THAT_MAY_MASK;
  const isMasked = isKnown(sdk) && sdk.value >= FIRST_SDK_THAT_MASKS;

  // Some vendors keep adbd running, so it counts only where the setting is masked.
  const isUsbInferred =
    isMasked && adbdState === 'running' && wirelessSetting !== '1';
  const isUsbZeroReliable =
    adbdState === 'stopped' || (isUnmasked && adbdState === null);
  return {
    isUsbEnabled: resolveSwitch(
      usbSetting === '1' || isUsbInferred,
      usbSetting === '0' && isUsbZeroReliable,
    ),
    isWirelessEnabled: resolveSwitch(
      wirelessSetting === '1',
      wirelessSetting === '0' || adbdState === 'stopped',
    ),
    areDeveloperOptionsEnabled: resolveSwitch(
      developerSetting === '1',
      developerSetting === '0' && isUnmasked,
    ),
  };
}
