export const apps = {
  title: 'Apps',
  searchPlaceholder: 'Search by name or package',
  progress: 'Reading app details: {{percent}}',
  scope: {
    all: 'All',
    user: 'User',
    system: 'System',
  },
  sort: {
    name: 'Name',
    installedAt: 'Install date',
    updatedAt: 'Last update',
    size: 'Size',
    reverse: 'Reverse order',
  },
  badge: {
    admin: 'Admin',
    overlay: 'Overlay',
    hidden: 'Hidden',
    disabled: 'Disabled',
    system: 'System',
  },
  notice: {
    shortList:
      'This list seems short. Android may be hiding some apps from Sonda.',
    vendorPermission:
      'This list seems short. This phone’s maker hides apps until Sonda has one more permission.',
    unverified: 'Sonda could not confirm that this list holds every app.',
    unreadApps_one:
      'Sonda could not check this filter for {{formattedCount}} app, which is left out.',
    unreadApps_other:
      'Sonda could not check this filter for {{formattedCount}} apps, which are left out.',
    apkSizes:
      'Sizes count only each app’s installation files (APK). With usage access they include its data and cache.',
    allowUsageAccess: 'Allow usage access',
  },
  noMatches: {
    title: 'No apps match',
    message: 'Check the spelling, or look among all apps.',
    action: 'Show all apps',
  },
  failure: {
    listTitle: 'Could not read the app list',
    appTitle: 'Could not read this app',
    absent: 'This phone gave no information.',
    denied: 'Android refused Sonda’s request.',
    error: 'Android answered with an error.',
    timeout: 'Android took too long to answer.',
  },
  installer: {
    transfer: 'Restored by {{sourceName}}',
    file: 'Installed from a file',
    adb: 'Installed from a computer (adb)',
    system: 'Came with the phone',
    otherApp: 'Installed by {{packageName}}',
    unrecorded: 'No installer recorded',
  },
  detail: {
    title: 'App details',
    openSettings: 'App settings',
    share: 'Share report',
    reportTitle: 'Sonda app report',
    removed: {
      title: 'This app is no longer installed',
      message:
        'Android does not find {{packageName}} in this profile. It was removed, or it belongs to another profile.',
      action: 'Go back',
    },
    versionBadge: 'Version {{version}}',
  },
  kind: {
    user: 'User app',
    system: 'System app',
    updatedSystem: 'Updated system app',
    unknown: 'App',
  },
  trait: {
    admin: {
      title: 'Device admin',
      message: 'It may be able to lock or erase this phone.',
    },
    overlay: {
      title: 'Draws over other apps',
      message: 'It can cover what another app shows.',
    },
    noLauncher: {
      title: 'No icon in the launcher',
      message:
        'Usual for keyboards, wallpapers and background services, but also a way to go unnoticed.',
    },
    launcherDisabled: {
      title: 'Its icon is switched off',
      message: 'It has a launcher icon, but the icon is not shown.',
    },
    misplacedSystem: {
      title: 'System app in user storage',
      message:
        'It is marked as part of the system, yet stored with your own apps.',
    },
    disabled: {
      title: 'Disabled',
      message: 'It cannot run until it is enabled again.',
    },
  },
  section: {
    traits: 'Worth knowing',
    package: 'Package',
    installation: 'Installation',
    storage: 'Storage',
    components: 'Components',
    signing: 'Signing certificate',
    flags: 'Flags',
  },
  field: {
    packageName: 'Package name',
    version: 'Version',
    versionCode: 'Version code',
    targetSdk: 'Built for (target SDK)',
    minSdk: 'Runs from (minimum SDK)',
    installer: 'Source',
    installedAt: 'Installed',
    updatedAt: 'Last update',
    sourceDir: 'Location',
    uid: 'User ID',
    size: 'Size',
    appBytes: 'App',
    dataBytes: 'Data',
    cacheBytes: 'Cache',
    activities: 'Screens (activities)',
    services: 'Services',
    receivers: 'Broadcast receivers',
    providers: 'Content providers',
    signer: 'SHA-256',
    pastSigner: 'Earlier key (SHA-256)',
  },
  note: {
    apkSize:
      'Only the installation files (APK). Counting data and cache needs usage access.',
    claimedStore:
      'It is recorded as coming from {{storeName}}, but that store did not install it.',
    legacyGrants:
      'This app was built before Android 6, so its permissions read as granted even if you switched them off.',
  },
  flag: {
    admin: 'Device admin',
    overlay: 'Draws over other apps',
    hidden: 'Hidden',
    enabled: 'Enabled',
    system: 'Part of the system',
    updatedSystem: 'Updated system app',
    debuggable: 'Debuggable',
    allowBackup: 'Allows backup',
    cleartextTraffic: 'Allows unencrypted traffic',
    persistent: 'Always running',
    testOnly: 'Test build',
    externalStorage: 'On external storage',
    largeHeap: 'Asks for extra memory',
    stopped: 'Stopped or never opened',
    suspended: 'Paused',
  },
} as const;
