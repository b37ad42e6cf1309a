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
type SpecialRole = (typeof SPECIAL_ROLES)[number];

export interface ApkComponent {
  kind: ComponentKind;
  className: string;
  isExported: boolean | null;
  /** The permission that a caller needs. */
  permission: string | null;
  /** The role that the user could give this component in Android's settings. */
  role: SpecialRole | 'unread' | null;
}

const KIND_BY_ELEMENT_NAME = new Map<string | null, ComponentKind>([
  ['activity', 'activity'],
  ['activity-alias', 'activity'],
  ['service', 'service'],
  ['receiver', 'receiver'],
  ['provider', 'provider'],
]);

const SERVICE_ROLE_BY_PERMISSION = new Map<string, SpecialRole>([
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

// An app that targets Android 6 or older can be an admin without the permission.
async function hasDeviceAdminMetadata(
  manifest: ManifestDocument,
  receiver: XmlElement,
): Promise<boolean> {
  for (const metadata of listChildren(receiver, 'meta-data')) {
    const name = await manifest.readText(metadata, 'name');
    if (name === 'android.app.device_admin') return true;
  }
  return false;
}

async function readRole(
  manifest: ManifestDocument,
  element: XmlElement,
  permission: string | null,
): Promise<ApkComponent['role']> {
  if (element.name !== 'service' && element.name !== 'receiver') return null;
  if (permission === null) return 'unread';
  if (element.name === 'service')
    return SERVICE_ROLE_BY_PERMISSION.get(permission) ?? null;
  const isDeviceAdmin =
    permission === 'android.permission.BIND_DEVICE_ADMIN' ||
    (await hasDeviceAdminMetadata(manifest, element));
  return isDeviceAdmin ? 'deviceAdmin' : null;
}

/** An empty string means no permission, and `null` an unresolvable reference. */
async function readPermission(
  manifest: ManifestDocument,
  element: XmlElement | undefined,
  defaultPermission: string | null,
): Promise<string | null> {
  return manifest.hasAttribute(element, 'permission')
    ? manifest.readText(element, 'permission')
    : defaultPermission;
}

export async function readComponents(
  manifest: ManifestDocument,
  targetApiLevel: number,
): Promise<ApkComponent[]> {
  const { application, packageName } = manifest;
  const defaultPermission = await readPermission(manifest, application, '');
  const components: ApkComponent[] = [];
  for (const element of application?.children ?? []) {
    const kind = KIND_BY_ELEMENT_NAME.get(element.name);
    if (kind === undefined) continue;
    const name = (await manifest.readText(element, 'name')) ?? '';
    const permission = await readPermission(
      manifest,
      element,
      defaultPermission,
    );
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
      permission: permission || null,
      role: await readRole(manifest, element, permission),
    });
  }
  return components;
}
