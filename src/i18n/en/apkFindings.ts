export const apkFindings = {
  failedVerification: {
    title: 'The signature does not verify',
    message:
      'Android rejects it. The file may have been changed after it was signed.',
  },
  different: {
    title: 'Another signer',
    message:
      'The installed app was signed with another key, so this file cannot replace it. It may come from another store, or be an imitation.',
  },
  earlierKey: {
    title: 'An earlier key',
    message:
      'The installed app has moved on from the key that this file names. Android usually refuses to go back.',
  },
  same: {
    title: 'Same signer',
    message:
      'Android confirmed that it is signed with the installed app’s key.',
  },
  rotated: {
    title: 'Same signer, new key',
    message:
      'Android confirmed that the installed app’s key approved this file’s key.',
  },
  claimsSame: {
    title: 'Claims the same signer',
    message:
      'It names the installed app’s key. Android has not confirmed this.',
  },
  claimsRotated: {
    title: 'Claims the same signer, with a new key',
    message:
      'It says that the installed app’s key approved its own. Android has not confirmed this.',
  },
  downgrade: {
    title: 'Older than the installed app',
    message: 'Android does not replace an app with an older version.',
  },
  needsNewerAndroid: {
    title: 'Needs a newer Android',
    message: 'It needs {{minSdk}}, and this phone has {{deviceSdk}}.',
  },
  needsOtherProcessor: {
    title: 'Needs another processor',
    message: 'Its code is built for {{abis}}, which this phone does not run.',
  },
  targetTooOld: {
    title: 'Targets an Android too old to install',
    message:
      'It was made for {{targetSdk}}, which this phone no longer accepts.',
  },
  unsigned: {
    title: 'Not signed',
    message: 'Android installs only signed files.',
  },
  v1SignatureOnly: {
    title: 'An outdated signature',
    message:
      'It has only a v1 signature. Apps made for Android 11 or later need v2 or later.',
  },
  compressedResources: {
    title: 'Packaged incorrectly',
    message:
      'Its resources.arsc is compressed, which is not allowed in apps made for Android 11 or later.',
  },
  testOnly: {
    title: 'A test build',
    message: 'It can be installed only with developer tools.',
  },
  loneSplit: {
    title: 'Only one part of an app',
    message: 'It is a split, which cannot be installed without its base APK.',
  },
  missingSplits: {
    title: 'Parts are missing',
    message: 'This base APK cannot be installed without its splits.',
  },
  signerUnknown: {
    title: 'Signers not compared',
    message: 'The file’s signer or the installed app’s could not be read.',
  },
  permissionsUnknown: {
    title: 'Permissions not compared',
    message: 'The installed app’s permissions could not be read.',
  },
  compatibilityUnknown: {
    title: 'Compatibility not checked',
    message: 'This phone’s Android version or processor could not be read.',
  },
} as const;
