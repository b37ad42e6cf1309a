export const audit = {
  title: 'Security audit',
  run: 'Run audit',
  saveReport: 'Save report',
  runFailed: 'The audit could not finish',
  damaged:
    'The checks behind this score cannot be read, because their saved data is damaged. Run the audit again.',
  writeFailed:
    'This result could not be stored, so it will be gone when Sonda closes. Free some storage and run the audit again.',
  scoreLabel: 'Security score',
  spokenScore: 'Score: {{score}} out of 100',
  coverage: '{{readCount}} of 9 checks read',
  justNow: 'just now',
  moreToReview: '{{warnCount}} more to review',
  headline: {
    stalkerware_one: '{{count}} app matches known stalkerware',
    stalkerware_other: '{{count}} apps match known stalkerware',
    watching_one: '{{count}} app may be watching this phone',
    watching_other: '{{count}} apps may be watching this phone',
    untrustedBoot: 'This phone’s system may be modified',
    partlyRead: 'Nothing found in what could be read',
    fail_one: '{{count}} serious finding',
    fail_other: '{{count}} serious findings',
    warn_one: '{{count}} thing to review',
    warn_other: '{{count}} things to review',
    unknown_one: '{{count}} check could not be read',
    unknown_other: '{{count}} checks could not be read',
    pass: 'These checks found nothing',
    nothingRead: 'Nothing could be read',
  },
  notRun: {
    headline: 'No audit yet',
    caption: 'Run one to see who has power over this phone',
    spokenScore: 'No score yet',
    overview: 'What the audit checks',
  },
  groups: {
    findings: 'To review',
    unknown: 'Could not be read',
    passed: 'Passed',
  },
  unknownNotice:
    'A check that could not be read costs no points, so the score says nothing about it.',
  limitsNote:
    'Sonda reads what Android shows to an ordinary app in this profile. A modified system can hide things from it.',
  whatToDo: 'What to do',
  showEvidence: 'Show evidence',
  hideEvidence: 'Hide evidence',
  showMore: 'Show more ({{remainingCount}})',
  missing: {
    absent: 'not reported',
    denied: 'refused',
    error: 'read failed',
    timeout: 'no answer in time',
  },
  checks: {
    admin: {
      title: 'Device admins',
      question: 'Can an app lock or erase this phone?',
      explanation:
        'A device admin can lock the screen, erase the phone and resist being uninstalled. Work mail and phone finders often ask for this.',
      findingAdvice:
        'Turn off any admin that you do not recognise. If you think someone is monitoring you, get help first: turning it off can alert them and destroy evidence.',
      unknownAdvice:
        'Look through the device admin apps in Android’s settings.',
    },
    overlay: {
      title: 'Drawing over apps',
      question: 'Can an app cover your screen?',
      explanation:
        'An app that draws over others can show chat bubbles, but it can also hide what you are tapping or imitate a sign-in page.',
      findingAdvice:
        'Turn off “Display over other apps” for each app that does not need it.',
      unknownAdvice:
        'Look through “Display over other apps” in Android’s settings.',
    },
    hidden: {
      title: 'Hidden apps',
      question: 'Is an app installed without an icon?',
      explanation:
        'An app with no icon, or one that poses as part of the system, is easy to overlook, so Sonda lists every one. Keyboards and add-ons often have no icon.',
      findingAdvice:
        'Open each app that you do not recognise, and see where it came from and what it may do. Removing a monitoring app can alert whoever installed it and destroy evidence.',
      unknownAdvice: 'Look through the full app list in Android’s settings.',
    },
    bootloader: {
      title: 'Bootloader',
      question: 'Can other software start this phone?',
      explanation:
        'A locked bootloader starts only signed system software. This is the state that the system claims, and root tools can rewrite it.',
      findingAdvice:
        'If you did not change the system yourself, have the maker’s software reinstalled before you trust this phone. Locking the bootloader erases all data.',
      unknownAdvice:
        'Restart the phone. Most phones show a warning before the logo when the bootloader is unlocked.',
    },
    mdm: {
      title: 'Device management',
      question: 'Does an employer or a parent manage it?',
      explanation:
        'An employer, a school or a parental control can set rules, install apps and see some activity in the part of the phone that it manages.',
      findingAdvice:
        'If you expected this, ask what the manager can see. If you are buying this phone, have the seller remove the management first: it can survive a reset.',
      unknownAdvice:
        'Look in Android’s settings for a work account, a Work tab or a note that the phone is managed.',
    },
    encryption: {
      title: 'Encryption',
      question: 'Is the stored data encrypted?',
      explanation:
        'Encryption keeps your files unreadable to someone who has the phone but not your screen lock.',
      findingAdvice:
        'Set a PIN or a password, then turn on encryption and secure start-up in the security settings, where the phone offers them.',
      unknownAdvice: 'Look for “Encryption” in Android’s security settings.',
    },
    selinux: {
      title: 'SELinux',
      question: 'Is the system keeping apps apart?',
      explanation:
        'SELinux limits what each app and system service can reach. When it is enforcing, it also refuses Sonda its status file, so that refusal counts as evidence.',
      findingAdvice:
        'Makers ship phones with SELinux enforcing, so this system has probably been changed. No setting restores it: reinstall the maker’s software.',
      unknownAdvice:
        'Android has no settings page for this. From a computer, “adb shell getenforce” shows the mode.',
    },
    usbDebug: {
      title: 'USB debugging',
      question: 'Can a computer control this phone?',
      explanation:
        'With debugging on, a computer that was once approved can install apps, copy files and control the screen, by cable or over Wi-Fi.',
      findingAdvice:
        'Unless you are using it, turn off USB and wireless debugging in Developer options, and revoke the authorisations there.',
      unknownAdvice:
        'Look at the debugging switches in Developer options. If your settings have no such page, they are normally off.',
    },
    root: {
      title: 'Root access',
      question: 'Are there signs of rooting?',
      explanation:
        'Root lets an app bypass Android’s protections. This check is a heuristic: it looks for an su program, a writable system, test keys and root managers. Root can be hidden, and a sign is not proof.',
      findingAdvice:
        'If you did not root this phone, change your passwords from another device and have the maker’s software reinstalled.',
      unknownAdvice:
        'Run the audit again, and see the Bootloader check: rooting usually needs an unlocked bootloader.',
    },
  },
  advice: {
    pass: 'This check calls for no action.',
    incompleteAppList:
      'Open the Apps tab and follow its notice about the short list, then run the audit again.',
    explainedHiddenApps:
      'Probably nothing: most phones have apps like this. Open an app above to see where it came from and what it may do.',
    bootCustomKey:
      'This is expected if you installed another system yourself. If you did not, find out who did.',
    workProfile:
      'Android does not tell Sonda who manages the work profile. In Android’s settings, look under Device admin apps or on the Work tab of your accounts.',
    testKeys:
      'Some phones that are not rooted ship with test keys. See the Bootloader check, and ask the maker for an official update.',
  },
  sideloaded: 'Installed from a file',
  appNotes: {
    system: 'Part of the system, listed for information',
    unlisted: 'Not in the app list that Android gave Sonda',
    keyboard: 'A keyboard, which often has no icon',
    wallpaper: 'A live wallpaper, which often has no icon',
    widget: 'A widget, which often has no icon',
    playService: 'A service that Google Play adds to most phones by itself',
    makerApp: 'Signed by the maker of this phone’s system',
    disabledApp: 'The app is disabled, so it cannot run',
    disabledIcon: 'It has an icon, but the icon is switched off',
    misplacedSystemApp: 'Marked as a system app, but stored with user apps',
    deviceOwner: 'Manages the whole phone',
    profileOwner: 'Manages this profile',
  },
  reasons: {
    absent: 'This phone does not report it',
    denied: 'Android refused to tell Sonda',
    error: 'The read failed',
    timeout: 'Android did not answer in time',
    unrecognizedValue: 'Android gave no clear answer',
    incompleteAppList: 'The app list looks cut short',
    unverifiedAppList: 'Sonda could not confirm that the app list is complete',
    unreadApps: 'Some apps could not be read',
    userAdmins_one: '{{count}} app can lock or erase this phone',
    userAdmins_other: '{{count}} apps can lock or erase this phone',
    systemAdminsOnly: 'Only system apps are admins',
    noAdmins: 'No app is an admin',
    userOverlays_one: '{{count}} app can cover your screen',
    userOverlays_other: '{{count}} apps can cover your screen',
    noUserOverlays: 'No user app has this permission',
    hiddenApps_one: '{{count}} app stays out of sight',
    hiddenApps_other: '{{count}} apps stay out of sight',
    explainedHiddenApps_one:
      '{{count}} app has no icon, as is usual for its kind',
    explainedHiddenApps_other:
      '{{count}} apps have no icon, as is usual for their kind',
    noHiddenApps: 'Every user app has an icon',
    bootUnlocked: 'Unlocked: any software can start this phone',
    bootContradictory: 'Treated as unlocked: the system reports both states',
    bootCorrupt: 'The system failed its start-up verification',
    bootCustomKey: 'Locked with an owner’s key, not the maker’s',
    bootLocked: 'Locked: only signed software can start this phone',
    deviceOwner: 'An app manages this whole phone',
    profileOwner: 'An app manages this profile',
    organizationOwned: 'An organisation owns this phone',
    workProfile: 'This phone has a work profile',
    unidentifiedProfile:
      'Another profile exists, and Android does not say what kind',
    personalProfilesOnly:
      'No manager found. A clone or private profile does not count',
    notManaged: 'No manager or work profile found',
    notEncrypted: 'The stored data is not encrypted',
    defaultKey: 'Encrypted, but without your password',
    encrypted: 'The stored data is encrypted',
    selinuxPermissive: 'Permissive: the rules are not applied',
    selinuxEnforcing: 'Enforcing: the rules are applied',
    selinuxReadRefused: 'Enforcing: it refused Sonda, as it should',
    usbDebuggingOn: 'USB debugging is on',
    wirelessDebuggingOn: 'Wireless debugging is on',
    usbAndWirelessDebuggingOn: 'USB and wireless debugging are on',
    debuggingServiceRunning:
      'The debugging service is running, so it may be on',
    debuggingMasked: 'Android may be hiding this setting',
    developerOptionsOnly: 'Off, though Developer options are on',
    debuggingOff: 'USB debugging is off',
    suBinary: 'Likely rooted: an su program is present',
    writableSystem: 'Likely rooted: the system can be written to',
    rootManager: 'Possibly rooted: a root manager is installed',
    testKeys: 'Possibly rooted: the system is signed with test keys',
    noRootSigns: 'No signs found',
  },
} as const;
