import { PLATFORM_PREFIX } from '../../apps/permissions';

export interface PermissionChanges {
  added: string[];
  removed: string[];
}

interface ImplicationRule {
  /** If omitted, the rule applies whatever the app requests. */
  source?: string;
  implied: string[];
  belowTarget?: number;
}

// Android adds these to an installed app's list. A rule may feed a later one.
const IMPLICATION_RULES: ImplicationRule[] = [
  { implied: ['WRITE_EXTERNAL_STORAGE', 'READ_PHONE_STATE'], belowTarget: 4 },
  { implied: ['POST_NOTIFICATIONS'], belowTarget: 33 },
  { source: 'READ_CONTACTS', implied: ['READ_CALL_LOG'], belowTarget: 16 },
  { source: 'WRITE_CONTACTS', implied: ['WRITE_CALL_LOG'], belowTarget: 16 },
  { source: 'READ_PRIVILEGED_PHONE_STATE', implied: ['READ_PHONE_STATE'] },
  { source: 'ACCESS_FINE_LOCATION', implied: ['ACCESS_COARSE_LOCATION'] },
  {
    source: 'ACCESS_COARSE_LOCATION',
    implied: ['ACCESS_BACKGROUND_LOCATION'],
    belowTarget: 29,
  },
  {
    source: 'BODY_SENSORS',
    implied: ['BODY_SENSORS_BACKGROUND'],
    belowTarget: 33,
  },
  {
    source: 'com.google.android.gms.permission.ACTIVITY_RECOGNITION',
    implied: ['ACTIVITY_RECOGNITION'],
    belowTarget: 29,
  },
  ...['BLUETOOTH', 'BLUETOOTH_ADMIN'].map(source => ({
    source,
    implied: ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT', 'BLUETOOTH_ADVERTISE'],
    belowTarget: 31,
  })),
  { source: 'WRITE_EXTERNAL_STORAGE', implied: ['READ_EXTERNAL_STORAGE'] },
  {
    source: 'READ_EXTERNAL_STORAGE',
    implied: ['ACCESS_MEDIA_LOCATION'],
    belowTarget: 29,
  },
  {
    source: 'READ_EXTERNAL_STORAGE',
    implied: ['READ_MEDIA_AUDIO', 'READ_MEDIA_IMAGES', 'READ_MEDIA_VIDEO'],
    belowTarget: 33,
  },
  ...['READ_MEDIA_IMAGES', 'READ_MEDIA_VIDEO', 'ACCESS_MEDIA_LOCATION'].map(
    source => ({
      source,
      implied: ['READ_MEDIA_VISUAL_USER_SELECTED'],
    }),
  ),
];

function qualifyName(name: string): string {
  return name.includes('.') ? name : PLATFORM_PREFIX + name;
}

function addImpliedNames(
  declaredNames: string[],
  targetApiLevel: number,
): Set<string> {
  const names = new Set(declaredNames);
  for (const { source, implied, belowTarget = Infinity } of IMPLICATION_RULES) {
    const hasSource = source === undefined || names.has(qualifyName(source));
    if (hasSource && targetApiLevel < belowTarget) {
      implied.forEach(name => names.add(qualifyName(name)));
    }
  }
  return names;
}

export function comparePermissions(
  declaredNames: string[],
  targetApiLevel: number,
  installedNames: string[],
): PermissionChanges {
  const installedNameSet = new Set(installedNames);
  const effectiveNames = addImpliedNames(declaredNames, targetApiLevel);
  return {
    added: declaredNames.filter(name => !installedNameSet.has(name)),
    removed: installedNames.filter(name => !effectiveNames.has(name)).sort(),
  };
}
