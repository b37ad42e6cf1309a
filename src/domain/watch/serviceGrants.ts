import type { EnabledServices } from '../../probe/schemas/watch/enabledServices';
import { type Fact, isKnown, mapFact } from '../facts';
import type { Grant } from './powers';

/** The grants that Android records per phone, indexed by the app that holds them. */
export interface ServiceGrants {
  grantsByPackage: Map<string, Grant[]>;
  unreadGrants: Grant[];
}

function getComponentPackage(component: string): string {
  return component.split('/')[0]!.trim();
}

/** Parses colon-separated components or packages. An unset value names none. */
function parseHolders(setting: Fact<string>): Fact<string[]> {
  if (!isKnown(setting) && setting.missing === 'absent') return { value: [] };
  return mapFact(setting, text =>
    text.split(':').map(getComponentPackage).filter(Boolean),
  );
}

export function listRunningAccessibilityPackages(
  services: EnabledServices,
): Fact<string[]> {
  return mapFact(services.accessibilityServiceIds, ids =>
    ids.map(getComponentPackage),
  );
}

type HolderReader = (services: EnabledServices) => Fact<string[]>;

const HOLDER_READERS: [Grant, HolderReader][] = [
  // Each of the two accessibility sources omits some enabled services.
  ['accessibility', services => parseHolders(services.accessibilitySetting)],
  ['accessibility', listRunningAccessibilityPackages],
  ['assistant', services => parseHolders(services.assistantSetting)],
  [
    'notificationListener',
    services => parseHolders(services.notificationListenerSetting),
  ],
  ['keyboard', services => services.keyboardPackages],
  ['defaultSms', services => parseHolders(services.defaultSmsPackage)],
  ['defaultDialer', services => parseHolders(services.defaultDialerPackage)],
];

export function indexServiceGrants(
  services: Fact<EnabledServices>,
): ServiceGrants {
  const grantsByPackage = new Map<string, Grant[]>();
  const unreadGrants = new Set<Grant>();
  for (const [grant, readHolders] of HOLDER_READERS) {
    const holders = isKnown(services) ? readHolders(services.value) : services;
    if (!isKnown(holders)) {
      unreadGrants.add(grant);
      continue;
    }
    for (const packageName of holders.value) {
      const grants = grantsByPackage.get(packageName) ?? [];
      grantsByPackage.set(packageName, [...new Set([...grants, grant])]);
    }
  }
  return { grantsByPackage, unreadGrants: [...unreadGrants] };
}
