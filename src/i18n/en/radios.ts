export const radios = {
  status: 'Status',
  details: 'Details',
  signalStrength: 'Signal strength',
  locationOff: 'Location is off',
  bluetoothOff: 'Bluetooth is off',
  telephony: {
    hasSim: {
      title: 'SIM present',
    },
    noSim: {
      title: 'No SIM',
      message: 'This phone has a mobile modem, but no SIM or eSIM is active.',
    },
    noModem: {
      title: 'No modem',
      message: 'This device has no mobile modem, so it cannot use a SIM.',
    },
    permission:
      'Android shows SIM and carrier details only with the Phone permission. Sonda makes no calls and does not read your number.',
    operator: 'Operator',
    country: 'Country',
    operatorCode: 'Code (MCC-MNC)',
    networkType: 'Network type',
    override5g:
      'The carrier shows a 5G icon here. That does not prove that 5G is in use.',
    roaming: 'Roaming',
  },
  cellular: {
    title: 'Cellular',
    network: 'Mobile network',
    slotNetwork: 'Network · SIM {{slotNumber}}',
    modem: 'Modem',
    airplaneMode: 'Aeroplane mode',
    reception: 'Reception',
    signalLevels: {
      '0': 'No signal or unknown',
      '1': 'Poor signal',
      '2': 'Fair signal',
      '3': 'Good signal',
      '4': 'Excellent signal',
    },
    dataSettings: {
      isDefaultForData: 'Chosen for mobile data',
      isDataEnabled: 'Mobile data on',
      isDataRoamingEnabled: 'Data roaming allowed',
    },
  },
  sim: {
    title: 'SIM/Carrier',
    cards: 'SIM cards',
    simCount_one: '{{count}} SIM',
    simCount_other: '{{count}} SIMs',
    slots: 'Slots',
    slot: 'Slot {{slotNumber}}',
    slotCount: 'Slot count',
    slotCountNote: 'How many SIMs, eSIMs included, can be active at once.',
    supportsEsim: 'Supports eSIM',
    type: 'SIM type',
    embedded: 'eSIM',
    physical: 'Physical card',
    states: {
      absent: 'Empty',
      pinRequired: 'Waiting for its PIN',
      pukRequired: 'Waiting for its PUK',
      networkLocked: 'Phone locked to another carrier',
      ready: 'Ready',
      notReady: 'Not active',
      disabled: 'Permanently disabled',
      faulty: 'Card error',
      restricted: 'Restricted by the carrier',
    },
  },
  wifi: {
    title: 'Wi-Fi',
    statuses: {
      connected: 'Connected',
      disconnected: 'Not connected',
      off: 'Wi-Fi is off',
    },
    connectPrompt:
      'Connect to a Wi-Fi network to see its signal and addresses.',
    restrictions: {
      locationDenied:
        'Android shows the network’s name only with the Location permission. Sonda does not read your position.',
      approximateOnly:
        'Sonda has approximate location only. Android shows the network’s name only with precise location.',
      locationOff:
        'Android hides the network’s name until you switch Location on.',
    },
    network: 'Network',
    ssid: 'Name (SSID)',
    bssid: 'Access point (BSSID)',
    radio: 'Radio',
    linkSpeed: 'Link speed',
    standard: 'Standard',
    band: 'Band',
    channel: 'Channel',
    frequency: 'Frequency',
    addresses: 'Addresses',
    ipv4Address: 'IP address',
    subnetMask: 'Subnet mask',
    gateway: 'Gateway',
    ipv6Addresses: 'IPv6 addresses',
    dnsServers: 'DNS servers',
    privacy: 'Privacy',
    privateDnsMode: 'Private DNS mode',
    privateDnsModes: {
      unsupported: 'Needs Android 9 or later',
      off: 'Off',
      automatic: 'Automatic',
      offOrAutomatic: 'Off or automatic',
      hostname: 'Hostname',
    },
    privateDnsAmbiguous:
      'Android does not reveal the setting, and both modes look the same on this network.',
    privateDnsHost: 'Private DNS host',
    privateDnsActive: 'Private DNS in use',
    vpnActive: 'VPN in use',
  },
  bluetooth: {
    title: 'Bluetooth',
    statuses: {
      on: 'On',
      off: 'Off',
      noAdapter: 'No Bluetooth hardware',
    },
    connectedCount_one: '{{count}} device connected',
    connectedCount_other: '{{count}} devices connected',
    offMessage: 'Android lists paired devices only while Bluetooth is on.',
    permission:
      'The list is empty because Android shows paired and connected devices only with the Nearby devices permission.',
    noDevices:
      'No device is paired or connected. Pair one in Android’s settings to see it here.',
    saveFailed: 'Could not save the last-seen times. Free some storage.',
    scanForTags: 'Scan for tracking tags',
    scanForTagsDescription:
      'A tag that follows you is rarely paired with your phone.',
    connected: 'Connected',
    paired: 'Paired',
    unnamed: 'Unnamed device',
    types: {
      classic: 'Classic',
      le: 'Low Energy',
      dual: 'Dual mode',
      unknown: 'Unknown type',
    },
    seenNow: 'Seen now',
    lastSeen: 'Last seen {{time}}',
    neverSeen: 'Not seen by Sonda yet',
    tag: 'Tag',
    connectionUnknown: 'Connection unknown',
    hasLowEnergy: 'Supports Low Energy',
    deviceCount: 'Devices',
    lastSeenNote:
      'Android keeps no last-seen time. Sonda shows when it last saw a device connected.',
  },
  tags: {
    title: 'Tags nearby',
    coverage:
      'Sonda recognises Find My, SmartTag, Tile, Chipolo, Pebblebee and Find Hub.',
    progress: 'Scan progress',
    stop: 'Stop',
    scanAgain: 'Scan again',
    statuses: {
      pending: 'Scan not started',
      throttled: 'Waiting for Android',
      scanning: 'Scanning',
      completed: 'Scan finished',
      stopped: 'Scan stopped early',
      failed: 'Scan failed',
    },
    headlines: {
      separatedTags_one: '{{count}} tag away from its owner',
      separatedTags_other: '{{count}} tags away from their owners',
      separatedAccessories_one: '{{count}} accessory away from its owner',
      separatedAccessories_other:
        '{{count}} accessories away from their owners',
      tags_one: '{{count}} tag detected',
      tags_other: '{{count}} tags detected',
      accessories_one: '{{count}} findable accessory detected',
      accessories_other: '{{count}} findable accessories detected',
      noneYet: 'No tag so far',
      none: 'No tag detected',
      noResult: 'No result',
    },
    restrictions: {
      noLowEnergy:
        'This phone has no Bluetooth Low Energy, so it cannot detect tags.',
      scanDenied:
        'Android allows this scan only with the Nearby devices and precise Location permissions. Sonda does not read your position.',
      locationDenied:
        'Android shows nearby tags only with the Location permission. Sonda does not read your position.',
      approximateOnly:
        'Sonda has approximate location only. Android shows nearby tags only with precise location.',
      locationOff: 'Android hides nearby tags until you switch Location on.',
      bluetoothOff: 'Switch Bluetooth on to scan for tags.',
    },
    throttled:
      'Android allows five scans in 30 seconds. This one starts by itself within half a minute.',
    failed:
      'Android refused or ended the scan. Switch Bluetooth off and on, then try again.',
    noAdvertisements:
      'No Bluetooth device of any kind was detected, so the scan may not have worked. Try again.',
    separatedAdvice:
      'Something away from its owner may be lost, borrowed or a neighbour’s. Scan again somewhere else: if it shows up there too, it may be travelling with you.',
    listFull:
      'Only {{limit}} devices are listed, tags first. Scan again in a quieter place.',
    groups: {
      tag: {
        title: 'Tags',
        note: 'Tap one to follow its signal.',
      },
      accessory: {
        title: 'Findable accessories',
        note: 'Headphones, tags and other products send this same signal, so Sonda cannot tell which these are.',
      },
      otherDevice: {
        title: 'Headphones and phones',
        note: 'These say that they are not tags, but their owners can locate them too.',
      },
    },
    kinds: {
      airTag: 'Apple AirTag',
      smartTag: 'Samsung SmartTag',
      tile: 'Tile',
      chipolo: 'Chipolo',
      pebblebee: 'Pebblebee',
      findMyAccessory: 'Find My accessory',
      findHubAccessory: 'Find Hub accessory',
      dultAccessory: 'Findable accessory',
      airPods: 'AirPods',
      appleDevice: 'Apple device',
      samsungDevice: 'Samsung device',
    },
    separated: 'Away from its owner',
    nearOwner: 'Recently near its owner',
    signals: {
      strong: 'Strong signal',
      medium: 'Medium signal',
      weak: 'Weak signal',
    },
    signalUnavailable: 'Signal strength not available',
    limitsTitle: 'What a scan cannot tell',
    limits: {
      following: {
        title: 'Whether a tag follows you',
        description:
          'Sonda scans only while this screen is open, and saves no results.',
      },
      owner: {
        title: 'Who owns a tag',
        description:
          'A tag near its owner may be yours, or belong to someone who is with you.',
      },
      otherTrackers: {
        title: 'Whether there are other trackers',
        description:
          'GPS trackers, and tags that are silent or out of range, do not appear. A home-made tag can pose as an Apple device.',
      },
    },
  },
  finder: {
    waitingForSignal: 'Waiting for its signal',
    notMeasuring: 'Not measuring',
    chartTitle: 'Signal · last 30 s',
    trends: {
      rising: 'The signal is getting stronger',
      falling: 'The signal is getting weaker',
      steady: 'The signal is steady',
      unknown: 'No recent signal',
    },
    instructions:
      'Move slowly: the line rises as you get closer. Check bags, pockets and the car. Metal and bodies weaken the signal, so it does not give a distance.',
    adviceTitle: 'If you find a tag that is not yours',
    advice:
      'Moving or disabling it can alert its owner and destroy evidence. Photograph it where it is. If you feel at risk, contact the police or a support service first.',
    reportedState: 'It reports',
    address: 'Address',
    addressNote:
      'Most tags change address every 15 minutes to 24 hours. If the signal does not return, go back and scan again.',
  },
} as const;
