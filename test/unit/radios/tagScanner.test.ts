import { createSimulatedSource } from '../../../dev/phones/simulatedSource';
import { setPermissionState } from '../../../dev/phones/system/systemState';
import type { TagScan } from '../../../src/domain/bluetooth/tagScan';
import { FactReader } from '../../../src/probe/factReader';
import { TagScanner } from '../../../src/probe/radios/tagScanner';
import { createGrantedPhone } from '../../support/radios';

const DURATION_MS = 3000;
const AIRTAG_ADDRESS = 'E4:5B:92:0A:C7:31';

function createScanner() {
  const phone = createGrantedPhone({}, 'watched');
  const onCall = jest.fn();
  const scanner = new TagScanner(
    new FactReader(createSimulatedSource(phone, onCall)),
  );
  return { phone, scanner, onCall };
}

function startScan(scanner: TagScanner, address?: string) {
  const states: TagScan[] = [];
  const subscription = scanner
    .scanTags({ durationMs: DURATION_MS, address })
    .subscribe(state => states.push(state));
  return { subscription, getState: () => states[states.length - 1] };
}

function exhaustScanStarts(scanner: TagScanner) {
  for (let startCount = 0; startCount < 5; startCount += 1) {
    startScan(scanner).subscription.unsubscribe();
  }
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a scan completes after its duration and stops the native scan', async () => {
  const { phone, scanner } = createScanner();
  const { getState } = startScan(scanner);
  await jest.advanceTimersByTimeAsync(DURATION_MS);
  expect(getState()?.status).toBe('completed');
  expect(phone.radios.getState().isBleScanRunning).toBe(false);
});

test('after unsubscribing, the only call is the stop call', async () => {
  const { scanner, onCall } = createScanner();
  const { subscription } = startScan(scanner);
  await jest.advanceTimersByTimeAsync(1000);
  onCall.mockClear();
  subscription.unsubscribe();
  await jest.advanceTimersByTimeAsync(DURATION_MS);
  expect(onCall.mock.calls).toEqual([['stopBleScan']]);
});

test('unsubscribing from a replaced scan does not stop the new one', async () => {
  const { scanner } = createScanner();
  const firstScan = startScan(scanner);
  const secondScan = startScan(scanner);
  firstScan.subscription.unsubscribe();
  await jest.advanceTimersByTimeAsync(DURATION_MS);
  expect(secondScan.getState()?.status).toBe('completed');
});

test('an address limits the detections to that device', async () => {
  const { getState } = startScan(createScanner().scanner, AIRTAG_ADDRESS);
  await jest.advanceTimersByTimeAsync(DURATION_MS);
  expect(getState()?.detections).toMatchObject([{ address: AIRTAG_ADDRESS }]);
});

test('the sixth scan within 30 s waits', async () => {
  const { phone, scanner } = createScanner();
  exhaustScanStarts(scanner);
  const { getState } = startScan(scanner);
  await jest.advanceTimersByTimeAsync(30_000);
  expect(getState()?.status).toBe('throttled');
  expect(phone.radios.getState().isBleScanRunning).toBe(false);
});

test('a throttled scan finds the tag once the window has passed', async () => {
  const { scanner } = createScanner();
  exhaustScanStarts(scanner);
  const { getState } = startScan(scanner, AIRTAG_ADDRESS);
  await jest.advanceTimersByTimeAsync(31_000 + DURATION_MS);
  expect(getState()).toMatchObject({
    status: 'completed',
    detections: [{ kind: 'airTag' }],
  });
});

test.each(['isBluetoothEnabled', 'isLocationEnabled'])(
  'clearing %s stops the scan and keeps its results',
  async setting => {
    const { phone, scanner } = createScanner();
    const { getState } = startScan(scanner, AIRTAG_ADDRESS);
    await jest.advanceTimersByTimeAsync(1000);
    phone.radios.setState({ [setting]: false });
    await jest.advanceTimersByTimeAsync(DURATION_MS);
    expect(getState()).toMatchObject({
      status: 'stopped',
      detections: [{ kind: 'airTag' }],
    });
  },
);

describe.each(['startBleScan', 'drainBleScanResults'])(
  'a fault in %s',
  method => {
    test.each(['throw', 'hang', 'denied', 'invalid'])(
      'of kind %s fails the scan',
      async faultKind => {
        const { phone, scanner } = createScanner();
        phone.system.setState({ faults: { [method]: faultKind } });
        const { getState } = startScan(scanner);
        await jest.advanceTimersByTimeAsync(10_000);
        expect(getState()?.status).toBe('failed');
      },
    );
  },
);

test.each([
  ['android.permission.BLUETOOTH_SCAN', 'scanDenied'],
  ['android.permission.ACCESS_FINE_LOCATION', 'approximateOnly'],
  ['android.permission.BLUETOOTH_CONNECT', null],
] as const)(
  'denying %s gives the restriction %s',
  async (permission, expected) => {
    const { phone, scanner } = createScanner();
    setPermissionState(phone, permission, 'denied');
    expect(await scanner.readRestriction()).toBe(expected);
  },
);
