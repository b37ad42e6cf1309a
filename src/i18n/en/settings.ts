export const settings = {
  title: 'Settings',
  language: 'Language',
  theme: 'Theme',
  themeModes: { system: 'System', light: 'Light', dark: 'Dark' },
  accent: 'Accent colour',
  accents: {
    emerald: 'Emerald',
    blue: 'Blue',
    violet: 'Violet',
    amber: 'Amber',
    rose: 'Rose',
    cyan: 'Cyan',
  },
  sections: {
    appearance: 'Appearance',
    dashboard: 'Dashboard cards',
    live: 'Live readings',
    data: 'Privacy and data',
  },
  refresh: 'Refresh every',
  seconds: '{{count}} s',
  cards: {
    security: 'Security score',
    cpu: 'CPU use',
    ram: 'RAM',
    storage: 'Storage',
    battery: 'Battery',
    sensors: 'Sensors',
    apps: 'Apps',
  },
  cardsHint: 'Hold a name and drag it, or use the arrows, to change the order.',
  moveUp: 'Move {{card}} up',
  moveDown: 'Move {{card}} down',
  showCard: 'Show {{card}}',
  crashReporting: {
    title: 'Crash reporting',
    available: 'Writes errors to a local log. Nothing is sent.',
    unavailable: 'This version records nothing.',
  },
  capture: {
    title: 'Share a diagnostic capture',
    description: 'A file that lets a developer reproduce a wrong answer',
    contents:
      'The file holds what Android told Sonda about this phone: model, system version, hardware, connections and security settings. You choose who gets it.',
    omissions:
      'It holds no serial numbers, addresses or accounts, and no names of networks, carriers or paired devices.',
    includeApps: 'Include the app list',
    includeAppsDescription:
      'Every installed app, with its permissions, size and install dates. Several security checks need it.',
    preparing: 'Reading this phone…',
    preparingHint: 'Leaving this screen cancels the capture.',
  },
  deleteAll: {
    title: 'Delete all saved data',
    description: 'Reports, scans, labels and settings',
    question: 'Delete all saved data?',
    warning:
      'Every saved report, network scan, device label, imported list and setting will be erased. This cannot be undone.',
    confirm: 'Delete everything',
    failed: 'Could not delete the saved data. Try again.',
  },
  onboarding: {
    title: 'Welcome to Sonda',
    label: 'Phone inspector',
    headline: 'What your phone is made of, and who has power over it',
    privacyTitle: 'Nothing leaves this phone',
    privacyMessage:
      'Sonda works offline, has no account and collects nothing. Only you can share what it reads.',
    usageTitle: 'Usage access',
    usageMessage:
      'Optional. Lets Sonda show the full size of each app, data included.',
    usageGrant: 'Grant usage access',
    usageGranted: 'Granted',
    start: 'Get started',
  },
  about: {
    title: 'About Sonda',
    description: 'Version {{version}} and licences',
    version: 'Version {{version}}',
    licences: 'Fonts and libraries',
  },
} as const;
