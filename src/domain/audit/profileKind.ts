import type {
  ManagementState,
  UserProfile,
} from '../../probe/schemas/audit/managementState';
import { type Fact, getValueOrNull, isKnown } from '../facts';

/** `personal` is a clone profile, Private Space or a vendor's equivalent. */
type ProfileKind = 'work' | 'personal' | 'unidentified';

const SYSTEM_USER_ID = 0;
// Clone profiles arrived in API 31; until then Android had only work profiles.
const LAST_SDK_WITH_ONLY_WORK_PROFILES = 30;
const LAST_SDK_WITHOUT_USER_TYPES = 34;
const WORK_PROFILE_FORWARDER = 'ForwardIntentToManagedProfile';

// Samsung's Secure Folder, which can report itself as managed, and app clones.
const VENDOR_USER_ID_RANGES = [
  [150, 160],
  [95, 99],
  [900, 999],
] as const;

const KIND_BY_USER_TYPE = new Map<string, ProfileKind>([
  ['android.os.usertype.profile.MANAGED', 'work'],
  ['android.os.usertype.profile.CLONE', 'personal'],
  ['android.os.usertype.profile.PRIVATE', 'personal'],
]);

function isVendorUserId(userId: number): boolean {
  return VENDOR_USER_ID_RANGES.some(
    ([minimum, maximum]) => userId >= minimum && userId <= maximum,
  );
}

function classifyUntypedProfile(
  management: ManagementState,
  sdk: Fact<number>,
): ProfileKind {
  if (!isKnown(sdk) || sdk.value > LAST_SDK_WITHOUT_USER_TYPES)
    return 'unidentified';
  if (sdk.value <= LAST_SDK_WITH_ONLY_WORK_PROFILES) return 'work';
  const hasForwarder = getValueOrNull(management.platformSendActivities)?.some(
    className => className.endsWith(WORK_PROFILE_FORWARDER),
  );
  return hasForwarder ? 'work' : 'unidentified';
}

/** Classifies each profile other than the one that Sonda runs in. */
export function classifyOtherProfiles(
  management: ManagementState,
  sdk: Fact<number>,
): ProfileKind[] {
  function classifyProfile({ userId, userType }: UserProfile): ProfileKind {
    // Sonda runs in a secondary profile, and cannot see the main one's owners.
    if (userId === SYSTEM_USER_ID) return 'unidentified';
    if (isVendorUserId(userId)) return 'personal';
    if (!isKnown(userType)) return classifyUntypedProfile(management, sdk);
    return KIND_BY_USER_TYPE.get(userType.value) ?? 'unidentified';
  }

  const profiles = getValueOrNull(management.profiles) ?? [];
  return profiles
    .filter(profile => !profile.isCurrentUser)
    .map(classifyProfile);
}
