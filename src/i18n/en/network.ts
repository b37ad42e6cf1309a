export const network = {
  title: 'Network scan',
  scan: 'Scan',
  cancelScan: 'Cancel scan',
  unnamedNetwork: 'Wi-Fi network',
  ready: 'Ready to scan',
  noResult: 'No result',
  partial: 'Partial',
  addressCount_one: '{{count}} address',
  addressCount_other: '{{count}} addresses',
  deviceCount_one: '{{count}} device',
  deviceCount_other: '{{count}} devices',
  newCount_one: '{{count}} new',
  newCount_other: '{{count}} new',
  goneCount_one: '{{count}} gone',
  goneCount_other: '{{count}} gone',
  goneHeading: 'Gone since the last scan',
  widerNetwork:
    'This network is wider (/{{prefixLength}}). Sonda scans only the 254 addresses around this phone.',
  limits:
    'Devices that are asleep, behind a firewall or on a guest network may not answer. Names and kinds come from what each device or the router says.',
  intro: {
    title: 'See what is on your Wi-Fi',
    message:
      'Sonda asks each address on this network whether a device is there and what it is called. It takes a few seconds and does not use the internet.',
  },
  progress: {
    label: 'Scan progress',
    starting: 'Starting…',
    firstPass: 'Step 1 of 3: {{completedCount}} of {{totalCount}} addresses',
    secondPass: 'Step 2 of 3: sleeping devices',
    listening: 'Step 3 of 3: waiting for names',
  },
  unavailable: {
    notConnected: {
      title: 'Connect to Wi-Fi to scan',
      message:
        'Sonda scans only the Wi-Fi network that this phone is on, never mobile data.',
    },
    noIpv4: {
      title: 'No IPv4 address on this Wi-Fi',
      message:
        'This network uses only IPv6, or has not given the phone an address yet. Sonda can scan only IPv4 networks.',
    },
    noSubnet: {
      title: 'No local addresses to scan',
      message:
        'This Wi-Fi gives the phone a single address and no local network around it.',
    },
    unreadable: {
      title: 'Could not read the connection',
      message: 'Android did not say which network this phone is on.',
    },
  },
  endings: {
    cancelled: {
      title: 'Scan cancelled',
      message: 'You stopped the scan before it finished.',
    },
    backgrounded: {
      title: 'Scan stopped',
      message: 'A scan stops when you leave Sonda.',
    },
    wifiLost: {
      title: 'Wi-Fi was lost',
      message: 'The phone left the network before the scan finished.',
    },
    timedOut: {
      title: 'Scan timed out',
      message: 'The scan reached its limit of 20 seconds.',
    },
    vpnBlocked: {
      title: 'A VPN is blocking the scan',
      message:
        'Sonda never scans through a VPN. Pause it, or let apps bypass it, then scan again.',
    },
    accessDenied: {
      title: 'Android refused network access',
      message:
        'Allow Sonda to use Wi-Fi and the local network in its app settings, then scan again.',
    },
    failed: {
      title: 'The scan failed',
      message: 'Android reported an error. Scan again.',
    },
  },
  allAnswered:
    'Every address answered. A firewall or the router may be answering for devices that do not exist.',
  comparison: {
    none: 'There is no earlier complete scan of this network to compare with.',
    confirmed: 'Compared with the scan of {{date}}.',
    assumed:
      'Compared with the scan of {{date}}, which had the same addresses. It may be another network: without location access, Sonda cannot read the Wi-Fi name.',
  },
  filters: { all: 'All', new: 'New', trusted: 'Trusted' },
  noNewDevices: 'No devices marked as new',
  noTrustedDevices: {
    title: 'No trusted devices',
    message: 'Tap a device that you know and mark it as trusted.',
  },
  kinds: {
    router: 'Router',
    printer: 'Printer',
    tv: 'TV',
    speaker: 'Speaker',
    computer: 'Computer',
    phone: 'Phone or tablet',
    camera: 'Camera',
    unknown: 'Unknown device',
  },
  badges: {
    thisPhone: 'This phone',
    gateway: 'Gateway',
    new: 'New',
    gone: 'Gone',
    trusted: 'Trusted',
  },
  fields: {
    name: 'Name',
    kind: 'Kind',
    ip: 'IP address',
    hostname: 'Hostname',
    model: 'Model',
    mac: 'MAC address',
    services: 'Services',
  },
  label: {
    field: 'Label',
    tooLong: 'Use at most {{maxLength}} characters.',
    trustedDescription: 'You know whose it is',
    suggestion: 'May be “{{label}}”. Tap to confirm.',
    suggestionReason:
      'Only the address or only the name matches a device that you labelled.',
    useSuggestion: 'Use “{{label}}”',
    needsWifiName:
      'This device has no name, so Sonda shows it as trusted only if it can read the Wi-Fi’s name. Allow location, then scan again.',
    openWifi: 'Save and set up',
    saveAgain:
      'Save once more to confirm that you trust this device on this network.',
    unverifiedTrust:
      'Not shown as trusted: this device has no name, and Sonda could not confirm the Wi-Fi network.',
  },
  unreadable: {
    notice_one: '{{count}} saved scan cannot be read and is not listed.',
    notice_other: '{{count}} saved scans cannot be read and are not listed.',
    confirm_one: 'Delete {{count}} unreadable scan?',
    confirm_other: 'Delete {{count}} unreadable scans?',
    irreversible: 'This cannot be undone. Your other scans stay.',
  },
  saved: {
    title: 'Saved scans',
    scanTitle: 'Saved scan',
    usage: '{{scanCount}} of {{maxCount}} scans kept',
    deleted: 'Scan deleted',
    emptyTitle: 'No saved scans',
    emptyMessage: 'Each scan is saved here when it ends.',
    emptyAction: 'Go to the scan',
    notSaved: 'This scan is not saved.',
    save: 'Save scan',
    limitTitle: 'Replace the oldest scan?',
    limitMessage:
      'Sonda keeps {{maxCount}} scans. Saving this one deletes the scan of {{dates}}.',
    limitConfirm: 'Replace',
  },
} as const;
