/** Saved reports hold these keys: add to the list, but never rename an entry. */
export const CHECK_REASONS = [
  // Any check
  'absent',
  'denied',
  'error',
  'timeout',
  'unrecognizedValue',
  'incompleteAppList',
  'unverifiedAppList',
  'unreadApps',
  // admin
  'userAdmins',
  'systemAdminsOnly',
  'noAdmins',
  // overlay
  'userOverlays',
  'noUserOverlays',
  // hidden
  'hiddenApps',
  'explainedHiddenApps',
  'noHiddenApps',
  // bootloader
  'bootUnlocked',
  'bootContradictory',
  'bootCorrupt',
  'bootCustomKey',
  'bootLocked',
  // mdm
  'deviceOwner',
  'profileOwner',
  'organizationOwned',
  'workProfile',
  'unidentifiedProfile',
  'personalProfilesOnly',
  'notManaged',
  // encryption
  'notEncrypted',
  'defaultKey',
  'encrypted',
  // selinux
  'selinuxPermissive',
  'selinuxEnforcing',
  'selinuxReadRefused',
  // usbDebug
  'usbDebuggingOn',
  'wirelessDebuggingOn',
  'usbAndWirelessDebuggingOn',
  'debuggingServiceRunning',
  'debuggingMasked',
  'developerOptionsOnly',
  'debuggingOff',
  // root
  'suBinary',
  'writableSystem',
  'rootManager',
  'testKeys',
  'noRootSigns',
] as const;

export type CheckReason = (typeof CHECK_REASONS)[number];
