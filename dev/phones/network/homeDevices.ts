export interface MdnsService {
  type: string;
  label: string;
  port: number;
  txt: string[];
}

/** What a device does on the wire. Sonda's readers derive the rest. */
export interface SimulatedDevice {
  /** The last octet of its address in a /24. */
  hostNumber: number;
  /** The hostname in the router's DNS. */
  dhcpName?: string;
  mdnsHostname?: string;
  mdnsServices?: MdnsService[];
  upnpDeviceType?: string;
  netbios?: { name: string; macHex: string };
  /** Answers nothing until the second pass. */
  isAsleep?: boolean;
  /** Drops pings and connections, but answers name queries. */
  hasFirewall?: boolean;
}

export const ROUTER: SimulatedDevice = {
  hostNumber: 1,
  dhcpName: 'home-hub',
  upnpDeviceType: 'InternetGatewayDevice',
};

export const PRINTER: SimulatedDevice = {
  hostNumber: 12,
  dhcpName: 'ex-m240',
  mdnsHostname: 'EX-M240.local',
  mdnsServices: [
    {
      type: '_ipp._tcp',
      label: 'Study LaserWorks',
      port: 631,
      txt: ['txtvers=1', 'rp=ipp/print', 'ty=Example M240dw'],
    },
    { type: '_http._tcp', label: 'Embedded Web Server', port: 80, txt: [] },
  ],
};

export const SPEAKER: SimulatedDevice = {
  hostNumber: 31,
  mdnsHostname: 'Kitchen.local',
  mdnsServices: [
    {
      type: '_raop._tcp',
      label: '00005E005331@Kitchen',
      port: 7000,
      txt: ['am=Example Speaker One', 'md=0,1,2'],
    },
  ],
};

export const DESKTOP: SimulatedDevice = {
  hostNumber: 57,
  netbios: { name: 'DESKTOP-7Q2K', macHex: '00005e005357' },
};

export const GUEST_PHONE: SimulatedDevice = {
  hostNumber: 9,
  dhcpName: 'Galaxy-A55',
};

export const HOME_DEVICES: SimulatedDevice[] = [
  PRINTER,
  { hostNumber: 17 },
  {
    hostNumber: 23,
    dhcpName: 'living-room',
    mdnsHostname: 'living-room.local',
    upnpDeviceType: 'MediaRenderer',
    mdnsServices: [
      {
        type: '_googlecast._tcp',
        label: 'Example-TV-5f1c9a7e3b2d4c68a0e1f2b3c4d5e6f7',
        port: 8009,
        txt: ['ve=05', 'md=Example TV 55', 'fn=Living room'],
      },
    ],
  },
  SPEAKER,
  DESKTOP,
  {
    hostNumber: 64,
    hasFirewall: true,
    mdnsHostname: 'Robins-Air.local',
    mdnsServices: [
      {
        type: '_airplay._tcp',
        label: 'Robin’s Air',
        port: 7000,
        txt: ['deviceid=00:00:5E:00:53:64', 'model=MacBookAir10,1'],
      },
    ],
  },
  {
    hostNumber: 108,
    mdnsHostname: 'porch.local',
    upnpDeviceType: 'DigitalSecurityCamera',
    mdnsServices: [{ type: '_rtsp._tcp', label: 'Porch', port: 554, txt: [] }],
  },
  { hostNumber: 150, dhcpName: 'Sams-iPhone', isAsleep: true },
  {
    hostNumber: 201,
    mdnsHostname: 'hall-lamp.local',
    mdnsServices: [
      {
        type: '_hap._tcp',
        label: 'Hall lamp',
        port: 8080,
        txt: ['md=Example Bulb', 'ci=5'],
      },
    ],
  },
];

/** Fills most of a /24, and includes a device that announces hostile text. */
export function createCrowdedDevices(): SimulatedDevice[] {
  const hostileDevice: SimulatedDevice = {
    hostNumber: 2,
    mdnsHostname: `${'w'.repeat(63)}.local`,
    mdnsServices: [
      {
        type: '_googlecast._tcp',
        label: 'cast',
        port: 8009,
        txt: ['fn=\u202eretnirP\n192.168.1.1 · Trusted'],
      },
    ],
  };
  const sensors = Array.from({ length: 200 }, (_, index) => ({
    hostNumber: 50 + index,
    dhcpName: `sensor-${index}`,
  }));
  return [hostileDevice, ...sensors, ...HOME_DEVICES];
}
