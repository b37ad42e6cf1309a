import { toBase64 } from '@exodus/bytes/base64.js';
import type { EnabledServices } from '../../../src/probe/schemas/watch/enabledServices';
import type { IndicatorAsset } from '../../../src/probe/schemas/watch/indicatorAsset';
import type { ProtectionSettings } from '../../../src/probe/schemas/watch/protectionSettings';
import type { WatchSource } from '../../../src/probe/watch/WatchSource';
import { findSimulatedApp } from '../apps/appsState';
import { PACKAGE_NAMES } from '../apps/packageNames';
import { createFact, respondWithValue } from '../responses';
import type { SimulatedPhone } from '../simulatedPhone';
import type { ServiceKind } from './watchState';

function createEnabledServices(phone: SimulatedPhone): EnabledServices {
  const { enabledServices } = phone.watch.getState();
  const listPackages = (kind: ServiceKind) =>
    enabledServices[kind].filter(name => findSimulatedApp(phone, name));
  const accessibilityIds = listPackages('accessibility').map(
    name => `${name}/.AccessibilityService`,
  );
  const listenerIds = listPackages('notificationListener').map(
    name => `${name}/.NotificationListener`,
  );
  return {
    accessibilitySetting: createFact(accessibilityIds.join(':') || null),
    accessibilityServiceIds: createFact(accessibilityIds),
    notificationListenerSetting: createFact(listenerIds.join(':') || null),
    assistantSetting: createFact(
      `${PACKAGE_NAMES.assistant}/.VoiceInteractionService`,
    ),
    keyboardPackages: createFact(listPackages('keyboard')),
    defaultSmsPackage: createFact(PACKAGE_NAMES.messages),
    defaultDialerPackage: createFact(PACKAGE_NAMES.dialer),
  };
}

function listVpnTransportFlags(phone: SimulatedPhone): boolean[] {
  const { connectionType, isVpnActive } = phone.radios.getState();
  if (connectionType === 'none') return [];
  return isVpnActive ? [false, true] : [false];
}

function createProtectionSettings(phone: SimulatedPhone): ProtectionSettings {
  const { isDeviceSecure, userCertificates, defaultProxy } =
    phone.watch.getState();
  return {
    isDeviceSecure: createFact(isDeviceSecure),
    userCertificates: createFact(userCertificates),
    defaultProxies: createFact(defaultProxy === null ? [] : [defaultProxy]),
    vpnTransportFlags: createFact(listVpnTransportFlags(phone)),
  };
}

async function createIndicatorAsset(
  content: Uint8Array,
): Promise<IndicatorAsset> {
  const { sha256 } = await import('@noble/hashes/sha2.js');
  return {
    contentBase64: toBase64(content),
    sha256Base64: toBase64(sha256(content)),
  };
}

export function createWatchSource(phone: SimulatedPhone): WatchSource {
  return {
    readEnabledServices: () => respondWithValue(createEnabledServices(phone)),
    readProtectionSettings: () =>
      respondWithValue(createProtectionSettings(phone)),
    async readIndicatorAsset() {
      const content = phone.watch.getState().indicatorAsset;
      return respondWithValue(content && (await createIndicatorAsset(content)));
    },
  };
}
