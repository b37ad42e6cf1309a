/** The simulated apps that other topics refer to. */
export const PACKAGE_NAMES = {
  sonda: 'com.sonda',
  assistant: 'com.google.android.googlequicksearchbox',
  dialer: 'com.google.android.dialer',
  messages: 'com.google.android.apps.messaging',
  playServices: 'com.google.android.gms',
  safetyCore: 'com.google.android.safetycore',
  systemKeyboard: 'com.google.android.inputmethod.latin',
  // User apps from Google Play, on every phone.
  chat: 'com.example.bubblechat',
  keyboard: 'com.example.glidekeys',
  passwordManager: 'com.example.vaultkey',
  screenLock: 'com.example.lockplus',
  screenReader: 'org.example.screenreader',
  watchCompanion: 'com.example.pulsewatch',
  // Only on `managed`, `rooted` and `watched`, in this order.
  deviceManager: 'com.example.fleetmanager',
  rootManager: 'com.topjohnwu.magisk',
  monitoringApp: 'com.example.android.syncservice',
} as const;
