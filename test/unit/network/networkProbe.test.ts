import { firstValueFrom } from 'rxjs';
import {
  createSimulatedPhone,
  type SimulatedPhone,
} from '../../../dev/phones/simulatedPhone';
import { createSimulatedSource } from '../../../dev/phones/simulatedSource';
import {
  calculateProgressFraction,
  type ScanEvent,
} from '../../../src/domain/network/scanEvent';
import {
  createDeviceProbe,
  type DeviceProbe,
} from '../../../src/probe/DeviceProbe';
import { HOME_TARGET, runScan } from '../../support/networkScans';

let phone: SimulatedPhone;
let probe: DeviceProbe;
let calledMethods: string[];

async function scanToEnd(onEvent?: (event: ScanEvent) => void) {
  const pendingScan = runScan(probe, onEvent);
  await jest.advanceTimersByTimeAsync(20_000);
  return pendingScan;
}

beforeEach(() => {
  jest.useFakeTimers();
  phone = createSimulatedPhone('stock');
  calledMethods = [];
  probe = createDeviceProbe(
    createSimulatedSource(phone, method => calledMethods.push(method)),
  );
});

afterEach(() => jest.useRealTimers());

test('identifies the devices of the simulated home network', async () => {
  const { hosts } = await scanToEnd();
  expect(
    hosts.map(host => [host.ip, host.kind, host.name ?? host.hostname]),
  ).toEqual([
    ['192.168.1.1', 'router', 'home-hub.lan'],
    ['192.168.1.12', 'printer', 'Study LaserWorks'],
    ['192.168.1.17', 'unknown', null],
    ['192.168.1.23', 'tv', 'Living room'],
    ['192.168.1.31', 'speaker', 'Kitchen'],
    ['192.168.1.42', 'phone', null],
    ['192.168.1.57', 'computer', 'DESKTOP-7Q2K'],
    ['192.168.1.64', 'computer', 'Robin’s Air'],
    ['192.168.1.108', 'camera', 'Porch'],
    ['192.168.1.150', 'phone', 'Sams-iPhone.lan'],
    ['192.168.1.201', 'unknown', 'Hall lamp'],
  ]);
});

test('this phone is listed with its own model', async () => {
  const { hosts } = await scanToEnd();
  expect(hosts.find(host => host.isThisPhone).model).toBe('Pixel 8');
});

test('progress rises monotonically to 1', async () => {
  const fractions: number[] = [];
  await scanToEnd(event => {
    if (event.type === 'scanProgress')
      fractions.push(calculateProgressFraction(event.progress));
  });
  expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
  expect(fractions.at(-1)).toBe(1);
});

test('unsubscribing cancels the native scan and the connectivity monitor', async () => {
  const subscription = probe.scanNetwork(HOME_TARGET).subscribe();
  await jest.advanceTimersByTimeAsync(500);
  calledMethods = [];
  subscription.unsubscribe();
  expect(calledMethods.sort()).toEqual([
    'cancelNetworkScan',
    'stopConnectivityMonitor',
  ]);
});

test('losing Wi-Fi ends the scan and keeps the hosts found so far', async () => {
  const pendingScan = runScan(probe);
  await jest.advanceTimersByTimeAsync(150);
  phone.radios.setState({ connectionType: 'mobile' });
  const { endReason, hosts } = await pendingScan;
  expect(endReason).toBe('wifiLost');
  expect(hosts).toHaveLength(5);
});

test('a VPN that forbids bypass is named as the cause', async () => {
  phone.radios.setState({ isVpnActive: true });
  phone.network.setState({ allowsVpnBypass: false });
  expect((await scanToEnd()).endReason).toBe('vpnBlocked');
});

test.each([
  ['throw', 'failed'],
  ['invalid', 'failed'],
  ['denied', 'accessDenied'],
  ['hang', 'timedOut'],
])(
  'the native fault "%s" ends the scan as %s',
  async (fault, expectedReason) => {
    phone.system.setState({ faults: { runNetworkScan: fault } });
    expect((await scanToEnd()).endReason).toBe(expectedReason);
  },
);

test('a failed Wi-Fi read is not reported as a missing connection', async () => {
  phone.system.setState({ faults: { readWifi: 'throw' } });
  expect(await firstValueFrom(probe.observeScanAvailability())).toEqual({
    status: 'unreadable',
  });
});
