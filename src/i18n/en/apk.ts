import { apkFindings } from './apkFindings';

export const apk = {
  unnamedFile: 'Unnamed file',
  explorer: {
    title: 'File explorer',
    pickFiles: 'Pick files',
    pickDirectory: 'Pick a folder',
    pickFailed: 'Could not open the file picker',
    introLabel: 'APK files',
    introHeadline: 'Know a file before you install it',
    introCaption:
      'See what it is, who signed it and what it would change on this phone.',
    downloadHint:
      'Android does not let apps pick the Download folder. Use “Pick files” to choose the files inside it.',
    search: 'Search by file name',
    fileCount_one: '{{total}} file',
    fileCount_other: '{{total}} files',
    listing: 'Looking through the folder…',
    cancelled: 'Stopped early. There may be more.',
    skipped_one: '{{total}} folder could not be read.',
    skipped_other: '{{total}} folders could not be read.',
    bundleSummary_one: 'Bundle of {{total}} APK',
    bundleSummary_other: 'Bundle of {{total}} APKs',
    emptyTitle: 'No APK files found',
    emptyMessage:
      'Sonda looks for names that end in .apk, .apks, .xapk or .apkm. Use “Pick files” to open any other file.',
    failedTitle: 'Could not read this folder',
    failedMessage:
      'Android did not list its files. Try again, or pick the folder again.',
  },
  noMatches: {
    title: 'No matches',
    message: 'Check the spelling, or clear the search.',
  },
  invalid: {
    title: 'Not a valid APK',
    empty: 'The file is empty. Download it again.',
    notZip:
      'It is another kind of file: every APK is a zip archive, and this is not.',
    truncated:
      'The file is cut off, as when a download is interrupted. Download it again.',
    damagedZip: 'The archive is damaged. Download it again.',
    duplicateEntry:
      'The archive holds two files with the same name, which Android refuses.',
    noManifest:
      'It is a zip archive, but it holds no app: AndroidManifest.xml is missing.',
    damagedManifest:
      'The part that describes the app, AndroidManifest.xml, is damaged.',
    appBundle:
      'It is an Android App Bundle (.aab), from which a store makes APKs. Phones cannot install it.',
    severalApps:
      'The archive holds several different apps. Extract it, then pick each APK.',
    noBaseApk:
      'The bundle holds parts of an app, but Sonda found no base APK among them.',
    sizeLimit:
      'One of its parts is far larger than in any real app, so Sonda stopped reading.',
    countLimit:
      'It lists far more items than any real app, so Sonda stopped reading.',
    nestingLimit:
      'Its contents are nested more deeply than in any real app, so Sonda stopped reading.',
  },
  unreadable: {
    title: 'Could not read this file',
    absent: 'The file is no longer there. It may have been moved or deleted.',
    denied: 'Android did not let Sonda open it. Pick the file again.',
    error:
      'Android reported an error while reading it. The file itself may be intact.',
    timeout:
      'It took too long to open. If it is in cloud storage, download it first.',
    noSpace:
      'There is not enough free storage to unpack it. Free some and try again.',
    sizeExceeded: 'It is too large to unpack.',
    cancelled: 'Reading was cancelled.',
  },
  detail: {
    title: 'APK file',
    unpackingTitle: 'Unpacking…',
    unpackingMessage:
      'Sonda needs a temporary copy to read this file, and deletes it afterwards.',
  },
  impact: {
    label: 'What installing would do',
    versionChange: {
      newApp: 'New app',
      update: 'Update',
      sameVersion: 'Same version',
      downgrade: 'Downgrade',
      unknown: 'Could not compare',
    },
    caption: {
      newApp: 'This app is not installed in this profile.',
      update: 'From {{installedVersion}} to {{fileVersion}}',
      sameVersion: 'Version {{installedVersion}} is already installed.',
      downgrade: 'From {{installedVersion}} back to {{fileVersion}}',
      unknown:
        'Android did not say whether this app is installed, or which version.',
    },
    refused: 'Unlikely to install',
    refusedCaption:
      'Android would probably refuse this file, as explained below.',
    addedCount_one: '{{total}} permission added',
    addedCount_other: '{{total}} permissions added',
    removedCount_one: '{{total}} permission removed',
    removedCount_other: '{{total}} permissions removed',
    samePermissions: 'Same permissions',
    added: 'Permissions added',
    removed: 'Permissions removed',
  },
  findings: apkFindings,
  install: {
    action: 'Install',
    question: 'Hand this file to the installer?',
    message:
      'Android’s installer opens next, and asks you again before it installs anything.',
    consentNeeded: 'Android will first ask you to allow installs from Sonda.',
    confirm: 'Open installer',
    fileChanged: 'The file has changed since Sonda read it. Open it again.',
    noSpace: 'Not enough free storage to prepare this file.',
  },
  signature: {
    title: 'Signature',
    check: 'Android’s check',
    status: {
      pending: 'Checking…',
      verified: 'Verified',
      notChecked: 'Not checked',
      failed: 'Does not verify',
    },
    explanation: {
      pending: 'Until Android has checked it, the file only claims its signer.',
      verified:
        'Android confirmed that this key signed the app. That does not tell you who holds the key.',
      notChecked:
        'Android has not checked this file, so it only claims its signer.',
      failed: 'Android rejects the signature, so the signer is only a claim.',
    },
    unsigned: 'This file is not signed, so nothing shows who made it.',
    unreadable:
      'The file has a signature, but Sonda could not read a signer for this phone from it.',
    signer: 'Signer',
    claimedSigner: 'Claimed signer',
    signerNote:
      'Anyone can write any name here. Only the fingerprint identifies the key.',
    sha256: 'Certificate SHA-256',
    validFrom: 'Valid from',
    validUntil: 'Valid until',
    earlierKey: 'Earlier key',
    schemes: 'Signature schemes',
    compare: 'Compare with a SHA-256 fingerprint',
    match: {
      empty: 'Paste the fingerprint that the developer publishes.',
      invalid: 'A SHA-256 fingerprint has 64 characters, 0–9 and A–F.',
      signer: 'Matches the signer',
      claimedSigner: 'Matches the claimed signer',
      earlierKey: 'Matches an earlier key that the file names',
      none: 'Does not match',
    },
  },
  roles: {
    title: 'Can become, if you allow it',
    deviceAdmin: 'Device admin',
    accessibilityService: 'Accessibility service',
    notificationListener: 'Notification listener',
    risk: {
      deviceAdmin: 'It could lock or erase this phone.',
      accessibilityService: 'It could read the screen and tap for you.',
      notificationListener: 'It could read your notifications.',
    },
  },
  components: {
    title: 'Components',
    activity: 'Activities',
    service: 'Services',
    receiver: 'Receivers',
    provider: 'Providers',
    exportedCount: '{{exported}} of {{total}} exported',
    exported: 'Exported',
    exportUnknown: 'May be exported',
    requires: 'Needs {{permission}}',
  },
  fields: {
    title: 'Details',
    packageName: 'Package',
    versionName: 'Version',
    versionCode: 'Version code',
    minSdk: 'Minimum SDK',
    targetSdk: 'Target SDK',
    notDeclared: 'Not declared',
    splitName: 'Split',
    abis: 'Native code',
    debuggable: 'Debuggable',
    cleartext: 'Unencrypted traffic allowed',
    cleartextConfigured: 'Set by the app’s own rules',
    fileName: 'File',
    fileSize: 'Size',
  },
  bundle: {
    title: 'Bundle',
    notice:
      'This is a bundle of APKs, and Sonda shows its base APK; the splits may add components. Sonda does not install bundles or have their signatures checked.',
    base: 'Base APK',
    splitCount_one: '{{total}} split',
    splitCount_other: '{{total}} splits',
  },
  run: {
    title: 'Custom run',
    description: 'Open a chosen screen of an installed app',
    searchApps: 'Search by name or package',
    searchActivities: 'Search screens',
    chooseApp: 'Choose an app',
    chooseActivity: 'Choose a screen',
    appsFailedTitle: 'Could not read the apps',
    appsFailedMessage: 'Android did not list the installed apps.',
    activitiesFailedTitle: 'Could not read this app’s screens',
    activitiesFailedMessage:
      'Android did not list them. The app may have been removed.',
    noActivitiesTitle: 'No screens to open',
    noActivitiesMessage:
      'This app exports no activity that Sonda may open. Go back to choose another app.',
    question: 'Open this screen?',
    message: 'It opens in its own app, and may act as soon as it opens.',
    confirm: 'Open',
  },
} as const;
