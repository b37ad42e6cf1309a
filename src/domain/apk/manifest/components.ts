import { listChildren, type XmlElement } from './BinaryXml';
import type { ManifestDocument } from './ManifestDocument';

export const COMPONENT_KINDS = [
  'activity',
  'service',
  'receiver',
  'provider',
] as const;
export const SPECIAL_ROLES = [
  'deviceAdmin',
  'accessibilityService',
  'notificationListener',
] as const;

export type ComponentKind = (typeof COMPONENT_KINDS)[number];
export type SpecialRole = (typeof SPECIAL_ROLES)[number];

export interface ApkComponent {
  kind: ComponentKind;
  className: string;
  isExported: boolean | null;
  /** The permission that a caller needs. */
  permission: string | null;
  /** The role that the user could give this component in Android's settings. */
  role: SpecialRole | null;
}

const KIND_BY_ELEMENT_NAME = new Map<string | null, ComponentKind>([
  ['activity', 'activity'],
  ['activity-alias', 'activity'],
  ['service', 'service'],
  ['receiver', 'receiver'],
  ['provider', 'provider'],
]);

const SERVICE_ROLE_BY_PERMISSION = new Map<string | null, SpecialRole>([
  ['android.permission.BIND_ACCESSIBILITY_SERVICE', 'accessibilityService'],
  [
    'android.permission.BIND_NOTIFICATION_LISTENER_SERVICE',
    'notificationListener',
  ],
]);

const FIRST_API_LEVEL_WITH_PRIVATE_PROVIDERS = 17;

function qualifyClassName(packageName: string, name: string): string {
  if (name.startsWith('.')) return packageName + name;
  return name.includes('.') ? name : `${packageName}.${name}`;
}

function findReceiverRole(
  manifest: ManifestDocument,
  receiver: XmlElement,
  permission: string | null,
): SpecialRole | null {
  // An app that targets Android 6 or older can be an admin without the permission.
  const isDeviceAdmin =
    permission === 'android.permission.BIND_DEVICE_ADMIN' ||
    listChildren(receiver, 'meta-data').some(
      metadata =>
        manifest.getLiteralText(metadata, 'name') ===
        'android.app.device_admin',
    );
  return isDeviceAdmin ? 'deviceAdmin' : null;
}

function findRole(
  manifest: ManifestDocument,
  element: XmlElement,
  kind: ComponentKind,
  permission: string | null,
): SpecialRole | null {
  if (kind === 'receiver')
    return findReceiverRole(manifest, element, permission);
  if (kind === 'service')
    return SERVICE_ROLE_BY_PERMISSION.get(permission) ?? null;
  return null;
}

export async function readComponents(
  manifest: ManifestDocument,
  targetApiLevel: number,
): Promise<ApkComponent[]> {
  const { application, packageName } = manifest;
  const defaultPermission = await manifest.readText(application, 'permission');
  const components: ApkComponent[] = [];
  for (const element of application?.children ?? []) {
    const kind = KIND_BY_ELEMENT_NAME.get(element.name);
    if (kind === undefined) continue;
    const name = (await manifest.readText(element, 'name')) ?? '';
    // An empty permission removes the application's default.
    const permission =
      ((await manifest.readText(element, 'permission')) ?? defaultPermission) ||
      null;
    const isExportedByDefault =
      kind === 'provider'
        ? targetApiLevel < FIRST_API_LEVEL_WITH_PRIVATE_PROVIDERS
        : listChildren(element, 'intent-filter').length > 0;
    components.push({
      kind,
      className: qualifyClassName(packageName, name),
      isExported: await manifest.readBoolean(
        element,
        'exported',
        isExportedByDefault,
      ),
      permission,
      role: findRole(manifest, element, kind, permission),
    });
  }
  return components;
}
