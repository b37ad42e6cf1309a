import { watchIndicatorList } from './watchIndicatorList';
import { watchPowers } from './watchPowers';

export const watch = {
  title: 'Who can watch',
  description: 'Apps that can see your screen, messages or location',
  reading: 'Reading the apps again…',
  hero: {
    label: 'Right now',
    caption_one: 'Sonda looked at {{count}} app in this profile',
    caption_other: 'Sonda looked at {{appCount}} apps in this profile',
  },
  unread: {
    title: 'The apps could not be read',
    message:
      '{{cause}}. Sonda cannot say who can watch. Each tile still leads to its page in Android’s settings.',
    partial:
      'Android did not tell Sonda everything, so an app may be missing here. Compare with the page in Android’s settings.',
  },
  powersLabel: 'Apps that can',
  tile: {
    flagged: '{{flaggedCount}} worth a look',
    typingNote: 'Apps that read the screen can too',
    systemApps_one: '{{count}} is a system app',
    systemApps_other: '{{count}} are system apps',
    incomplete: 'May be incomplete',
  },
  powers: watchPowers,
  grants: {
    accessibility: 'Accessibility service',
    assistant: 'Default assistant',
    notificationListener: 'Notification access',
    keyboard: 'Enabled keyboard',
    defaultSms: 'Default SMS app',
    defaultDialer: 'Default phone app',
    sms: 'SMS permission',
    callLog: 'Call log permission',
    backgroundLocation: 'Location permission, all the time',
    microphone: 'Microphone permission',
    camera: 'Camera permission',
    allFiles: 'All files access',
    legacyStorage: 'Storage permission',
    installApps: 'Install unknown apps',
    usageAccess: 'Usage access',
  },
  holders: {
    userApps: 'Installed apps',
    systemApps: 'Part of the system',
    unlisted: 'Named by Android, but not in the app list',
    emptyTitle: 'No app has this access',
    emptyMessage: 'Sonda reads it again each time you come back.',
  },
  flagged: {
    label: 'Worth a look',
    severity: { fail: 'Look at this first', warn: 'Worth a look' },
    powersLabel: 'It can',
    review: 'Review its access',
    caveat:
      'These signs are not proof. If you installed this app yourself and know why it needs this access, there may be nothing to do. Android also records some installs by F-Droid and similar stores as files.',
  },
  reasons: {
    fromFile: 'Installed from a file',
    unknownSource: 'Not installed by a store that Sonda knows',
    noIcon: 'It has no icon',
    imitatesSystem: 'Its name looks like part of the system, but it is not',
    severalPowers: 'It has several sensitive powers together',
  },
  match: {
    both: 'Strong match: its signing certificate and package name are listed under {{families}}.',
    certificate:
      'Strong match: its signing certificate is listed under {{families}}.',
    name: 'Possible match: only its package name is listed under {{families}}. An unrelated app can have the same name.',
    stalkerware: 'The list classes that as stalkerware.',
    watchware: 'The list classes that as a monitoring app that does not hide.',
  },
  removal: {
    title: 'Before you change anything',
    message:
      'Removing an app or turning off its access can alert whoever installed it, and can destroy evidence. If that could put you at risk, first contact a domestic abuse service or someone you trust, from another device.',
  },
  access: {
    title: 'App access',
    installedOn: 'Installed {{date}}',
    grantsLabel: 'What it can do now',
    grantsHint: 'Each row opens its page in Android’s settings.',
    none: 'It has none of the powers that Sonda looks for.',
    incomplete: 'Some of its access could not be read, so it may have more.',
    admin: 'It is a device admin',
    adminDescription: 'It cannot be uninstalled while this is on',
    details: 'App details',
    detailsDescription: 'Source, signer and every permission',
    removedTitle: 'This app is not installed',
    removedMessage:
      'If it was monitoring you, change your passwords from another device.',
    unreadTitle: 'This app could not be read',
  },
  limits: {
    label: 'What Sonda cannot see',
    accounts: {
      title: 'Shared accounts',
      advice:
        'Anyone who knows your Google or email password can read your mail, photos and backups. Check the signed-in devices of each account.',
    },
    locationSharing: {
      title: 'Location sharing',
      advice:
        'Maps, family and phone finder apps can share where you are. Check inside each one.',
    },
    linkedDevices: {
      title: 'Linked chat devices',
      advice:
        'WhatsApp, Signal and Telegram can be open on someone else’s device. Look for “Linked devices” or “Devices” in each.',
    },
    profiles: {
      title: 'Other profiles',
      advice:
        'Apps in a work profile, a private space, a secure folder or another user are hidden from Sonda.',
    },
  },
  list: watchIndicatorList,
  openList: 'Open the list',
  apk: {
    title: 'Stalkerware check',
    noList: 'No list has been added, so this file was not compared.',
    noMatch:
      'Its package name and signer are not on the list, which holds only known stalkerware.',
    noSigner:
      'Its package name is not on the list. No signer was read, so that was not compared.',
  },
  findingsLabel: 'Beyond the score',
  findingsNote: 'These findings do not change the score.',
  toolsLabel: 'Look further',
  tagsDescription: 'AirTags and similar trackers near you',
  listIsNewer:
    'A stalkerware list was added after this audit. Run the audit again to use it.',
  findings: {
    watchers: {
      title: 'Signs of monitoring',
      explanation:
        'Sonda looks for apps that can watch you and also came from a file, hide, pose as the system or hold several powers.',
      advice:
        'Open “Who can watch” to see each app’s access before you change anything.',
    },
    stalkerware: {
      title: 'Known stalkerware',
      explanation:
        'Sonda compares each app’s package name and signing certificate with Echap’s public list. New stalkerware is not on it.',
      advice: 'Open the list to import a recent copy and to see any matches.',
    },
    screenLock: {
      title: 'Screen lock',
      explanation:
        'Most monitoring apps are installed by someone who holds the unlocked phone for a few minutes.',
      advice:
        'Use a PIN or password that nobody else knows, and check which fingerprints and faces can unlock the phone. Someone who uses it now will notice.',
    },
    securityPatch: {
      title: 'Security update',
      explanation:
        'Updates close known ways into the phone. This is the date that the system claims.',
      advice:
        'Check for a system update. If none is offered, the maker may have stopped supporting this phone.',
    },
    userCertificates: {
      title: 'Added certificate authorities',
      explanation:
        'The owner of an added authority can read some encrypted traffic that passes through their network. Employers, schools and ad blockers add them.',
      advice:
        'Look at the User tab of Trusted credentials. Whoever added one may notice if you remove it, so first find out who did.',
    },
    proxy: {
      title: 'Proxy',
      explanation:
        'A proxy sees which sites the phone contacts. Work and school networks often use one. Sonda sees only the proxy of the current network.',
      advice:
        'Look at the proxy in the advanced options of your Wi-Fi network, and ask who runs it. On mobile data, it is usually the carrier’s own.',
    },
    vpn: {
      title: 'VPN',
      explanation:
        'A VPN app sees which sites the phone contacts. Android does not tell Sonda which app it is, and a VPN can hide from Sonda.',
      advice:
        'If you use a VPN, there is nothing to do. Otherwise, Android’s VPN settings name any app that runs one.',
    },
    attestation: {
      title: 'What the hardware says',
      explanation:
        'The secure hardware keeps its own record of how the phone started. Root tools can fool the Bootloader check far more easily than that record. The date is when you last asked.',
      advice:
        'If you did not change the system yourself, have the maker’s software reinstalled before you trust this phone.',
    },
  },
  details: {
    absent: 'This phone does not report it',
    denied: 'Android refused to tell Sonda',
    error: 'The read failed',
    timeout: 'Android did not answer in time',
    incompleteAppList: 'The app list may be cut short',
    unreadApps: 'Some signers could not be read',
    flaggedApps_one: '{{count}} app is worth a look',
    flaggedApps_other: '{{count}} apps are worth a look',
    unreadAccess: 'Some access could not be read',
    noFlaggedApps: 'No app stands out',
    strongMatch_one: '{{count}} app matches known stalkerware',
    strongMatch_other: '{{count}} apps match known stalkerware',
    possibleMatch_one: '{{count}} possible match, by name only',
    possibleMatch_other: '{{count}} possible matches, by name only',
    overtMatch_one: '{{count}} app is a known monitoring app',
    overtMatch_other: '{{count}} apps are known monitoring apps',
    noList: 'Not checked: no stalkerware list was added',
    noMatch: 'No installed app matches the list',
    noScreenLock: 'No screen lock: anyone holding the phone can open it',
    screenLockSet: 'A PIN, pattern or password is set',
    patchOld_one: 'No security update for {{count}} month',
    patchOld_other: 'No security update for {{count}} months',
    patchRecent_one: '{{count}} month old',
    patchRecent_other: '{{count}} months old',
    patchCurrent: 'Less than a month old',
    patchInFuture: 'Dated in the future: the phone’s clock may be wrong',
    patchInvalid: 'Android gave no valid date',
    userCertificates_one: '{{count}} authority was added to this phone',
    userCertificates_other: '{{count}} authorities were added to this phone',
    noUserCertificates: 'None was added',
    proxySet: 'Web traffic goes through a proxy',
    noProxy: 'No proxy on this network',
    vpnActive: 'A VPN is on',
    noNetwork: 'Cannot be read while the phone is offline',
    noVpn: 'No VPN found',
    untrustedBoot: 'It reported an unlocked or altered start-up',
  },
  changes: {
    label: 'What changed',
    appsLabel: 'Changes to apps',
    since: 'Since the audit of {{date}}',
    count_one: '{{count}} change to your apps',
    count_other: '{{count}} changes to your apps',
    none: 'No change found in apps, powers or signers',
    incomplete:
      'Some facts were not read both times, so a change may be missing.',
    noInventory:
      'One of these reports has no record of the installed apps, so apps cannot be compared.',
    kinds: {
      signerChanged: 'Signed by someone else now',
      powersGained: 'Gained powers',
      powersLost: 'Lost powers',
      added: 'Added',
      removed: 'Removed',
      signerRotated: 'New signing key, approved by the old one',
    },
  },
} as const;
