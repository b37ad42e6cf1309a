// Run by scripts/check-network.sh, inside the network of create-network.sh.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { after, before, describe, test } from 'node:test';
import { firstValueFrom } from 'rxjs';
import { calculateMedian } from '../../bench/measure';
import type { ScanResult } from '../../src/domain/network/scanResult';
import type { EncodedDatagram } from '../../src/probe/schemas/network/scanEvents';
import { readScanTarget, runScan } from '../support/networkScans';
import { ScanProcess } from './support/ScanProcess';
import {
  ANNOUNCED_PORT,
  AVAHI_ADDRESS,
  countAnnouncedUrlConnections,
  countJvmSockets,
  countOutsidePackets,
  createConnectedPhone,
  FLOODING_ADDRESS,
  formatAddress,
  NETBIOS_ADDRESS,
  PHONE_ADDRESS,
  ROUTER_ADDRESS,
  runIpCommands,
} from './support/testNetwork';

const EXPECTED_ADDRESSES = [
  ...[1, 10, 20, 22, 23, 32, 33, 40, 46, 47],
  ...Array.from({ length: 19 }, (_, index) => 100 + index),
  254,
].map(formatAddress);

const scanProcess = new ScanProcess();

function scanFromPhone(phone = createConnectedPhone()) {
  return runScan(scanProcess.createProbe(phone));
}

function listOtherAddresses({ hosts }: ScanResult) {
  return hosts.filter(host => !host.isThisPhone).map(host => host.ip);
}

async function assertNoOutsidePackets<Result>(action: () => Promise<Result>) {
  const initialCount = countOutsidePackets();
  const result = await action();
  assert.equal(countOutsidePackets(), initialCount);
  return result;
}

async function measureCancelMs() {
  const probe = scanProcess.createProbe(createConnectedPhone());
  const subscription = probe
    .scanNetwork(await readScanTarget(probe))
    .subscribe();
  await firstValueFrom(scanProcess.observeEvents('host'));
  assert.ok(countJvmSockets() > 0);

  const cancelTime = performance.now();
  subscription.unsubscribe();
  const { value: outcome } = await scanProcess.waitForEnd();
  const latencyMs = performance.now() - cancelTime;
  assert.equal(outcome, 'cancelled');
  assert.equal(countJvmSockets(), 0);
  return latencyMs;
}

describe('the Kotlin scan', () => {
  after(() => scanProcess.close());

  describe('of a /24', () => {
    const receivedDatagrams: EncodedDatagram[] = [];
    let scan: ScanResult;
    const findHost = (ip: string) => scan.hosts.find(host => host.ip === ip);

    before(async () => {
      const subscription = scanProcess
        .observeEvents('datagram')
        .subscribe(({ datagrams = [] }) =>
          receivedDatagrams.push(...datagrams),
        );
      scan = await scanFromPhone();
      subscription.unsubscribe();
    });

    test('finds exactly the 30 hosts', () => {
      assert.equal(scan.endReason, 'completed');
      assert.equal(EXPECTED_ADDRESSES.length, 30);
      assert.deepEqual(listOtherAddresses(scan), EXPECTED_ADDRESSES);
    });

    test('sends nothing outside the subnet', () => {
      assert.equal(countOutsidePackets(), 0);
    });

    test('closes every socket', () => {
      assert.equal(countJvmSockets(), 0);
    });

    test('reads the replies of Avahi', () => {
      assert.deepEqual(findHost(AVAHI_ADDRESS), {
        ip: AVAHI_ADDRESS,
        hostname: 'study-printer.local',
        name: 'Impressora do escritório',
        model: 'Example LaserJet 400',
        mac: '00:00:5E:00:53:10',
        services: ['_ipp._tcp', '_uscan._tcp', '_workstation._tcp'],
        kind: 'printer',
        isThisPhone: false,
        isGateway: false,
      });
    });

    test('reads reverse DNS', () => {
      assert.equal(findHost(ROUTER_ADDRESS)?.hostname, 'home-hub.lan');
    });

    test('reads SSDP', () => {
      assert.deepEqual(findHost(ROUTER_ADDRESS)?.services, [
        'upnp:InternetGatewayDevice',
      ]);
    });

    test('reads NetBIOS', () => {
      assert.equal(findHost(NETBIOS_ADDRESS)?.hostname, 'DESKTOP-7Q2K');
    });

    test('drops malformed, looping and oversized packets', () => {
      assert.equal(findHost(FLOODING_ADDRESS)?.hostname, null);
    });

    test('caps a flood at 384 datagrams', () => {
      const floodCount = receivedDatagrams.filter(
        ({ address }) => address === FLOODING_ADDRESS,
      ).length;
      assert.equal(floodCount, 384);
    });

    test('fetches no announced URL', async () => {
      assert.equal(countAnnouncedUrlConnections(), 0);
      // The control: a connection would have been counted.
      await once(connect(ANNOUNCED_PORT, ROUTER_ADDRESS).resume(), 'close');
      assert.equal(countAnnouncedUrlConnections(), 1);
    });
  });

  test('closes its sockets within 300 ms of a cancel', async context => {
    // The median of three tolerates one stall of a busy machine.
    const latencyMs = calculateMedian([
      await measureCancelMs(),
      await measureCancelMs(),
      await measureCancelMs(),
    ]);
    context.diagnostic(`cancel latency: ${latencyMs.toFixed(1)} ms`);
    assert.ok(latencyMs < 300);
  });

  test('covers only the /24 around the phone in a /16', async () => {
    const scan = await assertNoOutsidePackets(() =>
      scanFromPhone(createConnectedPhone(16)),
    );
    assert.deepEqual(listOtherAddresses(scan), EXPECTED_ADDRESSES);
  });

  test('stays inside a /28', async context => {
    const wideRoute = `${formatAddress(0)}/24 dev sonda-wifi`;
    const narrowRoute = `${formatAddress(32)}/28 dev sonda-wifi`;
    runIpCommands(`route delete ${wideRoute}`, `route add ${narrowRoute}`);
    context.after(() =>
      runIpCommands(`route delete ${narrowRoute}`, `route add ${wideRoute}`),
    );

    const scan = await assertNoOutsidePackets(() =>
      scanFromPhone(createConnectedPhone(28)),
    );
    assert.deepEqual(listOtherAddresses(scan), [33, 40, 46].map(formatAddress));
  });

  test('bypasses a VPN that captures unbound sockets', async context => {
    runIpCommands(
      'route add default dev sonda-outside table 100',
      `rule add priority 10 from ${PHONE_ADDRESS} lookup main`,
      'rule add priority 20 lookup 100',
      'address add 10.8.0.2/32 dev sonda-outside',
    );
    context.after(() =>
      runIpCommands('rule delete priority 10', 'rule delete priority 20'),
    );

    const scan = await assertNoOutsidePackets(() => scanFromPhone());
    assert.deepEqual(listOtherAddresses(scan), EXPECTED_ADDRESSES);
    // The control: the baseline binds no socket, so it enters the tunnel.
    const initialCount = countOutsidePackets();
    await scanProcess.runBaseline([ROUTER_ADDRESS]);
    assert.ok(countOutsidePackets() > initialCount);
  });

  test('names a VPN that blocks it', async context => {
    runIpCommands('rule add priority 10 prohibit');
    context.after(() => runIpCommands('rule delete priority 10'));
    const phone = createConnectedPhone();
    phone.radios.setState({ isVpnActive: true });

    const scan = await assertNoOutsidePackets(() => scanFromPhone(phone));
    assert.equal(scan.endReason, 'vpnBlocked');
    assert.deepEqual(listOtherAddresses(scan), []);
    assert.equal(countJvmSockets(), 0);
  });

  test('fails instead of completing when the network is unreachable', async context => {
    runIpCommands('rule add priority 10 unreachable');
    context.after(() => runIpCommands('rule delete priority 10'));

    assert.equal((await scanFromPhone()).endReason, 'failed');
  });

  test('is not offered on a network without IPv4', async () => {
    const phone = createConnectedPhone();
    phone.radios.setState({
      linkAddresses: [{ address: 'fe80::42', prefixLength: 64 }],
    });
    const availability$ = scanProcess
      .createProbe(phone)
      .observeScanAvailability();
    assert.deepEqual(await firstValueFrom(availability$), { status: 'noIpv4' });
  });
});
