export const device = {
  groups: {
    phone: 'This phone',
    connections: 'Connections',
    tools: 'Tools',
  },
  tools: {
    apkExplorer: 'Inspect an APK before you install it',
    noScan: 'Find the devices on your Wi-Fi',
    lastScan: 'Last saved scan: {{date}}',
  },
  readFailed: 'Could not read this category',
  search: {
    placeholder: 'Search every category',
    emptyTitle: 'Nothing matches “{{query}}”',
    emptyMessage: 'Try a shorter word, such as “kernel” or “DNS”.',
  },
  shareAll: {
    action: 'Share all',
    title: 'Share all categories',
    message:
      'Sonda writes the figures as text. You choose the app that receives it.',
    includeSensitive: 'Include identifying details',
    sensitiveExamples: 'Wi-Fi name, addresses, carrier and Bluetooth devices',
  },
  report: {
    title: 'Device report',
    heading: 'Read by Sonda on {{date}}',
    omitted_one: '({{count}} identifying row left out)',
    omitted_other: '({{count}} identifying rows left out)',
  },
  heroUnavailable: 'Android did not give this to Sonda.',
} as const;
